import { openBackup } from '@logbook/client/backup/openBackup';
import { previewRestore } from '@logbook/client/backup/restore';
import type { FileSource } from '@logbook/core/transfer/files';
import { progressBetween } from '@logbook/core/transfer/progress';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { pickFolder } from '@/platform/pickFolder';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { chooseFile } from './chooseFile';
import { RestoreScreen, type OpenedBackup } from './RestoreScreen';
import { TaskFooter } from './TaskFooter';
import { useSaving, type Destination, type Saved } from './useSaving';
import { useTask } from './useTask';

export function DataScreen(): ReactNode {
  const logbook = useLogbook();
  const colors = useColors();
  const task = useTask();
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const [outcome, setOutcome] = useState<string | null>(null);
  const [asking, setAsking] = useState<Saved | null>(null);
  const save = useSaving(task, setOutcome);
  const begin = (what: Saved): void => (pickFolder ? setAsking(what) : save(what, 'download'));
  const answer = (what: Saved, destination: Destination): void => {
    setAsking(null);
    save(what, destination);
  };

  const open = (file: FileSource): void =>
    task.run('Reading the backup', async (onProgress) => {
      const backup = await openBackup(file, progressBetween(onProgress, 0, 0.5));
      setOpened({
        backup,
        preview: await logbook.read(previewRestore, backup, progressBetween(onProgress, 0.5, 1)),
      });
    });

  if (opened) {
    const close = (message: string | null): void => {
      setOpened(null);
      setOutcome(message);
    };
    return <RestoreScreen {...opened} onClose={close} />;
  }

  const action = (
    Icon: LucideIcon,
    title: string,
    detail: string,
    start: () => void,
  ): ReactNode => (
    <ListRow
      chevron
      title={title}
      detail={detail}
      leading={<Icon aria-hidden size={22} color={colors.ink} />}
      disabled={task.running !== null}
      onPress={() => {
        setOutcome(null);
        setAsking(null);
        start();
      }}
    />
  );
  // Not in a sheet, because iOS can't open its own over one that is closing.
  const question = asking && (
    <>
      <Text variant="heading" role="alert">
        Where should your {asking} go?
      </Text>
      <Button
        large
        kind="primary"
        label="Save to a folder"
        onPress={() => answer(asking, 'folder')}
      />
      <Button large label="Share" onPress={() => answer(asking, 'share')} />
    </>
  );
  return (
    <Screen
      title="Your data"
      footer={
        <TaskFooter task={task} outcome={outcome}>
          {question}
        </TaskFooter>
      }
    >
      <Text tone="muted">
        Your logbook belongs to you. All of this works offline, with or without an account.
      </Text>
      <Section title="Spreadsheets">
        {action(
          FileSpreadsheet,
          'Export as CSV',
          'A row for every attempt, for Excel or any other spreadsheet',
          () => begin('CSV file'),
        )}
        {action(
          FileInput,
          'Import a log',
          'From KAYA, your own spreadsheet or an earlier export',
          () => router.navigate('/import'),
        )}
      </Section>
      <Section title="Backups">
        {action(
          Archive,
          'Back up',
          'One file with everything: photos, views and settings too',
          () => begin('backup'),
        )}
        {action(
          ArchiveRestore,
          'Restore a backup',
          'Adds what is missing, and never overwrites anything newer',
          () => chooseFile(open),
        )}
      </Section>
    </Screen>
  );
}
