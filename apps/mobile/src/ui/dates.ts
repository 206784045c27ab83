// Formatters are slow to make and quick to use.
function formatter(options: Intl.DateTimeFormatOptions): (instant: number) => string {
  let format: Intl.DateTimeFormat | undefined;
  let madeAtOffset = 0;
  return (instant) => {
    // A formatter keeps the time zone in which it was made, and the climber may have travelled.
    const offset = new Date().getTimezoneOffset();
    if (!format || offset !== madeAtOffset) format = new Intl.DateTimeFormat(undefined, options);
    madeAtOffset = offset;
    return format.format(instant);
  };
}

const day = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const dayThisYear = formatter(day);
const dayWithYear = formatter({ ...day, year: 'numeric' });

/** "Wed 6 Jan", with the year if it is not this one, in the device's locale and time zone. */
export function formatDay(instant: number): string {
  const thisYear = new Date(instant).getFullYear() === new Date().getFullYear();
  return thisYear ? dayThisYear(instant) : dayWithYear(instant);
}

/** "6 Jan". */
export const formatShortDay = formatter({ day: 'numeric', month: 'short' });

/** "Wed". */
export const formatWeekday = formatter({ weekday: 'short' });

/** "Jan". */
export const formatShortMonth = formatter({ month: 'short' });

/** "January". */
export const formatMonthName = formatter({ month: 'long' });

/** "January 2027". */
export const formatMonth = formatter({ month: 'long', year: 'numeric' });

/** "18:05". */
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });
