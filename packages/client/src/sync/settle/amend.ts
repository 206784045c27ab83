import type { Row } from '@logbook/core/entities/entities';

/**
 * An edit made by settling. Its stamp only just beats the version it was made from, so devices
 * that settle the same rows write the same result, and an edit by the climber wins over it.
 */
export function amend<R extends Row>(row: R, patch: Record<string, unknown>): R {
  return { ...row, ...patch, updatedAt: row.updatedAt + 1 };
}
