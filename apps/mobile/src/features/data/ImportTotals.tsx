import type { ImportPreview } from '@logbook/client/import/previewImport';
import { distinct } from '@logbook/core/collections';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/ui/dates';
import { Text } from '@/ui/Text';

export function ImportTotals({ preview }: { preview: ImportPreview }): ReactNode {
  const { totals, knownAttempts, archivedProblems, skipped, changes } = preview;
  const { problems, attempts, sessions, gymNames } = totals;
  const days = distinct([totals.firstDay ?? [], totals.lastDay ?? []].flat());
  const span = days.map((day) => formatDay(parseISO(day).getTime())).join(' to ');
  const firsts = dotted(
    plural(totals.flashes, 'flash', 'flashes'),
    plural(totals.firstSends, 'first send'),
  );
  const fact = (count: number, headline: string, detail: string): ReactNode =>
    count > 0 && (
      <View>
        <Text variant="label">{headline}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    );
  return (
    <>
      <Text variant="title" aria-live="polite">
        {problems + attempts === 0
          ? changes.length > 0
            ? 'No new climbs, only changes'
            : 'Nothing new to import'
          : `Adds ${plural(attempts, 'attempt')} and ${plural(problems, 'problem')}`}
      </Text>
      {fact(
        attempts,
        sessions > 0 ? plural(sessions, 'session') : 'In sessions that you have',
        span,
      )}
      {fact(totals.sends, plural(totals.sends, 'send'), firsts)}
      {fact(gymNames.length, plural(gymNames.length, 'new gym'), gymNames.join(', '))}
      {fact(
        archivedProblems,
        `${plural(archivedProblems, 'problem')} archived`,
        'Off the wall, but still in History and Progress',
      )}
      {fact(
        knownAttempts,
        `${plural(knownAttempts, 'attempt')} already in your logbook`,
        'Nothing is added twice',
      )}
      {fact(
        changes.length,
        `${plural(changes.length, 'row')} changed`,
        'Choose below what happens to each',
      )}
      {fact(
        skipped.length,
        `${plural(skipped.length, 'row')} skipped`,
        'The reasons are listed below',
      )}
    </>
  );
}
