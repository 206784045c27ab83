import { useDeferredValue } from 'react';

const ROWS_UNDER_OVERVIEW = 6;

/**
 * A session's rows, of which the first paint draws only those in sight: a few of the list that
 * leads, and none of the one after it. The rest follow without holding it up.
 */
export function useRowsInSight<Row>(rows: Row[], leading: boolean): Row[] {
  const painted = useDeferredValue(true, false);
  return painted ? rows : rows.slice(0, leading ? ROWS_UNDER_OVERVIEW : 0);
}
