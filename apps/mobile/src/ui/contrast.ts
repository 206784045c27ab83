import type { Colors } from './theme';

function luminance(hex: string): number {
  const channel = (offset: number): number => {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** The WCAG contrast ratio of two six-digit hex colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** White or black. One of the two reaches 4.5 on every colour. */
export function textOn(hex: string): string {
  return contrast(hex, '#FFFFFF') >= 4.5 ? '#FFFFFF' : '#000000';
}

/** The edge for a patch of colour: itself, or an outline if it would vanish into its ground. */
export function edgeOf(hex: string, colors: Colors, ground?: string): string {
  const grounds = ground === undefined ? [colors.background, colors.surface] : [ground];
  return grounds.some((each) => contrast(hex, each) < 1.35) ? colors.outline : hex;
}
