import { distinctTags, tagsByUse, withoutTag } from '@logbook/core/problems/tags';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { updateProblems } from './mergedProblems';

/** Enough to hold every tag that is still in use, without reading ten years of problems. */
const RECENT_TAGGED = 1000;

/** The tags of recently added problems in any gym, the most used first. */
export async function loadUsedTags(db: Reader): Promise<string[]> {
  return tagsByUse(
    await db.live('problems', `tags <> '[]' ORDER BY rowid DESC LIMIT ?`, [RECENT_TAGGED]),
  );
}

export async function tagProblems(tx: Writer, ids: string[], ...added: string[]): Promise<void> {
  await updateProblems(tx, ids, ({ tags }) => ({
    tags: distinctTags([...tags, ...added]),
  }));
}

export async function untagProblems(tx: Writer, ids: string[], tag: string): Promise<void> {
  await updateProblems(tx, ids, ({ tags }) => ({
    tags: withoutTag(tags, tag),
  }));
}
