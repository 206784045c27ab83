import type { RowRemark } from '@logbook/core/import/climbLog';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 100;

/** Rows of a file, each with what became of it. */
export function RowRemarks({ title, remarks }: { title: string; remarks: RowRemark[] }): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (remarks.length === 0) return null;
  const more = Math.min(SHOWN_PER_TAP, remarks.length - shown);
  return (
    <Section title={title}>
      {remarks.slice(0, shown).map(({ row, reason }, index) => (
        <ListRow key={index} title={`Row ${row}`} detail={reason} />
      ))}
      {more > 0 && (
        <Button
          kind="quiet"
          label={`Show ${plural(more, 'more row')}`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Section>
  );
}
