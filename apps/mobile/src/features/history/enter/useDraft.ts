import { keepSessionDraft } from '@logbook/client/history/enterSession';
import { MAX_ROWS, TOO_MANY_ROWS, type SessionDraft } from '@logbook/core/sessions/sessionDraft';
import { useRef, useState } from 'react';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { reportFailure } from '@/shared/logbook/useCommand';
import { toast } from '@/ui/toast';

export type EditDraft = (change: (draft: SessionDraft) => SessionDraft) => void;

/** A draft that answers each tap at once, and is stored behind it so that a restart loses nothing. */
export function useDraft(
  sessionId: string | null,
  initial: () => SessionDraft,
): [SessionDraft, EditDraft] {
  const logbook = useLogbook();
  const [draft, setDraft] = useState(initial);
  // Two taps can come before one render.
  const latest = useRef(draft);
  const edit: EditDraft = (change) => {
    const next = change(latest.current);
    if (next.rows.length > MAX_ROWS) {
      toast({ message: TOO_MANY_ROWS, error: true });
      return;
    }
    latest.current = next;
    setDraft(next);
    logbook.write(keepSessionDraft, sessionId, next).catch(reportFailure);
  };
  return [draft, edit];
}
