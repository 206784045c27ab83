import { problemsClimbed } from '@logbook/client/history/attemptChoices';
import { addAttempt } from '@logbook/client/history/editAttempts';
import { deleteSession } from '@logbook/client/history/editSessions';
import { loadSummary, type SessionReview } from '@logbook/client/history/summaries';
import { timeAfter } from '@logbook/core/sessions/amending';
import { plural } from '@logbook/core/text/plural';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AttemptForm } from '@/shared/attempts/AttemptForm';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { IconButton } from '@/ui/IconButton';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { AttemptList } from './AttemptList';
import { Highlights } from './Highlights';
import { MoveSessionSheet } from './MoveSessionSheet';
import { Overview } from './Overview';
import { SessionMissing } from './SessionMissing';

function SessionPage({ review, toEdit }: { review: SessionReview; toEdit: boolean }): ReactNode {
  const run = useCommand();
  const [addingAt, setAddingAt] = useState<number | null>(null);
  const [moving, setMoving] = useState(false);
  const { session, goes, open } = review;

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete this session?',
      message: `Its ${plural(goes.length, 'attempt')} will be removed. The problems stay.`,
      action: 'Delete',
      danger: true,
    });
    if (agreed) await run(deleteSession, session.id);
  };
  const add = (): void =>
    setAddingAt(timeAfter(goes.at(-1)?.attempt.at ?? review.startedAt, Date.now()));

  // While a session runs, it is opened to fix an attempt, so those come first.
  const attemptsLead = open || toEdit;
  return (
    <Screen
      title="Session"
      actions={
        <>
          {!open && (
            <IconButton icon={Calendar} label="Change date" onPress={() => setMoving(true)} />
          )}
          <IconButton icon={Trash} label="Delete session" onPress={() => void remove()} />
        </>
      }
      footer={<Button large icon={Plus} label="Add attempt" onPress={add} />}
    >
      <Overview review={review} />
      {!attemptsLead && <Highlights leading highlights={review.highlights} />}
      <AttemptList leading={attemptsLead} goes={open ? [...goes].reverse() : goes} />
      {attemptsLead && <Highlights leading={false} highlights={review.highlights} />}
      {addingAt !== null && (
        <AttemptForm
          title="Forgotten attempt"
          gymId={session.gymId}
          span={review}
          climbed={problemsClimbed(goes)}
          initial={{ choice: null, outcome: 'send', quality: null, at: addingAt }}
          save={(write, input) => write(addAttempt, session.id, input)}
          onClose={() => setAddingAt(null)}
        />
      )}
      {moving && <MoveSessionSheet entry={review} onClose={() => setMoving(false)} />}
    </Screen>
  );
}

/** A session's summary and its attempts. It closes when the last attempt goes. */
export function SessionScreen(): ReactNode {
  const { id, show } = useLocalSearchParams<{ id: string; show?: 'attempts' }>();
  const review = useLogbookQuery(loadSummary, id);
  const focused = useIsFocused();
  const shown = useRef(false);
  useEffect(() => {
    if (!focused || review === undefined) return;
    if (review === null && shown.current) goBack();
    shown.current = review !== null;
  }, [review, focused]);
  if (review) return <SessionPage review={review} toEdit={show === 'attempts'} />;
  return (
    <Screen title="Session">
      <SessionMissing loading={review === undefined} />
    </Screen>
  );
}
