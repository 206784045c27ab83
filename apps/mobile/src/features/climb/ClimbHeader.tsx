import { endSession } from '@logbook/client/sessions/endSession';
import { loadOpenSession } from '@logbook/client/sessions/openSession';
import type { Gym } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { duration } from '@logbook/core/text/times';
import { SECOND } from '@logbook/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Chip } from '@/ui/Chip';
import { useNow } from '@/ui/useNow';

export function ClimbHeader({ gym }: { gym: Gym }): ReactNode {
  const run = useCommand();
  const open = useLogbookQuery(loadOpenSession);
  const now = useNow(15 * SECOND);
  if (!open) return <GymHeader title={gym.name} detail="Your first attempt starts a session" />;
  const { session, attemptCount } = open;
  const end = async (): Promise<void> => {
    const ended = await run(endSession);
    if (ended?.result) router.navigate(`/summary/${ended.result}`);
  };
  const where = session.gymId === gym.id ? duration(now - session.startedAt) : 'At another gym';
  return (
    <GymHeader
      title={gym.name}
      detail={dotted(where, plural(attemptCount, 'attempt'))}
      onPressDetail={() => router.navigate(`/session/${session.id}`)}
    >
      <Chip label="End session" onPress={() => void end()} />
    </GymHeader>
  );
}
