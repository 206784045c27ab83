import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { Directory, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { Image, Platform } from 'react-native';
import { shrinkPicture, type Picture } from './pickPhoto';

/** Finds the photo that was being taken when the system ended the app. */
interface LostPhoto {
  /** To be called before the camera opens, so that no older picture is taken for this one. */
  forgetEarlier(): void;
  find(): Promise<PhotoFiles | null>;
}

/** Where expo-image-picker has the camera write its picture. */
const cameraFolder = (): Directory => new Directory(Paths.cache, 'ImagePicker');

/** The library keeps its result only if Android closed the activity, and not if it killed the process. */
async function findPicture(): Promise<Picture | undefined> {
  const result = await getPendingResultAsync();
  if (result && 'assets' in result) return result.assets?.[0];
  const folder = cameraFolder();
  // The file is made before the camera opens, and stays empty if the climber backs out.
  const uri = folder.exists ? folder.list().find(({ size }) => size)?.uri : undefined;
  return uri === undefined ? undefined : { uri, ...(await Image.getSize(uri)) };
}

const onAndroid: LostPhoto = {
  forgetEarlier() {
    const folder = cameraFolder();
    if (folder.exists) folder.delete();
  },
  async find() {
    const picture = await findPicture();
    return picture ? shrinkPicture(picture) : null;
  },
};

/** Null on iOS, whose camera runs inside the app. */
export const lostPhoto = Platform.OS === 'android' ? onAndroid : null;
