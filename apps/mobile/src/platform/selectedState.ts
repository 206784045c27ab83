/** Marks a button as the chosen one, for screen readers. */
export function selectedState(selected: boolean | undefined): object {
  return { 'aria-selected': selected };
}
