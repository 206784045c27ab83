import { MINUTE } from '@logbook/core/time';
import { blobSource, type FileSink, type FileSource } from '@logbook/core/transfer/files';
import { getDocumentAsync } from 'expo-document-picker';

const SAVED = 'saved-files';
/** A page isn't told when a download has finished reading its file. */
const DOWNLOAD_TIME = 10 * MINUTE;

export async function pickFile(): Promise<FileSource | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? blobSource(file.name, file) : null;
}

async function savedFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(SAVED, { create: true });
}

export async function discardSavedFiles(): Promise<void> {
  await savedFolder();
  await (await navigator.storage.getDirectory()).removeEntry(SAVED, { recursive: true });
}

/** Streams a file into the browser's own storage, and downloads it from there. */
export async function saveFile<Result>(
  name: string,
  kind: 'csv' | 'zip',
  produce: (write: FileSink) => Promise<Result>,
): Promise<Result> {
  const folder = await savedFolder();
  const storedName = `${crypto.randomUUID()}.${kind}`;
  const handle = await folder.getFileHandle(storedName, { create: true });
  const stream = await handle.createWritable();
  const result = await produce((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>)).catch(
    async (error: unknown) => {
      await stream.abort();
      await folder.removeEntry(storedName);
      throw error;
    },
  );
  await stream.close();

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await handle.getFile());
  link.download = `${name}.${kind}`;
  link.click();
  setTimeout(() => {
    URL.revokeObjectURL(link.href);
    // It is gone already if the logbook was erased meanwhile.
    folder.removeEntry(storedName).catch(() => undefined);
  }, DOWNLOAD_TIME);
  return result;
}
