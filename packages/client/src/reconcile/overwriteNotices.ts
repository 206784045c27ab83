import type { EntityName, Row } from '@logbook/core/entities/entities';
import { nouns } from '@logbook/core/entities/nouns';
import { dotted } from '@logbook/core/problems/naming';
import { overwrittenText } from '@logbook/core/reconcile/overwrittenText';
import { localDay } from '@logbook/core/time';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { addNotice } from './notices';

async function titleOf(db: Reader, row: Row): Promise<string> {
  return dotted(
    'gradeLevelId' in row && (await db.find('gradeLevels', row.gradeLevelId))?.label,
    'areaId' in row && (await db.find('areas', row.areaId ?? ''))?.name,
    'name' in row && row.name,
    'label' in row && row.label,
    'startedAt' in row && localDay(row.startedAt),
  );
}

/** Keeps, in a notice, any text of a row's version that the merged row replaces unseen. */
export async function reportOverwrittenText(
  tx: Writer,
  entity: EntityName,
  version: Row,
  merged: Row,
): Promise<void> {
  for (const { field, text } of overwrittenText(entity, version, merged)) {
    const subject = `the ${field} of the ${nouns[entity]} “${await titleOf(tx, merged)}”`;
    await addNotice(tx, 'overwritten', `An edit on one device replaced ${subject}.`, text);
  }
}
