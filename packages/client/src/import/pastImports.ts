import { entities } from '@logbook/core/entities/entities';
import { instant } from '@logbook/core/entities/fields';
import { importedEntities } from '@logbook/core/import/plan/NewRows';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const IMPORTS_KEPT = 10;

const pastImportSchema = z.object({
  // The one import that version 0.1.0 remembered has neither of these.
  id: z.string().default(''),
  changes: z.int().default(0),
  fileName: z.string(),
  at: instant,
  problems: z.int(),
  attempts: z.int(),
});
const idsSchema = z.record(z.enum(importedEntities), z.custom<string[]>(Array.isArray));

const patchSchema = entities.problems
  .pick({
    gradeLevelId: true,
    areaId: true,
    label: true,
    holdColor: true,
    status: true,
    climbedBefore: true,
  })
  .partial();
const replacedSchema = z.object({
  attempts: z.array(entities.attempts),
  sessions: z.array(entities.sessions),
  problems: z.array(z.object({ id: z.string(), before: patchSchema, after: patchSchema })),
});

export type PastImport = z.infer<typeof pastImportSchema>;
export type ImportedIds = z.infer<typeof idsSchema>;
/** What an import's corrections took the place of. */
export type Replaced = z.infer<typeof replacedSchema>;

const latestSlot: DeviceSlot<PastImport> = { key: 'lastImport', schema: pastImportSchema };
const earlierSlot: DeviceSlot<PastImport[]> = {
  key: 'earlierImports',
  schema: z.array(pastImportSchema),
};

// These are kept apart from the summaries, because they are large and only an undo reads them.
export const importedIdsSlot = (id: string): DeviceSlot<ImportedIds> => ({
  key: `importedIds${id}`,
  schema: idsSchema,
});
export const replacedSlot = (id: string): DeviceSlot<Replaced> => ({
  key: `replacedByImport${id}`,
  schema: replacedSchema,
});

/** This device's imports that can still be undone, the latest first. */
export async function loadPastImports(db: Reader): Promise<PastImport[]> {
  return [(await db.recall(latestSlot)) ?? [], (await db.recall(earlierSlot)) ?? []].flat();
}

/** Remembers the latest of these imports, and forgets all about any other. */
export async function storePastImports(tx: Writer, imports: PastImport[]): Promise<void> {
  const kept = imports.slice(0, IMPORTS_KEPT);
  for (const { id } of await loadPastImports(tx)) {
    if (kept.some((other) => other.id === id)) continue;
    await tx.remember(importedIdsSlot(id), null);
    await tx.remember(replacedSlot(id), null);
  }
  await tx.remember(latestSlot, kept[0] ?? null);
  await tx.remember(earlierSlot, kept.slice(1));
}
