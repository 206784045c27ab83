import { encodePhoto, type Encoding, type PhotoFiles } from '@logbook/core/photos/photoFiles';
import { ValidationError } from '@logbook/core/validation';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { discardTemporary } from './discardTemporary';
import { addWhiteGround } from './whiteGround';

export type PhotoSource = 'camera' | 'library';

export class CameraRefused extends ValidationError {
  constructor() {
    super('The app isn’t allowed to use the camera. Allow it, or choose a photo instead.');
  }
}

/** iOS answers while its picker is still sliding away, and a sheet closed under that stays stuck. */
const PICKER_EXIT_MS = Platform.OS === 'ios' ? 700 : 0;

export type Picture = Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>;

/** The result is drawn from pixels alone, so it is upright and has none of the file's metadata. */
async function redraw(
  { uri, width, height }: Picture,
  { longestSide, quality }: Encoding,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: longestSide,
    maxHeight: longestSide,
  });
  const scale = Math.min(1, longestSide / Math.max(width, height));
  addWhiteGround(context, { width: Math.round(scale * width), height: Math.round(scale * height) });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
    .finally(() => image.release());
  discardTemporary(saved.uri);
  return toByteArray(saved.base64 ?? '');
}

/** Makes a photo's files from the picker's copy of a picture, which it then deletes. */
export function shrinkPicture(picture: Picture): Promise<PhotoFiles> {
  return encodePhoto((encoding) => redraw(picture, encoding)).finally(() =>
    discardTemporary(picture.uri),
  );
}

/** Null if the climber backs out. The system's picker needs no permission for the library. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoFiles | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new CameraRefused();
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  const pickerGone = new Promise((resolve) => setTimeout(resolve, PICKER_EXIT_MS));
  return shrinkPicture(asset).finally(() => pickerGone);
}
