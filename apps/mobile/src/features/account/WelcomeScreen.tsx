import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { inIosBrowser } from '@/platform/install';
import { accounts } from '@/shared/account/accounts';
import { KeptCopies } from '@/shared/account/KeptCopies';
import { HomeScreenNotice } from '@/shared/install/HomeScreenNotice';
import { Hold } from '@/shared/problems/Hold';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

/** On a shorter screen they would push the buttons out of sight. */
const ROOM_FOR_HOLDS = 520;

/** A short line up a wall. */
const HOLDS = [
  { color: 'Yellow', width: 56, rise: -44, turn: '-20deg' },
  { color: 'Blue', width: 108, rise: 0, turn: '10deg' },
  { color: 'Red', width: 72, rise: 48, turn: '150deg' },
];

interface WelcomeScreenProps {
  notice: string | null;
  onSignIn: () => void;
  onPrivacy: () => void;
}

export function WelcomeScreen({ notice, onSignIn, onPrivacy }: WelcomeScreenProps): ReactNode {
  const { background } = useColors();
  const { height, fontScale } = useWindowDimensions();
  const roomy = height >= ROOM_FOR_HOLDS * fontScale && !inIosBrowser;
  return (
    <Screen
      footer={
        <>
          <Button
            large
            kind="primary"
            label="Start without an account"
            onPress={() => void accounts.startWithoutAccount()}
          />
          <Button large label="Sign in" onPress={onSignIn} />
        </>
      }
    >
      <Button kind="quiet" label="Privacy" onPress={onPrivacy} style={styles.privacy} />
      <View style={styles.welcome}>
        {roomy && (
          <View aria-hidden style={styles.holds}>
            {HOLDS.map(({ color, width, rise, turn }) => (
              <View key={color} style={{ transform: [{ translateY: -rise }, { rotate: turn }] }}>
                <Hold holdColor={color} ground={background} width={width} />
              </View>
            ))}
          </View>
        )}
        <Text variant="display" role="heading" aria-level={1}>
          Bouldering Logbook
        </Text>
        <Text tone="muted">
          One swipe for each go. Private, and it works with no signal. An account only adds sync,
          and can wait.
        </Text>
      </View>
      {notice !== null && (
        <Panel role="alert">
          <Text>{notice}</Text>
        </Panel>
      )}
      <KeptCopies />
      <HomeScreenNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm },
  privacy: { alignSelf: 'flex-end', marginBottom: -space.xl },
  holds: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
  },
});
