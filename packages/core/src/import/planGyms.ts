import { distinct, groupBy, sorted } from '../collections';
import type { GradeLevel, GradingSystem, Gym } from '../entities/entities';
import { NAME_MAX } from '../entities/fields';
import { compareLevels } from '../grades/order';
import { MAX_LEVELS, MIN_LEVELS } from '../grades/systemInput';
import { ValidationError } from '../validation';
import { freeName } from '../text/uniqueNames';
import type { FileGrade, FileProblem } from './climbLog';
import { UNGRADED, colourFor, difficulties } from './gradeScales';
import { chosenOrder, isUnrankedGrade, orderGrades } from './orderGrades';
import type { Held, NewRows } from './NewRows';
import { matchKey } from './words';

/** A grading system that gains levels, as it will be afterwards. */
export interface GradeChange {
  systemName: string;
  gymNames: string[];
  levels: { level: GradeLevel; isNew: boolean }[];
}

export interface Placement {
  gymId: string;
  areaId: string | null;
  gradeLevelId: string;
}

const named = <T extends { name: string }>(rows: T[], name: string): T | undefined =>
  rows.find((row) => matchKey(row.name) === matchKey(name));

function commonest(spellings: string[]): string {
  const groups = sorted(groupBy(spellings, (name) => name).values(), (a, b) => b.length - a.length);
  return groups[0]?.[0] ?? '';
}

/** Groups by a name, whatever its case or spacing, under its commonest spelling. */
function byName<T>(items: T[], nameOf: (item: T) => string): [string, T[]][] {
  const spellings = groupBy(groupBy(items, nameOf), ([name]) => matchKey(name));
  return Array.from(spellings.values(), (groups) => {
    const members = groups.flatMap(([, some]) => some);
    return [commonest(members.map(nameOf)), members];
  });
}

const gradesOf = (problems: FileProblem[]): FileGrade[] =>
  byName(problems, ({ grade }) => grade.label).flatMap(([label, [first]]) =>
    first ? { ...first.grade, label } : [],
  );

/** Gyms share a system when their grades are on one public scale, or the file ranks them alike. */
function systemNameFor(gymName: string, grades: FileGrade[], ranksAgree: boolean): string {
  const labels = grades.filter((grade) => !isUnrankedGrade(grade)).map(({ label }) => label);
  const [scale, ...others] = distinct(difficulties(labels).map((one) => one?.scale));
  if (others.length === 0 && (scale === 'V scale' || scale === 'Font' || scale === 'Kyu/dan'))
    return scale;
  return ranksAgree
    ? 'Imported grades'
    : `${Array.from(gymName)
        .slice(0, NAME_MAX - 10)
        .join('')
        .trim()} grades`;
}

function ranksAgree(problems: FileProblem[]): boolean {
  if (problems.some(({ grade }) => grade.rank === undefined)) return false;
  const grades = Array.from(
    groupBy(problems, ({ grade }) => `${grade.rank} ${grade.label}`).values(),
  ).flatMap(([first]) => (first && first.grade.rank !== null ? first.grade : []));
  const count = (keyOf: (grade: FileGrade) => unknown): number =>
    distinct(grades.map(keyOf)).length;
  const pairs = count(({ rank, label }) => `${rank} ${matchKey(label)}`);
  return pairs === count(({ rank }) => rank) && pairs === count(({ label }) => matchKey(label));
}

/** Finds or makes the gym, area and level of each new problem. */
export class GymPlanner {
  readonly gradeChanges: GradeChange[] = [];
  /** Existing levels that new ones push along. */
  readonly reranked: GradeLevel[] = [];
  private readonly held: Held;
  private readonly rows: NewRows;
  private readonly gradeOrders: Record<string, string[]>;

  constructor(held: Held, rows: NewRows, gradeOrders: Record<string, string[]>) {
    this.held = held;
    this.rows = rows;
    this.gradeOrders = gradeOrders;
  }

  place(problems: FileProblem[]): Map<FileProblem, Placement> {
    const placed: { problem: FileProblem; gym: Gym; areaId: string | null; systemId: string }[] =
      [];
    const sharedRanks = ranksAgree(problems);
    for (const [gymName, atGym] of byName(problems, ({ gym }) => gym)) {
      const gym = named(this.held.gyms, gymName) ?? this.addGym(gymName, atGym, sharedRanks);
      for (const [areaName, inArea] of byName(atGym, ({ area }) => area ?? '')) {
        const areaId = areaName === '' ? null : this.areaId(gym, areaName);
        for (const problem of inArea) {
          // Only a problem that is off the wall can be on a system that its gym has left.
          const former = problem.status === 'archived' ? problem.grade.system : null;
          placed.push({
            problem,
            gym,
            areaId,
            systemId: former === null ? gym.systemId : this.system(former).id,
          });
        }
      }
    }
    const placements = new Map<FileProblem, Placement>();
    for (const [systemId, some] of groupBy(placed, (one) => one.systemId)) {
      const gymNames = distinct(some.map(({ gym }) => gym.name));
      const levelIds = this.levelIds(
        systemId,
        gradesOf(some.map(({ problem }) => problem)),
        gymNames,
      );
      for (const { problem, gym, areaId } of some) {
        const gradeLevelId = levelIds.get(matchKey(problem.grade.label)) ?? '';
        placements.set(problem, { gymId: gym.id, areaId, gradeLevelId });
      }
    }
    return placements;
  }

