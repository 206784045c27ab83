import type { FileSink } from '@logbook/core/transfer/files';

/** The most that the page holds of a file. The rest is in blobs, which a browser can keep on disk. */
const BUFFER_BYTES = 4 * 1024 * 1024;

export function blobWriter(type: string): { write: FileSink; close: () => Promise<Blob> } {
  const blobs: Blob[] = [];
  const buffer: Uint8Array<ArrayBuffer>[] = [];
  let buffered = 0;
  return {
    async write(bytes) {
      buffer.push(bytes.slice());
      buffered += bytes.length;
      if (buffered < BUFFER_BYTES) return;
      blobs.push(new Blob(buffer.splice(0)));
      buffered = 0;
    },
    async close() {
      const whole = new Blob([...blobs, ...buffer], { type });
      // A blob that the browser had no room for fails only when it is read.
      await whole.slice(-1).arrayBuffer();
      return whole;
    },
  };
}
