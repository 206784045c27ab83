import type { Outcome } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import { Swipeable } from '@/platform/Swipeable';
import { Text } from '@/ui/Text';
import { radius, shadow, space, themedStyles } from '@/ui/theme';
import { useCramped } from './useCramped';

interface SwipeCardProps {
  /** Returns whether the attempt was taken. */
  onSwipe: (outcome: Outcome) => boolean;
  children: ReactNode;
}

/** The card, with the two stamps that a drag reveals. */
export function SwipeCard({ onSwipe, children }: SwipeCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Swipeable
      style={styles.card}
      scrolls={useCramped()}
      stamps={{
        fail: { style: [styles.stamp, styles.fail], content: <Text variant="display">FAIL</Text> },
        send: { style: [styles.stamp, styles.send], content: <Text variant="display">SEND</Text> },
      }}
      onSwipe={(outcome) => onSwipe(outcome) && outcome === 'send'}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadow,
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  stamp: {
    position: 'absolute',
    top: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  fail: { right: space.xl },
  send: { left: space.xl },
}));
