import { hash } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import type { Tx } from './tables';

export type Prepared<Values extends unknown[], Row = never> = (
  tx: Tx,
  ...values: Values
) => Promise<Row[]>;

const names = new Map<string, string>();

/**
 * A statement that most requests run. It is built once, and each connection plans it once, so a
 * plan made while the tables were small must do for a while.
 */
export function prepared<Values extends unknown[], Row = never>(
  text: string,
): Prepared<Values, Row> {
  names.set(text, hash('sha256', text, 'base64url'));
  return async (tx, ...values) =>
    (await tx.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** The name to prepare a statement under, if it came from `prepared`. */
export const nameOf = (text: string): string | undefined => names.get(text);
