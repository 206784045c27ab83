import { setPendingPhoto, type PhotoPurpose } from '@logbook/client/photos/pendingPhoto';
import { lostPhoto } from '@/platform/lostPhoto';
import { pickPhoto } from '@/platform/pickPhoto';
import { useCommand } from '../logbook/useCommand';

/** `pickPhoto`, with a note of its purpose that outlives the app. `usePhotoRecovery` reads that. */
export function usePickPhoto(purpose: () => PhotoPurpose): typeof pickPhoto {
  const run = useCommand();
  return async (source) => {
    if (!lostPhoto) return pickPhoto(source);
    lostPhoto.forgetEarlier();
    await run(setPendingPhoto, purpose());
    return pickPhoto(source).finally(() => void run(setPendingPhoto, null));
  };
}
