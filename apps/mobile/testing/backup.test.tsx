import { act, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { press, startInGym, wait } from './app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const screenIsHeldOn = () =>
  activateKeepAwakeAsync.mock.calls.length > deactivateKeepAwake.mock.calls.length;

beforeEach(async () => {
  await startInGym();
  await act(() => router.navigate('/data'));
});

test('backup: it is called saved only once it is in the chosen folder', async () => {
  const folder = new Directory(Paths.document, 'chosen');
  folder.create();
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code })
    .mockResolvedValue(folder);
  await press(/^Back up/, 'Save to a folder');
  await wait(1000);
  expect(screen.queryByRole('alert')).toBeNull();

  for (const count of [1, 2]) {
    await press(/^Back up/, 'Save to a folder');
    await screen.findByText(/Your backup is saved in the folder/);
    expect(folder.list()).toHaveLength(count);
    await wait(1000);
  }
  expect(String.fromCharCode(...(await folder.list()[0].bytes()).slice(0, 2))).toBe('PK');
});

test('backup: the screen stays on meanwhile, and a closed share sheet claims nothing', async () => {
  const sheet = Promise.withResolvers();
  shareAsync.mockReturnValueOnce(sheet.promise);
  await press(/^Back up/, 'Share');
  await wait(1000);
  expect(screenIsHeldOn()).toBe(true);
  sheet.resolve();
  await screen.findByText(/can’t tell whether your backup was shared/);
  await wait(100);
  expect(screenIsHeldOn()).toBe(false);
});
