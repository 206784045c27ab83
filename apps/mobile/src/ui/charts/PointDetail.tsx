import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { radius, shadow, space, themedStyles } from '../theme';
import type { Description } from './ChartTable';

/** Where a point leads. */
export interface PointAction {
  label: string;
  onPress: () => void;
}

export type PointView = Description & { action: PointAction | null };

interface PointDetailProps {
  point: PointView;
  index: number;
  count: number;
  onSelect: (index: number) => void;
  onClose: () => void;
}

/** The selected point's value. Its arrows reach the neighbours that a thumb can't tell apart. */
export function PointDetail({
  point: { name, value, detail, action },
  index,
  count,
  onSelect,
  onClose,
}: PointDetailProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label="Selected point" style={styles.dock}>
      <View style={styles.top}>
        <View accessible aria-live="polite" style={styles.words}>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {value}
          </Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
        <IconButton icon={X} label="Hide point" onPress={onClose} />
      </View>
      <View style={styles.buttons}>
        {action && <Button {...action} style={styles.action} />}
        <IconButton
          icon={ChevronLeft}
          label="Previous point"
          disabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next point"
          disabled={index === count - 1}
          onPress={() => onSelect(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    ...shadow,
    paddingLeft: space.lg,
    paddingRight: space.xs + 1,
    paddingBottom: space.sm,
    gap: space.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  top: { flexDirection: 'row', paddingTop: space.xs },
  words: { flex: 1, paddingTop: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  action: { flex: 1, marginRight: space.sm },
}));
