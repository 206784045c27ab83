import { filterInChunks, groupInChunks } from './chunked';
import { forEachInChunks, type ProgressCallback } from './progress';

/** So that thousands of rows with one key aren't each compared with all the others. */
const MOST_CANDIDATES = 50;

export interface PairingRule<Incoming, Held> {
  /** Only items with equal keys are paired. */
  key: (item: Incoming | Held) => string | number;
  accepts?: (incoming: Incoming, held: Held) => boolean;
}

/** Pairs two lists one to one. Apply the strictest rule first, so that a near likeness can't take an exact one's place. */
export class Pairing<Incoming, Held> {
  readonly pairs = new Map<Incoming, Held>();
  private incoming: readonly Incoming[];
  private held: readonly Held[];
  private readonly pause: ProgressCallback;

  constructor(incoming: readonly Incoming[], held: readonly Held[], pause: ProgressCallback) {
    this.incoming = incoming;
    this.held = held;
    this.pause = pause;
  }

  /** The pairs that a rule would make of what is still unpaired. Equals are paired in order. */
  async find({ key, accepts }: PairingRule<Incoming, Held>): Promise<[Incoming, Held][]> {
    if (this.incoming.length === 0 || this.held.length === 0) return [];
    const lastFirst = await groupInChunks([...this.held].reverse(), this.pause, key);
    const found: [Incoming, Held][] = [];
    await forEachInChunks(this.incoming, this.pause, (item) => {
      const group: Held[] = lastFirst.get(key(item)) ?? [];
      const candidates = group.slice(-MOST_CANDIDATES).reverse();
      const match = accepts ? candidates.find((other) => accepts(item, other)) : candidates[0];
      if (match === undefined) return;
      group.splice(group.lastIndexOf(match), 1);
      found.push([item, match]);
    });
    return found;
  }

  async apply(rule: PairingRule<Incoming, Held>): Promise<[Incoming, Held][]> {
    const found = await this.find(rule);
    if (found.length === 0) return found;
    const taken = new Set<Held>();
    await forEachInChunks(found, this.pause, ([item, match]) => {
      this.pairs.set(item, match);
      taken.add(match);
    });
    this.incoming = await filterInChunks(this.incoming, this.pause, (one) => !this.pairs.has(one));
    this.held = await filterInChunks(this.held, this.pause, (one) => !taken.has(one));
    return found;
  }
}
