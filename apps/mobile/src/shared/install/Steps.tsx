import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { radius, space, themedStyles, typeScale } from '@/ui/theme';

/** Numbers its children. */
export function Steps({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const size = typeScale.body.lineHeight * useTextScale();
  return (
    <View role="list" style={styles.steps}>
      {Children.toArray(children).map((step, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <View aria-hidden style={[styles.number, { width: size, height: size }]}>
            <Text variant="tiny">{index + 1}</Text>
          </View>
          <View style={styles.content}>{step}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  steps: { gap: space.md },
  step: { flexDirection: 'row', gap: space.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: space.sm },
}));
