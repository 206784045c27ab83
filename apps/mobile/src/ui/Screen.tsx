import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FormScroll } from '@/platform/FormScroll';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';
import { TARGET, column, space, themedStyles } from './theme';

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  back?: boolean;
  /** For a screen that isn't a route of its own. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off for a screen that brings its own list; it then has no side margins either. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A screen above the tabs: header, scrolling content and a footer, clear of bars and keyboard. */
export function Screen({
  title,
  back = true,
  onBack = goBack,
  actions,
  footer,
  scroll = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {title !== undefined && (
          <View style={[styles.header, !back && styles.headerWithoutBack]}>
            {back && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
            <Text
              variant="title"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {scroll ? (
          <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** A tab's screen. The tab bar below it keeps clear of the home bar. */
export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.page}>
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { ...column, flex: 1 },
  fill: { flex: 1 },
  header: {
    minHeight: TARGET + space.lg,
    paddingHorizontal: space.xs + 2,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  headerWithoutBack: { paddingLeft: space.lg },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, gap: space.xl },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
}));
