import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIconSize } from './textScale';
import { TARGET, radius, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: string;
}

export function IconButton({
  icon: Icon,
  label,
  color,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const size = useIconSize(22);
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon aria-hidden size={Math.min(size, 28)} color={color ?? colors.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
