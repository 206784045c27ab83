import type { CodeReply } from '@logbook/core/protocol/auth';
import { hasCode, ServiceError, type ErrorCode } from '@logbook/core/protocol/errors';
import { ValidationError } from '@logbook/core/validation';

export type SignInValues = Record<'server' | 'email' | 'code' | 'password', string>;
export type SignInField = keyof SignInValues;

export interface SignInForm {
  step: 'address' | 'code' | 'password';
  values: SignInValues;
  /** Where the last code went. */
  delivery: CodeReply['delivery'] | null;
  /** That code wasn't the first. */
  resent: boolean;
  waitingFor: 'code' | 'signIn' | null;
  /** `form` is for a failure that is no field's fault. */
  errors: Partial<Record<SignInField | 'form', string>>;
}

export type SignInEvent =
  | { type: 'typed'; field: SignInField; value: string }
  | { type: 'chose'; method: 'code' | 'password' }
  | { type: 'submitted'; waitingFor: 'code' | 'signIn' }
  | { type: 'codeSent'; to: SignInValues; delivery: CodeReply['delivery'] }
  | { type: 'failed'; error: unknown };

const fieldAtFault: Partial<Record<ErrorCode, SignInField>> = {
  invalid_code: 'code',
  invalid_password: 'password',
};

function errorsOf(error: unknown): SignInForm['errors'] {
  if (error instanceof ServiceError) return { [fieldAtFault[error.code] ?? 'form']: error.message };
  if (error instanceof ValidationError) {
    return Object.keys(error.fields).length > 0 ? error.fields : { form: error.message };
  }
  return { form: 'This device couldn’t save the sign-in. Free some storage and try again' };
}

/** Where a form starts. With a `delivery`, a code has been sent already. */
export interface SignInStart {
  server: string;
  email?: string;
  delivery?: CodeReply['delivery'] | null;
}

export function newSignInForm({ server, email = '', delivery = null }: SignInStart): SignInForm {
  const values = { server, email, code: '', password: '' };
  return {
    step: delivery ? 'code' : 'address',
    values,
    delivery,
    resent: false,
    waitingFor: null,
    errors: {},
  };
}

function typed(form: SignInForm, field: SignInField, value: string): SignInForm {
  // Codes get pasted with spaces in them.
  const values = { ...form.values, [field]: field === 'code' ? value.replace(/\s/g, '') : value };
  const next = { ...form, values, errors: { ...form.errors, [field]: undefined, form: undefined } };
  if (field === 'code' || field === 'password') return next;
  // A code is good for one address on one server.
  const step = form.step === 'code' ? 'address' : form.step;
  return { ...next, step, delivery: null, values: { ...values, code: '' } };
}

export function signInReducer(form: SignInForm, event: SignInEvent): SignInForm {
  switch (event.type) {
    case 'typed':
      return typed(form, event.field, event.value);
    case 'chose': {
      const codeStep = form.delivery ? 'code' : 'address';
      return { ...form, step: event.method === 'code' ? codeStep : 'password', errors: {} };
    }
    case 'submitted':
      return { ...form, waitingFor: event.waitingFor, errors: {} };
    case 'codeSent': {
      const { email, server } = form.values;
      if (event.to.email !== email || event.to.server !== server) {
        return { ...form, waitingFor: null };
      }
      const step = form.step === 'password' ? 'password' : 'code';
      const values = { ...form.values, code: '' };
      const resent = form.delivery !== null;
      return { ...form, step, values, resent, delivery: event.delivery, waitingFor: null };
    }
    case 'failed': {
      // A mailbox that has had all its codes still holds one that works.
      const step =
        form.step === 'address' && hasCode(event.error, 'rate_limited') ? 'code' : form.step;
      return { ...form, step, waitingFor: null, errors: errorsOf(event.error) };
    }
  }
}
