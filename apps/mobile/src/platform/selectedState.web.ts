/** ARIA allows `aria-selected` on tabs and options only; a button is pressed instead. */
export function selectedState(selected: boolean | undefined): object {
  return { 'aria-pressed': selected };
}
