import { expect, it } from 'vitest';
import { freeName } from './uniqueNames';

it('numbers a name that is taken, whatever its letter case', () => {
  expect(freeName([], 'Font')).toBe('Font');
  expect(freeName([{ name: 'font' }, { name: 'Font 2' }], 'Font')).toBe('Font 3');
});

it('shortens a long name to make room for its number', () => {
  const name = '🧗'.repeat(40);
  expect(freeName([{ name }], name)).toBe(`${'🧗'.repeat(38)} 2`);
});
