import type { Area, GradeLevel } from '../entities/entities';

/** The gym that a view is applied to: its current levels and its areas, each in order. */
export interface GymParts {
  levels: GradeLevel[];
  areas: Area[];
}
