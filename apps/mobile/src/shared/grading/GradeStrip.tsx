import type { GradeLevel } from '@logbook/core/entities/entities';
import { shortLabels } from '@logbook/core/grades/shortLabels';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { edgeOf } from '@/ui/contrast';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface LevelButtonProps {
  level: GradeLevel;
  caption: string;
  selected: boolean;
  onPick: (level: GradeLevel) => void;
}

function LevelButton({ level, caption, selected, onPick }: LevelButtonProps): ReactNode {
  const styles = useStyles();
  const borderColor = edgeOf(level.colorHex, useColors());
  const outlined = borderColor !== level.colorHex;
  return (
    <Touchable
      aria-label={`New ${level.label}`}
      selected={selected}
      onPress={() => onPick(level)}
      style={styles.level}
    >
      <View style={[styles.ring, selected && styles.selected]}>
        <View
          style={[
            styles.patch,
            outlined && styles.sheen,
            { backgroundColor: level.colorHex, borderColor },
          ]}
        />
      </View>
      <Text
        variant="tiny"
        tone={selected ? 'ink' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.label}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

interface GradeStripProps {
  levels: GradeLevel[];
  selectedId?: string;
  onPick: (level: GradeLevel) => void;
}

/** The gym's levels. A few share the width, and many scroll. It brings its own side margins. */
export function GradeStrip({ levels, selectedId, onPick }: GradeStripProps): ReactNode {
  const styles = useStyles();
  const captions = shortLabels(levels);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.levels}
    >
      {levels.map((level, index) => (
        <LevelButton
          key={level.id}
          level={level}
          caption={captions[index] ?? level.label}
          selected={level.id === selectedId}
          onPick={onPick}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  levels: { flexGrow: 1, paddingHorizontal: space.lg - 3 },
  // As wide as its label needs, so that "Light green" and "Light blue" aren't cut to one word.
  level: { flexGrow: 1, maxWidth: 180 },
  ring: {
    minWidth: TARGET,
    padding: 1,
    borderWidth: 2,
    borderRadius: radius.md - 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.ink },
  patch: { height: 36, borderWidth: 1, borderRadius: radius.sm + 2 },
  // With only an outline, black on a dark ground would look like an empty box.
  sheen: { boxShadow: 'inset 0 16px 14px -8px rgba(255, 255, 255, 0.26)' },
  label: { textAlign: 'center', paddingHorizontal: 2 },
}));
