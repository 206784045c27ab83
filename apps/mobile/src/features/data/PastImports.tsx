import type { PastImport } from '@logbook/client/import/pastImports';
import { undoImport } from '@logbook/client/import/undoImport';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWrite } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { formatDay } from '@/ui/dates';
import { ListRow } from '@/ui/ListRow';
import { Panel, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import type { Task } from './useTask';

function contents({ attempts, problems, changes }: PastImport): string {
  const added = `${plural(attempts, 'attempt')} and ${plural(problems, 'problem')}`;
  if (changes === 0) return added;
  return attempts + problems === 0
    ? plural(changes, 'change')
    : `${added}, with ${plural(changes, 'change')}`;
}

/** This device's latest import and those before it, each of which can be undone. */
export function PastImports({ imports, task }: { imports: PastImport[]; task: Task }): ReactNode {
  const write = useWrite();
  const [latest, ...earlier] = imports;
  const busy = task.running !== null;
  if (!latest) return null;

  async function undo(past: PastImport): Promise<void> {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This takes back its ${contents(past)}. Problems you have climbed on since stay, with their history.`,
      action: 'Remove them',
      danger: true,
    });
    if (!agreed) return;
    task.run('Undoing the import', async (onProgress) => {
      const { keptProblems } = await write(undoImport, past.id, onProgress);
      const kept =
        keptProblems > 0
          ? ` Kept ${plural(keptProblems, 'problem')} that you have used since.`
          : '';
      toast({ message: `Import undone.${kept}` });
    });
  }

  return (
    <>
      <Panel>
        <Text variant="caption" tone="muted">
          {dotted(latest.fileName, formatDay(latest.at))}
        </Text>
        <Text variant="title" aria-live="polite">
          Imported {contents(latest)}
        </Text>
        <Text tone="muted">History and Progress are up to date.</Text>
        <Button icon={Undo} label="Undo import" disabled={busy} onPress={() => void undo(latest)} />
      </Panel>
      {earlier.length > 0 && (
        <Section title="Earlier imports">
          {earlier.map((past) => (
            <ListRow
              key={past.id}
              title={past.fileName}
              detail={dotted(formatDay(past.at), contents(past))}
              action={
                <Button
                  label="Undo"
                  aria-label={`Undo ${past.fileName}`}
                  disabled={busy}
                  onPress={() => void undo(past)}
                />
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
