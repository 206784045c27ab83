import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { CommandForm } from '@/shared/forms/useCommandForm';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import type { ProblemValues } from './problemValues';

/** The form is longer than the screen, so the button says when a message is out of sight. */
export function SaveFooter({
  form,
  submit,
}: Pick<CommandForm<ProblemValues>, 'form' | 'submit'>): ReactNode {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" tone="danger">
          Not saved yet: see the message above.
        </Text>
      )}
      <Button large kind="primary" label="Save" onPress={submit} />
    </>
  );
}
