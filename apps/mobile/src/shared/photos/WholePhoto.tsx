import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/ui/theme';
import { PhotoFill, type AnyPhoto } from './PhotoFill';

/** A photo in its own shape, with nothing cut off, as large as fits. */
export function WholePhoto({
  photo,
  maxHeight,
}: {
  photo: AnyPhoto;
  maxHeight: number;
}): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <View style={[styles.frame, { maxWidth: maxHeight * aspectRatio }]}>
      <View style={{ aspectRatio }}>
        <PhotoFill
          photo={photo}
          variant="full"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', overflow: 'hidden', borderRadius: radius.md },
});
