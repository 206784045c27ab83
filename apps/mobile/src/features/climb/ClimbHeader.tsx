import { endSession } from '@logbook/client/sessions/endSession';
import type { RunningSession } from '@logbook/client/sessions/runningSession';
import type { Gym } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { duration, restTime } from '@logbook/core/text/times';
import { MINUTE, SECOND } from '@logbook/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { reportFailure } from '@/shared/logbook/useCommand';
import { Chip } from '@/ui/Chip';
import { useNow } from '@/ui/useNow';

function progress(session: RunningSession | null, gym: Gym, now: number): string {
  if (!session) return 'Your first attempt starts a session';
  const { gymId, startedAt, attemptCount, lastAttemptAt } = session;
  const attempts = plural(attemptCount, 'attempt');
  if (gymId !== gym.id) return dotted('At another gym', attempts);
  return dotted(
    startedAt !== null && duration(now - startedAt),
    attempts,
    lastAttemptAt !== null && `resting ${restTime(now - lastAttemptAt)}`,
  );
}

function EndSessionButton(): ReactNode {
  const logbook = useLogbook();
  // Unlike `useCommand`, this doesn't wait for the deck to be dealt again behind the summary.
  const end = async (): Promise<void> => {
    const sessionId = await logbook.write(endSession);
    if (sessionId) router.navigate(`/summary/${sessionId}`);
  };
  return <Chip label="End session" onPress={() => void end().catch(reportFailure)} />;
}

interface ClimbHeaderProps {
  gym: Gym;
  session: RunningSession | null;
}

export function ClimbHeader({ gym, session }: ClimbHeaderProps): ReactNode {
  const now = useNow(session ? SECOND : MINUTE);
  const running = session !== null;
  return (
    <GymHeader title={gym.name} detail={progress(session, gym, now)}>
      {running && <EndSessionButton />}
    </GymHeader>
  );
}
