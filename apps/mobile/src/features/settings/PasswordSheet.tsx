import type { Account } from '@logbook/client/account/identity';
import { setPassword } from '@logbook/client/account/signIn';
import { PASSWORD_MIN } from '@logbook/core/protocol/limits';
import type { ReactNode } from 'react';
import { CodeField } from '@/shared/account/CodeField';
import { FormFailure } from '@/shared/account/FormFailure';
import { useSignInForm } from '@/shared/account/useSignInForm';
import { confirmDiscard } from '@/shared/forms/useDiscardGuard';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { toast } from '@/ui/toast';

interface PasswordSheetProps {
  title: string;
  account: Account;
  onClose: () => void;
}

export function PasswordSheet({ title, account, onClose }: PasswordSheetProps): ReactNode {
  const form = useSignInForm(account);
  const { step, values, errors, waitingFor } = form;
  const save = (): void =>
    form.submit(setPassword, () => {
      onClose();
      toast({ message: 'Your password is set' });
    });
  const close = async (): Promise<void> => {
    if (values.code + values.password === '' || (await confirmDiscard())) onClose();
  };
  const button =
    step === 'code' ? (
      <Button large kind="primary" label="Save" busy={waitingFor === 'signIn'} onPress={save} />
    ) : (
      <Button
        large
        kind="primary"
        label="Send code"
        busy={waitingFor === 'code'}
        onPress={form.sendCode}
      />
    );
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={
        <>
          <FormFailure message={errors.form} />
          {button}
        </>
      }
    >
      {step === 'code' ? (
        <>
          <CodeField form={form} onSubmit={save} />
          <TextField
            {...form.field('password')}
            label="New password"
            hint={`At least ${PASSWORD_MIN} characters.`}
            secureTextEntry
            autoComplete="new-password"
            onSubmitEditing={save}
          />
          <Button
            kind="quiet"
            label="Resend"
            busy={waitingFor === 'code'}
            onPress={form.sendCode}
          />
        </>
      ) : (
        <Text>
          A code sent to {account.email} shows that it is you. If you already have a password,
          replacing it makes your other devices ask you to sign in again.
        </Text>
      )}
    </Sheet>
  );
}
