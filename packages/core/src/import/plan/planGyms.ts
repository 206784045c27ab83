import { distinct, groupBy } from '../../collections';
import type { GradeLevel, GradingSystem, Gym, Problem } from '../../entities/entities';
import { NAME_MAX } from '../../entities/fields';
import { compareLevels } from '../../grades/order';
import { freeName } from '../../text/uniqueNames';
import { Question, type Answers, type Option } from '../answers';
import type { ClimbLog } from '../climbLog';
import { axisOf, gradeKey, isUnranked, mainScale } from '../grades/scales';
import { checkLimit } from '../limits';
import { matchKey, quoted, quotedList } from '../words';
import { gymPart } from './fingerprint';
import type { Held, NewRows } from './NewRows';
import { conversions, planLevels, type GradeChange, type UsedGrade } from './planLevels';
import { byName, gradesOf, ranksAgree, statedSystem, type ProblemGroup } from './problemGroups';

export type Placement = Pick<Problem, 'gymId' | 'areaId' | 'gradeLevelId'>;

export interface GymPlanning {
  log: ClimbLog;
  held: Held;
  rows: NewRows;
  answers: Answers;
  gymIds: Map<string, string>;
  /** Where known problems are now, which tells of an area or a level that has been renamed. */
  precedents: (ProblemGroup & Placement)[];
}

const named = <T extends { name: string }>(rows: T[], name: string): T | undefined =>
  rows.find((row) => matchKey(row.name) === matchKey(name));

/** Finds or makes the gym, area and level of each group of problems. */
export class GymPlanner {
  readonly gradeChanges: GradeChange[] = [];
  readonly assumptions: string[] = [];
  private readonly planning: GymPlanning;

  constructor(planning: GymPlanning) {
    this.planning = planning;
  }

  place(groups: ProblemGroup[]): Map<ProblemGroup, Placement> {
    const sharesRanks = ranksAgree(groups);
    const placed = byName(groups, ({ gym }) => gym).flatMap(([gymName, atGym]) => {
      const gym = this.gym(gymName, atGym, sharesRanks);
      const current = statedSystem(atGym);
      return byName(atGym, ({ area }) => area ?? '').flatMap(([areaName, inArea]) => {
        const areaId = areaName === '' ? null : this.areaId(gym, areaName);
        return inArea.map((group) => {
          const { system } = group.grade;
          const systemId =
            system === null || system === current ? gym.systemId : this.system(system).id;
          return { group, gym, areaId, systemId };
        });
      });
    });
    const placements = new Map<ProblemGroup, Placement>();
    for (const [systemId, some] of groupBy(placed, (one) => one.systemId)) {
      const levelIds = this.levelIds(
        systemId,
        gradesOf(some.map(({ group }) => group)),
        distinct(some.map(({ gym }) => gym.name)),
      );
      for (const { group, gym, areaId } of some) {
        placements.set(group, {
          gymId: gym.id,
          areaId,
          gradeLevelId: levelIds.get(gradeKey(group.grade.label)) ?? '',
        });
      }
    }
    return placements;
  }

  private all<E extends 'gradingSystems' | 'gyms' | 'areas'>(entity: E): Held[E][number][] {
    return [...this.planning.held[entity], ...this.planning.rows.added[entity]];
  }

  private system(name: string): GradingSystem {
    const { rows } = this.planning;
    return (
      named(this.all('gradingSystems'), name) ??
      rows.add('gradingSystems', { name, createdAt: rows.now })
    );
  }

  private levelsOf(systemId: string): GradeLevel[] {
    return this.planning.held.gradeLevels
      .filter((level) => level.systemId === systemId)
      .sort(compareLevels);
  }

  /** A system's level ids by `gradeKey`, under their labels and those that they were imported with. */
  private knownLevelIds(systemId: string): Map<string, string> {
    const levels = this.levelsOf(systemId);
    const renamed = this.planning.precedents.filter(({ gradeLevelId }) =>
      levels.some(({ id }) => id === gradeLevelId),
    );
    return new Map([
      ...renamed.map(({ grade, gradeLevelId }) => [gradeKey(grade.label), gradeLevelId] as const),
      ...levels.map(({ id, label }) => [gradeKey(label), id] as const),
    ]);
  }

  private missingFrom(systemId: string, grades: UsedGrade[]): UsedGrade[] {
    const ids = this.knownLevelIds(systemId);
    return grades.filter(({ label }) => !ids.has(gradeKey(label)));
  }

