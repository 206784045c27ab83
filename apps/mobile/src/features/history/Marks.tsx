import { isSend } from '@logbook/core/attempts/sends';
import type { Attempt } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import { tally } from '@logbook/core/sessions/tally';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgeOf } from '@/ui/contrast';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space, useColors } from '@/ui/theme';

const SIZE = 13;
const MOST_LINES = 3;

/** A mark for each go: hollow for a fail, and solid in the grade's colour for a send. */
export function Marks({
  attempts,
  colorHex,
}: {
  attempts: Attempt[];
  colorHex: string;
}): ReactNode {
  const colors = useColors();
  const mostPerLine = useLargeText() ? 3 : 6;
  const { sends, fails } = tally(attempts);
  const shown = attempts.slice(-mostPerLine * MOST_LINES);
  const perLine = Math.ceil(shown.length / Math.ceil(shown.length / mostPerLine));
  const solid = { backgroundColor: edgeOf(colorHex, colors) };
  const hollow = { borderWidth: 2, borderColor: colors.muted };
  return (
    <View
      accessible
      role="img"
      aria-label={dotted(fails > 0 && plural(fails, 'fail'), sends > 0 && plural(sends, 'send'))}
      style={[styles.marks, { maxWidth: perLine * (SIZE + space.xs) - space.xs + 1 }]}
    >
      {shown.length < attempts.length && (
        <Text variant="tiny" tone="muted">{`+${attempts.length - shown.length}`}</Text>
      )}
      {shown.map((attempt) => (
        <View key={attempt.id} style={[styles.mark, isSend(attempt) ? solid : hollow]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  mark: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
});
