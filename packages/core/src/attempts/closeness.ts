const NAMES = ['Far off', 'Some moves', 'Halfway', 'Close', 'So close'];

/** What the stars of a fail mean: how close it was to a send. */
export function closenessName(stars: number): string {
  return NAMES[stars - 1] ?? '';
}
