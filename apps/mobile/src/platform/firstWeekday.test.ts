import { renderHook } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { useFirstWeekday } from './firstWeekday';

jest.mock('expo-localization', () => ({ useCalendars: jest.fn() }));

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
  ['Monday, if the phone doesn’t say', null, 1],
])('weeks start on %s', async (_, firstWeekday, expected) => {
  jest.mocked(useCalendars).mockReturnValue([{ firstWeekday }]);
  expect((await renderHook(useFirstWeekday)).result.current).toBe(expected);
});
