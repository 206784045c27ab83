import { recordBackup } from '@logbook/client/backup/lastBackup';
import { openBackup } from '@logbook/client/backup/openBackup';
import { previewRestore } from '@logbook/client/backup/restore';
import { writeBackup } from '@logbook/client/backup/writeBackup';
import { exportCsv } from '@logbook/client/export/exportCsv';
import { plural } from '@logbook/core/text/plural';
import { localDay } from '@logbook/core/time';
import type { FileSource } from '@logbook/core/transfer/files';
import { progressBetween } from '@logbook/core/transfer/progress';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { saveFile } from '@/platform/files';
import { useConnection } from '@/shared/account/connection';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { chooseFile } from './chooseFile';
import { RestoreScreen, type OpenedBackup } from './RestoreScreen';
import { TaskFooter } from './TaskFooter';
import { useTask } from './useTask';

export function DataScreen(): ReactNode {
  const logbook = useLogbook();
  const photos = useConnection()?.photos;
  const fetchPhoto = photos ? (id: string) => photos.fetch(id) : null;
  const colors = useColors();
  const task = useTask();
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const [outcome, setOutcome] = useState<string | null>(null);
  const fileName = (what: string): string =>
    `bouldering-${what}-${localDay(logbook.ports.clock())}`;

  const exportLog = (): void =>
    task.run('Exporting', async (onProgress) => {
      await saveFile(fileName('logbook'), 'csv', (write) => exportCsv(logbook, write, onProgress));
      setOutcome('Your CSV file is ready.');
    });

  const backUp = (): void =>
    task.run('Backing up', async (onProgress) => {
      const { missingPhotos } = await saveFile(fileName('backup'), 'zip', (write) =>
        writeBackup(logbook, fetchPhoto, write, onProgress),
      );
      await recordBackup(logbook);
      setOutcome(
        missingPhotos === 0
          ? 'Your backup is ready. Keep it somewhere other than this device.'
          : `Your backup is ready, without ${plural(missingPhotos, 'photo')} that this device hasn’t fetched. Back up again when you are online.`,
      );
    });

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
        start();
      }}
    />
  );
  return (
    <Screen title="Your data" footer={<TaskFooter task={task} outcome={outcome} />}>
      <Text tone="muted">
        Your logbook belongs to you. All of this works offline, with or without an account.
      </Text>
      <Section title="Spreadsheets">
        {action(
          FileSpreadsheet,
          'Export as CSV',
          'A row for every attempt, for Excel or any other spreadsheet',
          exportLog,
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
          backUp,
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
