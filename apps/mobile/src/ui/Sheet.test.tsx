import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { confirm } from './confirm';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { toast } from './toast';

const onIos = Platform.OS === 'ios';
const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');
const aMoment = () => act(() => jest.advanceTimersByTimeAsync(200));

const sheet = (title, content) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <Sheet key={title} title={title} onClose={() => {}}>
      {content}
    </Sheet>
  </SafeAreaInsetsContext>
);

beforeAll(() => jest.useFakeTimers());

test('a question over a sheet closes the keyboard, and stacks no second modal on iOS', async () => {
  await render(sheet('Edit'));
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  let answer;
  await act(() => void (answer = confirm({ title: 'Discard?', message: '', action: 'Discard' })));
  await aMoment();
  expect(modals()).toHaveLength(onIos ? 1 : 2);
  expect(dismiss).toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(await answer).toBe(true);
  expect(screen.getByRole('heading', { name: 'Edit' })).toBeOnTheScreen();
});

test('on iOS a sheet that replaces another waits until that has gone', async () => {
  await render(sheet('Menu'));
  await aMoment();
  await screen.rerender(sheet('Rename'));
  expect(modals()).toHaveLength(onIos ? 0 : 1);
  await aMoment();
  expect(screen.getByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
});

test('a sheet shows a failure whose toast it covers, but not one from before it opened', async () => {
  toast({ message: 'Earlier', error: true });
  await render(sheet('Edit'));
  await aMoment();
  expect(screen.queryByRole('alert')).toBeNull();
  await act(() => void toast({ message: 'That wasn’t saved', error: true }));
  expect(screen.getByRole('alert')).toHaveTextContent('That wasn’t saved');
});

test('on Android a field in a sheet asks for the keyboard only once its window is up', async () => {
  await render(sheet('Rename', <TextField label="Name" autoFocus />));
  await aMoment();
  const first = screen.getByLabelText('Name');
  expect(first.props.autoFocus).toBe(onIos);
  await fireEvent(modals()[0], 'show');
  await aMoment();
  expect(screen.getByLabelText('Name').props.autoFocus).toBe(true);
  expect(screen.getByLabelText('Name') === first).toBe(onIos);
});
