import { logAttempt } from '@logbook/client/attempts/logAttempt';
import { loadPhotoFiles } from '@logbook/client/photos/files';
import { loadHistory } from '@logbook/client/problems/histories';
import { openDevice, seedGym } from '@logbook/client/testing/device';
import { nodeSql } from '@logbook/client/testing/nodeSql';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { cachedPictures } from '../../../testing/camera';
import { LogbookProvider } from '../logbook/LogbookProvider';
import { ProblemPhotoSheet } from './ProblemPhotoSheet';

/** On a phone, op-sqlite hands a blob back as an ArrayBuffer. */
function phoneSql() {
  const sql = nodeSql();
  const execute = async (...call) =>
    (await sql.execute(...call)).map((row) =>
      row.bytes ? { ...row, bytes: Uint8Array.from(row.bytes).buffer } : row,
    );
  return { ...sql, execute };
}

async function openSheet() {
  const { logbook } = await openDevice({ sql: phoneSql() });
  const { gym, blue } = await logbook.write(seedGym);
  const draft = { gymId: gym.id, gradeLevelId: blue.id };
  const { attempt } = await logbook.write(logAttempt, draft, 'fail');
  const history = () => logbook.read(loadHistory, attempt.problemId);
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <LogbookProvider logbook={logbook}>
        <ProblemPhotoSheet of={await history()} onClose={() => {}} />
      </LogbookProvider>
    </SafeAreaInsetsContext>,
  );
  return async () => logbook.read(loadPhotoFiles, (await history()).photoId ?? '');
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

test('photo: the camera’s picture is stored in two sizes, and leaves no file behind', async () => {
  const stored = await openSheet();
  await press('Take a photo');
  await waitFor(async () => expect(await stored()).not.toBeNull());
  const { full, thumbnail } = await stored();
  expect([full.length, thumbnail.length]).toEqual([1600, 240]);
  expect(picker.launchCameraAsync).toHaveBeenCalledTimes(1);
  expect(cachedPictures()).toEqual([]);
});

test('photo: a refused camera is explained, and the library still works', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const stored = await openSheet();
  await press('Take a photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t allowed to use the camera/);
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Choose a photo');
  await waitFor(async () => expect(await stored()).not.toBeNull());
});

test('photo: backing out of the picker changes nothing and shows no error', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  const stored = await openSheet();
  await press('Choose a photo');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await stored()).toBeNull();
});
