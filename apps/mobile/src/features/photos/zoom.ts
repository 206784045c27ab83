import type { Size } from '@logbook/core/wall/pins';

/** A scale, and how far the picture's centre is from the frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Scales by a factor, keeping what is under a point of the frame where it is. */
export function zoomedAt(zoom: Zoom, factor: number, x: number, y: number, frame: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale;
  const [fromCentreX, fromCentreY] = [x - frame.width / 2, y - frame.height / 2];
  return {
    scale,
    x: fromCentreX - (fromCentreX - zoom.x) * growth,
    y: fromCentreY - (fromCentreY - zoom.y) * growth,
  };
}

/** Stops the picture's edges from being dragged into the frame. */
export function keptInFrame({ scale, x, y }: Zoom, picture: Size, frame: Size): Zoom {
  'worklet';
  const shown = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  const slackX = Math.max(0, (picture.width * shown - frame.width) / 2);
  const slackY = Math.max(0, (picture.height * shown - frame.height) / 2);
  return {
    scale,
    x: Math.min(slackX, Math.max(-slackX, x)),
    y: Math.min(slackY, Math.max(-slackY, y)),
  };
}
