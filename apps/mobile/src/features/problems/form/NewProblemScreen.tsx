import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { setPhoto } from '@logbook/client/photos/problemPhoto';
import { enterProblem } from '@logbook/client/problems/editProblem';
import { newProblem } from '@logbook/core/problems/newProblem';
import { useState, type ReactNode } from 'react';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { withGym } from '@/shared/gyms/currentGym';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { ProblemFields } from './ProblemFields';
import { fieldsOf, valuesOf, type ProblemValues } from './problemValues';
import { SaveFooter } from './SaveFooter';

function NewProblem({ layout }: { layout: GymLayout }): ReactNode {
  const gymId = layout.gym.id;
  const [values] = useState(() => valuesOf(newProblem({ gymId, gradeLevelId: '' }, Date.now())));
  const { form, submit } = useCommandForm({
    values,
    save: async (write, entered: ProblemValues) =>
      write(async (tx) => {
        const { id } = await enterProblem(tx, { gymId, ...fieldsOf(entered) });
        const { photo } = entered;
        if (photo !== null && typeof photo !== 'string') await setPhoto(tx, id, photo);
      }),
    onSaved: goBack,
  });
  return (
    <Screen title="New problem" footer={<SaveFooter form={form} submit={submit} />}>
      <ProblemFields form={form} layout={layout} />
    </Screen>
  );
}

export const NewProblemScreen = withGym(NewProblem);
