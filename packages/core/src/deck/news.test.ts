import { expect, it } from 'vitest';
import { newsOf } from './news';

it.each([
  ['no', 'fail', 'Attempt logged'],
  ['no', 'fail fail fail', 'Third go today'],
  ['no', 'send', 'Flashed'],
  ['no', 'fail fail send', 'First send, after 3 attempts'],
  ['no', 'send send', 'Sent again'],
  ['tried', 'send', 'First send, after 1 attempt'],
  ['sent', 'send', 'Sent again'],
])('climbed before: %s, then %s: “%s”', (climbedBefore, outcomes, news) => {
  const attempts = outcomes.split(' ').map((outcome) => ({ outcome }));
  expect(newsOf({ climbedBefore }, attempts.slice(0, -1), attempts.at(-1))).toBe(news);
});
