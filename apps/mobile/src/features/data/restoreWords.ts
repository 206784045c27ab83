import type { RestoreSummary } from '@logbook/client/backup/restore';
import { counted, nouns } from '@logbook/core/entities/nouns';
import type { DeletedItem } from '@logbook/core/backup/deletedItems';
import { entityNames } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { formatDay, formatTime } from '@/ui/dates';

/** "1 gym, 12 problems, 30 attempts". Empty when a restore changes nothing. */
export function restoredWords({ counts, photos }: RestoreSummary): string {
  const all = { ...counts, photos: Math.max(photos - counts.wallPhotos, counts.photos) };
  return entityNames
    .filter((entity) => all[entity] > 0)
    .map((entity) => (entity === 'settings' ? 'your settings' : counted(entity, all[entity])))
    .join(', ');
}

export function deletedDetail({ entity, at, timeKnown, problems, attempts }: DeletedItem): string {
  return dotted(
    nouns[entity].replace(/^./, (letter) => letter.toUpperCase()),
    at !== null && (timeKnown ? `${formatDay(at)}, ${formatTime(at)}` : formatDay(at)),
    entity === 'gyms' && plural(problems, 'problem'),
    entity !== 'attempts' && attempts > 0 && plural(attempts, 'attempt'),
  );
}
