import { keepDraft } from '@logbook/client/deck/drafting';
import { putOnTop } from '@logbook/client/deck/putOnTop';
import {
  loadPendingPhoto,
  setPendingPhoto,
  type PhotoPurpose,
} from '@logbook/client/photos/pendingPhoto';
import { setPhoto } from '@logbook/client/photos/problemPhoto';
import type { Logbook } from '@logbook/client/store/Logbook';
import { loadWallPhoto, setWallPhoto } from '@logbook/client/wall/wallPhoto';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { lostPhoto } from '@/platform/lostPhoto';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { reportFailure } from '@/shared/logbook/useCommand';
import { recoveredForm } from '@/shared/photos/recoveredForm';
import { newWallPhoto } from '@/shared/wall/newWallPhoto';
import { toast } from '@/ui/toast';

async function resume(
  logbook: Logbook,
  purpose: PhotoPurpose,
  photo: PhotoFiles | null,
): Promise<void> {
  if (purpose.kind === 'form') {
    const { path, values } = purpose;
    recoveredForm.setState({ path, values: photo ? { ...values, photo } : values }, true);
    return router.navigate(path);
  }
  if (!photo) return;
  if (purpose.kind === 'wall' && (await logbook.read(loadWallPhoto, purpose.areaId))) {
    newWallPhoto.setState({ areaId: purpose.areaId, files: photo }, true);
    return router.navigate(`/wall-reset?area=${purpose.areaId}`);
  }
  await logbook.write(async (tx) => {
    if (purpose.kind === 'wall') await setWallPhoto(tx, purpose.areaId, photo);
    else if (purpose.kind === 'problem') await setPhoto(tx, purpose.problemId, photo);
    else await putOnTop(tx, await keepDraft(tx, { fields: purpose.fields, photo }));
  });
  toast({ message: 'The app was restarted, and your photo is saved' });
}

async function recover(logbook: Logbook): Promise<void> {
  const purpose = lostPhoto && (await logbook.read(loadPendingPhoto));
  if (!lostPhoto || !purpose) return;
  // Cleared first, so that a picture which can't be read is not tried at every start.
  await logbook.write(setPendingPhoto, null);
  const photo = await lostPhoto.find().catch(() => {
    toast({ message: 'The camera’s picture couldn’t be read. Take it again.', error: true });
    return null;
  });
  await resume(logbook, purpose, photo);
}

/** Goes on from where Android killed the app to make room for the camera. */
export function usePhotoRecovery(): void {
  const logbook = useLogbook();
  useEffect(() => void recover(logbook).catch(reportFailure), [logbook]);
}
