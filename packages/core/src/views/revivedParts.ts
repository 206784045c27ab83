import { derivedId } from '../entities/derivedId';
import type { Filter } from './definition';
import type { GymParts } from './gymParts';

/** Past this many deletions of one row, the view says that it is gone, and can be repaired. */
const MOST_REVIVALS = 8;

function presentId(id: string, rows: { id: string }[]): string {
  let candidate = id;
  for (let revivals = 0; revivals <= MOST_REVIVALS; revivals++) {
    if (rows.some((row) => row.id === candidate)) return candidate;
    candidate = derivedId(candidate);
  }
  return id;
}

/** Sync brings a deleted grade or area back under a derived id. The filter follows it there. */
export function followingRevived(filter: Filter, { levels, areas }: GymParts): Filter {
  const { gradeMinId, gradeMaxId, areaIds } = filter;
  return {
    ...filter,
    gradeMinId: gradeMinId && presentId(gradeMinId, levels),
    gradeMaxId: gradeMaxId && presentId(gradeMaxId, levels),
    areaIds: areaIds.map((areaId) => presentId(areaId, areas)),
  };
}
