import type { Connection } from '@logbook/client/account/connection';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useSyncStatus } from '@/shared/account/connection';
import { ListRow } from '@/ui/ListRow';
import { PasswordSheet } from './PasswordSheet';

export function PasswordRow({ connection }: { connection: Connection }): ReactNode {
  const [open, setOpen] = useState(false);
  const { failure } = useSyncStatus(connection);
  // Only the server knows: another device may have set one, and a restore clears it.
  const { data, refetch } = useQuery({
    queryKey: ['account', failure?.code],
    queryFn: () => connection.client.describeAccount(),
    throwOnError: false,
  });
  const action = data?.hasPassword ? 'Change password' : 'Set password';
  const title = data ? action : 'Password';
  const close = (): void => {
    setOpen(false);
    void refetch();
  };
  return (
    <>
      <ListRow
        chevron
        title={title}
        detail="Optional: a code by e-mail always works"
        onPress={() => setOpen(true)}
      />
      {open && <PasswordSheet title={title} account={connection.account} onClose={close} />}
    </>
  );
}
