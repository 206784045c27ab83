import type { Problem } from '../entities/entities';
import type { PlacedProblem } from './history';

/** Joins the parts that are there: "Purple · Cave". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Purple · Cave · Big sloper". */
export function problemName({ problem, level, area }: PlacedProblem): string {
  return dotted(level.label, area?.name, problem.label);
}

export const positionNames = { left: 'Left', middle: 'Middle', right: 'Right' } as const;

/** What tells a problem from its neighbours: "Orange holds with black · Left". */
export function appearance({
  holdColor,
  secondHoldColor,
  position,
}: Partial<Pick<Problem, 'holdColor' | 'secondHoldColor' | 'position'>>): string {
  const [first, second] = [holdColor, secondHoldColor].filter(Boolean);
  return dotted(
    first && (second ? `${first} holds with ${second.toLowerCase()}` : `${first} holds`),
    position && positionNames[position],
  );
}

/** "Purple · Cave · Orange holds · Big sloper", for a screen reader. */
export function fullName({ problem, level, area }: PlacedProblem): string {
  return dotted(level.label, area?.name, appearance(problem), problem.label);
}
