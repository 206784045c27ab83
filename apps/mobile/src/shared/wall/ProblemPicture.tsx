import type { PhotoVariant } from '@logbook/core/photos/photoFiles';
import type { PlacedProblem } from '@logbook/core/problems/history';
import { closeUp, type Pin, type Size } from '@logbook/core/wall/pins';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoFill } from '../photos/PhotoFill';
import { usePhotoUri } from '../photos/usePhotoUri';
import { PinMark } from './PinMark';

const closeUps: Record<PhotoVariant, { zoom: number; pinSize: number }> = {
  full: { zoom: 1.5, pinSize: 32 },
  thumbnail: { zoom: 2.5, pinSize: 10 },
};

interface WallPartProps {
  pin: Pin;
  color: string;
  variant: PhotoVariant;
}

function WallPart({ pin, color, variant }: WallPartProps): ReactNode {
  const [frame, setFrame] = useState<Size | null>(null);
  const { zoom, pinSize } = closeUps[variant];
  const { uri } = usePhotoUri(pin.photo.id, variant);
  const part = frame && uri !== undefined && closeUp(pin, frame, zoom);
  return (
    <View
      testID="wall-part"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {part && (
        <View style={{ left: part.x, top: part.y, width: part.width, height: part.height }}>
          <PhotoFill photo={pin.photo.id} variant={variant} />
          <PinMark
            at={{ x: pin.x * part.width, y: pin.y * part.height }}
            color={color}
            size={pinSize}
          />
        </View>
      )}
    </View>
  );
}

export function hasPicture({ photoId, pin }: PlacedProblem): boolean {
  return Boolean(photoId ?? pin);
}

/** Covers its parent with a problem's own photo, or else with its part of the wall, if it has one. */
export function ProblemPicture({
  of: { photoId, pin, level },
  variant,
}: {
  of: PlacedProblem;
  variant: PhotoVariant;
}): ReactNode {
  if (photoId) return <PhotoFill photo={photoId} variant={variant} />;
  return pin && <WallPart pin={pin} color={level.colorHex} variant={variant} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
