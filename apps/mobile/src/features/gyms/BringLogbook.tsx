import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';

/** For a climber who has no gym here, but a logbook elsewhere. Its gyms come along. */
export function BringLogbook(): ReactNode {
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View style={styles.row}>
        <Button
          kind="quiet"
          label="Import a logbook"
          onPress={() => router.navigate('/import')}
          style={styles.half}
        />
        <Button
          kind="quiet"
          label="Restore a backup"
          onPress={() => router.navigate('/restore')}
          style={styles.half}
        />
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, half: { flex: 1 } });
