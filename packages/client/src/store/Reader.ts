import type { EntityName, Row } from '@logbook/core/entities/entities';
import { ValidationError } from '@logbook/core/validation';
import type { DeviceSlot } from './deviceSlot';
import { selectRows } from './selectRows';
import { IN_LIST, type Sql, type SqlValue } from './sql';
import { recording, type Touched } from './touched';

type ColumnOf<E extends EntityName> = keyof Row<E> & string;

export function deletedElsewhere(): ValidationError {
  return new ValidationError('This has been deleted, perhaps on another device.');
}

/** Results that queries share, by key, each with what was read for it. */
export type ReadCache = Map<string, { result: Promise<unknown>; reads: ReadonlySet<string> }>;

/** What a query is handed. Conditions are SQL written in the source; values go in `params`. */
export class Reader {
  readonly touched: Touched = { reads: new Set(), writes: new Set() };
  readonly sql: Sql;
  /** The time when this query or command began. */
  readonly now: number;
  private readonly cache?: ReadCache;

  constructor(sql: Sql, now: number, cache?: ReadCache) {
    this.sql = recording(sql, this.touched);
    this.now = now;
    this.cache = cache;
  }

  /**
   * Runs a part of a query only if a commit has written what that part last read. The result is
   * shared, so it must be small, never changed, and independent of the time. A command always reads.
   */
  async cached<T>(key: string, part: (db: Reader) => Promise<T>): Promise<T> {
    const { cache } = this;
    if (!cache) return part(this);
    const db = new Reader(this.sql, this.now, cache);
    const entry = cache.get(key) ?? { result: part(db), reads: db.touched.reads };
    cache.set(key, entry);
    try {
      return (await entry.result) as T;
    } catch (error) {
      cache.delete(key);
      throw error;
    } finally {
      for (const name of entry.reads) this.touched.reads.add(name);
    }
  }

  /** Rows that meet a condition, tombstones included. It may end in ORDER BY or LIMIT. */
  stored<E extends EntityName>(
    entity: E,
    condition = 'true',
    params: SqlValue[] = [],
  ): Promise<Row<E>[]> {
    return this.json(selectRows(entity, condition), params);
  }

  /** Like `stored`, without tombstones. Put an OR in brackets. */
  live<E extends EntityName>(
    entity: E,
    condition = 'true',
    params: SqlValue[] = [],
  ): Promise<Row<E>[]> {
    return this.stored(entity, `deleted = 0 AND ${condition}`, params);
  }

  /** Live rows whose column holds any of the values. */
  async liveWith<E extends EntityName>(
    entity: E,
    column: ColumnOf<E>,
    values: readonly string[],
  ): Promise<Row<E>[]> {
    if (values.length === 0) return [];
    return this.live(entity, `${column} ${IN_LIST}`, [JSON.stringify(values)]);
  }

  /** Like `live`, for a few fields of very many rows. */
  fields<E extends EntityName, Field extends ColumnOf<E>>(
    entity: E,
    fields: readonly Field[],
    condition: string,
    params: SqlValue[],
  ): Promise<Pick<Row<E>, Field>[]> {
    return this.json(selectRows(entity, `deleted = 0 AND ${condition}`, fields), params);
  }

  async find<E extends EntityName>(entity: E, id: string): Promise<Row<E> | null> {
    const [row] = await this.live(entity, 'id = ?', [id]);
    return row ?? null;
  }

  /** The live row that a command acts on. Another device may have deleted it meanwhile. */
  async get<E extends EntityName>(entity: E, id: string): Promise<Row<E>> {
    const row = await this.find(entity, id);
    if (!row) throw deletedElsewhere();
    return row;
  }

  async count(entity: EntityName, condition = 'true', params: SqlValue[] = []): Promise<number> {
    const [row] = await this.sql.execute(
      `SELECT count(*) AS count FROM ${entity} WHERE deleted = 0 AND ${condition}`,
      params,
    );
    return Number(row?.count);
  }

  /** For a statement whose one result is named `json`. */
  async json<T>(statement: string, params: SqlValue[]): Promise<T> {
    const [result] = await this.sql.execute(statement, params);
    return JSON.parse(result?.json as string) as T;
  }

  async recall<T>(slot: DeviceSlot<T>): Promise<T | null> {
    this.touched.reads.add(slot.key);
    return slot.schema.safeParse(JSON.parse(await this.slotJson(slot.key))).data ?? null;
  }

  protected async slotJson(key: string): Promise<string> {
    const [row] = await this.sql.execute('SELECT value FROM deviceState WHERE key = ?', [key]);
    return (row?.value as string | undefined) ?? 'null';
  }
}
