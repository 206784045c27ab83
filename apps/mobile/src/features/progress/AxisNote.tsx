import { hasEquivalents, type GradeAxis } from '@logbook/core/progress/axes';
import type { ClimbedSystem } from '@logbook/core/progress/log';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** Says which systems are shown together, or how the one shown could join the others. */
export function AxisNote({
  axis,
  systems,
}: {
  axis: GradeAxis;
  systems: ClimbedSystem[];
}): ReactNode {
  const own = systems.find(({ id }) => id === axis.id);
  if (systems.length === 1 || (own && hasEquivalents(own))) return null;
  return (
    <View style={styles.note}>
      <Text variant="caption" tone="muted" style={styles.words}>
        {own
          ? 'To see these grades with your others, give two of them a V or Font equivalent.'
          : `Shown together by their equivalents: ${axis.systems.map(({ name }) => name).join(', ')}`}
      </Text>
      {own && (
        <Button label="Add equivalents" onPress={() => router.navigate(`/grading/${own.id}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
