import { PIN_SCALE, type Problem, type WallPhoto } from '../entities/entities';
import { clamp } from '../numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A place on a wall's photo, from 0 to 1 across it and down it. */
export interface Pin extends Point {
  photo: WallPhoto;
}

export type PinFields = Pick<Problem, 'wallPhotoId' | 'pinX' | 'pinY'>;

export const NO_PIN: PinFields = { wallPhotoId: null, pinX: null, pinY: null };

/** A problem's pin, if it is on this photo and the photo is of the problem's area. */
export function pinOn(
  photo: WallPhoto | null | undefined,
  { areaId, wallPhotoId, pinX = null, pinY = null }: Partial<PinFields & Pick<Problem, 'areaId'>>,
): Pin | null {
  if (!photo || photo.id !== wallPhotoId || photo.areaId !== areaId) return null;
  return pinX === null || pinY === null
    ? null
    : { photo, x: pinX / PIN_SCALE, y: pinY / PIN_SCALE };
}

/** A pin as it is stored. One beyond the photo lands on its edge. */
export function pinFields({ photo, x, y }: Pin): PinFields {
  const stored = (share: number): number => Math.round(clamp(share, 0, 1) * PIN_SCALE);
  return { wallPhotoId: photo.id, pinX: stored(x), pinY: stored(y) };
}

const DIRECTIONS = Array.from({ length: 16 }, (_, index) => (index * Math.PI) / 8);

/**
 * Where to draw square targets of one side so that none overlaps another or leaves the frame. Each
 * takes the free place nearest to its point, or stays on its point if the frame is full.
 */
export function spreadOut(points: Point[], frame: Size, side: number): Point[] {
  const placed: Point[] = [];
  const inFrame = (x: number, y: number): Point => ({
    x: clamp(x, side / 2, frame.width - side / 2),
    y: clamp(y, side / 2, frame.height - side / 2),
  });
  const isFree = ({ x, y }: Point): boolean =>
    placed.every((other) => Math.abs(other.x - x) >= side || Math.abs(other.y - y) >= side);
  const nearestFree = ({ x, y }: Point): Point => {
    for (let reach = 0; reach < frame.width + frame.height; reach += side / 8) {
      const free = DIRECTIONS.map((angle) =>
        inFrame(x + reach * Math.cos(angle), y + reach * Math.sin(angle)),
      ).find(isFree);
      if (free) return free;
    }
    return inFrame(x, y);
  };
  for (const point of points) placed.push(nearestFree(point));
  return placed;
}

/** Where an enlarged photo lies so that it covers a frame, with its pin as central as it can be. */
export function closeUp({ photo, x, y }: Pin, frame: Size, zoom: number): Point & Size {
  const scale = zoom * Math.max(frame.width / photo.width, frame.height / photo.height);
  const [width, height] = [scale * photo.width, scale * photo.height];
  return {
    x: clamp(frame.width / 2 - x * width, frame.width - width, 0),
    y: clamp(frame.height / 2 - y * height, frame.height - height, 0),
    width,
    height,
  };
}
