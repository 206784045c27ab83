import { deleteSession } from '@logbook/client/history/editSessions';
import { loadSummary, type SessionReview } from '@logbook/client/history/summaries';
import { plural } from '@logbook/core/text/plural';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { MISTAKEN_PROBLEMS_GO } from '@/shared/attempts/deletionWords';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { IconButton } from '@/ui/IconButton';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { RetimeSheet } from './RetimeSheet';
import { SessionBody } from './SessionBody';
import { SessionMissing } from './SessionMissing';

function Actions({ review }: { review: SessionReview }): ReactNode {
  const run = useCommand();
  const [retiming, setRetiming] = useState(false);
  const { session, goes, open } = review;

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete this session?',
      message: `Its ${plural(goes.length, 'attempt')} will be removed. ${MISTAKEN_PROBLEMS_GO}`,
      action: 'Delete',
      danger: true,
    });
    if (agreed) await run(deleteSession, session.id);
  };

  return (
    <>
      {!open && (
        <IconButton
          icon={CalendarClock}
          label="Change date and time"
          onPress={() => setRetiming(true)}
        />
      )}
      <IconButton icon={Trash} label="Delete session" onPress={() => void remove()} />
      {retiming && <RetimeSheet entry={review} onClose={() => setRetiming(false)} />}
    </>
  );
}

/** A past or running session. It closes when the last attempt goes. */
export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const review = useLogbookQuery(loadSummary, id);
  const focused = useIsFocused();
  const shown = useRef(false);
  useEffect(() => {
    if (!focused || review === undefined) return;
    if (review === null && shown.current) goBack();
    shown.current = review !== null;
  }, [review, focused]);
  const add = (): void => router.navigate(`/session/new?addTo=${review?.session.id}`);
  return (
    <Screen
      title="Session"
      actions={review && <Actions review={review} />}
      footer={review && <Button large icon={Plus} label="Add attempts" onPress={add} />}
    >
      {review ? <SessionBody review={review} /> : <SessionMissing loading={review === undefined} />}
    </Screen>
  );
}
