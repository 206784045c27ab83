import { useWindowDimensions } from 'react-native';
import { typeScale } from '../theme';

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
  return spots.map((spot, index) => {
    const around = spots.slice(Math.max(0, index - reach), index + reach + 1);
    return { ...spot, y: around.reduce((sum, { y }) => sum + y, 0) / around.length };
  });
}

export interface LabelMetrics {
  lineHeight: number;
  /** Room for a day such as "28 Dec". */
  dateWidth: number;
  /** Room for the longest of the labels. It is an estimate: a label that needs more is cut. */
  widthOf: (labels: string[]) => number;
}

/** The size of axis labels at the system's text size. */
export function useLabelMetrics(): LabelMetrics {
  const scale = Math.min(2, useWindowDimensions().fontScale);
  const { fontSize, lineHeight } = typeScale.tiny;
  const ems = (label: string): number =>
    Array.from(label).reduce(
      (sum, glyph) => sum + (/[MWmw%\u1100-\u{10ffff}]/u.test(glyph) ? 1.05 : 0.62),
      0.3,
    );
  return {
    lineHeight: lineHeight * scale,
    dateWidth: 4 * fontSize * scale,
    widthOf: (labels) => Math.ceil(Math.max(0, ...labels.map(ems)) * fontSize * scale),
  };
}
