import type { EntityName } from '@logbook/core/entities/entities';
import { HAS_ATTEMPTS } from '../../attempts/removeAttempts';

export const PROBLEM_HAS_ATTEMPTS =
  'EXISTS (SELECT 1 FROM attempts WHERE problemId = problems.id AND attempts.deleted = 0)';

const AREA_WENT_WITH_GYM = `EXISTS (SELECT 1 FROM areas JOIN gyms ON gyms.id = areas.gymId
  WHERE areas.id = problems.areaId AND gyms.deleted = 1)`;

const LEVEL_IN_USE =
  'EXISTS (SELECT 1 FROM problems WHERE gradeLevelId = gradeLevels.id AND problems.deleted = 0)';

/** What happens to a live row whose parent is deleted. If the parent comes back, it follows. */
export interface Link {
  child: EntityName;
  column: string;
  /** SQL that is true of a child that brings its parent back. */
  revivesIf?: string;
  /** What becomes of the child if the parent stays deleted. By default it is left as it is. */
  otherwise?: 'remove' | 'unlink';
}

/** Ordered so that a child's own fate is known before it is allowed to bring a parent back. */
export const families: { parent: EntityName; links: Link[] }[] = [
  { parent: 'sessions', links: [{ child: 'attempts', column: 'sessionId', revivesIf: 'true' }] },
  {
    parent: 'problems',
    links: [
      { child: 'attempts', column: 'problemId', revivesIf: 'true' },
      { child: 'photos', column: 'problemId', otherwise: 'remove' },
      { child: 'problems', column: 'mergedInto' },
    ],
  },
  {
    parent: 'gyms',
    links: [
      { child: 'sessions', column: 'gymId', revivesIf: HAS_ATTEMPTS, otherwise: 'remove' },
      { child: 'problems', column: 'gymId', revivesIf: PROBLEM_HAS_ATTEMPTS, otherwise: 'remove' },
      { child: 'areas', column: 'gymId', otherwise: 'remove' },
      { child: 'savedViews', column: 'gymId', otherwise: 'remove' },
    ],
  },
  {
    parent: 'areas',
    links: [
      { child: 'problems', column: 'areaId', revivesIf: AREA_WENT_WITH_GYM, otherwise: 'unlink' },
    ],
  },
  {
    parent: 'gradeLevels',
    links: [{ child: 'problems', column: 'gradeLevelId', revivesIf: 'true' }],
  },
  {
    parent: 'gradingSystems',
    links: [
      { child: 'gyms', column: 'systemId', revivesIf: 'true' },
      { child: 'gradeLevels', column: 'systemId', revivesIf: LEVEL_IN_USE, otherwise: 'remove' },
    ],
  },
];
