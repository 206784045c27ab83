import { instant } from '@logbook/core/entities/fields';
import { importedEntities } from '@logbook/core/import/NewRows';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';

const lastImportSchema = z.object({
  fileName: z.string(),
  at: instant,
  problems: z.int(),
  attempts: z.int(),
});
const idsSchema = z.record(z.enum(importedEntities), z.array(z.string()));

export type LastImport = z.infer<typeof lastImportSchema>;
export type ImportedIds = z.infer<typeof idsSchema>;

export const lastImportSlot: DeviceSlot<LastImport> = {
  key: 'lastImport',
  schema: lastImportSchema,
};

/** Apart from the summary, because it is large and only an undo reads it. */
export const importedIdsSlot: DeviceSlot<ImportedIds> = { key: 'importedIds', schema: idsSchema };

/** This device's latest import, until it is undone. */
export function loadLastImport(db: Reader): Promise<LastImport | null> {
  return db.recall(lastImportSlot);
}
