import type { Problem } from '@logbook/core/entities/entities';
import { positionNames } from '@logbook/core/problems/naming';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/Chip';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { space } from '@/ui/theme';

const positions = Object.keys(positionNames) as (keyof typeof positionNames)[];

interface PositionChoiceProps {
  value: Problem['position'];
  onChange: (position: Problem['position']) => void;
}

/** Left, Middle and Right, across the width of their parent. Tapping the chosen one clears it. */
export function PositionChoice({ value, onChange }: PositionChoiceProps): ReactNode {
  return (
    <View style={styles.row}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {positions.map((position) => (
          <View key={position} style={styles.third}>
            <Chip
              label={positionNames[position]}
              selected={position === value}
              onPress={() => onChange(position === value ? null : position)}
            />
          </View>
        ))}
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm - 2 },
  third: { flexGrow: 1 },
});
