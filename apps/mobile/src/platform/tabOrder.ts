/** Props for a list that recycles its rows. A phone moves focus by position, and needs none. */
export const listTabOrder: object = {};

export function rowTabOrder(_index: number): object {
  return {};
}
