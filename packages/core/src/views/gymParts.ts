import type { Area, GradeLevel } from '../entities/entities';
import type { Turnover } from '../wall/presence';

/** The gym that a view is applied to, with its current levels and its areas, each in order. */
export interface GymParts {
  gym: Turnover;
  levels: GradeLevel[];
  areas: Area[];
}
