import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dot } from './Dot';
import { TARGET, radius, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface SwatchProps {
  color: string;
  /** The accessible name. */
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function Swatch({ color, label, selected, onPress }: SwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} selected={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.ring, selected && styles.selected]}>
        <Dot color={color} size={28} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.pill, borderColor: 'transparent' },
  selected: { borderColor: colors.ink },
}));
