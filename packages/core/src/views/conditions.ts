import { dotted } from '../problems/naming';
import { hashTag } from '../problems/tags';
import { plural } from '../text/plural';
import type { Filter, Sort, Status, ViewDefinition } from './definition';
import type { GymParts } from './gymParts';

export const statusNames: Record<Status, string> = {
  unsent: 'Unsent',
  sent: 'Sent',
  flashed: 'Flashed',
  archived: 'Archived',
};

/** Each sort's name, and its two directions in words. */
export const sortNames: Record<Sort['field'], { name: string; asc: string; desc: string }> = {
  upNext: { name: 'Suggested', asc: 'Unsent first', desc: 'Sent first' },
  grade: { name: 'Grade', asc: 'Easiest first', desc: 'Hardest first' },
  area: { name: 'Area', asc: 'Areas in order', desc: 'Areas in reverse' },
  attempts: {
    name: 'Attempts',
    asc: 'Fewest attempts first',
    desc: 'Most attempts first',
  },
  quality: { name: 'Quality', asc: 'Roughest first', desc: 'Smoothest first' },
  lastClimbed: {
    name: 'Last climbed',
    asc: 'Longest ago first',
    desc: 'Most recent first',
  },
  added: { name: 'Date added', asc: 'Oldest first', desc: 'Newest first' },
};

/** One part of a filter in words, with the change that removes it. */
export interface Condition {
  text: string;
  removal: Partial<Filter>;
}

function countRange(min: number | null, max: number | null, unit: string): string | null {
  if (max === null) return min === null ? null : `${min}+ ${unit}s`;
  if (min === max || max === 0) return plural(max, unit);
  return min === null ? `Up to ${plural(max, unit)}` : `${min}–${max} ${unit}s`;
}

function gradeRange({ gradeMinId, gradeMaxId }: Filter, { levels }: GymParts): string | null {
  const label = (levelId: string): string =>
    levels.find(({ id }) => id === levelId)?.label ?? 'Deleted grade';
  if (gradeMaxId === null) return gradeMinId && `${label(gradeMinId)} and up`;
  if (gradeMinId === null) return `Up to ${label(gradeMaxId)}`;
  return gradeMinId === gradeMaxId
    ? label(gradeMinId)
    : `${label(gradeMinId)} to ${label(gradeMaxId)}`;
}

export function conditionsOf(filter: Filter, gym: GymParts): Condition[] {
  const areaName = (areaId: string): string =>
    gym.areas.find(({ id }) => id === areaId)?.name ?? 'Deleted area';
  const days = filter.lastClimbedDays;
  const parts: [string | null, Partial<Filter>][] = [
    [gradeRange(filter, gym), { gradeMinId: null, gradeMaxId: null }],
    [filter.areaIds.map(areaName).join(', '), { areaIds: [] }],
    [filter.status.map((status) => statusNames[status]).join(', '), { status: [] }],
    [
      countRange(filter.attemptsMin, filter.attemptsMax, 'attempt'),
      { attemptsMin: null, attemptsMax: null },
    ],
    [
      countRange(filter.qualityMin, filter.qualityMax, 'star'),
      { qualityMin: null, qualityMax: null },
    ],
    [days === null ? null : `Not climbed for ${plural(days, 'day')}`, { lastClimbedDays: null }],
    [filter.tags.map(hashTag).join(' '), { tags: [] }],
  ];
  return parts.flatMap(([text, removal]) => (text ? [{ text, removal }] : []));
}

/** "Cave · Unsent · Most attempts first". */
export function describeView({ filter, sort }: ViewDefinition, gym: GymParts): string {
  const conditions = conditionsOf(filter, gym).map(({ text }) => text);
  return dotted(
    ...(conditions.length > 0 ? conditions : ['All problems']),
    sortNames[sort.field][sort.dir],
  );
}
