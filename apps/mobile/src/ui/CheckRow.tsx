import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spaceKey } from '@/platform/spaceKey';
import { ListRow, type ListRowProps } from './ListRow';
import { themedStyles, useColors } from './theme';

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'leading' | 'testID'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ checked, onChange, ...props }: CheckRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const toggle = (): void => onChange(!checked);
  return (
    <ListRow
      {...props}
      {...spaceKey(toggle)}
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      trailing={
        <View style={[styles.box, checked && styles.checked]}>
          {checked && <Check aria-hidden size={16} strokeWidth={3} color={colors.onInk} />}
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
