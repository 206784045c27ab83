import type { LastImport } from '@logbook/client/import/lastImport';
import { undoImport } from '@logbook/client/import/undoImport';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWrite } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { formatDay } from '@/ui/dates';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import type { Task } from './useTask';

export function LastImportPanel({
  lastImport,
  task,
}: {
  lastImport: LastImport;
  task: Task;
}): ReactNode {
  const write = useWrite();
  const { fileName, at, problems, attempts } = lastImport;
  const added = `${plural(attempts, 'attempt')} and ${plural(problems, 'problem')}`;

  async function undo(): Promise<void> {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This removes the ${added} that it added. Problems you have climbed on since stay, with their history.`,
      action: 'Remove them',
      danger: true,
    });
    if (!agreed) return;
    task.run('Undoing the import', async (onProgress) => {
      const { keptProblems } = await write(undoImport, onProgress);
      const kept =
        keptProblems > 0
          ? ` Kept ${plural(keptProblems, 'problem')} that you have used since.`
          : '';
      toast({ message: `Import undone.${kept}` });
    });
  }

  return (
    <Panel>
      <Text variant="caption" tone="muted">
        {dotted(fileName, formatDay(at))}
      </Text>
      <Text variant="title" aria-live="polite">
        Imported {added}
      </Text>
      <Text tone="muted">They are in History and Progress now.</Text>
      <Button
        icon={Undo}
        label="Undo import"
        disabled={task.running !== null}
        onPress={() => void undo()}
      />
    </Panel>
  );
}
