import type { GradeLevel } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';

interface LevelChipsProps<Level> {
  levels: Level[];
  isSelected: (level: Level) => boolean;
  onPress: (level: Level) => void;
}

/** Levels to choose from, each with its colour. */
export function LevelChips<Level extends Pick<GradeLevel, 'label' | 'colorHex'>>({
  levels,
  isSelected,
  onPress,
}: LevelChipsProps<Level>): ReactNode {
  return (
    <ChipGrid>
      {levels.map((level, index) => (
        <Chip
          key={index}
          label={level.label}
          dot={level.colorHex}
          selected={isSelected(level)}
          onPress={() => onPress(level)}
        />
      ))}
    </ChipGrid>
  );
}
