/** The rows of a list that are drawn, and the room that stands for the others. */
export interface RowWindow {
  start: number;
  end: number;
  above: number;
  below: number;
}

/** The rows that lie between two depths of a list, wholly or in part. */
export function rowWindow(
  count: number,
  heightOf: (index: number) => number,
  from: number,
  to: number,
): RowWindow {
  const found = { start: 0, end: 0, above: 0, below: 0 };
  for (let index = 0, top = 0; index < count; index++) {
    const height = heightOf(index);
    if (top >= to) found.below += height;
    else found.end = index + 1;
    top += height;
    if (top > from) continue;
    found.start = index + 1;
    found.above = top;
  }
  return found;
}
