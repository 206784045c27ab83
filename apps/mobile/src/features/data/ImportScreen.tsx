import { isBackup, openBackup } from '@logbook/client/backup/openBackup';
import { previewRestore } from '@logbook/client/backup/restore';
import { importLog } from '@logbook/client/import/importLog';
import { loadPastImports } from '@logbook/client/import/pastImports';
import { readForImport, type Reading } from '@logbook/client/import/reading';
import { withAnswers, type Answers } from '@logbook/core/import/answers';
import { plural } from '@logbook/core/text/plural';
import type { FileSource } from '@logbook/core/transfer/files';
import { progressBetween } from '@logbook/core/transfer/progress';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { useWrite } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { chooseFile } from './chooseFile';
import { ImportReview } from './ImportReview';
import { ImportSources } from './ImportSources';
import { PastImports } from './PastImports';
import { RestoreScreen, type OpenedBackup } from './RestoreScreen';
import { TaskFooter } from './TaskFooter';
import { useTask } from './useTask';

const ANOTHER_FILE = 'Choose another file';

/** Null while there is nothing to import. */
function importLabel(reading: Reading): string | null {
  if (reading.obstacle) return null;
  const { totals, changes } = reading.preview;
  const applied = changes.filter(({ choice }) => choice === 'apply').length;
  if (totals.attempts > 0) return `Import ${plural(totals.attempts, 'attempt')}`;
  if (applied > 0) return `Apply ${plural(applied, 'change')}`;
  return totals.problems > 0 ? `Import ${plural(totals.problems, 'problem')}` : null;
}

/** Takes any file: a log is imported, and a backup is restored. */
export function ImportScreen({ expectsBackup = false }: { expectsBackup?: boolean }): ReactNode {
  const logbook = useLogbook();
  const write = useWrite();
  const task = useTask();
  const imports = useLogbookQuery(loadPastImports) ?? [];
  const [reading, setReading] = useState<Reading | null>(null);
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const [imported, setImported] = useState(false);
  const [restored, setRestored] = useState<string | null>(null);

  const open = (file: FileSource): void =>
    task.run('Reading the file', async (onProgress) => {
      setRestored(null);
      if (!(await isBackup(file))) {
        return setReading(
          await readForImport(logbook, { file, answers: {}, table: null }, onProgress),
        );
      }
      const backup = await openBackup(file, progressBetween(onProgress, 0, 0.5));
      const preview = await logbook.read(
        previewRestore,
        backup,
        progressBetween(onProgress, 0.5, 1),
      );
      setReading(null);
      setOpened({ backup, preview });
    });
  const choose = (): void => chooseFile(open);

  if (opened) {
    const close = (outcome: string | null): void => {
      setOpened(null);
      setRestored(outcome);
    };
    return <RestoreScreen {...opened} onClose={close} />;
  }

  if (!reading) {
    const done = restored !== null || (imported && imports.length > 0);
    const isRestoring = expectsBackup && !imported;
    return (
      <Screen
        title={isRestoring ? 'Restore a backup' : 'Import a log'}
        footer={
          <TaskFooter task={task} outcome={restored}>
            {done && <Button large kind="primary" label="Done" onPress={goHome} />}
            <Button
              large={!done}
              kind={done ? 'quiet' : 'primary'}
              label="Choose a file"
              onPress={choose}
            />
          </TaskFooter>
        }
      >
        {isRestoring ? (
          <Text tone="muted">
            Choose the .zip file that “Back up” made. You see what it adds first, and nothing newer
            is overwritten.
          </Text>
        ) : (
          <>
            <PastImports imports={imports} task={task} />
            {!done && <ImportSources />}
          </>
        )}
      </Screen>
    );
  }

  const answered = (more: Answers): Reading => ({
    ...reading,
    answers: withAnswers(reading.answers, more),
  });
  const answer = (more: Answers): void =>
    task.run('Reading the file', async (onProgress) =>
      setReading(await readForImport(logbook, answered(more), onProgress)),
    );
  const confirmImport = (): void =>
    task.run('Importing', async (onProgress) => {
      if (reading.obstacle) return;
      await write(importLog, reading.file.name, reading.log, reading.answers, onProgress);
      setImported(true);
      setReading(null);
    });
  const label = importLabel(reading);
  return (
    <Screen
      // Each new question starts at the top, with nothing chosen.
      key={reading.obstacle?.message ?? 'preview'}
      title="Import a log"
      actions={
        label && (
          <IconButton
            icon={FolderOpen}
            label={ANOTHER_FILE}
            disabled={task.running !== null}
            onPress={choose}
          />
        )
      }
      footer={
        <TaskFooter task={task}>
          {label ? (
            <Button large kind="primary" label={label} onPress={confirmImport} />
          ) : (
            <Button kind="quiet" label={ANOTHER_FILE} onPress={choose} />
          )}
        </TaskFooter>
      }
    >
      <ImportReview
        reading={reading}
        onAnswer={answer}
        onGradeOrders={(gradeOrders) => setReading(answered({ gradeOrders }))}
      />
    </Screen>
  );
}

export function RestoreFileScreen(): ReactNode {
  return <ImportScreen expectsBackup />;
}
