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
  /** For a tab that chooses among the gyms in its own way. */
  onPressTitle?: () => void;
  /** The tab's own buttons. */
  children?: ReactNode;
}

/** The top of every tab. */
export function GymHeader({ title, detail, onPressTitle, children }: GymHeaderProps): ReactNode {
  const colors = useColors();
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View style={styles.header}>
        <View style={styles.row}>
          <View role="heading" aria-level={1} style={styles.title}>
            <Touchable
              aria-label={`${title}, change gym`}
              onPress={onPressTitle ?? (() => router.navigate('/gyms'))}
              style={styles.gym}
            >
              <Text variant="title" numberOfLines={1} style={styles.name}>
                {title}
              </Text>
              <ChevronDown aria-hidden size={18} color={colors.ink} />
            </Touchable>
          </View>
          <SyncBadge />
          {children}
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: space.xs + 2,
    paddingBottom: 1,
    paddingLeft: space.lg,
    paddingRight: space.xs + 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, alignItems: 'flex-start' },
  gym: {
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
  // It tucks under the buttons, and must not take their taps.
  detail: { marginTop: -3, pointerEvents: 'none' },
});
