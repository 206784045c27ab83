import type { AttemptMove } from '@logbook/client/deck/logCard';
import { endSessionElsewhere } from '@logbook/client/sessions/endSession';
import type { RunningSession } from '@logbook/client/sessions/runningSession';
import type { Logbook } from '@logbook/client/store/Logbook';
import { router } from 'expo-router';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

/** Asks before an attempt ends the session at another gym, and then offers that one's summary. */
export async function askToEndSession(
  logbook: Logbook,
  session: RunningSession,
  onAgreed: () => void,
): Promise<void> {
  const gym = await logbook.read((db) => db.find('gyms', session.gymId));
  const gymName = gym?.name ?? 'another gym';
  const agreed = await confirm({
    title: `End your session at ${gymName}?`,
    message:
      'One session is open at a time. This attempt starts a new one here, and that one can’t be reopened.',
    action: 'End it and log',
  });
  if (!agreed) return;
  onAgreed();
  toast({
    message: `Your session at ${gymName}`,
    action: { label: 'Summary', onPress: () => router.navigate(`/summary/${session.id}`) },
  });
}

export function endingSessionFirst(move: AttemptMove): AttemptMove {
  return { ...move, command: (tx) => endSessionElsewhere(tx).then(() => move.command(tx)) };
}
