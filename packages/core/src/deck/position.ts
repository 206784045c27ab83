/** The deck's frozen order and the card on top. An index past the end means it is worked through. */
export interface DeckPosition {
  order: string[];
  index: number;
}

/** Drops the cards that are gone and appends those that newly match, keeping the card on top. */
export function refreshed(
  { order, index }: DeckPosition,
  stays: (id: string) => boolean,
  matching: string[],
): DeckPosition {
  const kept = order.filter(stays);
  const known = new Set(kept);
  return {
    order: kept.concat(matching.filter((id) => !known.has(id))),
    index: order.slice(0, index).filter(stays).length,
  };
}

/** Puts a card on top. The card that was there comes next. */
export function withOnTop({ order, index }: DeckPosition, id: string): DeckPosition {
  const others = (ids: string[]): string[] => ids.filter((other) => other !== id);
  const passed = others(order.slice(0, index));
  return { order: [...passed, id, ...others(order.slice(index))], index: passed.length };
}
