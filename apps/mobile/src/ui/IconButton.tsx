import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET, useColors } from './theme';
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
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon aria-hidden size={22} color={color ?? colors.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
