import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { create } from 'zustand';

export interface NewWallPhoto {
  areaId: string;
  files: PhotoFiles;
}

/** A photo on its way to Wall reset, which saves it. An address can't carry its bytes. */
export const newWallPhoto = create<NewWallPhoto | null>(() => null);
