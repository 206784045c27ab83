import { distributeTables, hasCitus } from '../database/citus';
import type { Database } from '../database/Database';
import { OperatorError } from '../OperatorError';

/**
 * Spreads every account table over the workers of a Citus cluster, each account on one shard, and
 * returns how many were not spread already. The sign-in directory stays on the coordinator, where
 * an address can be unique.
 */
export async function distribute({ connection: { admin }, role }: Database): Promise<number> {
  if (!(await hasCitus(admin))) {
    throw new OperatorError('DATABASE_URL must be the coordinator of a Citus cluster.');
  }
  // Citus would log in to its workers as the role that a superuser switches to, which has no login.
  if (role) {
    throw new OperatorError('On Citus, DATABASE_URL must name an ordinary user, not a superuser.');
  }
  return admin.transaction().execute(distributeTables);
}
