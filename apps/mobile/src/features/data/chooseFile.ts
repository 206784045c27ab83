import type { FileSource } from '@logbook/core/transfer/files';
import { pickFile } from '@/platform/files';
import { toast } from '@/ui/toast';

/** Calls back with the file that the climber picks, if they pick one. */
export function chooseFile(onPicked: (file: FileSource) => void): void {
  pickFile().then(
    (file) => file && onPicked(file),
    () =>
      toast({
        message: 'That file couldn’t be opened. Save it on this device and try again.',
        error: true,
      }),
  );
}
