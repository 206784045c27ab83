import {
  joinSessions,
  loadJoinable,
  separateSessions,
  undoJoin,
  type Neighbour,
} from '@logbook/client/history/joinSessions';
import type { SessionEntry } from '@logbook/client/history/summaries';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { toast } from '@/ui/toast';
import { clockTimes } from './sessionWords';

/** Offers to join a neighbouring session of the same visit, and to take joins back. */
export function Joining({ entry: { session, parts } }: { entry: SessionEntry }): ReactNode {
  const run = useCommand();
  const neighbours = useLogbookQuery(loadJoinable, session.id) ?? [];
  if (neighbours.length === 0 && parts.length === 1) return null;

  const join = async ({ entry }: Neighbour): Promise<void> => {
    const joined = await run(joinSessions, session.id, entry.session.id);
    if (!joined) return;
    const action = { label: 'Undo', onPress: () => void run(undoJoin, joined.result) };
    toast({ message: 'Sessions joined', action });
  };
  const separate = async (): Promise<void> => {
    if (await run(separateSessions, session.id)) toast({ message: 'Sessions separated' });
  };

  return (
    <Section title="Same visit?">
      {neighbours.map((neighbour) => {
        const { side, entry } = neighbour;
        return (
          <ListRow
            key={side}
            title={side === 'earlier' ? 'The session before' : 'The session after'}
            detail={dotted(clockTimes(entry), plural(entry.tally.attempts, 'attempt'))}
            action={
              <Button
                label="Join"
                aria-label={`Join the ${side} session`}
                onPress={() => void join(neighbour)}
              />
            }
          />
        );
      })}
      {parts.length > 1 && (
        <ListRow
          title={`Joined from ${parts.length} sessions`}
          action={<Button label="Separate" onPress={() => void separate()} />}
        />
      )}
    </Section>
  );
}
