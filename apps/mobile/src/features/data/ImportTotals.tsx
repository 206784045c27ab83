import type { ImportPreview } from '@logbook/client/import/importLog';
import { distinct } from '@logbook/core/collections';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { formatDay } from '@/ui/dates';
import { Text } from '@/ui/Text';

export function ImportTotals({ preview }: { preview: ImportPreview }): ReactNode {
  const { totals, knownAttempts, archivedProblems, skipped } = preview;
  const { problems, attempts, sessions, gymNames } = totals;
  const days = distinct([totals.firstDay ?? [], totals.lastDay ?? []].flat());
  const isEmpty = problems + attempts === 0;
  const lines = [
    attempts > 0 &&
      dotted(
        plural(totals.sends, 'send'),
        plural(totals.flashes, 'flash', 'flashes'),
        plural(totals.firstSends, 'first send'),
      ),
    dotted(
      sessions > 0 && plural(sessions, 'session'),
      days.map((day) => formatDay(parseISO(day).getTime())).join(' to '),
    ),
    gymNames.length > 0 && `New ${gymNames.length === 1 ? 'gym' : 'gyms'}: ${gymNames.join(', ')}`,
    archivedProblems > 0 &&
      `${plural(archivedProblems, 'older problem')} will be archived, and still count in charts`,
    knownAttempts > 0 && `Already in your logbook: ${plural(knownAttempts, 'attempt')}`,
    skipped.length > 0 && `${plural(skipped.length, 'row')} skipped, listed below`,
  ];
  return (
    <>
      <Text variant="title" aria-live="polite">
        {isEmpty
          ? 'Nothing new to import'
          : `Adds ${plural(attempts, 'attempt')} and ${plural(problems, 'problem')}`}
      </Text>
      <Text tone="muted">{lines.filter(Boolean).join('\n')}</Text>
    </>
  );
}
