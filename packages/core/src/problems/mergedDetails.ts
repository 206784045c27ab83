import { entities, type Fields, type Problem } from '../entities/entities';
import { NOTE_MAX, TAGS_MAX } from '../entities/fields';
import { distinctTags } from './tags';

const LEAST_TO_MOST = entities.problems.shape.climbedBefore.options;

function bothNotes(kept: string | null, other: string | null): string | null {
  if (kept === null || other === null || kept.includes(other)) return kept ?? other;
  const joined = `${kept}\n${other}`;
  return joined.length <= NOTE_MAX ? joined : kept;
}

/** What a problem takes over from its duplicate. Where both have a value, it keeps its own. */
export function mergedDetails(kept: Problem, duplicate: Problem): Partial<Fields<'problems'>> {
  const climbed = [kept.climbedBefore, duplicate.climbedBefore];
  return {
    areaId: kept.areaId ?? duplicate.areaId,
    label: kept.label ?? duplicate.label,
    holdColor: kept.holdColor ?? duplicate.holdColor,
    tags: distinctTags([...kept.tags, ...duplicate.tags]).slice(0, TAGS_MAX),
    note: bothNotes(kept.note, duplicate.note),
    climbedBefore: LEAST_TO_MOST.filter((value) => climbed.includes(value)).at(-1),
  };
}
