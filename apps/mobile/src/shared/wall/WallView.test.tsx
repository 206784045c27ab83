import { logAttempt } from '@logbook/client/attempts/logAttempt';
import { loadGymLayout } from '@logbook/client/gyms/currentGym';
import { addProblem } from '@logbook/client/problems/editProblem';
import { openGym } from '@logbook/client/testing/openGym';
import { photoFiles } from '@logbook/client/testing/photoFiles';
import { loadWall } from '@logbook/client/wall/loadWall';
import { setWallPhoto } from '@logbook/client/wall/wallPhoto';
import { pinFields } from '@logbook/core/wall/pins';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { LogbookProvider } from '../logbook/LogbookProvider';
import { WallView } from './WallView';

jest.mock('expo-router', () => ({ useIsFocused: () => false }));
// A photo stays cached for half a minute, and a real timer would keep Jest waiting.
jest.useFakeTimers();

const button = (name) => screen.findByRole('button', { name });

/** The Cave with a pinned project, a problem with no pin and one that is probably gone. */
async function showCave(addPhoto) {
  const { logbook, draft: blue, cave } = await openGym();
  const draft = { ...blue, areaId: cave.id };
  const photo = await logbook.write(addPhoto, cave.id);
  await logbook.write(logAttempt, { ...draft, ...pinFields({ photo, x: 0.1, y: 0.1 }) }, 'fail');
  await logbook.write(addProblem, { ...draft, holdColor: 'Pink', label: 'Arête' });
  await logbook.write(addProblem, { ...draft, position: 'left', setDate: '2026-01-01' });
  const props = {
    draft,
    layout: await logbook.read(loadGymLayout, draft.gymId),
    wall: await logbook.read(loadWall, draft.gymId, cave.id),
    onPick: jest.fn(),
    onChange: jest.fn(),
  };
  await render(
    <LogbookProvider logbook={logbook}>
      <WallView {...props} />
    </LogbookProvider>,
  );
  return { ...props, photo };
}

test('wall: pins and tiles are picked, and a free spot places the new problem', async () => {
  const { photo, onPick, onChange } = await showCave((tx, id) =>
    setWallPhoto(tx, id, photoFiles()),
  );
  const layout = { width: 200, height: 400 };
  await fireEvent(screen.getByTestId('pin-board'), 'layout', { nativeEvent: { layout } });

  await fireEvent.press(await button(/^Blue · Cave · 1 go.*Pinned top left/));
  await fireEvent.press(await button(/^Blue · Cave · Pink holds · Arête/));
  expect(screen.getAllByTestId('wall-tile')).toHaveLength(1);
  await fireEvent.press(await button('1 older'));
  await fireEvent.press(await button(/^Blue · Cave · Left/));
  expect(onPick.mock.calls.map(([{ problem }]) => problem)).toMatchObject([
    { pinX: 1000 },
    { label: 'Arête' },
    { position: 'left' },
  ]);

  const nativeEvent = { locationX: 150, locationY: 75 };
  await fireEvent.press(await button('Pin it on the wall'), { nativeEvent });
  expect(onChange).toHaveBeenCalledWith({ wallPhotoId: photo.id, pinX: 7500, pinY: 5000 });
});

test('wall: without the files of its photo, a pinned problem is a tile', async () => {
  await showCave((tx, areaId) =>
    tx.insert('wallPhotos', { areaId, width: 400, height: 300, createdAt: tx.now }),
  );
  expect(await button(/^Blue · Cave.*1 go/)).toHaveProp('testID', 'wall-tile');
});
