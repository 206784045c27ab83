import { previewRestore, restoreBackup } from '@logbook/client/backup/restore';
import { importLog } from '@logbook/client/import/importLog';
import { loadPastImports } from '@logbook/client/import/pastImports';
import { undoImport } from '@logbook/client/import/undoImport';
import { logOf } from '@logbook/client/testing/transfers';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { command, deletion } from './command';

export const transfers = [
  // A corrected row takes the place of its attempts.
  deletion('import', 2, async (tx, choose) => {
    const gym = choose.pick(['Harbour', choose.name()]);
    const row = () =>
      `2026-03-0${1 + choose.below(2)},${gym},${choose.pick(['Blue', 'Red', 'Black'])},Cave,2,send`;
    const csv = ['date,gym,grade,area,attempts,outcome', row(), row(), row()].join('\n');
    await importLog(tx, 'log.csv', await logOf(csv), {}, ignoreProgress);
  }),
  deletion('undo import', 4, async (tx, choose) =>
    undoImport(tx, choose.pick(await loadPastImports(tx))?.id, ignoreProgress),
  ),
  command('restore backup', 5, async (tx, choose) => {
    const backup = choose.backup();
    const { deleted } = await previewRestore(tx, backup, ignoreProgress);
    await restoreBackup(
      tx,
      backup,
      new Set(choose.some(deleted).map(({ id }) => id)),
      ignoreProgress,
    );
  }),
];
