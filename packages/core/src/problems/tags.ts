import { z } from 'zod';
import { groupBy } from '../collections';
import type { Problem } from '../entities/entities';
import { name } from '../entities/fields';
import { validate } from '../validation';
import { nameKey } from '../text/names';

const withoutHash = (tag: string): string => tag.replace(/^[#\s]+/, '');

/** "#dyno". An older or imported tag may have a hash of its own. */
export function hashTag(tag: string): string {
  return `#${withoutHash(tag)}`;
}

/** Each tag once, as it was first spelled. */
export function distinctTags(tags: string[]): string[] {
  return Array.from(groupBy(tags, nameKey).values()).flatMap((spellings) => spellings.slice(0, 1));
}

export function withoutTag(tags: string[], unwanted: string): string[] {
  return tags.filter((tag) => nameKey(tag) !== nameKey(unwanted));
}

/** The tags on these problems, the most used first. */
export function tagsByUse(problems: Pick<Problem, 'tags'>[]): string[] {
  // By spelling first, because an archive has thousands of each and `nameKey` is slow.
  const uses = new Map<string, number>();
  for (const { tags } of problems) for (const tag of tags) uses.set(tag, 1 + (uses.get(tag) ?? 0));
  const total = (spellings: string[]): number =>
    spellings.reduce((sum, tag) => sum + (uses.get(tag) ?? 0), 0);
  return Array.from(groupBy(uses.keys(), nameKey).values())
    .sort((a, b) => total(b) - total(a))
    .flatMap((spellings) => spellings.slice(0, 1));
}

/** The used tags that contain what has been typed and aren't chosen already. */
export function completeTag(typed: string, used: string[], chosen: string[]): string[] {
  const taken = new Set(chosen.map(nameKey));
  const part = nameKey(withoutHash(typed));
  return used.filter((tag) => !taken.has(nameKey(tag)) && nameKey(tag).includes(part));
}

/** The tags in what was typed, split at commas. An error belongs to the field `newTag`. */
export function parseTags(typed: string): string[] {
  return typed
    .split(',')
    .map(withoutHash)
    .filter((part) => part !== '')
    .map((newTag) => validate(z.object({ newTag: name }), { newTag }).newTag);
}

/** The tags that every one of these problems has. */
export function tagsOnAll(problems: Pick<Problem, 'tags'>[]): string[] {
  return (problems[0]?.tags ?? []).filter((tag) =>
    problems.every(({ tags }) => tags.some((other) => nameKey(other) === nameKey(tag))),
  );
}
