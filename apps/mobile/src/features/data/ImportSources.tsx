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
          detail="Saved as CSV or TSV. It needs a date and a grade. Gym, tries, result and notes are read too."
        />
        <ListRow
          title="KAYA"
          detail="The CSV file of your logbook. Rope and outdoor climbs are left out."
        />
        <ListRow title="This app" detail="A file from “Export as CSV”." />
      </Section>
      <Text variant="caption" tone="muted">
        Up to {IMPORT_LIMITS}. The file is read on this device.
      </Text>
    </>
  );
}
