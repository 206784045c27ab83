import { contrast, edgeOf, textOn } from './contrast';
import { themes } from './theme';

const AA_TEXT = 4.5;
const AA_EDGE = 3;

// Every fifth step of each channel: 140,608 colours.
const steps = Array.from({ length: 52 }, (_, step) => (step * 5).toString(16).padStart(2, '0'));
const anyColour = steps.flatMap((r) => steps.flatMap((g) => steps.map((b) => `#${r}${g}${b}`)));

it('gives the ratios that WCAG publishes', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
  expect(contrast('#0000FF', '#FFFFFF')).toBeCloseTo(8.59);
});

it('finds text that reaches AA on any colour', () => {
  expect(anyColour.filter((hex) => contrast(hex, textOn(hex)) < AA_TEXT)).toEqual([]);
});

describe.each(Object.entries(themes))('the %s theme', (_, colors) => {
  const weak = (inks, grounds, least) =>
    inks.flatMap((ink) =>
      grounds.filter((on) => contrast(colors[ink], colors[on]) < least).map((on) => [ink, on]),
    );

  it('has text that reaches AA on every ground', () => {
    expect(weak(['ink', 'muted', 'danger'], ['background', 'surface', 'sunken'], AA_TEXT)).toEqual(
      [],
    );
    expect(weak(['onInk'], ['ink'], AA_TEXT)).toEqual([]);
  });

  it('has edges of fields that can be seen', () => {
    expect(weak(['outline'], ['background', 'surface'], AA_EDGE)).toEqual([]);
  });

  it('outlines a white or black chip where it would vanish, and no other', () => {
    const [lost, seen] = colors === themes.light ? ['#FFFFFF', '#000000'] : ['#000000', '#FFFFFF'];
    expect(edgeOf(lost, colors)).toBe(colors.outline);
    expect(edgeOf(seen, colors)).toBe(seen);
    expect(edgeOf(seen, colors, colors.ink)).toBe(colors.outline);
  });
});
