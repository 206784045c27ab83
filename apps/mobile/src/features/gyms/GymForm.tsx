import type { LevelInUse, SystemLayout } from '@logbook/client/grading/systems';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { saveGym } from '@logbook/client/gyms/saveGym';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/shared/forms/FormTextField';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { Button } from '@/ui/Button';
import { goBack, goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { AreaFields } from './AreaFields';
import { BringLogbook } from './BringLogbook';
import { ChangeSystemSheet } from './ChangeSystemSheet';
import { GymActions } from './GymActions';
import { gymValues, type GymValues } from './gymValues';
import { SettingsButton } from './SettingsButton';
import { findChoice, systemChoices, type SystemChoice } from './systemChoices';
import { SystemField } from './SystemField';
import { HoldsField, StayUpField } from './WallFields';

interface GymFormProps {
  /** Null for a new gym. */
  layout: GymLayout | null;
  onTheWall: LevelInUse[];
  systems: SystemLayout[];
  /** The logbook has no gym, and the form stands in for the tabs. */
  first?: boolean;
}

export function GymForm({ layout, onTheWall, systems, first }: GymFormProps): ReactNode {
  const [changingTo, setChangingTo] = useState<SystemChoice | null>(null);
  const { form, submit, unsaved, release } = useCommandForm({
    values: gymValues(layout, systems),
    async save(write, entered: GymValues, opened) {
      // The first gym's form has nothing to close: the tabs take its place.
      const coversTabs = router.canDismiss();
      await write(saveGym, layout?.gym.id ?? null, entered, opened);
      return coversTabs;
    },
    onSaved(coversTabs) {
      if (layout) goBack();
      else if (coversTabs) goHome();
    },
  });
  const [system, colors] = useWatch({ control: form.control, name: ['system', 'colors'] });
  const choices = systemChoices(systems, colors);
  const chosen = findChoice(choices, system);

  const save = (): void => {
    // A row that was added and never filled in is no mistake to report.
    const areas = form.getValues('areas');
    const named = areas.filter(({ id, name }) => id !== null || name.trim() !== '');
    if (named.length < areas.length) form.setValue('areas', named);
    const regrades = onTheWall.length > 0 && chosen?.value !== layout?.gym.systemId;
    if (chosen && regrades) setChangingTo(chosen);
    else submit();
  };

  return (
    <Screen
      title={layout ? 'Edit gym' : first ? 'Add your first gym' : 'New gym'}
      back={!first}
      actions={first && <SettingsButton />}
      footer={
        <>
          <Button large kind="primary" label="Save" onPress={save} />
          {first && <BringLogbook />}
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        label="Gym name"
        autoFocus={!layout}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SystemField form={form} choices={choices} gymId={layout?.gym.id ?? null} />
      <AreaFields form={form} />
      <HoldsField form={form} levels={chosen?.levels ?? []} />
      <StayUpField form={form} />
      {layout && <GymActions gym={layout.gym} unsaved={unsaved} release={release} />}
      {layout && changingTo && (
        <ChangeSystemSheet
          onTheWall={onTheWall}
          oldLevels={layout.levels}
          to={changingTo}
          onClose={() => setChangingTo(null)}
          onConfirm={({ levelMapping, archiveWall }) => {
            setChangingTo(null);
            form.setValue('levelMapping', levelMapping);
            form.setValue('archiveWall', archiveWall);
            submit();
          }}
        />
      )}
    </Screen>
  );
}
