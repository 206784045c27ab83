import { createContext, use } from 'react';
import { Appearance, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';

const light = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  /** Wells and marks that sit on a surface. */
  sunken: '#E9E5DC',
  line: '#E0DCD2',
  /** Edges that must be seen: fields, and chips of the same colour as their ground. */
  outline: '#8D8980',
  ink: '#1C1B19',
  muted: '#66635C',
  onInk: '#FFFFFF',
  /** Error text and destructive actions. Never a fail. */
  danger: '#A3322A',
  scrim: 'rgba(20, 20, 22, 0.45)',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#141416',
  surface: '#212124',
  sunken: '#333338',
  line: '#35353A',
  outline: '#74747A',
  ink: '#F3F1EC',
  muted: '#A9A6A0',
  onInk: '#141416',
  danger: '#F2978E',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const themes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, md: 16, lg: 22, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** Keeps a column at a readable width on tablets and in wide windows. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const shadow = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.12)' } as const;

export const typeScale = {
  display: { fontSize: 30, lineHeight: 35, fontWeight: '700', letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 27, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontSize: 12, lineHeight: 15, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

// On the web, `useColorScheme` keeps a copy in each component and asks the browser at every render.
// A render during a change of theme then swallows the change's event, and half the screen misses it.
export const useSystemColors = create(() =>
  Appearance.getColorScheme() === 'dark' ? dark : light,
);
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemColors.setState(colorScheme === 'dark' ? dark : light, true),
);

/** Nearly every component reads the colours, and a context costs it no subscription. */
export const ColorsContext = createContext(useSystemColors.getState());

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook that gives the current theme's style sheet. The other is built if it is needed. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = new Map<Colors, T>();
  function sheetFor(colors: Colors): T {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  sheetFor(useSystemColors.getState());
  return function useStyles() {
    return sheetFor(useColors());
  };
}
