/** The deck's frozen order and the card on top. An index past the end means it is worked through. */
export interface DeckPosition {
  order: string[];
  index: number;
}

/** Drops the cards that are gone. The card on top stays there, or the next takes its place. */
export function keeping(
  { order, index }: DeckPosition,
  stays: (id: string) => boolean,
): DeckPosition {
  return { order: order.filter(stays), index: order.slice(0, index).filter(stays).length };
}

/** Puts a card on top. The card that was there comes next. */
export function withOnTop({ order, index }: DeckPosition, id: string): DeckPosition {
  const others = (ids: string[]): string[] => ids.filter((other) => other !== id);
  const passed = others(order.slice(0, index));
  return { order: [...passed, id, ...others(order.slice(index))], index: passed.length };
}
