import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';
import type { Description } from './ChartTable';

interface PointDetailProps {
  description: Description;
  index: number;
  count: number;
  onSelect: (index: number) => void;
  children: ReactNode;
}

/** The selected point's value. Its arrows reach the neighbours that a thumb can't tell apart. */
export function PointDetail({
  description,
  index,
  count,
  onSelect,
  children,
}: PointDetailProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.well}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous point"
          disabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <View accessible aria-live="polite" style={styles.words}>
          <Text variant="caption" tone="muted" style={styles.centred}>
            {description.name}
          </Text>
          <Text variant="heading" style={styles.centred}>
            {description.value}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next point"
          disabled={index === count - 1}
          onPress={() => onSelect(index + 1)}
        />
      </View>
      <Text variant="caption" tone="muted" style={[styles.centred, styles.detail]}>
        {description.detail}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: {
    paddingVertical: space.sm,
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  // The arrows stay under the thumb when the words between them wrap.
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-start' },
  detail: { paddingHorizontal: space.sm, marginBottom: space.sm },
  words: { flex: 1, paddingTop: 2 },
  centred: { textAlign: 'center' },
}));
