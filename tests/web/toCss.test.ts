import { expect, test } from 'vitest';
import { toCss } from '../../apps/mobile/src/platform/toCss';

test('lengths get their unit, and other numbers none', () => {
  expect(toCss({ lineHeight: 20, flex: 1, opacity: 0, width: '50%', color: undefined })).toEqual({
    lineHeight: '20px',
    flex: '1',
    opacity: '0',
    width: '50%',
  });
});

test('the narrowest property wins, wherever it was written', () => {
  expect(Object.entries(toCss({ paddingTop: 1, paddingVertical: 2, padding: 3 }))).toEqual([
    ['padding', '3px'],
    ['paddingBottom', '2px'],
    ['paddingTop', '1px'],
  ]);
});

test('lists become text', () => {
  const transform = [{ translateY: -4 }, { rotate: '9deg' }, { scale: 2 }];
  expect(toCss({ transform, fontVariant: ['tabular-nums'] })).toEqual({
    transform: 'translateY(-4px) rotate(9deg) scale(2)',
    fontVariant: 'tabular-nums',
  });
});
