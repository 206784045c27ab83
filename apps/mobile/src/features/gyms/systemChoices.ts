import type { SystemLayout } from '@logbook/client/grading/systems';
import { preset, presetNames } from '@logbook/core/grades/presets';
import type { LevelInput } from '@logbook/core/grades/systemInput';
import { findNamed } from '@logbook/core/text/uniqueNames';
import type { Href } from 'expo-router';

export interface SystemChoice {
  /** A stored system's id or a preset's name, as `saveGym` takes them. */
  value: string;
  name: string;
  levels: LevelInput[];
  editor: Href;
}

/** The climber's own systems, then the presets that none of them is named after. */
export function systemChoices(systems: SystemLayout[]): SystemChoice[] {
  const stored = systems.map(({ system: { id, name }, levels }): SystemChoice => {
    return { value: id, name, levels, editor: `/grading/${id}` };
  });
  const presets = presetNames
    .filter((name) => !findNamed(stored, name))
    .map((name): SystemChoice => {
      const editor: Href = { pathname: '/grading/new', params: { preset: name } };
      return { value: name, name, levels: preset(name).levels, editor };
    });
  return [...stored, ...presets];
}

/** A preset's name stands for the stored system of that name, once there is one. */
export function findChoice(choices: SystemChoice[], value: string): SystemChoice | undefined {
  return choices.find((choice) => choice.value === value) ?? findNamed(choices, value);
}
