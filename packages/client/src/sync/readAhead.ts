import type { Cursor, PullReply } from '@logbook/core/protocol/sync';
import { markHandled } from './round';

/**
 * Returns how to fetch the page after a page. A page is a range of revisions, so the one after that
 * can be asked for at the same time, and a long pull doesn't wait a round trip for each.
 */
export function readAhead<Page extends PullReply>(
  pull: (since: Cursor) => Promise<Page>,
  limit: number,
): (page: Page) => Promise<Page> {
  let ahead: { revision: number; page: Promise<Page> } | null = null;
  return async ({ cursor, latest }) => {
    const early = ahead?.revision === cursor.revision ? ahead.page : null;
    const next = early ?? pull(cursor);
    const revision = cursor.revision + limit;
    ahead =
      revision < latest
        ? { revision, page: markHandled(pull({ revision, tag: cursor.tag })) }
        : null;
    const page = await next;
    // An early page may have been read first. Only the same tag shows that no push came between.
    return early && page.cursor.tag !== cursor.tag ? pull(cursor) : page;
  };
}
