import { setDismissed } from '@logbook/client/problems/editProblem';
import { separateProblems } from '@logbook/client/problems/mergeProblems';
import type { ProblemDetails } from '@logbook/client/problems/problemDetails';
import { problemName } from '@logbook/core/problems/naming';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { confirm } from '@/ui/confirm';
import { IconButton } from '@/ui/IconButton';
import { Menu } from '@/ui/Menu';
import { goBack } from '@/ui/navigation';
import { useProblemActions } from '../useProblemActions';

export function ProblemMenu({ history, duplicateCount }: ProblemDetails): ReactNode {
  const run = useCommand();
  const { archive, remove } = useProblemActions();
  const [open, setOpen] = useState(false);
  const { id, status, dismissed } = history.problem;
  const active = status === 'active';

  const separate = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Take the merge back?',
      message: `This becomes ${duplicateCount + 1} problems again, each with the attempts that were logged on it.`,
      action: 'Separate',
    });
    if (agreed) await run(separateProblems, id);
  };
  const removeAndLeave = async (): Promise<void> => {
    if (await remove(history)) goBack();
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpen(true)} />
      {open && (
        <Menu
          title={problemName(history)}
          onClose={() => setOpen(false)}
          items={[
            active && {
              label: dismissed ? 'Show in Up next' : 'Not for me',
              icon: dismissed ? Eye : EyeOff,
              onPress: () => void run(setDismissed, id, !dismissed),
            },
            active && { label: 'Archive', icon: Archive, onPress: () => void archive([id]) },
            {
              label: 'Merge into a duplicate',
              icon: Merge,
              onPress: () => router.navigate(`/problem/${id}/merge`),
            },
            duplicateCount > 0 && {
              label: 'Separate merged problems',
              icon: Split,
              onPress: () => void separate(),
            },
            {
              label: 'Delete problem',
              icon: Trash,
              danger: true,
              onPress: () => void removeAndLeave(),
            },
          ]}
        />
      )}
    </>
  );
}
