import { z } from 'zod';
import { id } from '../entities/fields';
import { ServiceError } from './errors';
import { KB, PHOTO_MAX_BYTES } from './limits';

export const PHOTO_TYPE = 'image/jpeg';

/** One of the two JPEGs of the `photos` row with this id. They never change: a new photo is a new row. */
export const photoFile = z.object({ id, variant: z.enum(['full', 'thumbnail']) });
export type PhotoFile = z.infer<typeof photoFile>;

export const missingPhotosReply = z.object({ files: z.array(photoFile) });

/** Throws unless the bytes start as a JPEG does and are within the variant's limit. */
export function checkPhoto(variant: PhotoFile['variant'], bytes: Uint8Array): void {
  const limit = PHOTO_MAX_BYTES[variant];
  if (bytes.length > limit) {
    throw new ServiceError('too_large', { message: `This photo is over ${limit / KB} KB` });
  }
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8 || bytes[2] !== 0xff) {
    throw new ServiceError('unsupported_type', { message: 'A photo must be a JPEG' });
  }
}

/** One account's photo bytes on the server. Every method rejects with a `ServiceError`. */
export interface PhotoService {
  /**
   * Safe to repeat. Rejects with `not_found` until the photo's row has been pushed, and stores
   * nothing if that row is deleted. Other refusals: `too_large`, `unsupported_type`, `quota_exceeded`.
   */
  upload(file: PhotoFile, jpeg: Uint8Array): Promise<void>;
  /** Null if the server has no such bytes, or not yet: over HTTP, a `not_found`. */
  download(file: PhotoFile): Promise<Uint8Array | null>;
  /** The files of live `photos` rows that the server lacks, as it may after a restore. */
  missing(): Promise<PhotoFile[]>;
}
