import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { themedStyles, useColors } from './theme';

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'leading' | 'testID'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** Only the mark. What it lies in has the role and takes the tap. */
export function CheckBox({ checked, size = 24 }: { checked: boolean; size?: number }): ReactNode {
  const styles = useStyles();
  const { onInk } = useColors();
  const shape = { width: size, height: size, borderRadius: 0.3 * size };
  return (
    <View style={[styles.box, shape, checked && styles.checked]}>
      {checked && <Check aria-hidden size={(2 * size) / 3} strokeWidth={3} color={onInk} />}
    </View>
  );
}

export function CheckRow({ checked, onChange, ...props }: CheckRowProps): ReactNode {
  const toggle = (): void => onChange(!checked);
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      trailing={<CheckBox checked={checked} />}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
