import { createContext, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from './theme';

/** A chip in a grid wraps a long label, which a chip in a row cuts short. */
export const InChipGrid = createContext(false);

interface ChipRowProps extends Pick<ComponentProps<typeof ScrollView>, 'ref' | 'children'> {
  gap?: number;
}

/** One line of chips that scrolls sideways. It brings its own side margins. */
export function ChipRow({ ref, children, gap = space.sm }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto more lines, for forms. */
export function ChipGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      <InChipGrid value>{children}</InChipGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: space.lg, alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
