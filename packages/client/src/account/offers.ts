import type { Entry } from './catalogue';
import { isSameAccount, type Account } from './identity';
import { loadContents, moveLogbook, type Contents } from './moveLogbook';
import type { LogbookRegistry } from './LogbookRegistry';

/** A logbook on this device that could move into the account. */
export interface Offer {
  from: Entry;
  contents: Contents;
}

/** The logbooks that the account's owner came from, on another server or under another id. */
export function earlierLogbooks(registry: LogbookRegistry, account: Account): Entry[] {
  return registry.logbooks.filter(({ movableTo }) => isSameAccount(movableTo, account));
}

/** The logbooks that become movable when the one that is open gives way to another account's. */
export function logbooksToBring(
  registry: LogbookRegistry,
  open: Entry | undefined,
  next: Account,
): Entry[] {
  return open?.owner?.email === next.email ? [open, ...earlierLogbooks(registry, open.owner)] : [];
}

/** The account's earlier logbooks, and the one with no account. */
export async function findOffers(registry: LogbookRegistry, account: Account): Promise<Offer[]> {
  const offers: Offer[] = [];
  const unowned = registry.logbooks.filter(({ owner }) => !owner);
  for (const from of [...earlierLogbooks(registry, account), ...unowned]) {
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
  await registry.record({
    moving: null,
    logbooks: registry.changed([from], { status: 'erasing' }),
  });
}
