import { hash } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import type { Tx } from './tables';

export type Prepared<Values extends unknown[], Row = never> = (
  tx: Tx,
  ...values: Values
) => Promise<Row[]>;

interface StatementOptions {
  name?: string;
  /** In place of the connection's own. */
  timeout?: number;
}

const known = new Map<string, StatementOptions>();

/**
 * A statement that most requests run. It is built once, and each connection plans it once, so a
 * plan made while the tables were small must do for a while.
 */
export function prepared<Values extends unknown[], Row = never>(
  text: string,
  { timeout }: Pick<StatementOptions, 'timeout'> = {},
): Prepared<Values, Row> {
  known.set(text, { name: hash('sha256', text, 'base64url'), timeout });
  return async (tx, ...values) =>
    (await tx.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Empty unless the statement came from `prepared`. */
export const optionsOf = (text: string): StatementOptions => known.get(text) ?? {};
