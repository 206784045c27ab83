import { HOUR, MINUTE } from '@logbook/core/time';
import { screen, waitFor, within } from '@testing-library/react-native';
import { drag, press, startInGym, whileAway } from './app';
import { storedRows } from './opSqliteProxy';

const expectStored = (table, rows) => waitFor(() => expect(storedRows(table)).toMatchObject(rows));

test('logging: a short swipe logs nothing, and a long one logs a flash', async () => {
  await startInGym();
  await press('New Blue');
  await drag(0.2);
  await drag(0.5);
  await press('4 stars');
  await expectStored('attempts', [{ outcome: 'send', quality: 4 }]);
  await press('End session');
  expect(within(await screen.findByTestId('flashes')).getByText(/Blue/)).toBeOnTheScreen();
});

test('auto-end: a session that lapsed while the phone slept has ended when it wakes', async () => {
  await startInGym();
  await press('New Blue', 'Send', 'Skip');
  await expectStored('sessions', [{ state: 'open' }]);
  await whileAway(() => jest.setSystemTime(Date.now() + 4 * HOUR));
  const [{ at }] = storedRows('attempts');
  await expectStored('sessions', [{ state: 'ended', endedAt: at + MINUTE }]);
  expect(await screen.findByTestId('flashes')).toBeOnTheScreen();
});
