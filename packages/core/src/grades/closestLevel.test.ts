import { expect, it } from 'vitest';
import { closestLevel } from './closestLevel';
import { preset } from './presets';

function offered(label, from, to, equivalents = {}) {
  const levels = preset(from).levels.map((level, rank) => ({
    ...level,
    id: level.label,
    systemId: from,
    rank,
    equivalent: equivalents[level.label],
  }));
  return closestLevel(
    levels.find(({ id }) => id === label),
    levels,
    preset(to).levels,
  ).label;
}

it('offers the level with the nearest equivalent, and without any the one as far up', () => {
  expect(offered('V6', 'V scale', 'Font')).toBe('7A');
  expect(offered('Blue', 'Colours', 'V scale', { Yellow: 'V0', Black: 'V5' })).toBe('V2');
  expect(offered('Black', 'Colours', 'V scale')).toBe('V12');
  expect(offered('VB', 'V scale', 'Colours')).toBe('Yellow');
});
