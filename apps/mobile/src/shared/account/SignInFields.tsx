import type { Account } from '@logbook/client/account/identity';
import { serverName } from '@logbook/client/account/serverAddress';
import { signInWithCode, signInWithPassword } from '@logbook/client/account/signIn';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reachesPlainHttp } from '@/platform/network';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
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
  const form = useSignInForm(account, showServer);
  const { step, values, errors, waitingFor } = form;
  const isUsual = values.server !== '' && values.server === (account?.server ?? suggestedServer());
  const [serverShown, setServerShown] = useState(showServer === true || !isUsual);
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
        hint={
          step === 'address' && !account
            ? 'New here? This creates your account, if the server allows it.'
            : undefined
        }
        inputMode="email"
        autoComplete="email"
        readOnly={account !== undefined}
        onSubmitEditing={proceed}
      />
      {step === 'code' && <CodeField form={form} onSubmit={proceed} />}
      {withPassword && (
        <View style={styles.password}>
          <TextField
            {...form.field('password')}
            label="Password"
            secureTextEntry
            autoComplete="current-password"
            onSubmitEditing={proceed}
          />
          {/* Not the field's hint, which an error would replace just when it is needed. */}
          <Text variant="caption" tone="muted">
            Forgotten it, never set one, or was the server restored from a backup? Use a code, then
            set it in Settings.
          </Text>
        </View>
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
  password: { gap: space.xs },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
});
