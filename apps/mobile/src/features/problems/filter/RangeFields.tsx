import type { GradeLevel } from '@logbook/core/entities/entities';
import { plural } from '@logbook/core/text/plural';
import type { Filter } from '@logbook/core/views/definition';
import { levelsInRange, within } from '@logbook/core/views/matches';
import type { ReactNode } from 'react';
import { LevelChips } from '@/shared/grading/LevelChips';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';

export interface FilterFieldProps {
  filter: Filter;
  onChange: (changes: Partial<Filter>) => void;
}

const STARS = [1, 2, 3, 4, 5];

/** A first tap picks one step and a second the range up to it. The same step again clears it. */
function afterTap<T>(scale: T[], min: T | null, max: T | null, tapped: T): [T | null, T | null] {
  if (min === null || min !== max || !scale.includes(min)) return [tapped, tapped];
  if (tapped === min) return [null, null];
  return scale.indexOf(tapped) < scale.indexOf(min) ? [tapped, min] : [min, tapped];
}

export function GradeRangeField({
  filter,
  levels,
  onChange,
}: FilterFieldProps & { levels: GradeLevel[] }): ReactNode {
  const bounded = filter.gradeMinId !== null || filter.gradeMaxId !== null;
  const inRange = bounded ? levelsInRange(filter, levels) : [];
  const tap = (levelId: string): void => {
    const scale = levels.map(({ id }) => id);
    const [gradeMinId, gradeMaxId] = afterTap(scale, filter.gradeMinId, filter.gradeMaxId, levelId);
    onChange({ gradeMinId, gradeMaxId });
  };
  return (
    <Field label="Grade: tap one, or both ends of a range">
      <LevelChips
        levels={levels}
        isSelected={(level) => inRange.includes(level)}
        onPress={({ id }) => tap(id)}
      />
    </Field>
  );
}

export function QualityRangeField({ filter, onChange }: FilterFieldProps): ReactNode {
  const { qualityMin: min, qualityMax: max } = filter;
  const tap = (stars: number): void => {
    const [qualityMin, qualityMax] = afterTap(STARS, min, max, stars);
    onChange({ qualityMin, qualityMax });
  };
  return (
    <Field label="Best quality: tap one, or both ends of a range">
      <ChipGrid>
        {STARS.map((stars) => (
          <Chip
            key={stars}
            label={`${stars}★`}
            aria-label={plural(stars, 'star')}
            selected={(min ?? max) !== null && within(stars, min, max)}
            onPress={() => tap(stars)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
