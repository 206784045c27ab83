import { nameKey } from '../text/names';

export const swatches = {
  Yellow: '#F2C230',
  Orange: '#F59A4A',
  Red: '#D23F38',
  Pink: '#EC7FB0',
  Purple: '#7A4FC2',
  Blue: '#2F6FD6',
  Green: '#3E9B5F',
  Black: '#222225',
  White: '#FFFFFF',
  Teal: '#1FA6A0',
  Lime: '#A8CF45',
  Brown: '#8A5A3C',
  Grey: '#8C8C90',
} as const;

export type SwatchName = keyof typeof swatches;
export const swatchNames = Object.keys(swatches) as SwatchName[];

const hexByName = new Map<string, string>([
  ...swatchNames.map((name) => [nameKey(name), swatches[name]] as const),
  ['gray', swatches.Grey],
]);

/** The colour that a name such as "blue" stands for, if it is one of the swatches. */
export function swatchHex(name: string | null): string | undefined {
  return name === null ? undefined : hexByName.get(nameKey(name));
}

/** Whether a system grades by colour: most of its levels are named after one. */
export function isColorScale(levels: { label: string }[]): boolean {
  const named = levels.filter(({ label }) => label.split(/\s+/).some((word) => swatchHex(word)));
  return named.length > levels.length / 2;
}
