import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/platform/FormScroll';
import { Layer } from '@/platform/Layer';
import { IconButton } from './IconButton';
import { SheetFailure } from './SheetFailure';
import { Text } from './Text';
import { column, radius, space, themedStyles } from './theme';

export interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** Off for a sheet that brings its own list; it is then as tall as it can be. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The look of a sheet. Screens use `Sheet`, which can also show a question above itself. */
export function SheetFrame({
  title,
  onClose,
  footer,
  scroll = true,
  children,
  above,
  nested,
}: SheetProps & { above?: ReactNode; nested?: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} nested={nested} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          {
            paddingTop: insets.top + space.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.outside]}
        />
        <View style={[styles.sheet, !scroll && styles.fill, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              numberOfLines={3}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <SheetFailure />
          {scroll ? (
            <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  // A browser focuses it as the sheet opens, which would draw a ring round the whole window.
  outside: { outlineStyle: 'solid', outlineWidth: 0 },
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    // In the dark theme the dimmed page is almost the sheet's own colour.
    boxShadow: `0 -1px 0 ${colors.line}`,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
  },
  content: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
}));
