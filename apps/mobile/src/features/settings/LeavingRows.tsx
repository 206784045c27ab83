import type { Connection } from '@logbook/client/account/connection';
import { ServiceError } from '@logbook/core/protocol/errors';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { accounts } from '@/shared/account/accounts';
import { reportFailure } from '@/shared/logbook/useCommand';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/ListRow';
import { useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { SignOutRow } from './SignOutRow';

function report(error: unknown): void {
  if (!(error instanceof ServiceError)) return reportFailure(error);
  const message =
    error.code === 'unauthorized'
      ? 'Sign in again to delete your account.'
      : `${error.message}. Try deleting your account again later.`;
  toast({ message, error: true });
}

function DeleteRow({
  title,
  question,
  effect,
}: Record<'title' | 'question' | 'effect', string>): ReactNode {
  const { muted } = useColors();
  const [busy, setBusy] = useState(false);
  const askToDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: question,
      message: `${effect} It can’t be undone, so export first if you want a copy.`,
      action: 'Delete everything',
      danger: true,
    });
    if (!agreed) return;
    setBusy(true);
    await accounts.deleteEverything().catch(report);
    setBusy(false);
  };
  return (
    <ListRow
      tone="danger"
      title={title}
      disabled={busy}
      trailing={busy && <ActivityIndicator aria-hidden color={muted} />}
      onPress={() => void askToDelete()}
    />
  );
}

export function DeleteAccountRow({ connection }: { connection: Connection }): ReactNode {
  return (
    <DeleteRow
      title="Delete account"
      question="Delete your account?"
      effect={`This erases ${connection.account.email} and its whole logbook from the server, from this device along with any earlier logbook of yours, and from your other devices when they are next online.`}
    />
  );
}

/** Signing out, and erasing for good. */
export function LeavingRows({ connection }: { connection: Connection | null }): ReactNode {
  if (!connection) {
    return (
      <DeleteRow
        title="Delete logbook"
        question="Delete this logbook?"
        effect="This erases every gym, problem and attempt."
      />
    );
  }
  return (
    <View>
      <SignOutRow account={connection.account} />
      <DeleteAccountRow connection={connection} />
    </View>
  );
}
