/** The deck's order and the card on top. An index past the end means it is worked through. */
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

/**
 * Adds the cards of a view that the deck lacks. The others keep their order, and each new one goes
 * below the top card, ahead of the first that the view ranks after it.
 */
export function withJoiners({ order, index }: DeckPosition, ranked: string[]): DeckPosition {
  const ranks = new Map(ranked.map((id, rank) => [id, rank]));
  const dealt = new Set(order);
  const joined = order.slice(0, index + 1);
  let next = 0;
  const joinUpTo = (rank: number): void => {
    for (const id of ranked.slice(next, rank)) if (!dealt.has(id)) joined.push(id);
    next = Math.max(next, rank);
  };
  for (const id of order.slice(index + 1)) {
    joinUpTo(ranks.get(id) ?? 0);
    joined.push(id);
  }
  joinUpTo(ranked.length);
  return { order: joined, index };
}

/**
 * Deals a view afresh, after the cards that were put on top. The card that the climber has
 * browsed to stays in sight, unless new cards have come.
 */
export function redealt(
  { order, index }: DeckPosition,
  ranked: string[],
  wasPutOnTop: (id: string) => boolean,
): DeckPosition {
  const fresh = [...order.filter(wasPutOnTop), ...ranked.filter((id) => !wasPutOnTop(id))];
  const browsed = index > 0 && fresh.length === order.length;
  return { order: fresh, index: browsed ? Math.max(0, fresh.indexOf(order[index] ?? '')) : 0 };
}

/** The cards that a few quick taps can reach: the top one, the one before it and three after. */
export function withinReach({ order, index }: DeckPosition): string[] {
  return [-1, 0, 1, 2, 3].flatMap((step) => order.at((index + step) % order.length) ?? []);
}
