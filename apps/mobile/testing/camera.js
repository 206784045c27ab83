import { Directory, File, Paths } from 'expo-file-system';

const FOLDERS = ['ImagePicker', 'ImageManipulator'];

async function cacheFile(folder, name) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true });
  await file.write(Uint8Array.of(1));
  return file.uri;
}

/** Leaves a picture in the app's cache, as the camera does, and gives the picker's answer. */
export async function takePicture() {
  const uri = await cacheFile('ImagePicker', 'original.jpeg');
  return { canceled: false, assets: [{ uri, width: 4000, height: 3000 }] };
}

export const cachedPictures = () =>
  FOLDERS.map((name) => new Directory(Paths.cache, name)).flatMap((folder) =>
    folder.exists ? folder.list() : [],
  );

export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(takePicture),
  launchImageLibraryAsync: jest.fn(takePicture),
  getPendingResultAsync: jest.fn(async () => null),
};

/** The start of a JPEG of 400 by 300 pixels. */
const HEADER = 'ffd8ffc0001108012c0190';

/** Each JPEG has as many bytes as its longer side may have pixels. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (_, { maxWidth }) => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async () => ({
          uri: await cacheFile('ImageManipulator', `${maxWidth}.jpg`),
          base64: Buffer.alloc(maxWidth, HEADER, 'hex').toString('base64'),
        }),
      }),
    }),
  },
};
