import type { Size } from '@logbook/core/wall/pins';
import type { ImageManipulatorContext } from 'expo-image-manipulator';

/** The library can lay a picture on a colour only in a browser. */
export function addWhiteGround(_context: ImageManipulatorContext, _size: Size): void {}
