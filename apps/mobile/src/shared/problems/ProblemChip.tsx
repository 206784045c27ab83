import type { PlacedProblem } from '@logbook/core/problems/history';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgeOf } from '@/ui/contrast';
import { useColors } from '@/ui/theme';
import { PhotoFill } from '../photos/PhotoFill';
import { Hold } from './Hold';

/** A problem in a list: its grade's colour with a hold in its hold colour. */
export function ProblemChip({
  of: { problem, level, photoId },
  size = 40,
}: {
  of: PlacedProblem;
  size?: number;
}): ReactNode {
  const borderColor = edgeOf(level.colorHex, useColors());
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.chip, shape, { backgroundColor: level.colorHex, borderColor }]}>
      <Hold holdColor={problem.holdColor} ground={level.colorHex} width={size * 0.45} />
      {photoId && (
        <View style={styles.photo}>
          <PhotoFill photo={photoId} variant="thumbnail" />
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
