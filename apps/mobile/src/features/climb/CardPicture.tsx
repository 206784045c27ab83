import type { Card } from '@logbook/client/deck/deck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoFill } from '@/shared/photos/PhotoFill';
import { Hold } from '@/shared/problems/Hold';
import { ProblemPicture } from '@/shared/wall/ProblemPicture';
import { textOn } from '@/ui/contrast';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { radius, space } from '@/ui/theme';
import { useCramped } from './useCramped';

interface CardPictureProps {
  card: Card;
  /** Why the card is here. */
  reason: string;
}

/** A problem's photo or its part of the wall, over a drawing of its hold. It takes the spare room. */
export function CardPicture({ card, reason }: CardPictureProps): ReactNode {
  const { holdColor, secondHoldColor } = card.problem;
  const color = card.level.colorHex;
  const unsavedPhoto = card.draft?.photo;
  const cramped = useCramped();
  const ground = { backgroundColor: color };
  return (
    <View style={[styles.picture, ground]}>
      <View style={[styles.hold, cramped && styles.besideReason]}>
        <Hold
          holdColor={holdColor}
          secondColor={secondHoldColor}
          ground={color}
          width={cramped ? 40 : 120}
        />
      </View>
      {unsavedPhoto ? (
        <PhotoFill photo={unsavedPhoto} variant="full" />
      ) : (
        <ProblemPicture of={card} variant="full" />
      )}
      <View style={[styles.plate, ground]}>
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={{ color: textOn(color) }}
        >
          {reason}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', overflow: 'hidden' },
  hold: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  besideReason: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: space.sm },
  plate: {
    margin: space.xs + 2,
    paddingHorizontal: 10,
    paddingVertical: space.xs + 2,
    borderRadius: radius.md,
  },
});
