import { expect, it } from 'vitest';
import { shortLabels } from './shortLabels';

it.each([
  ['Level 1,Level 2,Joker', '1,2,?'],
  ['Light green,Light blue,Red,Joker', 'Light green,Light blue,Red,Joker'],
  ['V1,V2', 'V1,V2'],
])('shortens %s to %s', (labels, short) => {
  const levels = labels.split(',').map((label) => ({ label, unranked: label === 'Joker' }));
  expect(shortLabels(levels).join()).toBe(short);
});
