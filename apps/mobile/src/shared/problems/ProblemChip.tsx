import type { PlacedProblem } from '@logbook/core/problems/history';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgeOf } from '@/ui/contrast';
import { useColors } from '@/ui/theme';
import { ProblemPicture, hasPicture } from '../wall/ProblemPicture';
import { Hold } from './Hold';

/** A problem in a list: its grade's colour with a hold in its hold colour, or its picture. */
export function ProblemChip({ of, size = 40 }: { of: PlacedProblem; size?: number }): ReactNode {
  const { problem, level } = of;
  const borderColor = edgeOf(level.colorHex, useColors());
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.chip, shape, { backgroundColor: level.colorHex, borderColor }]}>
      <Hold
        holdColor={problem.holdColor}
        secondColor={problem.secondHoldColor}
        ground={level.colorHex}
        width={size * 0.55}
      />
      {hasPicture(of) && (
        <View style={styles.photo}>
          <ProblemPicture of={of} variant="thumbnail" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, overflow: 'hidden' },
  // A stripe of the grade's colour stays beside the photo.
  photo: { position: 'absolute', top: 0, right: 0, bottom: 0, left: '20%' },
});
