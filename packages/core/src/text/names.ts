/** Two names are the same name when their keys are equal: case and spacing don't count. */
export function nameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}
