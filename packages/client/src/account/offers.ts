import type { Entry } from './catalogue';
import { isSameAccount, type Account } from './identity';
import { loadContents, moveLogbook, type Contents } from './moveLogbook';
import type { LogbookRegistry } from './LogbookRegistry';

/** A logbook on this device that could move into the account. */
export interface Offer {
  from: Entry;
  contents: Contents;
}

/** The logbook with no account, and those of the same address under another id or server. */
export async function findOffers(registry: LogbookRegistry, account: Account): Promise<Offer[]> {
  const offers: Offer[] = [];
  for (const from of registry.logbooks) {
    const { owner } = from;
    if (owner && (owner.email !== account.email || isSameAccount(owner, account))) continue;
    // One that can't be read stays as it is, and mustn't keep the climber out of this account.
    const contents = await registry
      .visit(from, (other) => other.read(loadContents))
      .catch(() => null);
    if (contents) offers.push({ from, contents });
  }
  return offers;
}

/** Does, or does again, the move that was agreed to. If it fails, the source is left whole. */
export async function finishMove(registry: LogbookRegistry): Promise<void> {
  const from = registry.at(registry.catalogue.moving);
  const into = registry.at(registry.catalogue.current);
  if (!from || !into) return;
  try {
    await registry.visit(from, (source) =>
      registry.visit(into, (target) => moveLogbook(source, target)),
    );
  } catch (error) {
    await registry.record({ moving: null });
    throw error;
  }
  await registry.record({ moving: null, logbooks: registry.marked('erasing', [from]) });
}
