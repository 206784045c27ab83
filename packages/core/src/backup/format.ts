import { z } from 'zod';
import { SCHEMA_VERSION, entitiesAt } from '../entities/columns';
import { entityNames, type EntityName, type Row } from '../entities/entities';
import { id, instant } from '../entities/fields';
import type { PhotoFile } from '../protocol/photos';
import { ValidationError } from '../validation';
import { parseByField } from '../transfer/byField';
import { inChunks, type ProgressCallback } from '../transfer/progress';

export const BACKUP_FORMAT = 'bouldering-logbook-backup';
export const MANIFEST_PATH = 'manifest.json';

/** Its version is the schema version of its rows. */
const header = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const manifestSchema = header.extend({
  createdAt: instant,
  /** How many files of rows each entity has. */
  pages: z.partialRecord(z.enum(entityNames), z.int().min(0)),
  /** The photos whose files are in the archive. */
  photos: z.array(id),
  /** For a row that was deleted and brought back, the id that it had at first. */
  origins: z.record(id, id),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const pagePath = (entity: EntityName, page: number): string => `rows/${entity}-${page}.json`;
export const photoPath = ({ id, variant }: PhotoFile): string => `photos/${id}-${variant}.jpg`;

export function notABackup(): ValidationError {
  return new ValidationError(
    'This isn’t a logbook backup. Choose the .zip file that “Back up” made, or use Import for a spreadsheet.',
  );
}

export function damagedBackup(): ValidationError {
  return new ValidationError(
    'This backup is damaged or incomplete. Nothing has been changed. Try another copy.',
  );
}

export function parseManifest(json: unknown): Manifest {
  const version = header.safeParse(json).data?.version;
  if (version === undefined) throw notABackup();
  if (version > SCHEMA_VERSION) {
    throw new ValidationError(
      'This backup was made by a newer version of the app. Update the app to restore it. Nothing has been changed.',
    );
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest || entitiesAt(version).some((entity) => !(entity in manifest.pages))) {
    throw damagedBackup();
  }
  return manifest;
}

const ROWS_PER_PAUSE = 250;

const page = z.record(z.string(), z.custom<unknown[]>(Array.isArray));

function parseRows(entity: EntityName, lists: Record<string, unknown[]>): Row[] {
  try {
    const rows = parseByField(entity, lists);
    // A tombstone would delete something, which a restore never does.
    if (!rows.some(({ deleted }) => deleted)) return rows;
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
  }
  throw damagedBackup();
}

export async function parsePage(
  entity: EntityName,
  json: unknown,
  pause: ProgressCallback,
): Promise<Row[]> {
  const { data } = page.safeParse(json);
  const lists = Object.entries(data ?? {});
  const ids = data?.id;
  if (!ids || lists.some(([, values]) => values.length !== ids.length)) throw damagedBackup();
  const rows: Row[] = [];
  await inChunks(
    ids,
    pause,
    ({ length }) => {
      const part = lists.map(
        ([name, values]) => [name, values.slice(rows.length, rows.length + length)] as const,
      );
      rows.push(...parseRows(entity, Object.fromEntries(part)));
    },
    ROWS_PER_PAUSE,
  );
  return rows;
}
