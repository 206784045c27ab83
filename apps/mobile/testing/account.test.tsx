import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { button, press, startInGym, type } from './app';
import { storedRows } from './opSqliteProxy';

async function openSettings() {
  await act(() => router.dismissTo('/'));
  await press('Settings');
}

// These run on the development build's in-memory services.
test('account: a logbook moves into an account, and signing out erases it', async () => {
  await startInGym();
  await press('New Blue', 'Send', 'Skip');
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
  await button('Start without an account');
  expect(storedRows('attempts')).toEqual([]);
});
