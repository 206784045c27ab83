import { NAME_MAX } from '../entities/fields';
import { swatches, type SwatchName } from './swatches';
import type { GradingSystemInput, LevelInput } from './systemInput';

function colours(names: SwatchName[]): LevelInput[] {
  return names.map((label) => ({ id: null, label, colorHex: swatches[label], unranked: false }));
}

const EASY_TO_HARD: SwatchName[] = [
  'Yellow',
  'Lime',
  'Green',
  'Teal',
  'Blue',
  'Purple',
  'Pink',
  'Orange',
  'Red',
  'Black',
];

/** A scale with no colours of its own gets bands of colour, from easy to hard. */
function scale(labels: string[]): LevelInput[] {
  return labels.map((label, index) => {
    const band = EASY_TO_HARD[Math.floor((index * EASY_TO_HARD.length) / labels.length)];
    return { id: null, label, colorHex: swatches[band ?? 'Black'], unranked: false };
  });
}

function count(from: number, to: number): number[] {
  return Array.from({ length: to - from + 1 }, (_, index) => from + index);
}

const fontLetters = count(6, 7).flatMap((number) =>
  ['A', 'B', 'C'].flatMap((letter) => [`${number}${letter}`, `${number}${letter}+`]),
);

const levelsByPreset = {
  Colours: colours(['Yellow', 'Green', 'Blue', 'Purple', 'Red', 'Black']),
  'V scale': scale(['VB', ...count(0, 12).map((number) => `V${number}`)]),
  Font: scale(['3', '4', '4+', '5', '5+', ...fontLetters, '8A', '8A+']),
  Numbers: scale(count(1, 10).map(String)),
  'Kyu/dan': scale([
    ...count(1, 10).map((number) => `${11 - number} kyu`),
    ...count(1, 4).map((number) => `${number} dan`),
  ]),
};

export type PresetName = keyof typeof levelsByPreset;
export const presetNames = Object.keys(levelsByPreset) as PresetName[];

export function isPresetName(name: string): name is PresetName {
  return presetNames.some((presetName) => presetName === name);
}

/** A scale is the same in every gym, so gyms share it. Colours and numbers are each gym's own. */
export function isSharedPreset(name: PresetName): boolean {
  return name !== 'Colours' && name !== 'Numbers';
}

/** A new grading system, ready to save or to edit first. `colors` replace the usual six. */
export function preset(name: PresetName, colors: SwatchName[] = []): GradingSystemInput {
  const levels = name === 'Colours' && colors.length > 0 ? colours(colors) : levelsByPreset[name];
  return { name, levels: levels.map((level) => ({ ...level })) };
}

/** Names a system that is made for one gym, such as "Colours at Harbour". */
export function ownSystemName(gymName: string, origin: string): string {
  const kind = isPresetName(origin) && !isSharedPreset(origin) ? origin : 'Grades';
  const name = `${kind} at ${gymName.trim() || 'my gym'}`;
  return Array.from(name).slice(0, NAME_MAX).join('').trimEnd();
}
