export interface Spot {
  x: number;
  y: number;
}

/** The index of the spot closest to a touch. */
export function nearest(spots: Spot[], touch: Spot, verticalWeight: number): number {
  const distances = spots.map(({ x, y }) =>
    Math.hypot(x - touch.x, (y - touch.y) * verticalWeight),
  );
  return distances.indexOf(distances.reduce((least, distance) => Math.min(least, distance)));
}

/** At most `limit` evenly spaced items, the first among them. */
export function thinned<T>(items: T[], limit: number): T[] {
  const step = Math.ceil(items.length / Math.max(1, Math.floor(limit)));
  return items.filter((_, index) => index % step === 0);
}

/** Each spot's height, averaged with that of up to `reach` spots on either side. */
export function smoothed<S extends Spot>(spots: S[], reach: number): S[] {
  const sums = [0];
  for (const [index, { y }] of spots.entries()) sums.push((sums[index] ?? 0) + y);
  return spots.map((spot, index) => {
    const [from, to] = [Math.max(0, index - reach), Math.min(spots.length, index + reach + 1)];
    return { ...spot, y: ((sums[to] ?? 0) - (sums[from] ?? 0)) / (to - from) };
  });
}

export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Path data that repeats a stroke from each spot, so that any number of marks are one node. */
export function stamped(spots: Spot[], stroke: string): string {
  return spots.map(({ x, y }) => `M${tenths(x)} ${tenths(y)}${stroke}`).join('');
}

export interface Box extends Spot {
  width: number;
  height: number;
}

/** Path data for boxes with rounded corners. */
export function outlines(boxes: Box[], corner: number): string {
  return boxes
    .map(({ x, y, width, height }) => {
      const r = Math.min(corner, width / 2);
      const [across, down] = [width - 2 * r, height - 2 * r];
      const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
      return `M${x + r} ${y}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`;
    })
    .join('');
}
