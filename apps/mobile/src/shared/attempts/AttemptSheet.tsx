import { loadAttempt } from '@logbook/client/history/attemptChoices';
import { deleteAttempt, editAttempt } from '@logbook/client/history/editAttempts';
import { problemName } from '@logbook/core/problems/naming';
import { useEffect, type ReactNode } from 'react';
import { confirm } from '@/ui/confirm';
import { formatTime } from '@/ui/dates';
import { useCommand } from '../logbook/useCommand';
import { useLogbookQuery } from '../logbook/useLogbookQuery';
import { AttemptForm } from './AttemptForm';
import { MISTAKEN_PROBLEMS_GO } from './deletionWords';

interface AttemptSheetProps {
  attemptId: string;
  onClose: () => void;
}

/** Edits, moves or deletes one attempt. Render it only while it is open. */
export function AttemptSheet({ attemptId, onClose }: AttemptSheetProps): ReactNode {
  const run = useCommand();
  const found = useLogbookQuery(loadAttempt, attemptId);
  useEffect(() => {
    if (found === null) onClose();
  }, [found, onClose]);
  if (found?.attempt.id !== attemptId) return null;
  const { attempt, history, entry } = found;
  const { outcome, quality } = attempt;
  const at = attempt.timeKnown ? attempt.at : null;

  const remove = async (): Promise<void> => {
    const alone = entry.goes.length === 1 ? ' It is the only one, so its session goes too.' : '';
    const mistake = history.attempts.length === 1 ? ` ${MISTAKEN_PROBLEMS_GO}` : '';
    const when = at === null ? '' : ` at ${formatTime(at)}`;
    const agreed = await confirm({
      title: 'Delete this attempt?',
      message: `Your ${outcome} on ${problemName(history)}${when} will be removed.${alone}${mistake}`,
      action: 'Delete',
      danger: true,
    });
    if (agreed) await run(deleteAttempt, attemptId);
  };

  return (
    <AttemptForm
      title="Edit attempt"
      entry={entry}
      initial={{ outcome, quality, at, choice: { target: history.problem.id, placed: history } }}
      save={(write, _, changes) => write(editAttempt, attemptId, changes)}
      onDelete={() => void remove()}
      onClose={onClose}
    />
  );
}
