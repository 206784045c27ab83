import type { ReactNode } from 'react';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { BackUpButton } from './BackUpButton';
import { useInstall } from './useInstall';
import { useLogbookAtRisk } from './useLogbookAtRisk';
import { STORAGE_RISK, WHY_INSTALL, describeLastBackup } from './wording';

/** For Settings: whether this browser may erase the logbook, and the way to install the app. */
export function BrowserSection(): ReactNode {
  const atRisk = useLogbookAtRisk();
  const { install, sheet } = useInstall();
  if (!atRisk && !install) return null;
  return (
    <Section title="This browser">
      {install && (
        <ListRow chevron title="Install the app" detail={WHY_INSTALL} onPress={install} />
      )}
      {atRisk && (
        <ListRow
          title="Storage isn’t permanent"
          detail={`${STORAGE_RISK} ${describeLastBackup(atRisk.lastBackup)}`}
          action={<BackUpButton />}
        />
      )}
      {sheet}
    </Section>
  );
}
