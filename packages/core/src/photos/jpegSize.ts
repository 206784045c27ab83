import { ValidationError } from '../validation';

/** The markers that start a baseline, an extended and a progressive frame. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_BYTES = 9;

/** A JPEG's size in pixels, from its frame header. */
export function jpegSize(jpeg: Uint8Array): { width: number; height: number } {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  // After the two bytes that open the file, each segment has a marker and then its length.
  for (let at = 2; at + FRAME_HEADER_BYTES <= jpeg.length; at += 2 + view.getUint16(at + 2)) {
    if (FRAME_MARKERS.includes(view.getUint16(at))) {
      return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
    }
  }
  throw new ValidationError('This picture can’t be read. Choose another.');
}
