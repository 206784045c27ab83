import { ValidationError } from '@logbook/core/validation';
import type { FileSink } from '@logbook/core/transfer/files';
import { Deflate, Zip, ZipPassThrough } from 'fflate';

// Past these a zip file needs the Zip64 extension, which fflate doesn't write.
const MAX_BYTES = 4_000_000_000;
const MAX_FILES = 65_000;
/** How much is packed between pauses. */
const PIECE_BYTES = 16_384;
const DEFLATE_METHOD = 8;

/** Packs each piece as it comes. fflate's `ZipDeflate` saves up its first 96 KB, and packs them at once. */
class DeflatedFile extends ZipPassThrough {
  override compression = DEFLATE_METHOD;
  private readonly deflate = new Deflate({ level: 1 }, (bytes, final) =>
    this.ondata(null, bytes, final),
  );

  protected override process(piece: Uint8Array, final: boolean): void {
    this.deflate.push(piece, final);
    if (!final) this.deflate.flush();
  }
}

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
    return this.add(new DeflatedFile(path), bytes);
  }

  /** For bytes that are compressed already, or needn't be. */
  addStored(path: string, bytes: Uint8Array): Promise<void> {
    return this.add(new ZipPassThrough(path), bytes);
  }

  end(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private async add(file: ZipPassThrough, bytes: Uint8Array): Promise<void> {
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
