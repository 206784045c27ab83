import type { GradeLevel } from '../entities/entities';
import {
  difficultyOf,
  equivalentsOf,
  gradeAt,
  isFontGrade,
  scaleGrades,
  type GradeScale,
} from '../grades/equivalents';
import { preset } from '../grades/presets';
import { swatches } from '../grades/swatches';
import { sumOf } from '../numbers';
import { nameKey } from '../text/names';
import type { ClimbedSystem } from './log';

export interface Grade extends Pick<GradeLevel, 'id' | 'label' | 'colorHex' | 'unranked'> {
  /** How hard a ranked grade is, compared with others on the same axis. */
  position: number;
}

/** Grades that can be compared: those of one system, or of all that have equivalents. */
export interface GradeAxis {
  id: string;
  name: string;
  /** The scale in which several systems are shown. Null for one system in its own grades. */
  scale: GradeScale | null;
  /** Easiest first and unranked last. */
  grades: Grade[];
  /** Each system's own grades, placed on this axis. */
  systems: { id: string; name: string; grades: Grade[] }[];
  /** By level id: the grade that it is charted as, and the exact position of a ranked one. */
  gradeOf: Map<string, Grade>;
  positionOf: Map<string, number>;
}

export const scaleNames = { V: 'V scale', Font: 'Font' } as const;

export const rankedOnly = (grades: Grade[]): Grade[] => grades.filter(({ unranked }) => !unranked);

const positionsById = (grades: Grade[]): Map<string, number> =>
  new Map(rankedOnly(grades).map(({ id, position }) => [id, position]));

function ownAxis({ id, name, levels }: ClimbedSystem): GradeAxis {
  const grades = levels.map((level, position) => ({ ...level, position }));
  return {
    id,
    name,
    scale: null,
    grades,
    systems: [{ id, name, grades }],
    gradeOf: new Map(grades.map((grade) => [grade.id, grade])),
    positionOf: positionsById(grades),
  };
}

function gradesOfScale(scale: GradeScale): Grade[] {
  const { levels } = preset(scaleNames[scale]);
  return scaleGrades(scale).map((label) => ({
    id: label,
    label,
    colorHex: levels.find((level) => level.label === label)?.colorHex ?? swatches.Black,
    unranked: false,
    position: difficultyOf(label) ?? 0,
  }));
}

function sharedAxis(climbed: ClimbedSystem[], scale: GradeScale): GradeAxis {
  const systems = climbed.map(({ id, name, levels }) => {
    const positions = equivalentsOf(levels).map((equivalent) => equivalent?.difficulty);
    const grades = levels.map((level, index) => ({ ...level, position: positions[index] ?? 0 }));
    return { id, name, grades };
  });
  const own = systems.flatMap((system) => system.grades);
  const grades = gradesOfScale(scale);
  const gradeOf = new Map<string, Grade>();
  for (const grade of own) {
    const key = nameKey(grade.unranked ? grade.label : gradeAt(grade.position, scale));
    const shared = grades.find(
      ({ label, unranked }) => unranked === grade.unranked && nameKey(label) === key,
    );
    if (!shared) grades.push(grade);
    gradeOf.set(grade.id, shared ?? grade);
  }
  const name = scaleNames[scale];
  return { id: 'shared', name, scale, grades, systems, gradeOf, positionOf: positionsById(own) };
}

export function hasEquivalents({ levels }: ClimbedSystem): boolean {
  const known = equivalentsOf(levels).filter((equivalent) => equivalent !== null).length;
  return known > 0 && known === levels.filter(({ unranked }) => !unranked).length;
}

/**
 * The axes of a log's systems, the most used first. Two or more systems with equivalents share one,
 * in the preferred scale or else that of the most used. Every other system keeps its own.
 */
export function gradeAxes(systems: ClimbedSystem[], preferred: GradeScale | null): GradeAxis[] {
  const sharing = systems.filter(hasEquivalents);
  const [first, second] = sharing;
  if (!first || !second) return systems.map(ownAxis);
  const usual = first.levels.some(({ label }) => isFontGrade(label)) ? 'Font' : 'V';
  const apart = systems.filter((system) => !sharing.includes(system));
  const together = sumOf(sharing, ({ attempts }) => attempts);
  return [
    ...apart.filter(({ attempts }) => attempts > together).map(ownAxis),
    sharedAxis(sharing, preferred ?? usual),
    ...apart.filter(({ attempts }) => attempts <= together).map(ownAxis),
  ];
}
