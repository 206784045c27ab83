import type { Connection } from '@logbook/client/account/connection';
import type { Logbook } from '@logbook/client/store/Logbook';
import { loadSyncDetails } from '@logbook/client/sync/waiting';
import { ServiceError } from '@logbook/core/protocol/errors';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { accounts } from '@/shared/account/accounts';
import { reportFailure } from '@/shared/logbook/useCommand';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { confirm } from '@/ui/confirm';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';

async function signOut(logbook: Logbook, { account }: Connection): Promise<void> {
  if (await accounts.signOut()) return;
  const { waiting } = await logbook.read(loadSyncDetails);
  const problem =
    waiting.length > 0
      ? `Not on the server yet: ${waiting.join(', ')}.`
      : 'The server couldn’t confirm that it has everything.';
  const agreed = await confirm({
    title: 'Your logbook isn’t synced',
    message: `${problem} If you sign out now, a copy stays on this device, and opens when you sign in as ${account.email} again.`,
    action: 'Sign out and keep the copy',
  });
  if (agreed) await accounts.signOutKeepingCopy();
}

async function deleteAccount({ account }: Connection): Promise<void> {
  const agreed = await confirm({
    title: 'Delete your account?',
    message: `This erases ${account.email} and its whole logbook from the server, from this device, and from your other devices when they next sync. It can’t be undone, so export first if you want a copy.`,
    action: 'Delete everything',
    danger: true,
  });
  if (agreed) await accounts.deleteEverything();
}

async function deleteLogbook(): Promise<void> {
  const agreed = await confirm({
    title: 'Delete this logbook?',
    message:
      'This erases every gym, problem and attempt. It can’t be undone, so export first if you want a copy.',
    action: 'Delete everything',
    danger: true,
  });
  if (agreed) await accounts.deleteEverything();
}

function report(error: unknown): void {
  if (!(error instanceof ServiceError)) return reportFailure(error);
  const message =
    error.code === 'unauthorized'
      ? 'Sign in again to delete your account.'
      : `${error.message}. Try deleting your account again later.`;
  toast({ message, error: true });
}

function SlowRow({ work, ...props }: ListRowProps & { work: () => Promise<void> }): ReactNode {
  const colors = useColors();
  const [busy, setBusy] = useState(false);
  const start = (): void => {
    setBusy(true);
    void work()
      .catch(report)
      .finally(() => setBusy(false));
  };
  const spinner = busy && <ActivityIndicator aria-hidden color={colors.muted} />;
  return <ListRow {...props} disabled={busy} trailing={spinner} onPress={start} />;
}

/** Signing out, and erasing for good. */
export function LeavingRows({ connection }: { connection: Connection | null }): ReactNode {
  const logbook = useLogbook();
  if (!connection) return <SlowRow tone="danger" title="Delete logbook" work={deleteLogbook} />;
  return (
    <View>
      <SlowRow
        title="Sign out"
        detail="Syncs, then removes the logbook from this device"
        work={() => signOut(logbook, connection)}
      />
      <SlowRow tone="danger" title="Delete account" work={() => deleteAccount(connection)} />
    </View>
  );
}
