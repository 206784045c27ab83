import { recordBackup } from '@logbook/client/backup/lastBackup';
import { writeBackup } from '@logbook/client/backup/writeBackup';
import type { Logbook } from '@logbook/client/store/Logbook';
import { localDay } from '@logbook/core/time';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { useState, type ReactNode } from 'react';
import { saveFile } from '@/platform/files';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { reportFailure } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { toast } from '@/ui/toast';

async function download(logbook: Logbook): Promise<void> {
  await saveFile(`bouldering-backup-${localDay(logbook.ports.clock())}`, 'zip', (write) =>
    writeBackup(logbook, null, write, ignoreProgress),
  );
  await recordBackup(logbook);
  toast({ message: 'Your backup is downloading.' });
}

/** Downloads a backup in one tap. It is for a logbook with no account, which has all its photos. */
export function BackUpButton(): ReactNode {
  const logbook = useLogbook();
  const [busy, setBusy] = useState(false);
  const backUp = (): void => {
    setBusy(true);
    void download(logbook)
      .catch(reportFailure)
      .finally(() => setBusy(false));
  };
  return <Button label="Back up" busy={busy} onPress={backUp} />;
}
