import { expect, it } from 'vitest';
import { effortWords } from './effort';

it.each([
  ['no', 2, 1, '2 goes'],
  ['no', 15, 3, '15 goes in 3 sessions'],
  ['tried', 1, 1, null],
])('climbed before: %s, %i goes, %i sessions', (climbedBefore, goes, sessions, words) => {
  expect(effortWords({ climbedBefore }, goes, sessions)).toBe(words);
});
