import type { PhotoPurpose } from '@logbook/client/photos/pendingPhoto';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { ValidationError } from '@logbook/core/validation';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { CameraRefused, type PhotoSource } from '@/platform/pickPhoto';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { usePickPhoto } from './usePickPhoto';

interface PhotoSheetProps {
  title?: string;
  hasPhoto: boolean;
  /** Says where the photo goes if Android kills the app behind the camera. */
  purpose: () => PhotoPurpose;
  /** Null removes the photo. */
  onChange: (files: PhotoFiles | null) => void;
  onClose: () => void;
  /** More buttons. */
  children?: ReactNode;
}

const UNUSABLE: Record<PhotoSource, string> = {
  camera: 'The camera didn’t give a picture. Try again, or choose a photo instead.',
  library: 'That file isn’t a picture that the app can read. Choose another.',
};

/** Take, choose or remove a photo. It stays open meanwhile: iOS can't present from a closing modal. */
export function PhotoSheet({
  hasPhoto,
  purpose,
  title = hasPhoto ? 'Replace the photo' : 'Add a photo',
  onChange,
  onClose,
  children,
}: PhotoSheetProps): ReactNode {
  const pickPhoto = usePickPhoto(purpose);
  const [busyWith, setBusyWith] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<ValidationError | null>(null);
  const closed = useRef(false);

  const close = (): void => {
    closed.current = true;
    onClose();
  };
  const finish = (files: PhotoFiles | null): void => {
    // A picture that was still being shrunk when the sheet closed is no longer wanted.
    if (closed.current) return;
    close();
    onChange(files);
  };
  const pick = (source: PhotoSource): void => {
    if (busyWith) return;
    setBusyWith(source);
    setFailure(null);
    void pickPhoto(source)
      .then(
        (files) => files && finish(files),
        (error: unknown) =>
          setFailure(
            error instanceof ValidationError ? error : new ValidationError(UNUSABLE[source]),
          ),
      )
      .finally(() => setBusyWith(null));
  };
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Remove the photo?',
      message: 'The problem and its attempts stay.',
      action: 'Remove',
      danger: true,
    });
    if (agreed) finish(null);
  };

  return (
    <Sheet title={title} onClose={close}>
      <Text tone={failure ? 'danger' : 'muted'} role={failure ? 'alert' : undefined}>
        {failure?.message ?? 'Only you can see it, and its location is not kept.'}
      </Text>
      <View style={styles.buttons}>
        {failure instanceof CameraRefused && (
          <Button large label="Open system settings" onPress={() => void Linking.openSettings()} />
        )}
        <Button
          large
          kind="primary"
          icon={Camera}
          label="Take a photo"
          busy={busyWith === 'camera'}
          onPress={() => pick('camera')}
        />
        <Button
          large
          icon={Images}
          label="Choose a photo"
          busy={busyWith === 'library'}
          onPress={() => pick('library')}
        />
        {hasPhoto && (
          <Button
            large
            kind="danger"
            icon={Trash}
            label="Remove photo"
            onPress={() => void remove()}
          />
        )}
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
