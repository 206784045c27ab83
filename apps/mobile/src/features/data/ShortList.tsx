import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';

const SHOWN_PER_TAP = 100;

interface ShortListProps<Item> {
  items: Item[];
  shownAtFirst?: number;
  /** Give each a key. */
  renderItem: (item: Item) => ReactNode;
}

/** The start of a list that may have thousands of items, with a button for more. */
export function ShortList<Item>({
  items,
  shownAtFirst = 20,
  renderItem,
}: ShortListProps<Item>): ReactNode {
  const [shown, setShown] = useState(shownAtFirst);
  const more = Math.min(SHOWN_PER_TAP, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map((item) => renderItem(item))}
      {more > 0 && (
        <Button kind="quiet" label={`Show ${more} more`} onPress={() => setShown(shown + more)} />
      )}
    </>
  );
}
