import { rowWindow } from './rowWindow';

const heights = [10, 30, 20, 40];
const between = (from, to) => rowWindow(heights.length, (index) => heights[index], from, to);

it('holds each row that reaches into the range, and leaves room for the others', () => {
  expect(between(-50, 10)).toEqual({ start: 0, end: 1, above: 0, below: 90 });
  expect(between(10, 41)).toEqual({ start: 1, end: 3, above: 10, below: 40 });
  expect(between(99, 500)).toEqual({ start: 3, end: 4, above: 60, below: 0 });
});

it('keeps its height when the list has shrunk under the place in sight', () => {
  expect(between(200, 300)).toEqual({ start: 4, end: 4, above: 100, below: 0 });
});
