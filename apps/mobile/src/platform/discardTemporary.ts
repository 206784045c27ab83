import { File } from 'expo-file-system';

/** Deletes a copy that the image picker or manipulator made in the app's cache. */
export function discardTemporary(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
