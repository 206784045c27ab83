import { eraseAccount } from '../auth/accounts';
import { revokeTokens } from '../auth/tokens';
import { accountIds } from '../database/catalog';
import type { Database } from '../database/Database';

export interface RestoreReport {
  accounts: number;
  deletedAgain: number;
}

export async function deletedAccountIds(database: Database): Promise<string[]> {
  const records = await database.as({ operator: true }, (tx) =>
    tx.selectFrom('deleted_accounts').select('user_id').orderBy('deleted_at').execute(),
  );
  return records.map(({ user_id }) => user_id);
}

/**
 * A backup brings back what was taken away since it was made: revoked tokens, replaced passwords,
 * used codes and deleted accounts. This takes them away again.
 */
export async function afterRestore(
  database: Database,
  { deleted, keepSignIns }: { deleted: string[]; keepSignIns?: boolean },
): Promise<RestoreReport> {
  const gone = new Set([...deleted, ...(await deletedAccountIds(database))]);
  return database.as({ operator: true }, async (tx) => {
    const restored = await accountIds(tx);
    const kept = restored.filter((userId) => !gone.has(userId));
    if (!keepSignIns) {
      await tx.updateTable('mailboxes').set({ password_hash: null, codes: {} }).execute();
      for (const userId of kept) {
        await database.enter(tx, { userId });
        await revokeTokens(tx, userId);
      }
    }
    for (const userId of gone) {
      await database.enter(tx, { userId });
      await eraseAccount(database, tx, userId, Date.now());
    }
    return { accounts: kept.length, deletedAgain: restored.length - kept.length };
  });
}
