import { ServiceError } from '@logbook/core/protocol/errors';
import { ValidationError } from '@logbook/core/validation';
import { expect, test } from 'vitest';
import { newSignInForm, signInReducer, type SignInEvent, type SignInField } from './signInForm';

const start = newSignInForm({ server: 'https://home.example', email: 'a@example.com' });
const after = (...events: SignInEvent[]) => events.reduce(signInReducer, start);

const type = (field: SignInField, value: string): SignInEvent => ({ type: 'typed', field, value });
const fail = (error: unknown): SignInEvent => ({ type: 'failed', error });
const ask: SignInEvent = { type: 'submitted', waitingFor: 'code' };
const submit: SignInEvent = { type: 'submitted', waitingFor: 'signIn' };
const sent: SignInEvent = { type: 'codeSent', to: start.values, delivery: 'console' };
const usePassword: SignInEvent = { type: 'chose', method: 'password' };
const useCode: SignInEvent = { type: 'chose', method: 'code' };

test('the code is asked for once one has been sent', () => {
  expect(after(ask)).toMatchObject({ step: 'address', waitingFor: 'code' });
  expect(after(ask, sent)).toMatchObject({ step: 'code', delivery: 'console', waitingFor: null });
});

test('a mailbox that may get no more codes can still enter its last one', () => {
  expect(after(ask, fail(new ServiceError('rate_limited'))).step).toBe('code');
});

test('a refused code stays to be corrected, and its error goes with the next key', () => {
  const refused = [
    ask,
    sent,
    type('code', '123 456'),
    submit,
    fail(new ServiceError('invalid_code')),
  ];
  expect(after(...refused)).toMatchObject({
    values: { code: '123456' },
    errors: { code: 'Code invalid or expired' },
    waitingFor: null,
  });
  expect(after(...refused, type('code', '12345')).errors).toEqual({});
  expect(after(...refused, ask, sent).values.code).toBe('');
});

test.each(['email', 'server'] as const)('another %s needs another code', (field) => {
  const edit = type(field, 'other');
  expect(after(ask, sent, type('code', '1'), edit)).toMatchObject({
    step: 'address',
    values: { code: '' },
  });
  expect(after(ask, edit, sent)).toMatchObject({ step: 'address', waitingFor: null });
});

test('switching method loses neither a sent code nor what was typed', () => {
  expect(after(usePassword, useCode).step).toBe('address');
  expect(after(ask, usePassword, sent).step).toBe('password');
  expect(after(ask, sent, type('code', '12'), usePassword, useCode)).toMatchObject({
    step: 'code',
    values: { code: '12' },
  });
});

test.each([
  [ValidationError.of('email', 'Enter an e-mail address'), 'email'],
  [new ServiceError('invalid_password'), 'password'],
  [new ServiceError('offline'), 'form'],
  [new Error('Keychain'), 'form'],
])('%s is shown at the %s', (error, place) => {
  expect(Object.keys(after(submit, fail(error)).errors)).toEqual([place]);
});
