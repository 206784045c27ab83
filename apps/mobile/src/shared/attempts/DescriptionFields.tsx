import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { Description } from '@logbook/core/sessions/sessionDraft';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { HoldColorSwatches } from '../problems/HoldColorSwatches';
import { PositionChoice } from '../wall/PositionChoice';

interface DescriptionFieldsProps {
  layout: GymLayout;
  value: Description;
  onChange: (value: Description) => void;
}

/** A new problem's area, and its hold colour or, where holds show the grade, its position. */
export function DescriptionFields({
  layout: { gym, areas },
  value,
  onChange,
}: DescriptionFieldsProps): ReactNode {
  return (
    <>
      {areas.length > 0 && (
        <Field label="Area">
          <ChipGrid>
            {areas.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === value.areaId}
                onPress={() => onChange({ ...value, areaId: id === value.areaId ? null : id })}
              />
            ))}
          </ChipGrid>
        </Field>
      )}
      {gym.holdsShowGrade ? (
        <Field label="Position">
          <PositionChoice
            value={value.position}
            onChange={(position) => onChange({ ...value, position })}
          />
        </Field>
      ) : (
        <Field label="Hold colour">
          <ChipGrid>
            <HoldColorSwatches
              value={value.holdColor}
              onChange={(holdColor) => onChange({ ...value, holdColor })}
            />
          </ChipGrid>
        </Field>
      )}
    </>
  );
}
