import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from './Text';
import { useLargeText } from './textScale';
import { radius, space, themedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string | null;
  tone?: TextProps['tone'];
  leading?: ReactNode;
  /** Shown at the end, as part of the row. */
  trailing?: ReactNode;
  /** A button of its own beside the row. */
  action?: ReactNode;
  chevron?: boolean;
}

/** A row with a rule under it. It is a button when it has `onPress`. */
export function ListRow({
  title,
  detail,
  tone,
  leading,
  trailing,
  action,
  chevron,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const large = useLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="heading" tone={tone} numberOfLines={large ? 6 : 3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron && <ChevronRight aria-hidden size={18} color={colors.muted} />}
    </>
  );
  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable {...props} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} style={styles.content}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  content: {
    flex: 1,
    minHeight: 56,
    paddingVertical: space.md,
    // Room for the keyboard's focus ring.
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  action: { maxWidth: '50%', marginLeft: space.sm },
  words: { flex: 1 },
}));
