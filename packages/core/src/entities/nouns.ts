import type { EntityName } from './entities';
import { plural } from '../text/plural';

/** What a climber calls a row of each entity. */
export const nouns: Record<EntityName, string> = {
  settings: 'setting',
  gradingSystems: 'grading system',
  gradeLevels: 'grade',
  gyms: 'gym',
  areas: 'area',
  wallPhotos: 'wall photo',
  problems: 'problem',
  photos: 'photo',
  sessions: 'session',
  attempts: 'attempt',
  savedViews: 'view',
};

/** "1 gym", "3 attempts". */
export function counted(entity: EntityName, count: number): string {
  return plural(count, nouns[entity]);
}