  private get systems(): GradingSystem[] {
    return [...this.held.gradingSystems, ...this.rows.added.gradingSystems];
  }

  private system(name: string): GradingSystem {
    return (
      named(this.systems, name) ??
      this.rows.add('gradingSystems', {
        name: freeName(this.systems, name),
        createdAt: this.rows.now,
      })
    );
  }

  private levelsOf(systemId: string): GradeLevel[] {
    return this.held.gradeLevels.filter((level) => level.systemId === systemId).sort(compareLevels);
  }

  private addGym(name: string, problems: FileProblem[], sharedRanks: boolean): Gym {
    const grades = gradesOf(problems);
    const stated =
      (problems.find(({ status }) => status === 'active') ?? problems.at(-1))?.grade.system ?? null;
    const fitting = this.held.gradingSystems.find(({ id }) => {
      const labels = this.levelsOf(id).map(({ label }) => matchKey(label));
      return grades.every(({ label }) => labels.includes(matchKey(label)));
    });
    const system =
      stated === null
        ? (fitting ?? this.system(systemNameFor(name, grades, sharedRanks)))
        : this.system(stated);
    return this.rows.add('gyms', {
      name,
      systemId: system.id,
      archived: false,
      createdAt: this.rows.now,
    });
  }

  private areaId({ id: gymId }: Gym, name: string): string {
    const areas = [...this.held.areas, ...this.rows.added.areas].filter(
      (area) => area.gymId === gymId,
    );
    const sortOrder = Math.max(-1, ...areas.map((area) => area.sortOrder)) + 1;
    return (named(areas, name) ?? this.rows.add('areas', { gymId, name, sortOrder })).id;
  }

  /** The system's level ids by `matchKey`, after adding the grades that it lacks. */
  private levelIds(systemId: string, grades: FileGrade[], gymNames: string[]): Map<string, string> {
    const existing = this.levelsOf(systemId);
    const ids = new Map(existing.map(({ id, label }) => [matchKey(label), id]));
    const missing = grades.filter(({ label }) => !ids.has(matchKey(label)));
    if (missing.length === 0) return ids;
    const count = existing.length + missing.length;
    if (count > MAX_LEVELS) {
      const examples = missing
        .slice(-5)
        .map(({ label }) => label)
        .join(', ');
      throw new ValidationError(
        `${gymNames.join(', ')} would have ${count} grades (${examples} among them), and a grading system holds ${MAX_LEVELS}. Check which column is read as the grade, or use fewer grades in the file.`,
      );
    }
    if (count < MIN_LEVELS) {
      const label = matchKey(missing[0]?.label ?? null) === matchKey(UNGRADED) ? 'Joker' : UNGRADED;
      missing.push({ label, system: null, rank: null, colorHex: null });
    }

    const systemName = this.systems.find(({ id }) => id === systemId)?.name ?? '';
    const labelsOf = (levels: { label: string }[]): string[] => levels.map(({ label }) => label);
    const ranked = orderGrades(
      labelsOf(existing.filter(({ unranked }) => !unranked)),
      missing.filter((grade) => !isUnrankedGrade(grade)),
    );
    const chosen = Object.hasOwn(this.gradeOrders, systemName)
      ? this.gradeOrders[systemName]
      : undefined;
    const order = [
      ...chosenOrder(ranked, chosen),
      ...labelsOf(existing.filter(({ unranked }) => unranked)),
      ...labelsOf(missing.filter(isUnrankedGrade)),
    ];
    const rankOf = (label: string): number => order.indexOf(label) + 1;
    const levels = existing.map((level) => ({
      level: { ...level, rank: rankOf(level.label) },
      isNew: false,
    }));
    this.reranked.push(...levels.map(({ level }) => level));
    for (const grade of missing) {
      const { label } = grade;
      const colorHex = grade.colorHex ?? colourFor(label);
      const level = this.rows.add('gradeLevels', {
        systemId,
        label,
        colorHex,
        rank: rankOf(label),
        unranked: isUnrankedGrade(grade),
      });
      levels.push({ level, isNew: true });
      ids.set(matchKey(label), level.id);
    }
    this.gradeChanges.push({
      systemName,
      gymNames,
      levels: levels.sort((a, b) => compareLevels(a.level, b.level)),
    });
    return ids;
  }
}
