import type { ReactNode } from 'react';
import { EmptyState, Loading } from '@/ui/EmptyState';

/** Stands in for a summary that is still being read, or that no longer exists. */
export function SessionMissing({ loading }: { loading: boolean }): ReactNode {
  if (loading) return <Loading />;
  return (
    <EmptyState
      title="This session is gone"
      detail="It has no attempts left. Your other sessions are in History."
    />
  );
}
