import { newRow } from '@logbook/core/entities/columns';
import {
  schemaOf,
  type EntityName,
  type Fields,
  type NewFields,
  type Row,
} from '@logbook/core/entities/entities';
import { nextStamp, stampEdit } from '@logbook/core/entities/stamps';
import { tombstone } from '@logbook/core/entities/tombstone';
import { validate } from '@logbook/core/validation';
import type { DeviceSlot } from './deviceSlot';
import type { LogbookPorts } from './ports';
import { Reader } from './Reader';
import { tables } from './tables';

export type SyncState = 'pending' | 'synced' | 'refused';

/** Bounds the JSON that one statement has to hold. */
const ROWS_PER_STATEMENT = 5000;

/**
 * What a command is handed. Everything done through it commits together or not at all.
 * Reads may run side by side, but await each write: one sent after a failure could outlive the rollback.
 */
export class Writer extends Reader {
  /** It has left something to push. */
  hasPending = false;
  rowsStored = 0;
  readonly newId: () => string;
  readonly userId: string;
  private readonly remembered = new Map<string, string>();

  constructor({ sql, clock, newId, userId }: LogbookPorts) {
    super(sql, clock());
    this.newId = newId;
    this.userId = userId;
  }

  /** Validates and stamps a new row without storing it, for `put` to store many at once. */
  build<E extends EntityName>(entity: E, fields: NewFields<E>, id = this.newId()): Row<E> {
    return validate(schemaOf(entity), newRow(entity, fields, id, this.now));
  }

  async insert<E extends EntityName>(
    entity: E,
    fields: NewFields<E>,
    id?: string,
  ): Promise<Row<E>> {
    const row = this.build(entity, fields, id);
    await this.put(entity, [row]);
    return row;
  }

  /** Edits rows. Only the fields that change are stamped, so no other can win a merge. */
  async update<E extends EntityName>(
    entity: E,
    rows: readonly Row<E>[],
    patch: Partial<Fields<E>> | ((row: Row<E>, index: number) => Partial<Fields<E>>),
  ): Promise<void> {
    const table = tables[entity];
    const edited = rows.flatMap((row, index) => {
      const fields = typeof patch === 'function' ? patch(row, index) : patch;
      const next = validate(schemaOf(entity), { ...row, ...fields, id: row.id });
      const unchanged = table.encode([next]) === table.encode([row]);
      return unchanged ? [] : [stampEdit(entity, row, next, this.now)];
    });
    await this.put(entity, edited);
  }

  /** Replaces rows with their tombstones. `deleteRows` also sees to their children. */
  remove<E extends EntityName>(entity: E, rows: readonly Row<E>[]): Promise<void> {
    return this.put(
      entity,
      rows.map((row) => ({
        ...tombstone(entity, row),
        updatedAt: nextStamp(this.now, row.updatedAt),
      })),
    );
  }

  /** Stores rows that are already valid and stamped, over any with the same ids. */
  async put<E extends EntityName>(
    entity: E,
    rows: readonly Row<E>[],
    syncState: SyncState = 'pending',
  ): Promise<void> {
    const table = tables[entity];
    this.rowsStored += rows.length;
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const encoded = table.encode(rows.slice(start, start + ROWS_PER_STATEMENT));
      await this.sql.execute(table.upsert, [this.userId, syncState, encoded]);
      this.hasPending ||= syncState === 'pending';
    }
  }

  async remember<T>(slot: DeviceSlot<T>, value: T | null): Promise<void> {
    this.remembered.set(slot.key, JSON.stringify(value));
  }

  /** The last step of a command: one statement stores the slots that it changed. */
  async storeRemembered(): Promise<void> {
    if (this.remembered.size === 0) return;
    const rows = Array.from(this.remembered, () => '(?, ?)').join(', ');
    const changed = await this.sql.execute(
      `INSERT INTO deviceState (key, value) VALUES ${rows}
       ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value RETURNING key`,
      Array.from(this.remembered).flat(),
    );
    for (const { key } of changed) this.touched.writes.add(key as string);
  }

  protected override async slotJson(key: string): Promise<string> {
    return this.remembered.get(key) ?? super.slotJson(key);
  }
}
