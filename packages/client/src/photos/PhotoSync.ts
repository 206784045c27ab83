import { photoVariants } from '@logbook/core/photos/photoFiles';
import { ServiceError, type ErrorCode } from '@logbook/core/protocol/errors';
import type { PhotoFile, PhotoService } from '@logbook/core/protocol/photos';
import { MINUTE } from '@logbook/core/time';
import type { Logbook } from '../store/Logbook';
import { keepPhotoFile, loadPhotoFile } from './files';
import { loadPhotoIds } from './photoRows';
import { hasPendingRows, loadReadyUploads, loadWantedFiles } from './transfers';
import { finishPhotoUploads, refusePhotoUploads } from './uploads';

const REFUSALS: ErrorCode[] = ['quota_exceeded', 'too_large', 'unsupported_type'];

/** Sync runs after every attempt, and a refused photo would use up mobile data each time. */
const REFUSAL_PAUSE = 10 * MINUTE;

const keyOf = ({ id, variant }: PhotoFile): string => `${id}/${variant}`;

/** Moves photos' bytes between one logbook and its server, a file at a time. */
export class PhotoSync {
  private readonly logbook: Logbook;
  private readonly service: PhotoService;
  private lastTransfer: Promise<void> = Promise.resolve();
  private lastRefusal: { at: number; photoCount: number } | null = null;

  constructor(logbook: Logbook, service: PhotoService) {
    this.logbook = logbook;
    this.service = service;
  }

  /**
   * To be run once rows have synced: uploads, then downloads active problems' photos.
   * It returns as soon as there are new rows to push, and the file on its way finishes by itself.
   */
  async run(signal?: AbortSignal): Promise<void> {
    let rowsWait = false;
    let unsubscribe: (() => void) | undefined;
    const gaveWay = new Promise<void>((resolve) => {
      unsubscribe = this.logbook.subscribe(({ pending }) => {
        rowsWait ||= pending;
        if (pending) resolve();
      });
    });
    try {
      if (await this.logbook.read(hasPendingRows)) return;
      const transfer = this.lastTransfer.then(() =>
        this.transfer(() => rowsWait || signal?.aborted === true),
      );
      this.lastTransfer = transfer.catch(() => undefined);
      await Promise.race([transfer, gaveWay]);
    } finally {
      unsubscribe?.();
    }
  }

  /** Gets a photo's files onto the device, as far as the server has them. */
  async fetch(id: string): Promise<void> {
    for (const variant of photoVariants) await this.file({ id, variant });
  }

  /** A file from the device or else from the server. Null if neither has it yet. */
  async file(file: PhotoFile): Promise<Uint8Array | null> {
    const held = await this.logbook.read(loadPhotoFile, file);
    if (held) return held;
    const jpeg = await this.service.download(file);
    if (jpeg) await this.logbook.write(keepPhotoFile, file, jpeg);
    return jpeg;
  }

  private async transfer(shouldStop: () => boolean): Promise<void> {
    const queued = await this.logbook.read(loadReadyUploads, await this.mayRetryRefused());
    const wanted = await this.logbook.read(loadWantedFiles);
    if (shouldStop() || (queued.length === 0 && wanted.length === 0)) return;

    const missing = new Set((await this.service.missing()).map(keyOf));
    const lacking = (id: string): PhotoFile[] =>
      photoVariants.map((variant) => ({ id, variant })).filter((file) => missing.has(keyOf(file)));
    const arrived = queued.filter((id) => lacking(id).length === 0);
    if (arrived.length > 0) await this.logbook.write(finishPhotoUploads, arrived);

    const unsent = queued.filter((id) => lacking(id).length > 0);
    for (const [index, id] of unsent.entries()) {
      if (shouldStop()) return;
      const refusal = await this.upload(id, lacking(id));
      if (!refusal) continue;
      const full = refusal.code === 'quota_exceeded';
      await this.refuse(full ? unsent.slice(index) : [id], refusal);
      if (full) break;
    }
    for (const file of wanted) {
      if (shouldStop()) return;
      if (!missing.has(keyOf(file))) await this.file(file);
    }
  }

  /** Returns the server's refusal, if any. Other failures are thrown, and the photo stays queued. */
  private async upload(id: string, files: PhotoFile[]): Promise<ServiceError | null> {
    try {
      for (const file of files) {
        const jpeg = await this.logbook.read(loadPhotoFile, file);
        if (jpeg) await this.service.upload(file, jpeg);
      }
    } catch (error) {
      if (error instanceof ServiceError && REFUSALS.includes(error.code)) return error;
      throw error;
    }
    await this.logbook.write(finishPhotoUploads, [id]);
    return null;
  }

  private async refuse(ids: string[], { message }: ServiceError): Promise<void> {
    await this.logbook.write(refusePhotoUploads, ids, message);
    this.lastRefusal = { at: this.logbook.ports.clock(), photoCount: await this.countPhotos() };
  }

  /** After a pause, or at once if photos have been deleted to make room. */
  private async mayRetryRefused(): Promise<boolean> {
    if (!this.lastRefusal) return true;
    const { at, photoCount } = this.lastRefusal;
    const rested = this.logbook.ports.clock() - at >= REFUSAL_PAUSE;
    return rested || (await this.countPhotos()) < photoCount;
  }

  private async countPhotos(): Promise<number> {
    return (await this.logbook.read(loadPhotoIds)).length;
  }
}
