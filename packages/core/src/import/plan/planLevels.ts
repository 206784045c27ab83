import type { GradeLevel, GradingSystem } from '../../entities/entities';
import { gradeAt } from '../../grades/equivalents';
import { compareLevels } from '../../grades/order';
import { preset } from '../../grades/presets';
import { MAX_LEVELS, MIN_LEVELS } from '../../grades/systemInput';
import { ValidationError } from '../../validation';
import type { FileGrade } from '../climbLog';
import { chosenOrder, orderGrades } from '../grades/orderGrades';
import {
  UNGRADED,
  axisOf,
  colourFor,
  difficulties,
  gradeKey,
  isUnranked,
  mainScale,
  type CountedGrade,
} from '../grades/scales';
import { restOfScale } from '../grades/wholeScale';
import { quotedList } from '../words';
import type { NewRows } from './NewRows';

export type UsedGrade = FileGrade & CountedGrade;

/** A grading system that gains levels, as it will be afterwards. */
export interface GradeChange {
  systemName: string;
  gymNames: string[];
  levels: { level: GradeLevel; isNew: boolean }[];
  /** Neither the file nor the labels say which of them is harder. */
  isGuessed: boolean;
}

interface SystemUse {
  system: GradingSystem;
  /** The levels that it has, in order. */
  existing: GradeLevel[];
  missing: UsedGrade[];
  gymNames: string[];
  /** The ranked labels as the climber has arranged them. */
  order: string[] | undefined;
}

const labelsOf = (levels: { label: string }[]): string[] => levels.map(({ label }) => label);

function unusedGrade(label: string, rank?: number | null): UsedGrade {
  return { label, rank, system: null, colorHex: null, equivalent: null, count: 0 };
}

/** Beside V grades or numbers, a word such as "warm up" has no place in the order. */
function withUnrankedMarked({ existing, missing }: SystemUse): UsedGrade[] {
  const all = [
    ...missing,
    ...existing.map(({ label }) => ({ label, count: Number.MAX_SAFE_INTEGER })),
  ];
  const axis = axisOf(mainScale(all));
  const found = difficulties(labelsOf(all));
  return missing.map((grade, index) => {
    const isOffScale =
      (axis === 'public' || axis === 'Numbers') && axisOf(found[index]?.scale) !== axis;
    return grade.rank === undefined && (isUnranked(grade.label) || isOffScale)
      ? { ...grade, rank: null }
      : grade;
  });
}

/** Adds the rest of a new system's scale. Where the file gives ranks, only a scale that has those very ranks fits. */
function withWholeScale(grades: UsedGrade[]): UsedGrade[] {
  const ranked = grades.filter(({ rank }) => rank !== null);
  const scale = mainScale(ranked);
  const rest = restOfScale(scale, labelsOf(grades), MAX_LEVELS - grades.length);
  if (ranked.every(({ rank }) => rank === undefined))
    return [...grades, ...rest.map((label) => unusedGrade(label))];

  const order =
    scale === 'Colours'
      ? labelsOf(preset(scale).levels)
      : orderGrades(
          [],
          [...labelsOf(ranked), ...rest].map((label) => unusedGrade(label)),
        );
  const highest = Math.max(...ranked.map(({ rank }) => rank ?? 0));
  if (ranked.some(({ label, rank }) => order.indexOf(label) + 1 !== rank)) return grades;
  const keys = labelsOf(grades).map(gradeKey);
  const unused = order
    .map((label, index) => unusedGrade(label, index + 1))
    .filter(
      ({ label }, index) =>
        !keys.includes(gradeKey(label)) && (scale !== 'Colours' || index < highest),
    );
  return [...grades, ...unused].slice(0, MAX_LEVELS);
}

/** Two scales may be too many levels for one system. Gives the main scale's nearest grade for each of the other's. */
export function conversions(existing: GradeLevel[], missing: UsedGrade[]): Map<string, string> {
  const scale = mainScale(
    existing.length > 0 ? existing.map(({ label }) => ({ label, count: 1 })) : missing,
  );
  if (existing.length + missing.length <= MAX_LEVELS || (scale !== 'Font' && scale !== 'V scale'))
    return new Map();
  const found = difficulties(labelsOf(missing));
  return new Map(
    missing.flatMap(({ label }, index) => {
      const own = found[index];
      if (!own || own.scale === scale || axisOf(own.scale) !== 'public') return [];
      return [[label, gradeAt(own.value, scale === 'Font' ? 'Font' : 'V')]];
    }),
  );
}

/** Adds the grades that a system lacks, and puts all its levels in order. */
export function planLevels(use: SystemUse, rows: NewRows): GradeChange {
  const { system, existing, gymNames } = use;
  const count = existing.length + use.missing.length;
  if (count > MAX_LEVELS) {
    throw new ValidationError(
      `${gymNames.join(', ')} would have ${count} grades (${quotedList(labelsOf(use.missing).reverse(), 5)}), and a grading system holds ${MAX_LEVELS}. Check which column is read as the grade, and what its values are read as.`,
    );
  }
  const added =
    existing.length === 0 ? withWholeScale(withUnrankedMarked(use)) : withUnrankedMarked(use);
  if (existing.length + added.length < MIN_LEVELS) {
    added.push(
      unusedGrade(
        gradeKey(added[0]?.label ?? '') === gradeKey(UNGRADED) ? 'Joker' : UNGRADED,
        null,
      ),
    );
  }

  const newlyRanked = added.filter(({ rank }) => rank !== null);
  const ranked = orderGrades(labelsOf(existing.filter(({ unranked }) => !unranked)), newlyRanked);
  const order = [
    ...chosenOrder(ranked, use.order),
    ...labelsOf(existing.filter(({ unranked }) => unranked)),
    ...labelsOf(added.filter(({ rank }) => rank === null)),
  ];
  const found = difficulties(order);
  const levels = existing.map((level) => ({
    level: { ...level, rank: order.indexOf(level.label) + 1 },
    isNew: false,
  }));
  for (const { label, colorHex, rank, equivalent } of added) {
    const place = order.indexOf(label);
    const level = rows.add('gradeLevels', {
      systemId: system.id,
      label,
      colorHex: colorHex ?? colourFor(label, found[place] ?? null),
      rank: place + 1,
      unranked: rank === null,
      equivalent,
    });
    levels.push({ level, isNew: true });
  }
  const isSure = ({ label, rank }: UsedGrade): boolean =>
    rank !== undefined || ![undefined, 'Colours'].includes(found[order.indexOf(label)]?.scale);
  return {
    systemName: system.name,
    gymNames,
    levels: levels.sort((a, b) => compareLevels(a.level, b.level)),
    isGuessed: ranked.length > 1 && !newlyRanked.every(isSure),
  };
}
