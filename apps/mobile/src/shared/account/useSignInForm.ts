import { requestCode, type SignInAction } from '@logbook/client/account/signIn';
import {
  newSignInForm,
  signInReducer,
  type SignInField,
  type SignInForm,
} from '@logbook/client/account/signInForm';
import { useEffect, useReducer } from 'react';
import { announce } from '@/platform/screenReader';
import type { TextFieldProps } from '@/ui/TextField';
import { accounts } from './accounts';

export interface SignInControls extends SignInForm {
  field: (name: SignInField) => Partial<TextFieldProps>;
  choose: (method: 'code' | 'password') => void;
  sendCode: () => void;
  submit: (action: SignInAction, onDone?: () => void) => void;
}

export function useSignInForm(server: string, email?: string): SignInControls {
  const [form, dispatch] = useReducer(signInReducer, newSignInForm(server, email));
  const { values, errors, waitingFor } = form;
  const failure = Object.values(errors).find(Boolean);
  useEffect(() => {
    if (failure) announce(failure);
  }, [failure]);
  const fail = (error: unknown): void => dispatch({ type: 'failed', error });
  return {
    ...form,
    field: (name) => ({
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
