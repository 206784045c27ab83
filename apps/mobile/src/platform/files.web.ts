import { blobSource, type FileSink, type FileSource } from '@logbook/core/transfer/files';
import { getDocumentAsync } from 'expo-document-picker';
import { blobWriter } from './blobWriter.web';

/** Where version 0.1.0 put a file to download it. One stayed there if the tab was closed soon after. */
const SAVED = 'saved-files';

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
