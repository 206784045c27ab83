import { loadWallPhoto } from '@logbook/client/wall/wallPhoto';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { swatchHex, swatches } from '@logbook/core/grades/swatches';
import { dotted } from '@logbook/core/problems/naming';
import { NO_PIN, pinOn } from '@logbook/core/wall/pins';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { HoldColorSwatches } from '@/shared/problems/HoldColorSwatches';
import { PinBoard } from '@/shared/wall/PinBoard';
import { PositionChoice } from '@/shared/wall/PositionChoice';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import type { InForm } from './problemValues';

interface ColorFieldProps {
  label: string;
  value: string | null;
  onChange: (color: string | null) => void;
  nameOf?: (color: string) => string;
  children?: ReactNode;
}

function ColorField({ label, children, ...choice }: ColorFieldProps): ReactNode {
  const { value, onChange } = choice;
  return (
    <Field label={dotted(label, value)}>
      <ChipGrid>
        <HoldColorSwatches {...choice} />
        {value !== null && swatchHex(value) === undefined && (
          <Chip selected label={value} onPress={() => onChange(null)} />
        )}
        {children}
      </ChipGrid>
    </Field>
  );
}

export function HoldColorFields({ form: { control } }: InForm): ReactNode {
  const first = useController({ control, name: 'holdColor' }).field;
  const second = useController({ control, name: 'secondHoldColor' }).field;
  const [twoColors, setTwoColors] = useState(second.value !== null);
  return (
    <>
      <ColorField label="Hold colour" value={first.value} onChange={first.onChange}>
        {!twoColors && first.value !== null && (
          <Chip icon={Plus} label="Second colour" onPress={() => setTwoColors(true)} />
        )}
      </ColorField>
      {twoColors && (
        <ColorField
          label="Second hold colour"
          value={second.value}
          onChange={second.onChange}
          nameOf={(color) => `Second colour: ${color}`}
        />
      )}
    </>
  );
}

export function PositionField({ form: { control } }: InForm): ReactNode {
  const { value, onChange } = useController({ control, name: 'position' }).field;
  return (
    <Field label="Position on the wall">
      <PositionChoice value={value} onChange={onChange} />
    </Field>
  );
}

/** Shown while the chosen area has a photo. */
export function PinField({
  form: { control },
  levels,
}: InForm & { levels: GradeLevel[] }): ReactNode {
  const { value, onChange } = useController({ control, name: 'pin' }).field;
  const [areaId, levelId] = useWatch({ control, name: ['areaId', 'gradeLevelId'] });
  const photo = useLogbookQuery(loadWallPhoto, areaId);
  if (!photo) return null;
  const pin = pinOn(photo, { ...value, areaId });
  return (
    <Field label="Pin: tap where it is">
      <PinBoard
        photo={photo}
        maxHeight={360}
        label="Pin it on the wall"
        pin={pin}
        pinColor={levels.find(({ id }) => id === levelId)?.colorHex ?? swatches.Grey}
        onPlace={onChange}
      />
      {pin && (
        <ButtonRow>
          <Button label="Remove pin" onPress={() => onChange(NO_PIN)} />
        </ButtonRow>
      )}
    </Field>
  );
}
