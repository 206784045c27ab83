import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { loadGradingSystems } from '@logbook/client/grading/systems';
import type { GradingSystem } from '@logbook/core/entities/entities';
import { isPresetName, preset, type PresetName } from '@logbook/core/grades/presets';
import { freeName } from '@logbook/core/text/uniqueNames';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { createdSystem } from '@/shared/grading/createdSystem';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { confirm } from '@/ui/confirm';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { goBack } from '@/ui/navigation';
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

function NewSystemForm({ systems }: { systems: GradingSystem[] }): ReactNode {
  const { preset: asked = '' } = useLocalSearchParams<{ preset?: string }>();
  const [start, setStart] = useState(isPresetName(asked) ? asked : null);
  const editing = useCommandForm({
    values: startingValues(start, systems),
    save: (write, values: SystemValues) => write(saveGradingSystem, null, values),
    onSaved({ id }) {
      createdSystem.setState({ systemId: id });
      goBack();
    },
  });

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

export function NewSystemScreen(): ReactNode {
  const layouts = useLogbookQuery(loadGradingSystems);
  if (!layouts) return <LoadingScreen title={TITLE} />;
  return <NewSystemForm systems={layouts.map(({ system }) => system)} />;
}
