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

interface TabProps {
  tab: (typeof tabs)[number];
  routeKey: string | undefined;
  selected: boolean;
  onSelect: (routeKey: string) => void;
}

function Tab({ tab: { label, icon: Icon }, routeKey, selected, onSelect }: TabProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = selected ? 'ink' : 'muted';
  return (
    <Touchable
      immediate
      role="tab"
      aria-selected={selected}
      onPress={() => routeKey !== undefined && onSelect(routeKey)}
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
}

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab
            key={tab.name}
            tab={tab}
            routeKey={state.routes.find(({ name }) => name === tab.name)?.key}
            selected={tab.name === state.routes[state.index]?.name}
            onSelect={navigateToTab}
          />
        ))}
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
