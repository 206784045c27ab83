import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useShortWindow } from '../shortWindow';
import { Text } from '../Text';
import { TARGET, radius, shadow, space, themedStyles } from '../theme';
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
  const oneLine = useShortWindow();
  return (
    <View
      role="region"
      aria-label="Selected point"
      style={[styles.dock, oneLine && styles.oneLine]}
    >
      <View accessible aria-live="polite" style={oneLine ? styles.fill : styles.words}>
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
      <View style={[styles.buttons, oneLine && styles.fill]}>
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
      <IconButton icon={X} label="Hide point" onPress={onClose} style={!oneLine && styles.corner} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    ...shadow,
    paddingLeft: space.lg,
    paddingRight: space.xs + 1,
    paddingVertical: space.sm,
    gap: space.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  oneLine: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  words: { paddingTop: space.xs, paddingRight: TARGET },
  corner: { position: 'absolute', top: space.xs, right: space.xs + 1 },
  buttons: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  action: { flex: 1, marginRight: space.sm },
}));
