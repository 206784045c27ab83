import type { Size } from '@logbook/core/wall/pins';
import type { ImageManipulatorContext } from 'expo-image-manipulator';

/** A JPEG has no transparency, and a browser would make those parts black. */
export function addWhiteGround(context: ImageManipulatorContext, size: Size): void {
  context.extent({ ...size, backgroundColor: '#FFFFFF' });
}
