import type { ProblemDetails } from '@logbook/client/problems/problemDetails';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { usePutOnTop } from '@/shared/problems/usePutOnTop';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { useUnarchive } from '../useUnarchive';
import { withProblem } from '../withProblem';
import { AttemptsBySession } from './AttemptsBySession';
import { ProblemCard } from './ProblemCard';
import { ProblemMenu } from './ProblemMenu';

function ProblemPage(details: ProblemDetails): ReactNode {
  const { history, layout } = details;
  const { id, status } = history.problem;
  const putOnTop = usePutOnTop();
  const { unarchive, question } = useUnarchive();
  const footer =
    status === 'active' ? (
      <Button
        large
        kind="primary"
        label="Put on top of the deck"
        onPress={() => void putOnTop(id)}
      />
    ) : (
      <Button large label="Put back on the wall" onPress={() => unarchive([id])} />
    );
  return (
    <Screen
      title="Problem"
      footer={!layout.gym.archived && footer}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit problem"
            onPress={() => router.navigate(`/problem/${id}/edit`)}
          />
          <ProblemMenu {...details} />
        </>
      }
    >
      <ProblemCard history={history} gym={layout.gym} />
      <AttemptsBySession attempts={history.attempts} />
      {question}
    </Screen>
  );
}

export const ProblemScreen = withProblem(ProblemPage);
