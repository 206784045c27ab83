import type { WallPhoto } from '@logbook/core/entities/entities';
import type { Wall } from '@logbook/core/wall/wall';
import { usePhotoUri } from '../photos/usePhotoUri';

/** A wall's photo, unless its files can't be had. The wall then works as one without a photo. */
export function useWallPhoto(wall: Wall | undefined): WallPhoto | null {
  const photo = wall?.photo ?? null;
  return usePhotoUri(photo?.id ?? null, 'thumbnail').absent ? null : photo;
}
