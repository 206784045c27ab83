import type { WallPhoto } from '@logbook/core/entities/entities';
import { pinFields, type PinFields, type Point, type Size } from '@logbook/core/wall/pins';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { pressPoint } from '@/platform/pressPoint';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { PhotoFill } from '../photos/PhotoFill';
import { usePhotoUri } from '../photos/usePhotoUri';
import { PinMark } from './PinMark';

/** A keyboard or a screen reader points nowhere, so each press takes the next ninth of the photo. */
function nextNinth(from: Point | null | undefined): Point {
  const third = (share: number): number => Math.min(2, Math.floor(3 * share));
  const cell = from ? (3 * third(from.y) + third(from.x) + 1) % 9 : 4;
  return { x: ((cell % 3) + 0.5) / 3, y: (Math.floor(cell / 3) + 0.5) / 3 };
}

interface PinBoardProps {
  photo: WallPhoto;
  maxHeight: number;
  /** The accessible name of the photo, which is a button. */
  label: string;
  /** Where the pin that a tap moves is now. */
  pin?: Point | null;
  /** Draws that pin, as one that isn't saved yet. */
  pinColor?: string;
  onPlace: (pin: PinFields) => void;
  /** Draws the other pins, given the size of the photo on screen. */
  children?: (size: Size) => ReactNode;
}

/** A wall's whole photo, as large as fits. A tap on a free spot places a pin. */
export function PinBoard({
  photo,
  maxHeight,
  label,
  pin,
  pinColor,
  onPlace,
  children,
}: PinBoardProps): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const { absent } = usePhotoUri(photo.id, 'full');
  const scale = Math.min(room / photo.width, maxHeight / photo.height);
  const size = { width: scale * photo.width, height: scale * photo.height };

  const place = (event: GestureResponderEvent): void => {
    const point = pressPoint(event);
    const spot = point ? { x: point.x / size.width, y: point.y / size.height } : nextNinth(pin);
    onPlace(pinFields({ photo, ...spot }));
  };
  return (
    <View
      testID="pin-board"
      style={styles.board}
      // A screen that is out of sight measures zero.
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      {scale > 0 && (
        <View style={size}>
          {absent && (
            <Text variant="caption" tone="muted" style={styles.absent}>
              The photo hasn’t reached this device yet.
            </Text>
          )}
          <PhotoFill photo={photo.id} variant={absent ? 'thumbnail' : 'full'} />
          <Pressable
            testID="wall-photo"
            role="button"
            aria-label={label}
            onPress={place}
            style={styles.spots}
          />
          {children?.(size)}
          {pin && pinColor !== undefined && (
            <PinMark
              dashed
              at={{ x: pin.x * size.width, y: pin.y * size.height }}
              color={pinColor}
              size={40}
              icon={Plus}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  board: { alignItems: 'center', overflow: 'hidden', backgroundColor: colors.sunken },
  spots: { position: 'absolute', inset: 0, outlineOffset: -3 },
  absent: { padding: space.md, textAlign: 'center' },
}));
