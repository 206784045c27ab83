import { CODE_LIFE_MINUTES } from '@logbook/core/protocol/limits';
import type { ReactNode } from 'react';
import { TextField } from '@/ui/TextField';
import type { SignInControls } from './useSignInForm';

const hints = {
  email: `Check your inbox for the code. It works for ${CODE_LIFE_MINUTES} minutes.`,
  console: 'This server sends no mail, so the code is printed in its console.',
};

interface CodeFieldProps {
  form: SignInControls;
  onSubmit: () => void;
}

export function CodeField({ form, onSubmit }: CodeFieldProps): ReactNode {
  return (
    <TextField
      {...form.field('code')}
      label="Code"
      hint={(form.resent ? 'Sent again. ' : '') + hints[form.delivery ?? 'email']}
      inputMode="numeric"
      // Without it, iOS's number pad has no key that submits.
      enterKeyHint="done"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={onSubmit}
    />
  );
}
