import { createHash } from 'node:crypto';
import { sql } from 'kysely';

/**
 * Ends a statement that most requests run, so that each connection plans it once. Its text must not
 * vary with the request, and a plan made while the tables were small must do for a while.
 */
export const PREPARED = '/* prepared */';
export const prepared = sql.raw(PREPARED);

const names = new Map<string, string>();

/** The name to prepare a statement under, if it is marked. */
export function nameOf(statement: string): string | undefined {
  if (!statement.endsWith(PREPARED)) return undefined;
  const name = names.get(statement) ?? createHash('sha256').update(statement).digest('base64url');
  names.set(statement, name);
  return name;
}
