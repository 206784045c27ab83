import type { Cursor } from '@logbook/core/protocol/sync';
import { loadCursor, loadHasPulled } from './cursor';
import { readAhead } from './readAhead';
import { markHandled, type Round } from './round';
import { encodePage, storePage, type Page } from './storePage';

/** A frame may have to wait for one page to be parsed, so pages are smaller once the app is in use. */
const FIRST_PAGE_ROWS = 2500;
const BACKGROUND_PAGE_ROWS = 500;
const WEAK_SIGNAL_PAGE_ROWS = 200;

export interface PullOptions {
  /** Called with the share done, from 0 to 1, during a pull of more than one page. */
  onProgress?: (share: number) => void;
  /** Awaited between pages, for the app's more pressing work. */
  giveWay?: () => Promise<void>;
  /** Move little at a time: a call that always takes longer than the timeout would never arrive. */
  weakSignal?: boolean;
}

function isSameCursor(a: Cursor, b: Cursor): boolean {
  return a.revision === b.revision && a.tag === b.tag;
}

/** Pulls until the device has all that the server has, fetching each page as the last is stored. */
export async function pullAll(
  round: Round,
  { onProgress, giveWay, weakSignal }: PullOptions,
): Promise<void> {
  const usual = (await round.read(loadHasPulled)) ? BACKGROUND_PAGE_ROWS : FIRST_PAGE_ROWS;
  const limit = weakSignal ? WEAK_SIGNAL_PAGE_ROWS : usual;
  const start = await round.read(loadCursor);
  const pull = (since: Cursor): Promise<Page> => round.pull(since, limit).then(encodePage);
  const pageAfter = readAhead(pull, limit);
  let page = await pull(start);
  if (isSameCursor(page.cursor, start)) return;
  while (page.cursor.revision < page.latest) {
    const next = markHandled(pageAfter(page));
    await round.write(storePage, page);
    onProgress?.(page.cursor.revision / page.latest);
    page = await next;
    await giveWay?.();
  }
  await round.write(storePage, page);
}
