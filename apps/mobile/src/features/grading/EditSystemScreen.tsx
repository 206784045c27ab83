import { loadSystemProtection, removeGradingSystem } from '@logbook/client/grading/removeGrades';
import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import {
  loadGradingSystems,
  loadLevelUse,
  type SystemLayout,
} from '@logbook/client/grading/systems';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { levelDraft, type SystemValues } from './levelDrafts';
import { SystemEditor } from './SystemEditor';

const TITLE = 'Edit grading system';

interface EditSystemFormProps {
  layout: SystemLayout;
  levelUse: Map<string, number>;
}

function EditSystemForm({
  layout: { system, levels, gyms },
  levelUse,
}: EditSystemFormProps): ReactNode {
  const run = useCommand();
  const protection = useLogbookQuery(loadSystemProtection, system.id);
  const editing = useCommandForm({
    values: { name: system.name, levels: levels.map(levelDraft), removedLevelIds: [] },
    save: (write, entered: SystemValues, opened) =>
      write(saveGradingSystem, system.id, entered, opened),
    onSaved: goBack,
  });

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete ${system.name}?`,
      message: 'No gym and no problem uses it.',
      action: 'Delete',
      danger: true,
    });
    if (!agreed || !(await run(removeGradingSystem, system.id))) return;
    editing.release();
    goBack();
  };

  const users = gyms.map(({ name }) => name).join(', ');
  return (
    <SystemEditor
      title={TITLE}
      editing={editing}
      levelUse={levelUse}
      above={gyms.length > 0 && <Text tone="muted">Changes apply at {users}.</Text>}
      below={
        protection === null ? (
          <ButtonRow>
            <Button
              kind="danger"
              icon={Trash}
              label="Delete grading system"
              onPress={() => void remove()}
            />
          </ButtonRow>
        ) : (
          <Text variant="caption" tone="muted">
            {protection}
          </Text>
        )
      }
    />
  );
}

export function EditSystemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const layouts = useLogbookQuery(loadGradingSystems);
  const levelUse = useLogbookQuery(loadLevelUse, id);
  if (!layouts || !levelUse) return <LoadingScreen title={TITLE} />;
  const layout = layouts.find(({ system }) => system.id === id);
  if (layout) return <EditSystemForm key={id} layout={layout} levelUse={levelUse} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        title="This grading system has been deleted"
        detail="Go back to see the others."
      />
    </Screen>
  );
}
