import type { FileSource } from '@logbook/core/transfer/files';
import { Inflate, ZipPassThrough, strFromU8 } from 'fflate';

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
const LARGEST_PART = 32_000_000;
const LARGEST_DIRECTORY = 10_000_000;
/** How much is unpacked between pauses. Deflate can make a thousand times as much of it. */
const PIECE_BYTES = 8192;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export async function isZip(file: FileSource): Promise<boolean> {
  return strFromU8(await file.read(0, 4), true) === 'PK\x03\x04';
}

async function readDirectory(file: FileSource): Promise<Uint8Array | null> {
  const tail = viewOf(
    await file.read(Math.max(0, file.size - END_RECORD_SIZE - LONGEST_COMMENT), file.size),
  );
  let end = tail.byteLength - END_RECORD_SIZE;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD) end--;
  if (end < 0 || tail.getUint32(end + 12, true) > LARGEST_DIRECTORY) return null;
  const start = tail.getUint32(end + 16, true);
  return file.read(start, start + tail.getUint32(end + 12, true));
}

/**
 * Reads single files of a zip archive through its directory. fflate's own streaming reader checks
 * no checksum, and ends a file at any bytes that look like a header, as a photo's sooner or later do.
 */
export class ZipReader {
  private readonly file: FileSource;
  private readonly damaged: () => Error;
  private readonly entries = new Map<string, Entry>();

  private constructor(file: FileSource, directory: Uint8Array, damaged: () => Error) {
    this.damaged = damaged;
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

  /** `damaged` makes the error for whatever is wrong with the archive. */
  static async open(file: FileSource, damaged: () => Error): Promise<ZipReader> {
    const directory = await readDirectory(file);
    if (!directory) throw damaged();
    return new ZipReader(file, directory, damaged);
  }

  get paths(): string[] {
    return Array.from(this.entries.keys());
  }

  has(path: string): boolean {
    return this.entries.has(path);
  }

  /** A file's unpacked size. Reading it never gives more. */
  sizeOf(path: string): number {
    return this.entries.get(path)?.size ?? 0;
  }

  async read(path: string, pause: () => Promise<void>): Promise<Uint8Array> {
    const entry = this.entries.get(path);
    if (!entry || Math.max(entry.size, entry.storedSize) > LARGEST_PART) throw this.damaged();
    const header = viewOf(await this.file.read(entry.headerAt, entry.headerAt + FILE_HEADER_SIZE));
    if (header.byteLength < FILE_HEADER_SIZE) throw this.damaged();
    const start =
      entry.headerAt + FILE_HEADER_SIZE + header.getUint16(26, true) + header.getUint16(28, true);
    const stored = await this.file.read(start, start + entry.storedSize);

    const bytes = new Uint8Array(entry.size);
    // fflate computes checksums only when it writes.
    const checksum = Object.assign(new ZipPassThrough(path), { ondata: () => undefined });
    const append = (piece: Uint8Array): void => {
      // This throws as soon as the file outgrows the size that it claims.
      bytes.set(piece, checksum.size);
      checksum.push(piece);
    };
    const inflate = new Inflate(append);
    for (let at = 0; at < stored.length; at += PIECE_BYTES) {
      await pause();
      const piece = stored.subarray(at, at + PIECE_BYTES);
      try {
        if (entry.deflated) inflate.push(piece, at + PIECE_BYTES >= stored.length);
        else append(piece);
      } catch {
        throw this.damaged();
      }
    }
    checksum.push(new Uint8Array(), true);
    if (checksum.size !== entry.size || checksum.crc >>> 0 !== entry.crc) throw this.damaged();
    return bytes;
  }
}
