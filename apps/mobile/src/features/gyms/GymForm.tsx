import type { LevelInUse, SystemLayout } from '@logbook/client/grading/systems';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { saveGym } from '@logbook/client/gyms/saveGym';
import { useState, type ReactNode } from 'react';
import { FormTextField } from '@/shared/forms/FormTextField';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { LevelMappingSheet } from '@/shared/grading/LevelMappingSheet';
import { Button } from '@/ui/Button';
import { goBack, goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { AreaFields } from './AreaFields';
import { GymActions } from './GymActions';
import { gymValues, type GymValues } from './gymValues';
import { findChoice, systemChoices, type SystemChoice } from './systemChoices';
import { SystemField } from './SystemField';

interface GymFormProps {
  /** Null for a new gym. */
  layout: GymLayout | null;
  onTheWall: LevelInUse[];
  systems: SystemLayout[];
}

export function GymForm({ layout, onTheWall, systems }: GymFormProps): ReactNode {
  const [changingTo, setChangingTo] = useState<SystemChoice | null>(null);
  const { form, submit, unsaved, release } = useCommandForm({
    values: gymValues(layout, systems),
    save: (write, entered: GymValues, opened) =>
      write(saveGym, layout?.gym.id ?? null, entered, opened),
    onSaved: layout ? goBack : goHome,
  });
  const choices = systemChoices(systems);

  const save = (): void => {
    // A row that was added and never filled in is no mistake to report.
    const areas = form.getValues('areas');
    const named = areas.filter(({ id, name }) => id !== null || name.trim() !== '');
    if (named.length < areas.length) form.setValue('areas', named);
    const chosen = findChoice(choices, form.getValues('system'));
    const regrades = onTheWall.length > 0 && chosen?.value !== layout?.gym.systemId;
    if (chosen && regrades) setChangingTo(chosen);
    else submit();
  };

  return (
    <Screen
      title={layout ? 'Edit gym' : 'New gym'}
      footer={<Button large kind="primary" label="Save" onPress={save} />}
    >
      <FormTextField
        form={form}
        name="name"
        label="Gym name"
        autoFocus={!layout}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SystemField form={form} choices={choices} />
      <AreaFields form={form} />
      {layout && <GymActions gym={layout.gym} unsaved={unsaved} release={release} />}
      {layout && changingTo && (
        <LevelMappingSheet
          inUse={onTheWall}
          oldLevels={layout.levels}
          newLevels={changingTo.levels}
          explanation={`The problems on the wall move to ${changingTo.name}. Archived ones keep their level until you unarchive them.`}
          action="Change system"
          onClose={() => setChangingTo(null)}
          onConfirm={(levelMapping) => {
            setChangingTo(null);
            form.setValue('levelMapping', levelMapping);
            submit();
          }}
        />
      )}
    </Screen>
  );
}
