import { KB } from '../protocol/limits';
import type { PhotoFile } from '../protocol/photos';
import { ValidationError } from '../validation';

export type PhotoVariant = PhotoFile['variant'];

/** The two JPEGs of one photo. */
export type PhotoFiles = Record<PhotoVariant, Uint8Array>;

/** Smallest first, so that something shows early. */
export const photoVariants: PhotoVariant[] = ['thumbnail', 'full'];

/** The longer side in pixels, and a JPEG quality from 0 to 1. */
export interface Encoding {
  longestSide: number;
  quality: number;
}

const THUMBNAIL: Encoding = { longestSide: 240, quality: 0.7 };
const FULL_TARGET_BYTES = 300 * KB;

// A gym wall is mostly texture, which compresses badly: quality gives way first, then size.
const FULL_BEST_FIRST: Encoding[] = [
  { longestSide: 1600, quality: 0.75 },
  { longestSide: 1600, quality: 0.55 },
  { longestSide: 1280, quality: 0.55 },
  { longestSide: 1024, quality: 0.5 },
  { longestSide: 720, quality: 0.4 },
];

/** Encodes a picture as the best JPEG that fits in about 300 KB, and a thumbnail. */
export async function encodePhoto(
  encode: (encoding: Encoding) => Promise<Uint8Array>,
): Promise<PhotoFiles> {
  for (const encoding of FULL_BEST_FIRST) {
    const full = await encode(encoding);
    if (full.length <= FULL_TARGET_BYTES) return { full, thumbnail: await encode(THUMBNAIL) };
  }
  throw new ValidationError('This picture can’t be made small enough. Choose another.');
}
