import { dotted, holdsName, problemName } from '@logbook/core/problems/naming';
import type { Go } from '@logbook/core/sessions/summary';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AttemptSheet } from '@/shared/attempts/AttemptSheet';
import { OutcomeMark } from '@/shared/attempts/OutcomeMark';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { formatTime } from '@/ui/dates';
import { Section } from '@/ui/Section';
import { Rating } from '@/ui/Stars';
import { RowEnd } from './RowEnd';
import { useRowsInSight } from './useRowsInSight';

function AttemptRow({
  go: { attempt, history },
  onEdit,
}: {
  go: Go;
  onEdit: (attemptId: string) => void;
}): ReactNode {
  const { id, at, outcome, quality } = attempt;
  const detail = dotted(formatTime(at), holdsName(history.problem.holdColor));
  const result = outcome === 'send' ? 'Sent' : 'Failed';
  const rating = quality !== null && `${quality} of 5 stars`;
  return (
    <ProblemRow
      of={history}
      detail={detail}
      aria-label={dotted(result, problemName(history), detail, rating)}
      trailing={
        <RowEnd>
          {quality !== null && <Rating stars={quality} />}
          <OutcomeMark outcome={outcome} />
        </RowEnd>
      }
      onPress={() => onEdit(id)}
    />
  );
}

interface AttemptListProps {
  goes: Go[];
  /** It comes straight after the overview, so some rows are in sight at once. */
  leading: boolean;
}

/** A session's attempts. Tapping one edits it. */
export function AttemptList({ goes, leading }: AttemptListProps): ReactNode {
  const [editing, setEditing] = useState<string | null>(null);
  const shown = useRowsInSight(goes, leading);
  if (shown.length === 0) return null;
  return (
    <View testID="attempts">
      <Section title="All attempts">
        {shown.map((go) => (
          <AttemptRow key={go.attempt.id} go={go} onEdit={setEditing} />
        ))}
      </Section>
      {editing !== null && <AttemptSheet attemptId={editing} onClose={() => setEditing(null)} />}
    </View>
  );
}
