import { trendSentence } from './levelWords';

const now = new Date(2027, 0, 6).getTime();
const [july, december, longAgo] = [
  [2026, 6, 25],
  [2026, 11, 9],
  [2025, 6, 25],
].map((day) => new Date(...day).getTime());

test.each([
  ['up', 'flashed', 0.5, july, 'You flash about half a grade harder than in July.'],
  ['up', 'sent', 0.2, december, 'You send a little harder than 4 weeks ago.'],
  ['up', 'flashed', 2.4, longAgo, 'You flash about 2 grades harder than in July 2025.'],
  ['down', 'flashed', 0.9, july, 'You flash about a grade lower than in July.'],
  ['steady', null, null, july, 'You’re holding your level, with no clear change since July.'],
  ['steady', null, null, december, 'You’re holding your level, with no clear change in 4 weeks.'],
])('a trend that is %s (%s, %s) is put plainly', (kind, feat, grades, since, sentence) => {
  expect(trendSentence({ kind, feat, grades, since }, now)).toBe(sentence);
});
