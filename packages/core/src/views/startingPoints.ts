import type { SavedView } from '../entities/entities';
import { findNamed } from '../text/uniqueNames';
import { NO_FILTER, type ViewDefinition } from './definition';
import { ROUGH_QUALITY } from './upNext';

export interface StartingPoint extends ViewDefinition {
  name: string;
  about: string;
}

// None names a grade or an area, so each works in every gym.
const startingPoints: StartingPoint[] = [
  {
    name: 'Projects',
    about: 'Tried and not sent, most attempts first',
    filter: { ...NO_FILTER, status: ['unsent'], attemptsMin: 1 },
    sort: { field: 'attempts', dir: 'desc' },
  },
  {
    name: 'Warm-ups',
    about: 'Sent already, easiest first',
    filter: { ...NO_FILTER, status: ['sent'] },
    sort: { field: 'grade', dir: 'asc' },
  },
  {
    name: 'Smooth it out',
    about: `Sent at ${ROUGH_QUALITY} stars or fewer, roughest first`,
    filter: { ...NO_FILTER, status: ['sent'], qualityMax: ROUGH_QUALITY },
    sort: { field: 'quality', dir: 'asc' },
  },
];

/** The starting points that the climber has no view for yet. */
export function unusedStartingPoints(views: SavedView[]): StartingPoint[] {
  return startingPoints.filter(({ name }) => !findNamed(views, name));
}
