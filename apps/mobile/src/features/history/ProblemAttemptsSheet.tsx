import { addAttempt } from '@logbook/client/history/editAttempts';
import type { SessionEntry } from '@logbook/client/history/summaries';
import { appearance, dotted, problemName } from '@logbook/core/problems/naming';
import { timeAfter } from '@logbook/core/sessions/amending';
import type { SessionProblem } from '@logbook/core/sessions/problemLists';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AttemptForm } from '@/shared/attempts/AttemptForm';
import { AttemptSheet } from '@/shared/attempts/AttemptSheet';
import { OutcomeMark } from '@/shared/attempts/OutcomeMark';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { formatTime } from '@/ui/dates';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Rating } from '@/ui/Stars';

interface ProblemAttemptsSheetProps {
  entry: SessionEntry;
  of: SessionProblem;
  onClose: () => void;
}

/** One problem's attempts in one session. Each opens for editing, and another can be added. */
export function ProblemAttemptsSheet({
  entry,
  of: { history, attempts },
  onClose,
}: ProblemAttemptsSheetProps): ReactNode {
  const [editing, setEditing] = useState<string | null>(null);
  const [adding, setAdding] = useState<{ at: number | null } | null>(null);
  const { problem } = history;
  if (editing !== null)
    return <AttemptSheet attemptId={editing} onClose={() => setEditing(null)} />;
  if (adding) {
    const choice = { target: problem.id, placed: history };
    return (
      <AttemptForm
        title="Forgotten attempt"
        entry={entry}
        initial={{ choice, outcome: 'send', quality: null, ...adding }}
        save={(write, input) => write(addAttempt, entry.session.id, input)}
        onClose={() => setAdding(null)}
      />
    );
  }
  const add = (): void => {
    const last = attempts.at(-1);
    setAdding({ at: last?.timeKnown ? timeAfter(last.at, Date.now()) : null });
  };
  const openProblem = (): void => {
    onClose();
    router.navigate(`/problem/${problem.id}`);
  };
  return (
    <Sheet
      title={dotted(problemName(history), appearance(problem))}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button icon={Plus} label="Add attempt" onPress={add} />
          <Button label="Open problem" onPress={openProblem} />
        </ButtonRow>
      }
    >
      <View testID="attempts">
        {attempts.map(({ id, outcome, quality, at, timeKnown }, index) => {
          const title = outcome === 'send' ? 'Sent' : 'Failed';
          const detail = dotted(`Go ${index + 1}`, timeKnown && formatTime(at));
          return (
            <ListRow
              key={id}
              chevron
              title={title}
              detail={detail}
              aria-label={dotted(title, detail, quality !== null && `${quality} of 5 stars`)}
              leading={<OutcomeMark outcome={outcome} />}
              trailing={quality !== null && <Rating stars={quality} />}
              onPress={() => setEditing(id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
