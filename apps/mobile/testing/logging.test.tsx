import { screen, within } from '@testing-library/react-native';
import { drag, expectStored, press, startInGym } from './app';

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
