import type { GradeLevel } from '@logbook/core/entities/entities';
import type { GradeScale } from '@logbook/core/progress/log';
import type { ReactNode } from 'react';
import { LevelChips } from '@/shared/grading/LevelChips';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface GradeFilterProps {
  scales: GradeScale[];
  chosen: GradeLevel[];
  onToggle: (level: GradeLevel) => void;
  onClose: () => void;
}

export function GradeFilter({ scales, chosen, onToggle, onClose }: GradeFilterProps): ReactNode {
  return (
    <Sheet
      title="Filter by grade"
      onClose={onClose}
      footer={<Button large kind="primary" label="Done" onPress={onClose} />}
    >
      <Text tone="muted">
        Harder projects raise your fail rate. Choose grades to compare like with like.
      </Text>
      {scales.map(({ id, name, levels }) => (
        <Section key={id} title={name}>
          <LevelChips
            levels={levels}
            isSelected={(level) => chosen.some((other) => other.id === level.id)}
            onPress={onToggle}
          />
        </Section>
      ))}
    </Sheet>
  );
}
