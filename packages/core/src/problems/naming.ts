import type { PlacedProblem } from './history';

/** Joins the parts that are there: "Purple · Cave". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Purple · Cave · Big sloper". */
export function problemName({ problem, level, area }: PlacedProblem): string {
  return dotted(level.label, area?.name, problem.label);
}

/** "Orange holds". */
export function holdsName(holdColor: string | null): string | null {
  return holdColor === null ? null : `${holdColor} holds`;
}
