import { swatchNames, swatches, type SwatchName } from '@logbook/core/grades/swatches';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '@/platform/screenReader';
import { edgeOf, textOn } from '@/ui/contrast';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, useTextScale } from '@/ui/textScale';
import { radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** Seven fit across a usual phone, and six across a small one. */
const CELL_WIDTH = 48;

interface ColorPaletteProps {
  /** Easiest first. */
  value: SwatchName[];
  onChange: (colors: SwatchName[]) => void;
}

/** Colours that are numbered in the order in which they are tapped. A second tap takes one out. */
export function ColorPalette({ value, onChange }: ColorPaletteProps): ReactNode {
  const colors = useColors();
  const width = CELL_WIDTH * Math.max(1, useTextScale());
  const toggle = (name: SwatchName): void => {
    const chosen = value.includes(name);
    onChange(chosen ? value.filter((other) => other !== name) : [...value, name]);
    if (!chosen) announce(`${name} is level ${value.length + 1}`);
  };
  return (
    <View style={styles.palette}>
      {swatchNames.map((name) => {
        const [hex, place] = [swatches[name], value.indexOf(name) + 1];
        return (
          <Touchable
            key={name}
            selected={place > 0}
            onPress={() => toggle(name)}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.ring, place > 0 && { borderColor: colors.ink }]}>
              <View
                style={[styles.patch, { backgroundColor: hex, borderColor: edgeOf(hex, colors) }]}
              >
                {place > 0 && (
                  <Text
                    variant="heading"
                    maxFontSizeMultiplier={BAR_TEXT_SCALE}
                    style={{ color: textOn(hex) }}
                  >
                    {place}
                  </Text>
                )}
              </View>
            </View>
            <Text variant="tiny" tone={place > 0 ? 'ink' : 'muted'}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: { alignItems: 'center', gap: 2, borderRadius: radius.sm },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.pill, borderColor: 'transparent' },
  patch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
