import type { FileSink, FileSource } from '@logbook/core/transfer/files';

/** A file in memory. Text is stored as UTF-8. */
export function fileOf(content: string | Uint8Array, name = 'log.csv'): FileSource {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { name, size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

/** The bytes that an export or a backup writes. */
export async function written(produce: (write: FileSink) => Promise<unknown>): Promise<Buffer> {
  const parts: Uint8Array[] = [];
  await produce(async (bytes) => void parts.push(bytes));
  return Buffer.concat(parts);
}
