import type { Sql } from './sql';

/** What a query or a command has read and written: tables by name, slots by key, and `syncState`. */
export interface Touched {
  reads: Set<string>;
  writes: Set<string>;
}

const READ = /\b(?:FROM|JOIN)\s+(\w+)|\b(syncState)\b/g;
// Marking rows as synced changes nothing that a query of the rows themselves would see.
const WRITE =
  /^\s*(?:UPDATE \w+ SET (syncState)\b|(?:INSERT[A-Z ]* INTO|UPDATE|DELETE FROM) (\w+))/g;

const namesIn = (statement: string, pattern: RegExp): string[] =>
  Array.from(statement.matchAll(pattern), ([, first, second]) => first ?? second ?? '')
    // Slots are recorded one by one.
    .filter((name) => name !== 'deviceState');

// Values travel as parameters, so there are only so many statements.
const known = new Map<string, [reads: string[], writes: string[]]>();

/** The same connection, which also records the tables that its statements name. */
export function recording(sql: Sql, { reads, writes }: Touched): Sql {
  return {
    close: () => sql.close(),
    execute(statement, params) {
      const names = known.get(statement) ?? [namesIn(statement, READ), namesIn(statement, WRITE)];
      known.set(statement, names);
      for (const name of names[0]) reads.add(name);
      for (const name of names[1]) writes.add(name);
      return sql.execute(statement, params);
    },
  };
}
