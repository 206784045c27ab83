import type { GradeLevel } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import type { ClimbedSystem } from '@logbook/core/progress/log';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { LevelChips } from '@/shared/grading/LevelChips';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface GradeFilterProps {
  systems: ClimbedSystem[];
  chosen: GradeLevel[];
  onChange: (levels: GradeLevel[]) => void;
}

/** The grades that the charts cover, and the sheet in which they are chosen. */
export function GradeFilter({ systems, chosen, onChange }: GradeFilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function toggle(level: GradeLevel): void {
    const others = chosen.filter(({ id }) => id !== level.id);
    onChange(others.length < chosen.length ? others : [...others, level].sort(compareLevels));
  }

  return (
    <>
      <ChipGrid>
        <Chip label="Filter by grade" icon={SlidersHorizontal} onPress={() => setOpen(true)} />
        {chosen.map((level) => (
          <Chip
            key={level.id}
            label={level.label}
            aria-label={`Remove ${level.label} from the filter`}
            icon={X}
            onPress={() => toggle(level)}
          />
        ))}
      </ChipGrid>
      {open && (
        <Sheet
          title="Filter by grade"
          onClose={close}
          footer={<Button large kind="primary" label="Done" onPress={close} />}
        >
          <Text tone="muted">
            Harder projects raise your fail rate. Choose grades to compare like with like.
          </Text>
          {systems.map(({ id, name, levels }) => (
            <Section key={id} title={name}>
              <LevelChips
                levels={levels}
                isSelected={(level) => chosen.some((other) => other.id === level.id)}
                onPress={toggle}
              />
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}
