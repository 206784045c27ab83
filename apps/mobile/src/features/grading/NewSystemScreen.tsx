import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { loadGradingSystems, type SystemLayout } from '@logbook/client/grading/systems';
import type { GradingSystem } from '@logbook/core/entities/entities';
import { isPresetName, ownSystemName, preset, type PresetName } from '@logbook/core/grades/presets';
import { swatchNames } from '@logbook/core/grades/swatches';
import { freeName } from '@logbook/core/text/uniqueNames';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommandForm, type CommandForm } from '@/shared/forms/useCommandForm';
import { createdSystem } from '@/shared/grading/createdSystem';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { confirm } from '@/ui/confirm';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { goBack } from '@/ui/navigation';
import { Text } from '@/ui/Text';
import { blankLevels, levelDraft, type SystemValues } from './levelDrafts';
import { StartingPoints } from './StartingPoints';
import { SystemEditor } from './SystemEditor';

const TITLE = 'New grading system';

function startingValues(start: PresetName | null, systems: GradingSystem[]): SystemValues {
  return {
    name: start ? freeName(systems, start) : '',
    levels: start ? preset(start).levels.map(levelDraft) : blankLevels(),
    removedLevelIds: [],
  };
}

function useNewSystem(values: SystemValues): CommandForm<SystemValues> {
  return useCommandForm({
    values,
    save: (write, entered: SystemValues) => write(saveGradingSystem, null, entered),
    onSaved({ id }) {
      createdSystem.setState({ systemId: id });
      goBack();
    },
  });
}

function NewSystemForm({ systems }: { systems: GradingSystem[] }): ReactNode {
  const [start, setStart] = useState<PresetName | null>(null);
  const editing = useNewSystem(startingValues(null, systems));

  const startAgain = async (from: PresetName | null): Promise<void> => {
    const { form } = editing;
    const { name, levels } = form.getValues();
    const untouched = startingValues(start, systems);
    const agreed =
      JSON.stringify(levels) === JSON.stringify(untouched.levels) ||
      (await confirm({
        title: 'Replace your levels?',
        message: 'The changes that you have made to the levels will be lost.',
        action: 'Replace',
        cancel: 'Keep editing',
      }));
    if (!agreed) return;
    setStart(from);
    form.reset(startingValues(from, systems));
    if (name !== untouched.name) form.setValue('name', name, { shouldDirty: true });
  };

  return (
    <SystemEditor
      title={TITLE}
      editing={editing}
      levelUse={new Map()}
      above={<StartingPoints value={start} onChange={(from) => void startAgain(from)} />}
    />
  );
}

/** What a gym's form asks for: a copy of a preset or a stored system, for the gym of this name. */
type CopyParams = { from?: string; colors?: string; gym?: string };

function copyValues(
  { from = '', colors = '', gym = '' }: CopyParams,
  layouts: SystemLayout[],
): SystemValues | null {
  const tapped = colors.split(',').flatMap((color) => swatchNames.filter((name) => name === color));
  const origin = isPresetName(from)
    ? preset(from, tapped)
    : layouts.find(({ system }) => system.id === from);
  if (!origin) return null;
  const systems = layouts.map(({ system }) => system);
  return {
    name: freeName(systems, ownSystemName(gym, from)),
    levels: origin.levels.map((level) => levelDraft({ ...level, id: null })),
    removedLevelIds: [],
  };
}

function CopyForm({ values }: { values: SystemValues }): ReactNode {
  return (
    <SystemEditor
      title="Edit levels"
      editing={useNewSystem(values)}
      levelUse={new Map()}
      above={<Text tone="muted">These levels are for this gym. No other gym changes.</Text>}
    />
  );
}

export function NewSystemScreen(): ReactNode {
  const params = useLocalSearchParams<CopyParams>();
  const layouts = useLogbookQuery(loadGradingSystems);
  if (!layouts) return <LoadingScreen title={TITLE} />;
  const copy = copyValues(params, layouts);
  if (copy) return <CopyForm values={copy} />;
  return <NewSystemForm systems={layouts.map(({ system }) => system)} />;
}
