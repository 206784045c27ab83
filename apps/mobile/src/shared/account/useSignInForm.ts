import type { Account } from '@logbook/client/account/identity';
import { requestCode, type SignInAction } from '@logbook/client/account/signIn';
import {
  newSignInForm,
  signInReducer,
  type SignInField,
  type SignInForm,
  type SignInStart,
} from '@logbook/client/account/signInForm';
import { useEffect, useEffectEvent, useReducer, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { announce } from '@/platform/screenReader';
import type { TextFieldProps } from '@/ui/TextField';
import { accounts, suggestedServer } from './accounts';

export interface SignInControls extends SignInForm {
  field: (name: SignInField) => Partial<TextFieldProps>;
  choose: (method: 'code' | 'password') => void;
  sendCode: () => void;
  submit: (action: SignInAction, onDone?: () => void) => void;
}

/** A code that this form could have asked for is still awaited after a restart. */
function startOf(account: Account | undefined, anyServer: boolean): SignInStart {
  const awaited = accounts.awaitedCode;
  if (!account) return awaited ?? { server: suggestedServer() };
  const fits = awaited?.email === account.email && (anyServer || awaited.server === account.server);
  return fits ? awaited : account;
}

export function useSignInForm(account?: Account, anyServer = false): SignInControls {
  const [form, dispatch] = useReducer(signInReducer, startOf(account, anyServer), newSignInForm);
  const { values, errors, waitingFor } = form;
  const [inputs] = useState(() => new Map<string, ComponentRef<typeof TextInput> | null>());
  // Focus brings the field into sight, and a phone's screen reader doesn't speak an alert itself.
  const pointAtFault = useEffectEvent(() => {
    const [atFault = '', failure] = Object.entries(errors).find(([, message]) => message) ?? [];
    if (failure) announce(failure);
    inputs.get(atFault)?.focus();
  });
  useEffect(() => {
    if (waitingFor === null) pointAtFault();
  }, [waitingFor]);
  const fail = (error: unknown): void => dispatch({ type: 'failed', error });
  return {
    ...form,
    field: (name) => ({
      ref: (input) => void inputs.set(name, input),
      value: values[name],
      error: errors[name],
      onChangeText: (value) => dispatch({ type: 'typed', field: name, value }),
      autoCapitalize: 'none',
      autoCorrect: false,
    }),
    choose: (method) => dispatch({ type: 'chose', method }),
    sendCode() {
      if (waitingFor) return;
      dispatch({ type: 'submitted', waitingFor: 'code' });
      requestCode(accounts, values).then(
        ({ delivery }) => dispatch({ type: 'codeSent', to: values, delivery }),
        fail,
      );
    },
    submit(action, onDone) {
      if (waitingFor) return;
      dispatch({ type: 'submitted', waitingFor: 'signIn' });
      action(accounts, values).then(onDone, fail);
    },
  };
}
