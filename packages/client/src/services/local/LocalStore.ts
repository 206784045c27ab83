import { groupBy } from '@logbook/core/collections';
import { SCHEMA_VERSION } from '@logbook/core/entities/columns';
import { photoEntities, type Row } from '@logbook/core/entities/entities';
import { ServiceError } from '@logbook/core/protocol/errors';
import { PULL_PAGE_ROWS } from '@logbook/core/protocol/limits';
import { packRows } from '@logbook/core/protocol/packedRows';
import { checkPhoto, photoFile, type PhotoFile } from '@logbook/core/protocol/photos';
import { checkPush, mergePush, rowKey } from '@logbook/core/protocol/pushedRows';
import type { Cursor, PullReply, PushedRow, PushReply } from '@logbook/core/protocol/sync';

const fileKey = ({ id, variant }: PhotoFile): string => `${id}/${variant}`;

/** One account's rows and photos, in memory, under the same rules as on the server. */
export class LocalStore {
  /** In order of revision. */
  private readonly rows = new Map<string, PushedRow & { revision: number }>();
  private readonly jpegs = new Map<string, Uint8Array>();
  private readonly tags: string[] = [];
  private readonly newTag: () => string;
  private latest = 0;

  constructor(newTag: () => string) {
    this.newTag = newTag;
  }

  push(rows: readonly PushedRow[], tag: Cursor['tag']): PushReply {
    this.recognise(tag);
    const before = this.latest;
    const previousTag = this.tags.at(-1) ?? null;
    const held = new Map(Array.from(this.rows, ([key, { row }]) => [key, row]));
    const { asSent, combined, refused } = mergePush(checkPush(rows), held, SCHEMA_VERSION);
    for (const pushed of [...asSent, ...combined]) {
      const key = rowKey(pushed.entity, pushed.row.id);
      this.rows.delete(key);
      this.rows.set(key, { ...pushed, revision: ++this.latest });
    }
    if (this.latest > before) this.tags.push(this.newTag());
    return {
      tag: this.tags.at(-1) ?? null,
      previousTag,
      revisions: { before, after: before + asSent.length },
      refused,
    };
  }

  pull(since: Cursor, limit = PULL_PAGE_ROWS): PullReply {
    this.recognise(since.tag);
    const page = Array.from(this.rows.values())
      .filter(({ revision }) => revision > since.revision)
      .slice(0, limit);
    const rows: PullReply['rows'] = {};
    for (const [entity, group] of groupBy(page, (pushed) => pushed.entity)) {
      rows[entity] = packRows(
        entity,
        group.map(({ row }): Row => row),
      );
    }
    const revision = page.at(-1)?.revision ?? this.latest;
    return { rows, cursor: { revision, tag: this.tags.at(-1) ?? null }, latest: this.latest };
  }

  upload(file: PhotoFile, jpeg: Uint8Array): void {
    checkPhoto(file.variant, jpeg);
    if (!this.photoRow(file)) throw new ServiceError('not_found');
    if (!this.jpegs.has(fileKey(file))) this.jpegs.set(fileKey(file), jpeg);
  }

  download(file: PhotoFile): Uint8Array | null {
    return this.photoRow(file)?.deleted ? null : (this.jpegs.get(fileKey(file)) ?? null);
  }

  missing(): PhotoFile[] {
    return Array.from(this.rows.values())
      .filter(({ entity, row }) => !row.deleted && photoEntities.some((name) => name === entity))
      .flatMap(({ row }) =>
        photoFile.shape.variant.options.map((variant) => ({ id: row.id, variant })),
      )
      .filter((file) => !this.jpegs.has(fileKey(file)));
  }

  private photoRow({ id }: PhotoFile): Row | undefined {
    return photoEntities.map((entity) => this.rows.get(rowKey(entity, id))?.row).find(Boolean);
  }

  private recognise(tag: Cursor['tag']): void {
    if (tag !== null && !this.tags.includes(tag)) throw new ServiceError('server_restored');
  }
}
