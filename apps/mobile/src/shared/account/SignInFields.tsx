import type { Account } from '@logbook/client/account/identity';
import { serverName } from '@logbook/client/account/serverAddress';
import { signInWithCode, signInWithPassword } from '@logbook/client/account/signIn';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reachesPlainHttp } from '@/platform/network';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import { suggestedServer } from './accounts';
import { CodeField } from './CodeField';
import { FormFailure } from './FormFailure';
import { useSignInForm } from './useSignInForm';

interface SignInFieldsProps {
  /** To sign in again: the address is then fixed, since only it can take this logbook along. */
  account?: Account;
  showServer?: boolean;
  onSignedIn?: () => void;
}

export function SignInFields({ account, showServer, onSignedIn }: SignInFieldsProps): ReactNode {
  const form = useSignInForm(account?.server ?? suggestedServer(), account?.email);
  const { step, values, errors, waitingFor } = form;
  const [serverShown, setServerShown] = useState(showServer === true || values.server === '');
  if (errors.server && !serverShown) setServerShown(true);

  const withPassword = step === 'password';
  const proceed = (): void => {
    if (step === 'address') form.sendCode();
    else form.submit(withPassword ? signInWithPassword : signInWithCode, onSignedIn);
  };

  return (
    <View style={styles.fields}>
      {serverShown && (
        <TextField
          {...form.field('server')}
          label="Server address"
          placeholder="logbook.example.org"
          hint={reachesPlainHttp ? 'For one at home without HTTPS, start with http://' : undefined}
          inputMode="url"
          onSubmitEditing={proceed}
        />
      )}
      <TextField
        {...form.field('email')}
        label="E-mail"
        hint={step === 'address' && !account ? 'New here? This creates your account.' : undefined}
        inputMode="email"
        autoComplete="email"
        readOnly={account !== undefined}
        onSubmitEditing={proceed}
      />
      {step === 'code' && <CodeField form={form} onSubmit={proceed} />}
      {withPassword && (
        <TextField
          {...form.field('password')}
          label="Password"
          hint="Forgotten it, or never set one? Use a code, then set it in Settings."
          secureTextEntry
          autoComplete="current-password"
          onSubmitEditing={proceed}
        />
      )}
      <FormFailure message={errors.form} />
      <View>
        <Button
          large
          kind="primary"
          label={step === 'address' ? 'Send code' : 'Sign in'}
          busy={waitingFor === (step === 'address' ? 'code' : 'signIn')}
          onPress={proceed}
        />
        <View style={styles.options}>
          <Button
            kind="quiet"
            label={withPassword ? 'Use a code' : 'Use a password'}
            onPress={() => form.choose(withPassword ? 'code' : 'password')}
          />
          {step === 'code' && (
            <Button
              kind="quiet"
              label="Resend"
              busy={waitingFor === 'code'}
              onPress={form.sendCode}
            />
          )}
          {step !== 'code' && !serverShown && (
            <Button
              kind="quiet"
              label="Change server"
              aria-label={`Change server, now ${serverName(values.server)}`}
              onPress={() => setServerShown(true)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
});
