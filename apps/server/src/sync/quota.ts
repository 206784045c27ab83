import type { Row } from '@logbook/core/entities/entities';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MB } from '@logbook/core/protocol/limits';
import type { Settings } from '../settings';

export type Quota = Pick<Settings, 'MAX_ROWS' | 'MAX_LOGBOOK_MB'>;

interface Usage {
  row_count: number;
  row_bytes: number;
}

interface Change {
  held: Row | undefined;
  row: Row;
}

/** What rows count for, given as a JSON list: its bytes without the brackets and commas. */
export const bytesOf = (json: string, count: number): number =>
  Buffer.byteLength(json) - Math.max(count, 1) - 1;

function exceeded(limit: number, unit: string): ServiceError {
  return new ServiceError('quota_exceeded', {
    message: `Your account has reached this server’s limit of ${limit.toLocaleString('en')} ${unit}`,
  });
}

/** An account's usage after some changes. Only growth is refused, so a full one can still delete. */
export function usageAfter(
  before: Usage,
  changes: Change[],
  bytesStored: number,
  { MAX_ROWS, MAX_LOGBOOK_MB }: Quota,
): Usage {
  const replaced = changes.flatMap(({ held }) => held ?? []);
  const rows = changes.length - replaced.length;
  const bytes = bytesStored - bytesOf(JSON.stringify(replaced), replaced.length);
  // Rows from before bytes were counted would take the total below zero when they shrink.
  const after = {
    row_count: before.row_count + rows,
    row_bytes: Math.max(0, before.row_bytes + bytes),
  };
  if (rows > 0 && after.row_count > MAX_ROWS) throw exceeded(MAX_ROWS, 'rows');
  const onlyDeletes = changes.every(({ held, row }) => held && row.deleted);
  if (bytes > 0 && !onlyDeletes && after.row_bytes > MAX_LOGBOOK_MB * MB) {
    throw exceeded(MAX_LOGBOOK_MB, 'MB');
  }
  return after;
}
