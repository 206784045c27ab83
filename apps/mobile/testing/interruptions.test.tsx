import { HOUR, MINUTE } from '@logbook/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Image, Platform } from 'react-native';
import {
  button,
  expectStored,
  kill,
  launch,
  press,
  startInGym,
  type,
  wait,
  whileAway,
} from './app';
import { cachedPictures, takePicture } from './camera';
import { storedRows } from './opSqliteProxy';

let mockTimeZone = 'Europe/London';
const mockReload = jest.fn();
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: mockTimeZone }],
}));

test('auto-end: a session that lapsed while the phone slept has ended when it wakes', async () => {
  await startInGym();
  await press('New Blue', 'Send', 'Skip');
  await expectStored('sessions', [{ state: 'open' }]);
  await whileAway(() => jest.setSystemTime(Date.now() + 4 * HOUR));
  const [{ at }] = storedRows('attempts');
  await expectStored('sessions', [{ state: 'ended', endedAt: at + MINUTE }]);
  expect(await screen.findByTestId('flashes')).toBeOnTheScreen();
});

test('travel: the app restarts in the new time zone, once no form is open', async () => {
  globalThis.expo.reloadAppAsync = mockReload;
  await startInGym();
  await act(() => router.navigate('/gym/new'));
  await whileAway(() => (mockTimeZone = 'Asia/Tokyo'));
  await wait(500);
  expect(mockReload).not.toHaveBeenCalled();
  await press('Back');
  await waitFor(() => expect(mockReload).toHaveBeenCalledTimes(1));
});

afterEach(() => void (mockTimeZone = 'Europe/London'));

async function killBehindCamera(whileDead) {
  launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await press('Take a photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  await kill();
  await whileDead();
  await launch();
}

// On iOS the camera runs inside the app.
if (Platform.OS === 'android') {
  beforeAll(
    () => void jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 4000, height: 3000 }),
  );

  test('camera: a draft and its photo outlive the process, and become the top card', async () => {
    await startInGym(['Cave']);
    await press('New Blue', 'More', 'Add a photo');
    await killBehindCamera(takePicture);
    await screen.findByText(/your photo is saved/);
    await screen.findByRole('heading', { name: 'Blue · Cave' });
    expect(storedRows('photoFiles')).toHaveLength(2);
    expect(cachedPictures()).toEqual([]);
  });

  test('camera: a form comes back with its text and photo when the activity was closed', async () => {
    await startInGym();
    await act(() => router.navigate('/problem/new'));
    await type('Label', 'Big sloper');
    await press('Add a photo');
    await killBehindCamera(async () =>
      getPendingResultAsync.mockResolvedValueOnce(await takePicture()),
    );
    await button('Change photo');
    await press('Blue', 'Save');
    await expectStored('problems', [{ label: 'Big sloper' }]);
    expect(storedRows('photoFiles')).toHaveLength(2);
  });

  test('camera: a wall keeps its photo, and a second start doesn’t take it again', async () => {
    await startInGym(['Cave']);
    await press('New Blue', 'Add wall photo');
    await killBehindCamera(takePicture);
    await expectStored('wallPhotos', [{ areaId: storedRows('areas')[0].id }]);
    await kill();
    await takePicture();
    await launch();
    await button('New Blue');
    await wait(500);
    expect(cachedPictures()).toHaveLength(1);
  });
}
