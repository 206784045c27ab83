import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { vault } from '@/platform/vault';
import { button, expectStored, kill, launch, press, startInGym, type } from './app';
import { eraseStorage, storedRows } from './opSqliteProxy';

async function openSettings() {
  await act(() => router.dismissTo('/'));
  await act(() => router.navigate('/settings'));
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

test('account: a phone restored from the cloud logs on, and gets its photos after a sign-in', async () => {
  const enterCode = async () => {
    await press('Send code');
    await type('Code', '000000');
    await press('Sign in');
  };
  await startInGym();
  await press('New Blue', 'More', 'Add a photo', 'Take a photo');
  await screen.findByTestId('photo-full', { includeHiddenElements: true });
  await press('Fail', 'Skip');
  await openSettings();
  await press('Sign in');
  await type('E-mail', 'restored@example.com');
  await enterCode();
  await press('Move into my account');
  await screen.findByText('Moved into your account');
  await expectStored('photoUploads', []);

  await kill();
  await vault.clear();
  eraseStorage('files');
  await launch();
  await press('Fail', 'Skip');
  await expectStored('attempts', [{}, {}]);
  expect(storedRows('photoFiles')).toHaveLength(Platform.OS === 'android' ? 0 : 2);
  await openSettings();
  await press(/^Sign in again/);
  await enterCode();
  await expectStored('photoFiles', [{}, {}]);
});
