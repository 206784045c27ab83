import type { ResetTarget } from '@logbook/core/problems/wallReset';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';

interface TargetChoiceProps {
  targets: ResetTarget[];
  picked: ResetTarget | undefined;
  onPick: (target: ResetTarget | undefined) => void;
}

const kinds = [
  { kind: 'area', question: 'Which area was reset?', answer: 'Area' },
  { kind: 'grade', question: 'Or which grade?', answer: 'Grade' },
] as const;

/** The areas and grades. Once one is picked the others make way for its problems. */
export function TargetChoice({ targets, picked, onPick }: TargetChoiceProps): ReactNode {
  return kinds.map(({ kind, question, answer }) => {
    const shown = (picked ? [picked] : targets).filter((target) => target.kind === kind);
    if (shown.length === 0) return null;
    return (
      <Field key={kind} label={picked ? answer : question}>
        <ChipGrid>
          {shown.map((target) => (
            <Chip
              key={target.id}
              label={target.name}
              count={target.problems.length || undefined}
              aria-label={`${target.name}, ${plural(target.problems.length, 'problem')}`}
              dot={target.colorHex}
              selected={target === picked}
              onPress={() => onPick(picked ? undefined : target)}
            />
          ))}
          {picked && (
            <Button kind="quiet" label="Choose another" onPress={() => onPick(undefined)} />
          )}
        </ChipGrid>
      </Field>
    );
  });
}
