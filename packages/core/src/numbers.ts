export function sumOf<T>(items: readonly T[], valueOf: (item: T, index: number) => number): number {
  return items.reduce((sum, item, index) => sum + valueOf(item, index), 0);
}

export function clamp(value: number, low: number, high: number): number {
  return Math.max(low, Math.min(high, value));
}

/** Reads `y` off the line through some points, whose `x` rise. Its first and last parts run on. */
export function interpolate(points: readonly { x: number; y: number }[], x: number): number {
  const above = points.findIndex((point) => point.x > x);
  const [from, to] = points.slice(above === -1 ? -2 : Math.max(0, above - 1));
  if (!from) return x;
  const slope = to ? (to.y - from.y) / (to.x - from.x) : 1;
  return from.y + slope * (x - from.x);
}
