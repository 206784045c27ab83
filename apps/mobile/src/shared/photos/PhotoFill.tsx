import type { PhotoFiles, PhotoVariant } from '@logbook/core/photos/photoFiles';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { jpegUri, usePhotoUri } from './usePhotoUri';

/** A stored photo's id, or the files of one that isn't saved yet. */
export type AnyPhoto = string | PhotoFiles;

interface PictureProps extends Pick<ImageProps, 'onLoad'> {
  variant: PhotoVariant;
}

function Picture({ uri, variant, onLoad }: PictureProps & { uri: string }): ReactNode {
  return (
    <View aria-hidden testID={`photo-${variant}`} style={styles.layer}>
      {/* The disk cache would keep a copy that outlives the photo. */}
      <Image
        source={{ uri }}
        cachePolicy="memory"
        contentFit="cover"
        accessibilityLabel=""
        onLoad={onLoad}
        style={styles.image}
      />
    </View>
  );
}

function StoredPicture({ id, ...props }: PictureProps & { id: string }): ReactNode {
  const { uri } = usePhotoUri(id, props.variant);
  return uri !== undefined && <Picture key={id} {...props} uri={uri} />;
}

/** Covers its parent with a photo. Until the file is there, what lies under it shows. */
export function PhotoFill({ photo, ...props }: PictureProps & { photo: AnyPhoto }): ReactNode {
  if (typeof photo === 'string') return <StoredPicture {...props} id={photo} />;
  return <Picture {...props} uri={jpegUri(photo[props.variant])} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  image: { flex: 1 },
});