  private gym(name: string, groups: ProblemGroup[], sharesRanks: boolean): Gym {
    const { log, held, rows, gymIds } = this.planning;
    const stated = statedSystem(groups);
    const grades = gradesOf(groups.filter(({ grade }) => grade.system === stated)).filter(
      ({ label, rank }) => rank !== null && !isUnranked(label),
    );
    const existing = held.gyms.find(({ id }) => id === gymIds.get(gymPart(name)));
    if (existing && this.takesGrades(existing, grades, stated)) return existing;

    const scale = mainScale(grades);
    const ownName = `${Array.from(freeName(this.all('gyms'), name))
      .slice(0, NAME_MAX - 10)
      .join('')
      .trim()} grades`;
    const sharedName =
      scale && axisOf(scale) === 'public' ? scale : sharesRanks ? 'Imported grades' : null;
    const fitting = held.gradingSystems.find(
      ({ id }) => !stated && this.missingFrom(id, grades).length === 0,
    );
    return rows.add('gyms', {
      name: freeName(this.all('gyms'), name),
      systemId: (fitting ?? this.system(stated ?? sharedName ?? ownName)).id,
      archived: false,
      createdAt: rows.now,
      ...log.gyms.get(matchKey(name)),
    });
  }

  /** Asks before a gym gains the grades of another scale, which its charts couldn't compare with its own. */
  private takesGrades(gym: Gym, grades: UsedGrade[], stated: string | null): boolean {
    const missing = this.missingFrom(gym.systemId, grades).map(({ label }) => label);
    const own = this.levelsOf(gym.systemId).map(({ label }) => label);
    const isSameScale =
      axisOf(mainScale(grades)) === axisOf(mainScale(own.map((label) => ({ label, count: 1 }))));
    const isSameSystem =
      !stated || named(this.planning.held.gradingSystems, stated)?.id === gym.systemId;
    if (missing.length === 0 || (isSameScale && isSameSystem)) return true;
    const id = `grades ${gym.id}`;
    const answer = this.planning.answers.choices?.[id];
    if (answer) return answer === 'add';
    const options: Option[] = [
      ['separate', 'Import as a separate gym'],
      ['add', 'Add them to its grades'],
    ];
    throw new Question(
      { topic: 'choice', id, options },
      `Your gym ${quoted(gym.name)} has the grades ${quotedList(own)}, but this file has ${quotedList(missing)} there. What should be done? You can also match them up, under “Grades” below.`,
    );
  }

  private areaId({ id: gymId }: Gym, name: string): string {
    const { rows, precedents } = this.planning;
    checkLimit('areas', rows.added.areas.length);
    const areas = this.all('areas').filter((area) => area.gymId === gymId);
    const renamed = precedents.find(
      (one) => one.gymId === gymId && matchKey(one.area) === matchKey(name),
    );
    const sortOrder = Math.max(-1, ...areas.map((area) => area.sortOrder)) + 1;
    return (
      named(areas, name)?.id ?? renamed?.areaId ?? rows.add('areas', { gymId, name, sortOrder }).id
    );
  }

  /** The system's level ids by `gradeKey`, after adding the grades that it lacks. */
  private levelIds(systemId: string, grades: UsedGrade[], gymNames: string[]): Map<string, string> {
    const ids = this.knownLevelIds(systemId);
    const existing = this.levelsOf(systemId);
    const converted = conversions(existing, this.missingFrom(systemId, grades));
    const wanted = grades.map((grade) => ({
      ...grade,
      label: converted.get(grade.label) ?? grade.label,
    }));
    const once = new Map(wanted.map((grade) => [gradeKey(grade.label), grade]));
    const missing = this.missingFrom(systemId, Array.from(once.values()));
    const system = this.all('gradingSystems').find(({ id }) => id === systemId);
    if (system && missing.length > 0) {
      const order = new Map(Object.entries(this.planning.answers.gradeOrders ?? {})).get(
        system.name,
      );
      const change = planLevels({ system, existing, missing, gymNames, order }, this.planning.rows);
      this.gradeChanges.push(change);
      for (const { level } of change.levels) ids.set(gradeKey(level.label), level.id);
    }
    converted.forEach((to, from) => ids.set(gradeKey(from), ids.get(gradeKey(to)) ?? ''));
    if (converted.size > 0) {
      const pairs = Array.from(converted, ([from, to]) => `${from} as ${to}`).join(', ');
      this.assumptions.push(
        `The grades at ${quotedList(gymNames)} are on two scales, and too many for one system. This reads ${pairs}.`,
      );
    }
    return ids;
  }
}
