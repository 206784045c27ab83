import { recordBackup } from '@logbook/client/backup/lastBackup';
import { writeBackup } from '@logbook/client/backup/writeBackup';
import { exportCsv } from '@logbook/client/export/exportCsv';
import { plural } from '@logbook/core/text/plural';
import { localDay } from '@logbook/core/time';
import type { ProgressCallback } from '@logbook/core/transfer/progress';
import { saveFile } from '@/platform/files';
import { pickFolder } from '@/platform/pickFolder';
import { useConnection } from '@/shared/account/connection';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import type { Task } from './useTask';

export type Saved = 'CSV file' | 'backup';
export type Destination = 'folder' | 'share' | 'download';
type Folder = Parameters<typeof saveFile>[3];

/** Each claims only what the platform has confirmed. */
const outcomes: Record<Destination, (what: Saved) => string> = {
  folder: (what) => `Your ${what} is saved in the folder that you chose.`,
  share: (what) =>
    `The app can’t tell whether your ${what} was shared. Check that it arrived, or save it to a folder.`,
  download: (what) => `Your ${what} is ready. Look for it in your browser’s downloads.`,
};

/** Exports or backs up the logbook as a task, and then says what came of it. */
export function useSaving(
  task: Task,
  onOutcome: (message: string) => void,
): (what: Saved, destination: Destination) => void {
  const logbook = useLogbook();
  const photos = useConnection()?.photos;
  const fileName = (what: string): string =>
    `bouldering-${what}-${localDay(logbook.ports.clock())}`;

  /** Returns what else the climber should know. */
  const backUp = async (onProgress: ProgressCallback, folder: Folder): Promise<string> => {
    const fetchPhoto = photos ? (id: string) => photos.fetch(id) : null;
    const { missingPhotos } = await saveFile(
      fileName('backup'),
      'zip',
      (write) => writeBackup(logbook, fetchPhoto, write, onProgress),
      folder,
    );
    if (missingPhotos === 0) return 'Keep it somewhere other than this device.';
    const gap = `It lacks ${plural(missingPhotos, 'photo')} that this device doesn’t have.`;
    return photos ? `${gap} Back up again when you are online.` : gap;
  };

  return (what, destination) =>
    task.run(what === 'backup' ? 'Backing up' : 'Exporting', async (onProgress) => {
      const folder = destination === 'folder' ? await pickFolder?.() : undefined;
      if (folder === null) return;
      const outcome = outcomes[destination](what);
      if (what === 'CSV file') {
        await saveFile(
          fileName('logbook'),
          'csv',
          (write) => exportCsv(logbook, write, onProgress),
          folder,
        );
        return onOutcome(outcome);
      }
      const advice = await backUp(onProgress, folder);
      if (destination !== 'share') await recordBackup(logbook);
      onOutcome(`${outcome} ${advice}`);
    });
}
