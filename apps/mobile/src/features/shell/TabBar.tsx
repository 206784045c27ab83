import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import History from 'lucide-react-native/icons/history';
import List from 'lucide-react-native/icons/list';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { column, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export const tabs = [
  { name: 'index', label: 'Climb', icon: Mountain },
  { name: 'problems', label: 'Problems', icon: List },
  { name: 'progress', label: 'Progress', icon: ChartNoAxesColumn },
  { name: 'history', label: 'History', icon: History },
];

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon: Icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          const tone = selected ? 'ink' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <Icon aria-hidden size={22} strokeWidth={selected ? 2.2 : 1.7} color={colors[tone]} />
              <Text
                variant="tiny"
                tone={tone}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                style={selected && styles.selected}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.background },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 54,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  selected: { fontWeight: '700' },
}));
