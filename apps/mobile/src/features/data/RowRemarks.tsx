import { groupBy } from '@logbook/core/collections';
import type { RowRemark } from '@logbook/core/import/climbLog';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { ListRow } from '@/ui/ListRow';
import { Fold } from './Fold';
import { ShortList } from './ShortList';

const NUMBERS_SHOWN = 12;

function rowNumbers(remarks: RowRemark[]): string {
  const numbers = remarks
    .slice(0, NUMBERS_SHOWN)
    .map(({ row }) => row)
    .join(', ');
  const more = remarks.length - NUMBERS_SHOWN;
  return `${remarks.length === 1 ? 'Row' : 'Rows'} ${numbers}${more > 0 ? ` and ${more} more` : ''}`;
}

function Reasons({ remarks }: { remarks: RowRemark[] }): ReactNode {
  return (
    <ShortList
      items={Array.from(groupBy(remarks, ({ reason }) => reason))}
      renderItem={([reason, some]) => (
        <ListRow key={reason} title={reason} detail={rowNumbers(some)} />
      )}
    />
  );
}

/** What became of some rows of a file, by reason. A short list starts open. */
export function RowRemarks({ title, remarks }: { title: string; remarks: RowRemark[] }): ReactNode {
  if (remarks.length === 0) return null;
  return (
    <Fold title={title} detail={plural(remarks.length, 'row')} startsOpen={remarks.length <= 3}>
      <Reasons remarks={remarks} />
    </Fold>
  );
}
