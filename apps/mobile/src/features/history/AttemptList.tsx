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

/** A session's attempts. Tapping one edits it. */
export function AttemptList({
  goes,
  latestFirst,
}: {
  goes: Go[];
  latestFirst: boolean;
}): ReactNode {
  const [editing, setEditing] = useState<string | null>(null);
  return (
    <View testID="attempts">
      <Section title="All attempts">
        {(latestFirst ? [...goes].reverse() : goes).map(({ attempt, history }) => {
          const { id, at, outcome, quality } = attempt;
          const detail = dotted(formatTime(at), holdsName(history.problem.holdColor));
          const result = outcome === 'send' ? 'Sent' : 'Failed';
          const rating = quality !== null && `${quality} of 5 stars`;
          return (
            <ProblemRow
              key={id}
              of={history}
              detail={detail}
              aria-label={dotted(result, problemName(history), detail, rating)}
              trailing={
                <>
                  {quality !== null && <Rating stars={quality} />}
                  <OutcomeMark outcome={outcome} />
                </>
              }
              onPress={() => setEditing(id)}
            />
          );
        })}
      </Section>
      {editing !== null && <AttemptSheet attemptId={editing} onClose={() => setEditing(null)} />}
    </View>
  );
}
