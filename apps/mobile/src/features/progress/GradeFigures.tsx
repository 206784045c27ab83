import type { Grade } from '@logbook/core/progress/axes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '@/ui/Dot';
import { Text } from '@/ui/Text';
import { useIconSize } from '@/ui/textScale';
import { space } from '@/ui/theme';

interface Figure {
  name: string;
  /** Without one, the figure is left out. */
  grade: Grade | undefined;
}

/** A few grades side by side, each under what it stands for. */
export function GradeFigures({ figures }: { figures: Figure[] }): ReactNode {
  const dotSize = useIconSize(12);
  return (
    <View style={styles.figures}>
      {figures.map(
        ({ name, grade }, index) =>
          grade && (
            <View key={index} accessible style={styles.figure}>
              <Text variant="caption" tone="muted">
                {name}
              </Text>
              <View style={styles.grade}>
                <Dot color={grade.colorHex} size={dotSize} />
                <Text variant="heading" style={styles.label}>
                  {grade.label}
                </Text>
              </View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.sm },
  figure: { maxWidth: '100%' },
  grade: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  label: { flexShrink: 1 },
});
