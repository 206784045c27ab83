import type { SystemLayout } from '@logbook/client/grading/systems';
import { distinct } from '@logbook/core/collections';
import type { Gym } from '@logbook/core/entities/entities';
import { isSharedPreset, preset, presetNames } from '@logbook/core/grades/presets';
import type { SwatchName } from '@logbook/core/grades/swatches';
import type { LevelInput } from '@logbook/core/grades/systemInput';
import { findNamed } from '@logbook/core/text/uniqueNames';

export interface SystemChoice {
  /** A stored system's id or a preset's name, as `saveGym` takes them. */
  value: string;
  name: string;
  levels: LevelInput[];
  /** The gyms that use it. */
  gyms: Gym[];
}

/** The presets, then the climber's own systems. A shared preset gives way to its stored system. */
export function systemChoices(systems: SystemLayout[], colors: SwatchName[]): SystemChoice[] {
  const stored = systems.map(({ system: { id, name }, levels, gyms }): SystemChoice => {
    return { value: id, name, levels, gyms };
  });
  const presets = presetNames.map((value): SystemChoice => {
    const namesake = findNamed(stored, value);
    if (namesake && isSharedPreset(value)) return namesake;
    const name = namesake ? `Other ${value.toLowerCase()}` : value;
    return { value, name, levels: preset(value, colors).levels, gyms: [] };
  });
  return distinct([...presets, ...stored]);
}

/** A shared preset's name stands for the stored system of that name, once there is one. */
export function findChoice(choices: SystemChoice[], value: string): SystemChoice | undefined {
  return choices.find((choice) => choice.value === value) ?? findNamed(choices, value);
}
