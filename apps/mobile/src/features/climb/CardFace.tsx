import type { PlacedProblem } from '@logbook/core/problems/history';
import { dotted, holdsName } from '@logbook/core/problems/naming';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoFill, type AnyPhoto } from '@/shared/photos/PhotoFill';
import { Hold } from '@/shared/problems/Hold';
import { edgeOf, textOn } from '@/ui/contrast';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { TARGET, radius, space, useColors } from '@/ui/theme';

interface CardFaceProps {
  of: PlacedProblem;
  /** Why the card is here. */
  reason: string;
  photo?: AnyPhoto | null;
  /** Shown while there is neither a hold colour nor a label. */
  hint?: string;
  onMenu?: () => void;
}

/** The coloured part of the card. Its words sit on plates of the grade's colour, over any photo. */
export function CardFace({
  of: { problem, level, area },
  reason,
  photo,
  hint,
  onMenu,
}: CardFaceProps): ReactNode {
  const [room, setRoom] = useState(0);
  const ground = { backgroundColor: level.colorHex };
  const borderColor = edgeOf(level.colorHex, useColors());
  const ink = { color: textOn(level.colorHex) };
  const detail = dotted(holdsName(problem.holdColor), problem.label) || hint;
  return (
    <View style={[styles.face, ground, { borderColor }]}>
      {photo ? <PhotoFill photo={photo} variant="full" /> : null}
      <View style={styles.top}>
        <View style={[styles.plate, styles.reason, ground]}>
          <Text
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={ink}
          >
            {reason}
          </Text>
        </View>
        {onMenu && (
          <IconButton
            icon={Ellipsis}
            label="More"
            color={ink.color}
            onPress={onMenu}
            style={[styles.menu, ground]}
          />
        )}
      </View>
      <View
        style={styles.middle}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        {!photo && room > 50 && (
          <Hold
            holdColor={problem.holdColor}
            ground={level.colorHex}
            width={Math.min(room, Math.max(140, room / 2.5))}
          />
        )}
      </View>
      <View style={[styles.plate, styles.names, ground]}>
        <Text
          variant="display"
          role="heading"
          aria-level={2}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={ink}
        >
          {dotted(level.label, area?.name)}
        </Text>
        {detail !== undefined && (
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={ink}
          >
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.xs + 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  top: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  plate: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.sm },
  reason: { flexShrink: 1 },
  menu: { borderRadius: radius.pill },
  middle: {
    flexGrow: 1,
    height: 0,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { alignSelf: 'flex-start', maxWidth: '100%' },
});
