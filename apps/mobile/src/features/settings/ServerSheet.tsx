import { loadAbsentPhotoIds } from '@logbook/client/account/absentPhotos';
import type { Connection } from '@logbook/client/account/connection';
import { ServiceError } from '@logbook/core/protocol/errors';
import { plural } from '@logbook/core/text/plural';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormFailure } from '@/shared/account/FormFailure';
import { SignInFields } from '@/shared/account/SignInFields';
import { failureMessage } from '@/shared/logbook/failureMessage';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { Panel } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** A device fetches old problems' photos only on demand, and can move only what it holds. */
function AbsentPhotos({ photos }: Pick<Connection, 'photos'>): ReactNode {
  const absent = useLogbookQuery(loadAbsentPhotoIds) ?? [];
  const queryClient = useQueryClient();
  const download = useMutation({
    networkMode: 'always',
    async mutationFn() {
      for (const id of absent) await photos.fetch(id);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
  if (absent.length === 0) return null;
  const { error } = download;
  return (
    <Panel>
      <Text variant="heading">{plural(absent.length, 'photo')} would stay behind</Text>
      <Text tone="muted">
        {download.isSuccess
          ? 'The server doesn’t have them either. Sync the device that took them.'
          : 'Only photos that are on this device can move with the logbook.'}
      </Text>
      <FormFailure
        message={error instanceof ServiceError ? error.message : error && failureMessage(error)}
      />
      <Button label="Download photos" busy={download.isPending} onPress={() => download.mutate()} />
    </Panel>
  );
}

interface ServerSheetProps {
  connection: Connection;
  onClose: () => void;
}

export function ServerSheet({ connection, onClose }: ServerSheetProps): ReactNode {
  return (
    <Sheet title="Change server" onClose={onClose}>
      <Text tone="muted">
        Once you are signed in there, you can bring this logbook along. The old server keeps its
        copy.
      </Text>
      <AbsentPhotos photos={connection.photos} />
      <SignInFields account={connection.account} showServer onSignedIn={onClose} />
    </Sheet>
  );
}
