import type { EntityName, Row } from '@logbook/core/entities/entities';
import { Refusal } from '@logbook/core/refusal';
import type { DeviceSlot } from './deviceSlot';
import type { Sql, SqlValue } from './sql';
import { tables } from './tables';

/** What a query is handed. Conditions are SQL written in the source; values go in `params`. */
export class Reader {
  readonly sql: Sql;
  /** The time when this query or command began. */
  readonly now: number;

  constructor(sql: Sql, now: number) {
    this.sql = sql;
    this.now = now;
  }

  /** Rows that meet a condition, tombstones included. It may end in ORDER BY or LIMIT. */
  async stored<E extends EntityName>(
    entity: E,
    condition = 'true',
    params: SqlValue[] = [],
  ): Promise<Row<E>[]> {
    const table = tables[entity];
    const records = await this.sql.execute(`${table.select} WHERE ${condition}`, params);
    return records.map((record) => table.decode(record) as Row<E>);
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
    column: keyof Row<E> & string,
    values: readonly string[],
  ): Promise<Row<E>[]> {
    if (values.length === 0) return [];
    return this.live(entity, `${column} IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(values),
    ]);
  }

  async find<E extends EntityName>(entity: E, id: string): Promise<Row<E> | null> {
    const [row] = await this.live(entity, 'id = ?', [id]);
    return row ?? null;
  }

  /** The live row that a command acts on. Another device may have deleted it meanwhile. */
  async get<E extends EntityName>(entity: E, id: string): Promise<Row<E>> {
    const row = await this.find(entity, id);
    if (!row) throw new Refusal('This has been deleted, perhaps on another device.');
    return row;
  }

  async count(entity: EntityName, condition = 'true', params: SqlValue[] = []): Promise<number> {
    const [row] = await this.sql.execute(
      `SELECT count(*) AS count FROM ${entity} WHERE deleted = 0 AND ${condition}`,
      params,
    );
    return Number(row?.count);
  }

  async recall<T>(slot: DeviceSlot<T>): Promise<T | null> {
    const [row] = await this.sql.execute('SELECT value FROM deviceState WHERE key = ?', [slot.key]);
    return row ? (slot.schema.safeParse(JSON.parse(row.value as string)).data ?? null) : null;
  }
}
