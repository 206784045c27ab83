import type { PhotoFiles, PhotoVariant } from '@logbook/core/photos/photoFiles';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { jpegUri, usePhotoUri } from './usePhotoUri';

/** A stored photo's id, or the files of one that isn't saved yet. */
export type AnyPhoto = string | PhotoFiles;

function Picture({ uri, variant }: { uri: string; variant: PhotoVariant }): ReactNode {
  return (
    <View aria-hidden testID={`photo-${variant}`} style={styles.layer}>
      {/* The disk cache would keep a copy that outlives the photo. */}
      <Image
        source={{ uri }}
        cachePolicy="memory"
        contentFit="cover"
        accessibilityLabel=""
        style={styles.image}
      />
    </View>
  );
}

function StoredPicture({ id, variant }: { id: string; variant: PhotoVariant }): ReactNode {
  const { uri } = usePhotoUri(id, variant);
  return uri !== undefined && <Picture key={id} uri={uri} variant={variant} />;
}

/** Covers its parent with a photo. Until the file is there, what lies under it shows. */
export function PhotoFill({
  photo,
  variant,
}: {
  photo: AnyPhoto;
  variant: PhotoVariant;
}): ReactNode {
  if (typeof photo === 'string') return <StoredPicture id={photo} variant={variant} />;
  return <Picture uri={jpegUri(photo[variant])} variant={variant} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  image: { flex: 1 },
});
