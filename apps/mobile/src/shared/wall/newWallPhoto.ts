import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { create } from 'zustand';

/** A photo on its way to Wall reset, which saves it. Null files take the area's photo away. */
export const newWallPhoto = create<{ areaId: string; files: PhotoFiles | null } | null>(() => null);
