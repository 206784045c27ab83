import type { Point } from '@logbook/core/wall/pins';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textOn } from '@/ui/contrast';
import { Text } from '@/ui/Text';

interface PinMarkProps {
  /** Its centre, within its parent. */
  at: Point;
  color: string;
  /** The colour of its holds, which is drawn as a ring inside its edge. */
  holdColor?: string;
  size: number;
  icon?: LucideIcon;
  count?: number;
  /** It isn't saved yet. */
  dashed?: boolean;
  ringed?: boolean;
}

/** A pin as it is drawn. It lies on a photo, so its edges are the same in both themes. */
export function PinMark({
  at,
  color,
  holdColor,
  size,
  icon: Icon,
  count = 0,
  dashed,
  ringed,
}: PinMarkProps): ReactNode {
  const ink = textOn(color);
  const box = { left: at.x - size / 2, top: at.y - size / 2, width: size, height: size };
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        box,
        { backgroundColor: color },
        dashed && styles.dashed,
        ringed && styles.ringed,
      ]}
    >
      {holdColor !== undefined && <View style={[styles.holds, { borderColor: holdColor }]} />}
      {Icon && <Icon size={size / 2} strokeWidth={3} color={ink} />}
      {!Icon && count > 0 && (
        <Text variant="caption" maxFontSizeMultiplier={1} style={[styles.count, { color: ink }]}>
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: '#FFFFFF',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.55)',
    pointerEvents: 'none',
  },
  holds: { position: 'absolute', inset: 0, borderRadius: '50%', borderWidth: 4 },
  dashed: { borderStyle: 'dashed', opacity: 0.85 },
  ringed: { boxShadow: '0 0 0 3px #000000, 0 0 0 6px #FFFFFF' },
  count: { fontWeight: '700' },
});
