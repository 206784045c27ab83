import { sorted } from '@logbook/core/collections';
import type { KeyboardEvent } from 'react';

/** What is in no row is in the header. */
const rowOf = (stop: HTMLElement): number =>
  Number(stop.closest<HTMLElement>('[data-row]')?.dataset.row ?? -1);

/** Recycled rows lie in the page in any order, so the Tab key is led through them by number. */
export const listTabOrder: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== 'Tab') return;
    const stops = Array.from(event.currentTarget.querySelectorAll<HTMLElement>('[tabindex="0"]'));
    const inOrder = sorted(stops, (a, b) => rowOf(a) - rowOf(b));
    const at = inOrder.indexOf(event.target as HTMLElement);
    if (at < 0) return;
    const next = inOrder[at + (event.shiftKey ? -1 : 1)];
    if (next) event.preventDefault();
    // At either end the browser takes the step, from the stop that leads out of the list.
    (next ?? stops.at(event.shiftKey ? 0 : -1))?.focus({ preventScroll: !next });
  },
};

export function rowTabOrder(index: number): object {
  return { dataSet: { row: index } };
}
