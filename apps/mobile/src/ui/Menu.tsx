import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useIconSize } from './textScale';
import { useColors } from './theme';

interface MenuItem {
  label: string;
  icon: LucideIcon;
  danger?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** `false` leaves an item out. */
  items: (MenuItem | false)[];
  onClose: () => void;
  /** Choices above the actions, which leave the menu open. */
  children?: ReactNode;
}

/** A sheet of actions. It closes as one is picked. */
export function Menu({ title, items, onClose, children }: MenuProps): ReactNode {
  const colors = useColors();
  const iconSize = useIconSize(20);
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View>
        {items
          .filter((item) => item !== false)
          .map(({ label, icon: Icon, danger, onPress }) => (
            <ListRow
              key={label}
              title={label}
              tone={danger ? 'danger' : 'ink'}
              leading={
                <Icon aria-hidden size={iconSize} color={danger ? colors.danger : colors.ink} />
              }
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
