import { IMPORT_LIMITS } from '@logbook/core/import/limits';
import type { ReactNode } from 'react';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function ImportSources(): ReactNode {
  return (
    <>
      <Text tone="muted">
        Bring your history with you. You see what will be added first, and you can undo it
        afterwards.
      </Text>
      <Section title="What you can import">
        <ListRow
          title="Your own spreadsheet"
          detail="An Excel (.xlsx), CSV or TSV file with dates and grades: a row for each climb, or a tally for each day."
        />
        <ListRow
          title="Another app"
          detail="The export from KAYA, theCrag, 8a.nu or UKC, or a Kilter or Tension log from BoardLib. Rope and outdoor climbs are left out."
        />
        <ListRow title="This app" detail="A file from “Export as CSV”, or a backup." />
      </Section>
      <Text variant="caption" tone="muted">
        Up to {IMPORT_LIMITS}. The file is read on this device.
      </Text>
    </>
  );
}
