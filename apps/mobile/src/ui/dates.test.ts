import { formatTime } from './dates';

test('times follow the device into another time zone', () => {
  const { DateTimeFormat } = Intl;
  const formatIn = (timeZone, offset) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((_, options) => new DateTimeFormat('en-GB', { ...options, timeZone }));
    return formatTime(Date.UTC(2027, 0, 6, 10));
  };
  expect([formatIn('Europe/London', 0), formatIn('Asia/Tokyo', -540)]).toEqual(['10:00', '19:00']);
});
