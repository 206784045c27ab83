import { fireEvent, render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { themes } from '../theme';
import { BandChart } from './BandChart';
import { BarChart } from './BarChart';
import { CalendarChart } from './CalendarChart';
import { ChartBoard } from './ChartBoard';
import { ChartCard } from './ChartCard';
import { TimeChart } from './TimeChart';
import { timeTicks } from './timeTicks';

const day = (number) => new Date(2017, 0, 1 + number).getTime();
const tenYears = { start: day(0), end: day(7 * 522) };
const days = Array.from({ length: 3650 }, (_, index) => index);
const ticks = [1, 0].map((value) => ({ value, label: String(value) }));

const opened = jest.fn();

async function show(points, draw, overTime = true, line = false) {
  const describe = (point) => ({ name: `No. ${point}`, value: 'value', detail: 'detail' });
  await render(
    <ChartBoard>
      <ChartCard
        title="Chart"
        reading="Reading"
        points={points}
        overTime={overTime}
        line={line}
        describe={describe}
        actionOf={(point) => ({ label: 'Open', onPress: () => opened(point) })}
      >
        {draw}
      </ChartCard>
    </ChartBoard>,
  );
}

const plot = () => screen.getByRole('slider');
const tap = (locationX, locationY) =>
  fireEvent(plot(), 'responderRelease', { nativeEvent: { locationX, locationY } });
const swipe = (actionName) =>
  fireEvent(plot(), 'accessibilityAction', { nativeEvent: { actionName } });
const selected = () => Number(screen.getByText(/^No\./).props.children.slice(4));

test('each of ten years’ points can be reached by thumb and by screen reader', async () => {
  const points = days.map((number) => ({ at: day(number), value: 0.5, afterGap: false }));
  await show(days, (frame) => (
    <TimeChart frame={frame} span={tenYears} points={points} ticks={ticks} />
  ));
  await swipe('decrement');
  expect(selected()).toBe(3649);
  await swipe('decrement');
  expect(selected()).toBe(3648);
  await tap(0, 0);
  expect(selected()).toBe(0);
  await fireEvent.press(screen.getByRole('button', { name: 'Next point' }));
  expect(selected()).toBe(1);
  await swipe('activate');
  expect(opened).toHaveBeenLastCalledWith(1);
});

test('a chart has as many drawn nodes for ten years of points as for a month of them', async () => {
  const nodesFor = async (count) => {
    const some = days.slice(0, count);
    const points = some.map((number) => ({ at: day(number), value: 0.5, afterGap: false }));
    await show(some, (frame) => (
      <TimeChart frame={frame} span={tenYears} points={points} ticks={ticks} />
    ));
    return JSON.stringify(screen.toJSON()).match(/"type":"RNSVG/g).length;
  };
  expect(await nodesFor(3650)).toBe(await nodesFor(30));
});

test('a tap beside a short bar selects it', async () => {
  const bars = [1, 0, 40].map((count) => ({
    label: 'White',
    color: '#FFFFFF',
    parts: [count],
    figure: `${count}`,
  }));
  await show([0, 1, 2], (frame) => <BarChart frame={frame} bars={bars} />, false);
  await tap(570, 5);
  expect(selected()).toBe(0);
});

test('a bar of its ground’s colour is drawn in the legend’s, so that its solid part looks solid', async () => {
  const bars = [{ label: 'White', color: themes.light.surface, parts: [1], figure: '1' }];
  await show([0], (frame) => <BarChart frame={frame} bars={bars} />, false);
  expect(screen.getByTestId('chart-bars', { includeHiddenElements: true }).props.fill.payload).toBe(
    processColor(themes.light.muted),
  );
});

test('lines with bands name themselves, and a point that stands alone can be selected', async () => {
  const band = (value) => ({ value, low: value - 0.1, high: value + 0.1 });
  const points = [0, 7, 3600].map((number) => ({
    at: day(number),
    afterGap: number > 7,
    upper: band(0.8),
    lower: band(0.4),
  }));
  const names = { upper: 'Upper', lower: 'Lower' };
  await show([0, 7, 3600], (frame) => (
    <BandChart frame={frame} span={tenYears} points={points} names={names} ticks={ticks} />
  ));
  expect(screen.getByText('Upper', { includeHiddenElements: true })).toBeOnTheScreen();
  await tap(570, 0);
  expect(selected()).toBe(3600);
});

test('a tap on the calendar selects the nearest marked day', async () => {
  const span = { start: day(0), end: day(28) };
  const marked = [0, 6, 21];
  await show(marked, (frame) => (
    <CalendarChart frame={frame} span={span} days={marked.map(day)} today={day(23)} />
  ));
  await tap(40, 200);
  expect(selected()).toBe(6);
  await tap(570, 0);
  expect(selected()).toBe(21);
});

test('a chart with no points shows its reading alone', async () => {
  await show([], () => {
    throw new Error('There is nothing to draw');
  });
  expect(screen.getByText('Reading')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('one point is put in words, and draws no line chart', async () => {
  const draw = jest.fn();
  await show([7], draw, true, true);
  expect(draw).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: /No\. 7/ }));
  expect(opened).toHaveBeenLastCalledWith(7);
});

test('the time axis names week starts when it is short, and years when it is long', () => {
  const twelveWeeks = timeTicks({ start: day(3), end: day(3 + 84) }, 4);
  expect(twelveWeeks.map(({ at }) => at)).toEqual([3, 24, 45, 66].map(day));
  expect(timeTicks(tenYears, 4).map(({ label }) => label)).toEqual([
    '2018',
    '2020',
    '2022',
    '2024',
    '2026',
  ]);
});
