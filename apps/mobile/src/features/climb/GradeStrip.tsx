import type { GradeLevel } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { edgeOf } from '@/ui/contrast';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, useTextScale } from '@/ui/textScale';
import { radius, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const LEVEL_WIDTH = 49;

interface GradeStripProps {
  levels: GradeLevel[];
  selectedId?: string;
  onPick: (level: GradeLevel) => void;
}

/** The gym's levels. A few share the width, and many scroll. */
export function GradeStrip({ levels, selectedId, onPick }: GradeStripProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const width = LEVEL_WIDTH * Math.min(BAR_TEXT_SCALE, Math.max(1, useTextScale()));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.levels}
    >
      {levels.map((level) => {
        const selected = level.id === selectedId;
        const paint = {
          backgroundColor: level.colorHex,
          borderColor: edgeOf(level.colorHex, colors),
        };
        return (
          <Touchable
            key={level.id}
            aria-label={`New ${level.label}`}
            selected={selected}
            onPress={() => onPick(level)}
            style={[styles.level, { width }]}
          >
            <View style={[styles.ring, selected && styles.selected]}>
              <View style={[styles.patch, paint]} />
            </View>
            <Text
              variant="tiny"
              tone={selected ? 'ink' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.label}
            >
              {level.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  levels: { flexGrow: 1, paddingHorizontal: space.lg - 3 },
  level: { flexGrow: 1, flexBasis: 'auto' },
  ring: { padding: 1, borderWidth: 2, borderRadius: radius.md - 1, borderColor: 'transparent' },
  selected: { borderColor: colors.ink },
  patch: { height: 36, borderWidth: 1, borderRadius: radius.sm + 2 },
  label: { textAlign: 'center' },
}));
