import { useState, type ReactNode } from 'react';
import { Button } from '../Button';

const PAGE = 60;

/** Renders the start of a list that may hold thousands, with a button for more of it. */
export function Paged<T>({
  items,
  children,
}: {
  items: T[];
  children: (shown: T[]) => ReactNode;
}): ReactNode {
  const [limit, setLimit] = useState(PAGE);
  return (
    <>
      {children(items.slice(0, limit))}
      {items.length > limit && <Button label="Show more" onPress={() => setLimit(2 * limit)} />}
    </>
  );
}
