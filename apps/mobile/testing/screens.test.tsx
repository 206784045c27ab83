import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { press, startInGym, wait } from './app';
import { storedRows } from './opSqliteProxy';

test('screens: every one opens on a logbook with a session in it', async () => {
  await startInGym(['Cave']);
  await press('New Blue', 'Send', '4 stars', 'End session');
  await screen.findByTestId('flashes');

  const [gym, area, problem, session] = ['gyms', 'areas', 'problems', 'sessions'].map(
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
    '/session/new': 'Pick a known one',
    [`/session/${session.id}`]: 'Session',
    '/views': 'Starting points',
    '/wall-reset': 'Wall reset',
    '/still-up': 'Still up?',
    [`/wall/${area.id}`]: 'Cave',
    '/settings': 'Export and backup',
    '/data': 'Your data',
    '/import': 'Import a log',
    '/restore': 'Restore a backup',
    '/privacy': 'On your device',
    '/delete-account': 'Delete your account',
    '/nowhere': 'There’s nothing at this address',
  };
  for (const [path, text] of Object.entries(routes)) {
    await act(() => router.dismissTo('/'));
    await act(() => router.navigate(path));
    await screen.findAllByText(text);
    await wait(500);
    expect([path, screen.queryByText('Something went wrong')]).toEqual([path, null]);
  }
});
