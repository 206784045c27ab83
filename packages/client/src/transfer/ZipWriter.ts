import { ValidationError } from '@logbook/core/validation';
import type { FileSink } from '@logbook/core/transfer/files';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

// Past these a zip file needs the Zip64 extension, which fflate doesn't write.
const MAX_BYTES = 4_000_000_000;
const MAX_FILES = 65_000;
/** How much is packed between pauses. */
const PIECE_BYTES = 16_384;

/** Writes a zip archive file by file, holding only the file at hand. */
export class ZipWriter {
  private readonly write: FileSink;
  private readonly pause: () => Promise<void>;
  private readonly modifiedAt: number;
  private readonly output: Uint8Array[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.output.push(bytes);
  });
  private bytes = 0;
  private files = 0;

  constructor(write: FileSink, now: number, pause: () => Promise<void>) {
    this.pause = pause;
    this.write = write;
    // Zip can't date a file before 1980, which a phone with a reset clock would try.
    this.modifiedAt = Math.max(now, Date.UTC(1981, 0));
  }

  addDeflated(path: string, bytes: Uint8Array): Promise<void> {
    return this.add(new ZipDeflate(path, { level: 1 }), bytes);
  }

  /** For bytes that are compressed already, or needn't be. */
  addStored(path: string, bytes: Uint8Array): Promise<void> {
    return this.add(new ZipPassThrough(path), bytes);
  }

  end(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private async add(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    file.mtime = this.modifiedAt;
    this.zip.add(file);
    let at = 0;
    do {
      await this.pause();
      file.push(bytes.subarray(at, (at += PIECE_BYTES)), at >= bytes.length);
    } while (at < bytes.length);
    this.files++;
    return this.flush();
  }

  private async flush(): Promise<void> {
    for (const part of this.output.splice(0)) {
      this.bytes += part.length;
      if (this.bytes > MAX_BYTES || this.files > MAX_FILES) {
        throw new ValidationError(
          'A backup holds up to 4 GB and 30,000 photos. Remove some photos and try again.',
        );
      }
      await this.write(part);
    }
  }
}
