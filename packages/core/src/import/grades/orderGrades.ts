import { sorted } from '../../collections';
import type { FileGrade } from '../climbLog';
import { axisOf, difficulties, type Difficulty } from './scales';

const AXES = [undefined, 'Colours', 'Words', 'Numbers', 'public'];

function compareDifficulties(a?: Difficulty | null, b?: Difficulty | null): number {
  const place = (one?: Difficulty | null): number => AXES.indexOf(axisOf(one?.scale));
  return place(a) - place(b) || (a?.value ?? 0) - (b?.value ?? 0);
}

/**
 * The ranked labels of a system, easiest first, with new grades put among those it has. The file's
 * ranks decide, or else what the labels say. A label that says nothing goes first, where it can't
 * pass for a highest grade.
 */
export function orderGrades(
  existing: string[],
  added: Pick<FileGrade, 'label' | 'rank'>[],
): string[] {
  const labels = [...existing, ...added.map(({ label }) => label)];
  const found = difficulties(labels);
  const hardness = new Map(labels.map((label, index) => [label, found[index]]));
  const compare = (a: string, b: string): number =>
    compareDifficulties(hardness.get(a), hardness.get(b));
  const incoming = sorted(
    added,
    (a, b) => (a.rank ?? 0) - (b.rank ?? 0) || compare(a.label, b.label),
  );
  if (existing.length === 0) return incoming.map(({ label }) => label);
  const order = [...existing];
  for (const { label } of incoming) {
    const harder = order.findIndex((other) => hardness.get(other) && compare(other, label) > 0);
    order.splice(harder === -1 ? order.length : harder, 0, label);
  }
  return order;
}

/** The climber's order, as long as it is an order of these very labels. */
export function chosenOrder(labels: string[], chosen: string[] | undefined): string[] {
  return chosen?.length === labels.length && labels.every((label) => chosen.includes(label))
    ? chosen
    : labels;
}
