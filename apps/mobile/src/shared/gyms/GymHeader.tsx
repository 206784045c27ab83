import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { TARGET, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { SyncBadge } from '../account/SyncBadge';

interface GymHeaderProps {
  /** Usually the current gym's name. Tapping it opens the gyms. */
  title: string;
  detail: string;
  /** Makes the line under the title a button of its own. */
  onPressDetail?: () => void;
  /** The tab's own buttons. */
  children?: ReactNode;
}

/** The top of every tab. */
export function GymHeader({ title, detail, onPressDetail, children }: GymHeaderProps): ReactNode {
  const colors = useColors();
  const detailText = (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {detail}
    </Text>
  );
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View style={styles.header}>
        <View role="heading" aria-level={1} style={styles.titles}>
          <Touchable
            aria-label={`${title}, change gym`}
            onPress={() => router.navigate('/gyms')}
            style={styles.gym}
          >
            <Text variant="title" numberOfLines={1} style={styles.name}>
              {title}
            </Text>
            <ChevronDown aria-hidden size={18} color={colors.ink} style={styles.chevron} />
          </Touchable>
          {onPressDetail ? (
            <Touchable onPress={onPressDetail} style={styles.detail}>
              {detailText}
            </Touchable>
          ) : (
            <View style={styles.detail}>{detailText}</View>
          )}
        </View>
        <SyncBadge />
        {children}
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: 2,
    paddingLeft: space.lg,
    paddingRight: space.xs + 1,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  gym: {
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
    gap: space.xs,
  },
  chevron: { flexShrink: 0 },
  name: { flexShrink: 1 },
  detail: { maxWidth: '100%', minHeight: space.xl },
});
