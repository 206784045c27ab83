import { setPhoto } from '@logbook/client/photos/problemPhoto';
import { editProblem } from '@logbook/client/problems/editProblem';
import type { ProblemDetails } from '@logbook/client/problems/problemDetails';
import { changedFields } from '@logbook/core/changes';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useProblemActions } from '../useProblemActions';
import { withProblem } from '../withProblem';
import { ProblemFields } from './ProblemFields';
import { fieldsOf, valuesOf, type ProblemValues } from './problemValues';
import { SaveFooter } from './SaveFooter';

function EditProblem({ history, layout }: ProblemDetails): ReactNode {
  const { problem, level } = history;
  const actions = useProblemActions();
  const { form, submit, release } = useCommandForm({
    values: valuesOf(problem, history.photoId),
    save: async (write, entered: ProblemValues, opened) =>
      write(async (tx) => {
        await editProblem(tx, problem.id, changedFields(fieldsOf(opened), fieldsOf(entered)));
        const { photo } = entered;
        if (photo !== opened.photo && typeof photo !== 'string')
          await setPhoto(tx, problem.id, photo);
      }),
    onSaved: goBack,
  });
  const remove = async (): Promise<void> => {
    if (!(await actions.remove(history))) return;
    release();
    router.dismissAll();
  };
  // An archived problem may still have a level of the gym's former system.
  const current = layout.levels.some(({ id }) => id === level.id);
  const levels = current ? layout.levels : [level, ...layout.levels];
  return (
    <Screen title="Edit problem" footer={<SaveFooter form={form} submit={submit} />}>
      <ProblemFields form={form} layout={{ ...layout, levels }} />
      <ButtonRow>
        {problem.status === 'active' && (
          <Button
            icon={Archive}
            label="Archive"
            onPress={() => void actions.archive([problem.id])}
          />
        )}
        <Button kind="danger" icon={Trash} label="Delete problem" onPress={() => void remove()} />
      </ButtonRow>
    </Screen>
  );
}

export const EditProblemScreen = withProblem(EditProblem);
