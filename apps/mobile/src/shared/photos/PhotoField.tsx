import type { PhotoPurpose } from '@logbook/client/photos/pendingPhoto';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { radius, space, themedStyles } from '@/ui/theme';
import { PhotoFill, type AnyPhoto } from './PhotoFill';
import { PhotoSheet } from './PhotoSheet';

interface PhotoFieldProps {
  value: AnyPhoto | null;
  purpose: () => PhotoPurpose;
  onChange: (files: PhotoFiles | null) => void;
}

/** A form's photo. Nothing is stored until the form is saved. */
export function PhotoField({ value, purpose, onChange }: PhotoFieldProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Field label="Photo">
      <View style={styles.row}>
        {value !== null && (
          <View style={styles.preview}>
            <PhotoFill photo={value} variant="thumbnail" />
          </View>
        )}
        <Button
          icon={Camera}
          label={value === null ? 'Add a photo' : 'Change photo'}
          onPress={() => setOpen(true)}
        />
      </View>
      {open && (
        <PhotoSheet
          hasPhoto={value !== null}
          purpose={purpose}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  preview: {
    width: 72,
    height: 72,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
