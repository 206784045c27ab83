import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { storedRows } from './opSqliteProxy';

const CARD_WIDTH = 300;

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** Drags the top card sideways by a share of its width, and lets go at rest. */
async function drag(share) {
  await fireEvent(await screen.findByTestId('deck-card'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: CARD_WIDTH, height: 400 } },
  });
  const at = (x) => ({ absoluteX: 100 + x, translationX: x, velocityX: 0 });
  await act(() =>
    fireGestureHandler(getByGestureTestId('deck-swipe'), [
      { state: State.BEGAN, ...at(0) },
      { state: State.ACTIVE, ...at(10) },
      { state: State.ACTIVE, ...at(share * CARD_WIDTH) },
      { state: State.END, ...at(share * CARD_WIDTH) },
    ]),
  );
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Through every account screen, on the development build's in-memory services. */
async function signInAndOut() {
  const openSettings = async () => {
    await act(() => router.dismissTo('/'));
    await press('Settings');
  };
  await openSettings();
  await press('Sign in');
  await type('E-mail', 'climber@example.com');
  await press(/^Change server/);
  await type('Server address', 'http://192.168.1.20:3000');
  await press('Send code');
  await screen.findByText('This server isn’t encrypted');
  await press('Cancel');
  await screen.findByText(/Nothing was sent/);

  await type('Server address', 'http://in-memory.localhost');
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  await press('Move into my account');
  await screen.findByText('Moved into your account');
  await openSettings();
  for (const row of [/^Sync/, /^Set password/, /^Server/]) {
    await press(row);
    await press('Close');
  }
  await press(/^Sign out/);
  await screen.findByRole('button', { name: 'Start without an account' });
  expect(storedRows('attempts')).toEqual([]);
}

test('a first visit: a swipe logs a flash, and every screen opens on it', async () => {
  await renderRouter(join(__dirname, '../src/app'));
  await press('Start without an account');
  await type('Gym name', 'The Arch');
  await press('Save');

  await press('New Blue');
  await drag(0.2);
  await drag(0.5);
  await press('4 stars');
  await waitFor(() =>
    expect(storedRows('attempts')).toMatchObject([{ outcome: 'send', quality: 4 }]),
  );

  await press('End session');
  expect(within(await screen.findByTestId('flashes')).getByText(/Blue/)).toBeOnTheScreen();

  const [gym, problem, session] = ['gyms', 'problems', 'sessions'].map(
    (table) => storedRows(table)[0],
  );
  const routes = {
    '/problems': 'Problems',
    '/progress': 'Progress',
    '/history': 'History',
    '/gyms': 'Gyms',
    [`/gym/${gym.id}`]: 'Edit gym',
    '/grading/new': 'New grading system',
    [`/grading/${gym.systemId}`]: 'Levels, easiest first',
    '/problem/new': 'New problem',
    [`/problem/${problem.id}`]: /flash/i,
    [`/problem/${problem.id}/edit`]: 'Edit problem',
    [`/problem/${problem.id}/merge`]: 'No other problem found',
    [`/photo/${problem.id}`]: 'No photo',
    '/session/new': 'Forgotten session',
    [`/session/${session.id}`]: 'Session',
    '/views': 'Starting points',
    '/wall-reset': 'Wall reset',
    '/settings': 'Export and backup',
    '/data': 'Your data',
    '/import': 'Import a log',
    '/nowhere': 'There’s nothing at this address',
  };
  for (const [path, text] of Object.entries(routes)) {
    await act(() => router.dismissTo('/'));
    await act(() => router.navigate(path));
    await screen.findAllByText(text);
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect([path, screen.queryByText('Something went wrong')]).toEqual([path, null]);
  }

  await signInAndOut();
});
