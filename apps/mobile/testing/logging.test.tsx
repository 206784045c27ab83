import { act, screen, within } from '@testing-library/react-native';
import { button, drag, expectStored, launch, press, startInGym, type, wait } from './app';

/** Taps 300 ms apart that a busy phone delivers together, before anything is rendered. */
async function pressInBurst(...names) {
  const buttons = [];
  for (const name of names) buttons.push(await button(name));
  // `fireEvent` would render after each one.
  await act(() => buttons.forEach(({ props }, index) => props.onClick({ timeStamp: 300 * index })));
}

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

test('wall: it comes back idle after a send, and a tile makes its problem the card', async () => {
  await startInGym(['Cave', 'Slab']);
  await press('New Blue', 'Slab', 'Left', 'Send', 'Skip');
  await drag(-0.5);
  await press(/^Blue · Slab · Left/, 'Fail', 'Fail');
  await expectStored('attempts', [{ outcome: 'send' }, { outcome: 'fail' }, { outcome: 'fail' }]);
  await expectStored('problems', [{ position: 'left' }]);
});

test('quick taps: a burst logs on one new problem, and sends it once', async () => {
  await startInGym();
  await press('New Blue');
  await pressInBurst('Fail', 'Fail', 'Send', 'Send');
  await wait(1000);
  await expectStored('attempts', [{ outcome: 'fail' }, { outcome: 'fail' }, { outcome: 'send' }]);
  await expectStored('problems', [{}]);
});

test('first run: Settings stays open if it is tapped while the gym is being saved', async () => {
  await launch();
  await press('Start without an account');
  await type('Gym name', 'The Arch');
  await pressInBurst('Save', 'Settings');
  await expectStored('gyms', [{ name: 'The Arch' }]);
  await wait(1000);
  expect(screen.getByText('Export and backup')).toBeOnTheScreen();
});
