import { archiveGym, unarchiveGym } from '@logbook/client/gyms/archiveGym';
import { loadGymContents, removeGym } from '@logbook/client/gyms/removeGym';
import type { Gym } from '@logbook/core/entities/entities';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { confirmDiscard } from '@/shared/forms/useDiscardGuard';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { reportFailure, useCommand } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { ask } from '@/ui/confirm';
import { goBack } from '@/ui/navigation';
import { toast } from '@/ui/toast';

interface GymActionsProps {
  gym: Gym;
  /** The form above has changes that archiving would drop. */
  unsaved: boolean;
  release: () => void;
}

export function GymActions({ gym, unsaved, release }: GymActionsProps): ReactNode {
  const logbook = useLogbook();
  const run = useCommand();

  const archive = async (): Promise<void> => {
    if (unsaved && !(await confirmDiscard())) return;
    const archived = await run(archiveGym, gym.id);
    if (!archived) return;
    release();
    toast({ message: `Archived ${gym.name}` });
    if (archived.result === null) goBack();
    else router.replace(`/summary/${archived.result}`);
  };

  const remove = async (): Promise<void> => {
    const { problems, sessions, attempts } = await logbook.read(loadGymContents, gym.id);
    const answer = await ask({
      title: `Delete ${gym.name}?`,
      message: `This removes ${plural(problems, 'problem')}, ${plural(sessions, 'session')} and ${plural(attempts, 'attempt')}, with the gym’s areas, views and photos. It can’t be undone.`,
      action: 'Delete',
      danger: true,
      alternative: gym.archived ? undefined : 'Archive instead',
    });
    if (answer === 'alternative') return archive();
    if (answer === 'no' || !(await run(removeGym, gym.id))) return;
    release();
    goBack();
  };

  return (
    <ButtonRow>
      {gym.archived ? (
        <Button
          icon={ArchiveRestore}
          label="Unarchive gym"
          onPress={() => void run(unarchiveGym, gym.id)}
        />
      ) : (
        <Button icon={Archive} label="Archive gym" onPress={() => void archive()} />
      )}
      <Button
        kind="danger"
        icon={Trash}
        label="Delete gym"
        onPress={() => void remove().catch(reportFailure)}
      />
    </ButtonRow>
  );
}
