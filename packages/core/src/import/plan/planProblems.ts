import type { Fields, Problem } from '../../entities/entities';
import { groupInChunks } from '../../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import { GONE_AFTER, type FileProblem } from '../climbLog';
import { dayText, localDayNumber } from '../reading/calendar';
import { matchKey } from '../words';
import type { ProblemMatches } from './matchProblems';
import { GymPlanner, type GymPlanning, type Placement } from './planGyms';
import type { GradeChange } from './planLevels';

/** What a corrected row can change of a problem. */
export type ProblemPatch = Partial<
  Pick<
    Fields<'problems'>,
    'gradeLevelId' | 'areaId' | 'label' | 'holdColor' | 'status' | 'climbedBefore'
  >
>;

interface ProblemPlan {
  /** The logbook's problem for each of the file's, old or new. */
  problems: Map<FileProblem, Problem>;
  patches: Map<string, ProblemPatch>;
  gradeChanges: GradeChange[];
  assumptions: string[];
}

function addProblem(
  { log, rows }: Omit<GymPlanning, 'precedents'>,
  filed: FileProblem,
  placement: Placement,
): Problem {
  const [first] = filed.climbs;
  const setDate = filed.setDate ?? dayText(first?.day ?? localDayNumber(rows.now));
  const createdAt = filed.createdAt ?? Math.min(rows.now, first?.at ?? Date.parse(setDate));
  const idle = rows.now - (filed.climbs.at(-1)?.at ?? createdAt);
  const comesDown = log.gyms.get(matchKey(filed.gym))?.stayUpWeeks !== null;
  return rows.add('problems', {
    gymId: placement.gymId,
    areaId: placement.areaId,
    gradeLevelId: placement.gradeLevelId,
    label: filed.label,
    holdColor: filed.holdColor,
    secondHoldColor: filed.secondHoldColor,
    position: filed.position,
    tags: filed.tags,
    note: filed.note,
    setDate,
    status: filed.status ?? (comesDown && idle >= GONE_AFTER ? 'archived' : 'active'),
    climbedBefore: filed.climbedBefore ?? 'no',
    dismissed: filed.dismissed,
    mergedInto: null,
    createdAt,
    confirmedAt: filed.confirmedAt,
  });
}

/** Adds the problems that the logbook lacks, with the gyms, areas and levels that they need. */
export async function planProblems(
  planning: Omit<GymPlanning, 'precedents'>,
  { known, corrected }: ProblemMatches,
  pause: ProgressCallback,
): Promise<ProblemPlan> {
  const settled = (filed: FileProblem): Problem | undefined =>
    corrected.has(filed) ? undefined : known.get(filed);
  const alike = await groupInChunks(planning.log.problems, pause, (filed) => {
    const { gym, area, status, grade } = filed;
    const held = settled(filed);
    return [
      gym,
      area,
      status,
      grade.label,
      grade.system,
      grade.rank,
      held?.areaId,
      held?.gradeLevelId,
    ].join('\0');
  });
  const groups = Array.from(alike.values(), (members) => {
    const [{ gym, area, grade, status }] = members;
    return { gym, area, grade, status, count: members.length, members, held: settled(members[0]) };
  });
  // The commonest comes last, and so counts.
  const precedents = groups
    .flatMap(({ held, ...group }) =>
      held
        ? { ...group, gymId: held.gymId, areaId: held.areaId, gradeLevelId: held.gradeLevelId }
        : [],
    )
    .sort((a, b) => a.count - b.count);
  const unplaced = groups.filter(({ held }) => !held);
  await pause(0);
  const planner = new GymPlanner({ ...planning, precedents });
  const placements = planner.place(unplaced);

  const plan: ProblemPlan = {
    problems: known,
    patches: new Map(),
    gradeChanges: planner.gradeChanges,
    assumptions: planner.assumptions,
  };
  for (const group of unplaced) {
    const placement = placements.get(group);
    if (!placement) continue;
    await forEachInChunks(group.members, pause, (filed) => {
      const [problem, changes] = [known.get(filed), corrected.get(filed)];
      if (!problem) return plan.problems.set(filed, addProblem(planning, filed, placement));
      return plan.patches.set(problem.id, {
        ...(changes?.grade && { gradeLevelId: placement.gradeLevelId }),
        ...(changes?.details && {
          areaId: placement.areaId ?? problem.areaId,
          label: filed.label ?? problem.label,
          holdColor: filed.holdColor ?? problem.holdColor,
        }),
      });
    });
  }
  return plan;
}
