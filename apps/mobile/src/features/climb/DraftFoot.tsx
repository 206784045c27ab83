import { addArea } from '@logbook/client/gyms/areas';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/shared/forms/FormTextField';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { HoldColorSwatches } from '@/shared/problems/HoldColorSwatches';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/theme';

interface AreaSheetProps {
  gymId: string;
  onAdded: (areaId: string) => void;
  onClose: () => void;
}

function AreaSheet({ gymId, onAdded, onClose }: AreaSheetProps): ReactNode {
  const { form, submit } = useCommandForm({
    values: { name: '' },
    save: (write, { name }: { name: string }) => write(addArea, gymId, name),
    onSaved: (area) => {
      onAdded(area.id);
      onClose();
    },
  });
  return (
    <Sheet
      title="New area"
      onClose={onClose}
      footer={<Button large kind="primary" label="Save" onPress={submit} />}
    >
      <FormTextField form={form} name="name" label="Area name" autoFocus onSubmitEditing={submit} />
    </Sheet>
  );
}

interface DraftFootProps {
  layout: GymLayout;
  fields: ProblemDraft;
  onChange: (patch: Partial<ProblemDraft>) => void;
}

/** One tap each for a new problem's area and hold colour. */
export function DraftFoot({ layout, fields, onChange }: DraftFootProps): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <View style={styles.foot}>
      <ChipRow>
        {layout.areas.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === fields.areaId}
            onPress={() => onChange({ areaId: id })}
          />
        ))}
        <Chip icon={Plus} label="Area" aria-label="Add area" onPress={() => setAdding(true)} />
      </ChipRow>
      <ChipRow gap={0}>
        <HoldColorSwatches
          value={fields.holdColor ?? null}
          onChange={(holdColor) => onChange({ holdColor })}
        />
      </ChipRow>
      {adding && (
        <AreaSheet
          gymId={layout.gym.id}
          onAdded={(areaId) => onChange({ areaId })}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ foot: { paddingVertical: space.xs + 2 } });
