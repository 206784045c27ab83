import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { closeUp, spreadOut } from './pins';

const share = fc.nat(20).map((step) => step / 20);

it('spreads a full wall’s pins so that each can be tapped, even from one spot', () => {
  const frame = { width: 288, height: 220 };
  const point = fc.record({ x: fc.nat(frame.width), y: fc.nat(frame.height) });
  const heap = point.map((spot) => Array(14).fill(spot));
  fc.assert(
    fc.property(fc.oneof(heap, fc.array(point, { maxLength: 14, size: 'max' })), (points) => {
      const places = spreadOut(points, frame, 44);
      const overlapping = places.filter((a) =>
        places.some((b) => a !== b && Math.abs(a.x - b.x) < 44 && Math.abs(a.y - b.y) < 44),
      );
      expect(overlapping).toEqual([]);
      expect(places.filter(({ x, y }) => x < 22 || x > 266 || y < 22 || y > 198)).toEqual([]);
    }),
  );
  const apart = [50, 100, 200].map((x) => ({ x, y: 60 }));
  expect(spreadOut(apart, frame, 44)).toEqual(apart);
});

it('fills a frame of any shape with the part of the wall that holds the pin', () => {
  const size = fc.record({
    width: fc.integer({ min: 30, max: 1600 }),
    height: fc.integer({ min: 30, max: 1600 }),
  });
  fc.assert(
    fc.property(fc.record({ photo: size, x: share, y: share }), size, (pin, frame) => {
      const part = closeUp(pin, frame, 1.5);
      for (const [axis, side] of Object.entries({ x: 'width', y: 'height' })) {
        const [start, length] = [part[axis], part[side]];
        const edges = [start, 0, start + pin[axis] * length, frame[side], start + length];
        const rounded = edges.map(Math.round);
        expect(rounded).toEqual(rounded.toSorted((a, b) => a - b));
      }
    }),
  );
});
