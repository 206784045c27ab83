import type { ReactNode } from 'react';
import { inIosBrowser, onIosHomeScreen } from '@/platform/install';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Steps } from './Steps';
import { ADD_TO_HOME_SCREEN, STORAGE_RISK } from './wording';

/** For the first screen. On iOS a logbook begun in a tab doesn't follow to the Home Screen. */
export function HomeScreenNotice(): ReactNode {
  if (onIosHomeScreen) {
    return (
      <Text variant="caption" tone="muted">
        Began a logbook in your browser? It is still there. Open its Settings and choose “Install
        the app” to bring it across.
      </Text>
    );
  }
  if (!inIosBrowser) return null;
  return (
    <Panel>
      <Text variant="heading" role="heading" aria-level={2}>
        Add it to your Home Screen first
      </Text>
      <Text variant="caption" tone="muted">
        {STORAGE_RISK} The Home Screen app keeps it.
      </Text>
      <Steps>
        <Text>{ADD_TO_HOME_SCREEN}</Text>
        <Text>Open Logbook from there.</Text>
      </Steps>
    </Panel>
  );
}
