import type { ReactNode } from 'react';
import { Loading } from './EmptyState';
import { Screen } from './Screen';

/** A screen's header and its way back, while its content is read. */
export function LoadingScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <Loading />
    </Screen>
  );
}
