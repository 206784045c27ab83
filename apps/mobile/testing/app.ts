import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { vault } from '@/platform/vault';
import { accounts } from '@/shared/account/accounts';
import { eraseStorage, storedRows } from './opSqliteProxy';

const CARD_WIDTH = 300;

export const button = (name) => screen.findByRole('button', { name });

/** Taps at a person's pace, since Climb ignores a tap that comes right after a send. */
export async function press(...names) {
  for (const name of names) {
    await wait(500);
    await fireEvent.press(await button(name));
  }
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectStored = (table, rows) =>
  waitFor(() => expect(storedRows(table)).toMatchObject(rows));

/** The router's test library fakes the clock and the timers. */
export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Drags the top card sideways by a share of its width, and lets go at rest. */
export async function drag(share) {
  await fireEvent(await screen.findByTestId('deck-card'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: CARD_WIDTH, height: 400 } },
  });
  const at = (x) => ({ absoluteX: 100 + x, translationX: x, velocityX: 0 });
  await act(() =>
    fireGestureHandler(getByGestureTestId('deck-swipe'), [
      { state: State.BEGAN, ...at(0) },
      { state: State.ACTIVE, ...at(10) },
      { state: State.ACTIVE, ...at(share * CARD_WIDTH) },
      { state: State.END, ...at(share * CARD_WIDTH) },
    ]),
  );
}

const appStateListeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** Puts the app in the background while something happens, and brings it back. No timer runs. */
export async function whileAway(happening) {
  const become = (state) => act(() => appStateListeners.forEach((listener) => listener(state)));
  await become('background');
  happening();
  await become('active');
}

export const launch = async () => void (await renderRouter(join(__dirname, '../src/app')));

/** Ends the app, with nothing saved on the way out. */
export async function kill() {
  await screen.unmount();
  await accounts.stop();
}

/** From a fresh install to Climb, with no account, in a gym with the usual six colours. */
export async function startInGym(areas = []) {
  await launch();
  await press('Start without an account');
  await type('Gym name', 'The Arch');
  for (const [index, area] of areas.entries()) {
    await press('Add area');
    await type(`Area ${index + 1}`, area);
  }
  await press('Save');
  await button('New Blue');
}

beforeEach(async () => {
  await accounts.stop();
  await vault.clear();
  eraseStorage();
});
