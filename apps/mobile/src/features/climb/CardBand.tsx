import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textOn } from '@/ui/contrast';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { space, useColors } from '@/ui/theme';
import { useCramped } from './useCramped';

interface CardBandProps {
  color: string;
  title: string;
  detail: string;
  note?: string | null;
  leading?: ReactNode;
  /** Buttons. */
  children: ReactNode;
}

/** The card's name, on its grade's colour. */
export function CardBand({
  color,
  title,
  detail,
  note,
  leading,
  children,
}: CardBandProps): ReactNode {
  const { line } = useColors();
  const cramped = useCramped();
  const ink = { color: textOn(color) };
  return (
    <View style={[styles.band, { backgroundColor: color, borderColor: line }]}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {leading}
        <View style={styles.words}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            numberOfLines={2}
            style={[cramped ? styles.smallTitle : styles.title, ink]}
          >
            {title}
          </Text>
          {detail !== '' && (
            <Text variant="caption" numberOfLines={1} style={ink}>
              {detail}
            </Text>
          )}
          {note && (
            <Text variant="caption" numberOfLines={2} style={ink}>
              {note}
            </Text>
          )}
        </View>
        {children}
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
  },
  words: { flex: 1, paddingVertical: space.sm },
  title: { fontSize: 20, lineHeight: 25 },
  smallTitle: { fontSize: 16, lineHeight: 19 },
});
