import { loadAutoEndMinutes } from '@logbook/client/settings/settings';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConnection } from '@/shared/account/connection';
import { KeptCopies } from '@/shared/account/KeptCopies';
import { BrowserSection } from '@/shared/install/BrowserSection';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { AccountSection } from './AccountSection';
import { AutoEndForm } from './AutoEndForm';
import { LeavingRows } from './LeavingRows';
import { NoAccountSection } from './NoAccountSection';

export function SettingsScreen(): ReactNode {
  const connection = useConnection();
  const autoEndMinutes = useLogbookQuery(loadAutoEndMinutes);
  if (autoEndMinutes === undefined) return <Screen title="Settings" />;
  return (
    <Screen title="Settings">
      {connection ? <AccountSection connection={connection} /> : <NoAccountSection />}
      <BrowserSection />
      <AutoEndForm minutes={autoEndMinutes} />
      <Section title="Logbook">
        <ListRow
          chevron
          title="Gyms"
          detail="Areas and grading systems"
          onPress={() => router.navigate('/gyms')}
        />
        <ListRow
          chevron
          title="Export and backup"
          detail="Your logbook as CSV, or a full copy"
          onPress={() => router.navigate('/data')}
        />
        <ListRow
          chevron
          title="Import"
          detail="From a spreadsheet or another app"
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          chevron
          title="Privacy"
          detail="What is stored, and who can see it"
          onPress={() => router.navigate('/privacy')}
        />
      </Section>
      <KeptCopies account={connection?.account} />
      <LeavingRows connection={connection} />
      <Text variant="caption" tone="muted">
        Bouldering Logbook {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
