import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { accounts } from '@/shared/account/accounts';
import { SignInFields } from '@/shared/account/SignInFields';
import { Button } from '@/ui/Button';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

export function NoAccountSection(): ReactNode {
  const [signingIn, setSigningIn] = useState(accounts.awaitedCode !== null);
  return (
    <Panel>
      <Text variant="heading" role="heading" aria-level={2}>
        Your logbook is on this device only
      </Text>
      <Text tone="muted" style={styles.detail}>
        If the device is lost, so is the logbook. An account keeps it safe and brings it to your
        other devices.
      </Text>
      {signingIn ? (
        <SignInFields />
      ) : (
        <Button kind="primary" label="Sign in" onPress={() => setSigningIn(true)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ detail: { marginBottom: space.sm } });
