import { setWallPhoto } from '@logbook/client/wall/wallPhoto';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { useCommand } from '../logbook/useCommand';
import { PhotoSheet } from '../photos/PhotoSheet';
import { newWallPhoto } from './newWallPhoto';

interface WallPhotoSheetProps {
  areaId: string;
  /** The area has a photo already. */
  replacing: boolean;
  onClose: () => void;
}

/** An area's first photo is saved at once. A later one goes to Wall reset, to ask what is still up. */
export function WallPhotoSheet({ areaId, replacing, onClose }: WallPhotoSheetProps): ReactNode {
  const run = useCommand();
  const reset = (files: PhotoFiles | null): void => {
    onClose();
    newWallPhoto.setState(files && { areaId, files }, true);
    router.navigate(`/wall-reset?area=${areaId}`);
  };
  return (
    <PhotoSheet
      title={replacing ? 'Photograph the new wall' : 'Photograph the whole wall'}
      hasPhoto={false}
      purpose={() => ({ kind: 'wall', areaId })}
      onChange={replacing ? reset : (files) => void run(setWallPhoto, areaId, files)}
      onClose={onClose}
    >
      {replacing && <Button kind="quiet" label="Go on without one" onPress={() => reset(null)} />}
    </PhotoSheet>
  );
}
