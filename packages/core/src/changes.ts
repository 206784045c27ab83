/** Whether two field values are equal. A field holds a primitive or a list. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => isSameValue(item, b[index]));
}

/** What a form saves: the fields that differ from those that it opened with. */
export function changedFields<T extends object>(opened: T, entered: T): Partial<T> {
  const changes = Object.entries(entered).filter(
    ([name, value]) => !isSameValue(value, opened[name as keyof T]),
  );
  return Object.fromEntries(changes) as Partial<T>;
}

/**
 * Applies a form's changes to a list that may have changed since the form opened. An item with a
 * null id is new. Items that the form doesn't list are kept.
 */
export function rebaseList<T extends { id: string | null }>(
  current: T[],
  opened: T[],
  entered: T[],
): T[] {
  const findIn = (list: T[], { id }: T): T | undefined =>
    list.find((item) => id !== null && item.id === id);
  const listed = entered.flatMap((item) => {
    const [before, now] = [findIn(opened, item), findIn(current, item)];
    const changes = before ? changedFields(before, item) : item;
    if (now) return [{ ...now, ...changes }];
    return Object.keys(changes).length > 0 ? [item] : [];
  });
  const orderIn = (list: T[], others: T[]): unknown[] =>
    list.filter((item) => findIn(others, item)).map(({ id }) => id);
  const reordered = !isSameValue(orderIn(opened, entered), orderIn(entered, opened));
  const inCurrentOrder = current.flatMap((item) => findIn(listed, item) ?? []);
  const ordered = reordered
    ? listed
    : listed.map((item) => (findIn(current, item) && inCurrentOrder.shift()) ?? item);
  return [...ordered, ...current.filter((item) => !findIn(listed, item))];
}
