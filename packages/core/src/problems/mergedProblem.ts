import { isSameValue } from '../changes';
import { entities, type Fields, type Problem } from '../entities/entities';
import type { Parts } from '../entities/merges';
import { nameKey } from '../text/names';
import { distinctTags } from './tags';

type Patch = Partial<Fields<'problems'>>;

const LEAST_TO_MOST = entities.problems.shape.climbedBefore.options;

function mostClimbed(parts: Pick<Problem, 'climbedBefore'>[]): Problem['climbedBefore'] {
  const given = parts.map(({ climbedBefore }) => climbedBefore);
  return LEAST_TO_MOST.filter((value) => given.includes(value)).at(-1) ?? 'no';
}

function bothNotes(first: string | null, second: string | null): string | null {
  if (first === null || second === null || first.includes(second)) return first ?? second;
  return `${first}\n${second}`;
}

function lastConfirmed(parts: Problem[]): number | null {
  const times = parts.flatMap(({ confirmedAt }) => confirmedAt ?? []);
  return times.length > 0 ? Math.max(...times) : null;
}

/** Merged problems as they are shown. Where several have a value, the kept one's counts. */
export function combinedProblem(parts: Parts<Problem>): Problem {
  const [kept] = parts;
  if (parts.length === 1) return kept;
  const having = (field: keyof Problem): Problem =>
    parts.find((part) => part[field] !== null) ?? kept;
  const { holdColor, secondHoldColor } = having('holdColor');
  const { wallPhotoId, pinX, pinY } = having('wallPhotoId');
  return {
    ...kept,
    areaId: having('areaId').areaId,
    label: having('label').label,
    position: having('position').position,
    holdColor,
    secondHoldColor,
    wallPhotoId,
    pinX,
    pinY,
    tags: distinctTags(parts.flatMap(({ tags }) => tags)),
    note: parts.map(({ note }) => note).reduce(bothNotes),
    climbedBefore: mostClimbed(parts),
    confirmedAt: lastConfirmed(parts),
  };
}

/** Which of two problems a merge keeps: the chosen one, unless only the other is on the wall. */
export function keptFirst<T extends { problem: Problem }>(chosen: T, other: T): [T, T] {
  const swap = chosen.problem.status === 'archived' && other.problem.status === 'active';
  return swap ? [other, chosen] : [chosen, other];
}

const hasTag = (tags: string[], tag: string): boolean => tags.map(nameKey).includes(nameKey(tag));

/**
 * One part's share of an edit to a merged problem. The edit goes to the kept problem, and to a
 * duplicate only where its own value would still show.
 */
export function patchForPart(
  parts: Parts<Problem>,
  part: Problem,
  { tags, ...rest }: Patch,
): Patch {
  const [kept] = parts;
  const wanted = entities.problems.safeParse({ ...kept, ...rest }).data ?? kept;
  const shown = combinedProblem([wanted, part]);
  const showsThrough = (field: keyof Patch): boolean => !isSameValue(shown[field], wanted[field]);
  const fields = Object.keys(rest) as (keyof typeof rest)[];
  const share = fields.filter((field) => part === kept || showsThrough(field));
  const patch: Patch = Object.fromEntries(share.map((field) => [field, rest[field]]));
  if (!tags) return patch;
  const isOwn = (tag: string): boolean =>
    hasTag(kept.tags, tag) || !parts.some((other) => hasTag(other.tags, tag));
  const remaining = part.tags.filter((tag) => hasTag(tags, tag));
  return { ...patch, tags: part === kept ? tags.filter(isOwn) : remaining };
}
