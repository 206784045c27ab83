import type { FileSink, FileSource } from '@logbook/core/transfer/files';
import { lightFormat } from 'date-fns/lightFormat';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SAVED = 'saved-files';
const types = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

type FileKind = keyof typeof types;

/** Opens the document picker. Null if the climber closes it. */
export async function pickFile(): Promise<FileSource | null> {
  // Any type: Android's providers give a CSV file half a dozen different ones.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  // Among the saved files, the picker's copy is discarded with them.
  await file.move(emptyFolder());
  async function read(start: number, end: number): Promise<Uint8Array> {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return await handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  }
  return { name: asset.name, size: file.size, read };
}

/** Removes the copy of the logbook that the last export, backup or picked file left behind. */
export async function discardSavedFiles(): Promise<void> {
  discard();
}

function discard(): Directory {
  const folder = new Directory(Paths.cache, SAVED);
  if (folder.exists) folder.delete();
  return folder;
}

function emptyFolder(): Directory {
  const folder = discard();
  folder.create();
  return folder;
}

/**
 * Streams a file into a folder or, given none, to the share sheet, which doesn't tell what became
 * of it. A shared file stays in the cache, since an app may read it later.
 */
export async function saveFile<Result>(
  name: string,
  kind: FileKind,
  produce: (write: FileSink) => Promise<Result>,
  folder?: Directory,
): Promise<Result> {
  // The time keeps it from clashing with an earlier file of that day.
  const time = folder ? lightFormat(Date.now(), '-HHmmss') : '';
  const file = new File(emptyFolder(), `${name}${time}.${kind}`);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const result = await produce((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  if (folder) await file.copy(folder).finally(discard);
  else await shareAsync(file.uri, types[kind]);
  return result;
}
