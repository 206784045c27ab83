import { newsOf } from '@logbook/core/deck/news';
import { DAY } from '@logbook/core/time';
import { expect, it } from 'vitest';
import { openHistory } from '../../testing/openHistory';
import { loadDeck } from './deck';
import { logCard } from './logCard';

it('shows an attempt in a new session if the card’s own has timed out', async () => {
  const { logbook, clock, gym, log } = await openHistory();
  await log('red- red-');
  const deck = await logbook.read(loadDeck, gym.id);
  clock.now += DAY;
  const { card, attempt, predict, command } = logCard(deck, deck.top, 'fail', logbook.ports);
  expect(newsOf(card.problem, card.attempts, attempt)).toBe('Attempt logged');
  await logbook.write(command);
  for (const { session } of [predict(deck), await logbook.read(loadDeck, gym.id)]) {
    expect(session).toMatchObject({ startedAt: clock.now, attemptCount: 1 });
  }
});
