import { damagedBackup, notABackup } from '@logbook/core/backup/format';
import type { FileSource } from '@logbook/core/transfer/files';
import { ZipPassThrough, inflateSync, strFromU8 } from 'fflate';

interface Entry {
  deflated: boolean;
  crc: number;
  storedSize: number;
  size: number;
  headerAt: number;
}

const END_RECORD = 0x06054b50;
const END_RECORD_SIZE = 22;
const LONGEST_COMMENT = 0xffff;
const DIRECTORY_ENTRY_SIZE = 46;
const FILE_HEADER_SIZE = 30;
/** Well above a page of rows or a photo. It keeps a damaged size from filling the memory. */
const LARGEST_PART = 64_000_000;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

// fflate computes checksums only when it writes.
function checksum(bytes: Uint8Array): number {
  const file = new ZipPassThrough('');
  file.ondata = () => undefined;
  file.push(bytes, true);
  return file.crc >>> 0;
}

async function readDirectory(file: FileSource): Promise<Uint8Array> {
  const tail = viewOf(
    await file.read(Math.max(0, file.size - END_RECORD_SIZE - LONGEST_COMMENT), file.size),
  );
  let end = tail.byteLength - END_RECORD_SIZE;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD) end--;
  if (end < 0 || tail.getUint32(end + 12, true) > LARGEST_PART) throw damagedBackup();
  const start = tail.getUint32(end + 16, true);
  return file.read(start, start + tail.getUint32(end + 12, true));
}

/**
 * Reads single files of a zip archive through its directory. fflate's own streaming reader checks
 * no checksum, and ends a file at any bytes that look like a header, as a photo's sooner or later do.
 */
export class ZipReader {
  private readonly file: FileSource;
  private readonly entries = new Map<string, Entry>();

  private constructor(file: FileSource, directory: Uint8Array) {
    this.file = file;
    const view = viewOf(directory);
    for (let at = 0; at + DIRECTORY_ENTRY_SIZE <= directory.length;) {
      const nameAt = at + DIRECTORY_ENTRY_SIZE;
      const nameEnd = nameAt + view.getUint16(at + 28, true);
      this.entries.set(strFromU8(directory.subarray(nameAt, nameEnd), true), {
        deflated: view.getUint16(at + 10, true) !== 0,
        crc: view.getUint32(at + 16, true),
        storedSize: view.getUint32(at + 20, true),
        size: view.getUint32(at + 24, true),
        headerAt: view.getUint32(at + 42, true),
      });
      at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
    }
  }

  static async open(file: FileSource): Promise<ZipReader> {
    if (strFromU8(await file.read(0, 2), true) !== 'PK') throw notABackup();
    return new ZipReader(file, await readDirectory(file));
  }

  has(path: string): boolean {
    return this.entries.has(path);
  }

  async read(path: string): Promise<Uint8Array> {
    const entry = this.entries.get(path);
    if (!entry || Math.max(entry.size, entry.storedSize) > LARGEST_PART) throw damagedBackup();
    const header = viewOf(await this.file.read(entry.headerAt, entry.headerAt + FILE_HEADER_SIZE));
    if (header.byteLength < FILE_HEADER_SIZE) throw damagedBackup();
    const start =
      entry.headerAt + FILE_HEADER_SIZE + header.getUint16(26, true) + header.getUint16(28, true);
    const stored = await this.file.read(start, start + entry.storedSize);
    const bytes = entry.deflated
      ? orDamaged(() => inflateSync(stored, { out: new Uint8Array(entry.size) }))
      : stored;
    if (checksum(bytes) !== entry.crc) throw damagedBackup();
    return bytes;
  }

  async readJson(path: string): Promise<unknown> {
    const bytes = await this.read(path);
    return orDamaged<unknown>(() => JSON.parse(strFromU8(bytes)));
  }
}

function orDamaged<T>(decode: () => T): T {
  try {
    return decode();
  } catch {
    throw damagedBackup();
  }
}
