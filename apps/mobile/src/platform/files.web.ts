import { blobSource, type FileSink, type FileSource } from '@logbook/core/transfer/files';
import { getDocumentAsync } from 'expo-document-picker';

/** Where version 0.1.0 put a file to download it. One stayed there if the tab was closed soon after. */
const SAVED = 'saved-files';
/** The most that the page holds of a file. The rest is in blobs, which a browser can keep on disk. */
const BUFFER_BYTES = 4 * 1024 * 1024;

/** A page isn't told when a download has read its file, so the last one stays until the next. */
let downloadUrl = '';

export async function pickFile(): Promise<FileSource | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? blobSource(file.name, file) : null;
}

export async function discardSavedFiles(): Promise<void> {
  URL.revokeObjectURL(downloadUrl);
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(SAVED, { recursive: true }).catch((error: DOMException) => {
    if (error.name !== 'NotFoundError') throw error;
  });
}

function blobWriter(type: string): { write: FileSink; close: () => Promise<Blob> } {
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

/**
 * Downloads a file. It doesn't pass through the site's own storage, which may be full, and which
 * Safari before 26 can't stream into.
 */
export async function saveFile<Result>(
  name: string,
  kind: 'csv' | 'zip',
  produce: (write: FileSink) => Promise<Result>,
): Promise<Result> {
  URL.revokeObjectURL(downloadUrl);
  const { write, close } = blobWriter(kind === 'csv' ? 'text/csv' : 'application/zip');
  const result = await produce(write);
  const link = document.createElement('a');
  link.href = downloadUrl = URL.createObjectURL(await close());
  link.download = `${name}.${kind}`;
  link.click();
  return result;
}
