import type { SystemLayout } from '@logbook/client/grading/systems';
import { unarchiveGym } from '@logbook/client/gyms/archiveGym';
import { selectGym } from '@logbook/client/gyms/currentGym';
import type { Gym } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { goBack } from '@/ui/navigation';
import { useLargeText } from '@/ui/textScale';
import { useColors } from '@/ui/theme';
import { SystemStripes } from './SystemStripes';

interface GymRowProps {
  gym: Gym;
  grading: SystemLayout | undefined;
  current: boolean;
}

export function GymRow({ gym, grading, current }: GymRowProps): ReactNode {
  const run = useCommand();
  const colors = useColors();
  const large = useLargeText();
  const edit = (): void => router.navigate(`/gym/${gym.id}`);
  const select = async (): Promise<void> => {
    if (await run(selectGym, gym.id)) goBack();
  };
  const look = {
    title: gym.name,
    detail: dotted(current && 'Current gym', grading?.system.name),
    // Large text needs the room, and the words say as much as the stripes and the tick.
    leading: !large && <SystemStripes levels={grading?.levels ?? []} />,
  };
  if (gym.archived) {
    const unarchiving = {
      'aria-label': `Unarchive ${gym.name}`,
      label: 'Unarchive',
      onPress: () => void run(unarchiveGym, gym.id),
    };
    const unarchive = large ? (
      <IconButton icon={ArchiveRestore} {...unarchiving} />
    ) : (
      <Button {...unarchiving} />
    );
    return <ListRow {...look} tone="muted" onPress={edit} action={unarchive} />;
  }
  return (
    <ListRow
      {...look}
      selected={current}
      onPress={() => void select()}
      trailing={current && !large && <Check aria-hidden size={20} color={colors.ink} />}
      action={
        <IconButton icon={Pencil} label={`Edit ${gym.name}`} color={colors.muted} onPress={edit} />
      }
    />
  );
}
