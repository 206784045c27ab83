import type { PhotoFiles } from '@logbook/core/photos/photoFiles';

// The start of a file, an empty comment, and the frame header of 300 rows of 400 pixels.
const HEADER = Buffer.from('ffd8' + 'fffe0002' + 'ffc0000b08012c019001011100', 'hex');

/** Files that begin as a JPEG of 400 × 300 does, and end in a text that tells them apart. */
export function photoFiles(mark = ''): PhotoFiles {
  const jpeg = new Uint8Array([...HEADER, ...Buffer.from(mark)]);
  return { full: jpeg, thumbnail: jpeg };
}
