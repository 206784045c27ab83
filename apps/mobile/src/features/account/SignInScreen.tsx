import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { accounts } from '@/shared/account/accounts';
import { SignInFields } from '@/shared/account/SignInFields';
import { Hold } from '@/shared/problems/Hold';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

/** On a shorter screen they would push the buttons out of sight. */
const ROOM_FOR_HOLDS = 660;

/** A short line up a wall. */
const HOLDS = [
  { color: 'Yellow', width: 44, rise: -18, turn: '-20deg' },
  { color: 'Blue', width: 84, rise: 0, turn: '10deg' },
  { color: 'Red', width: 58, rise: 20, turn: '150deg' },
];

export function SignInScreen({ notice }: { notice: string | null }): ReactNode {
  const { background } = useColors();
  const roomy = useWindowDimensions().height >= ROOM_FOR_HOLDS;
  return (
    <Screen>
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
        <Text tone="muted">One swipe for each go. Private, and it works with no signal.</Text>
      </View>
      {notice !== null && (
        <Panel role="alert">
          <Text>{notice}</Text>
        </Panel>
      )}
      <SignInFields />
      <View style={styles.alone}>
        <Button
          large
          label="Start without an account"
          onPress={() => void accounts.startWithoutAccount()}
        />
        <Text variant="caption" tone="muted" style={styles.centred}>
          Everything but sync works. You can sign in later.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, paddingTop: space.lg },
  holds: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.lg,
  },
  alone: { gap: space.sm },
  centred: { textAlign: 'center' },
});
