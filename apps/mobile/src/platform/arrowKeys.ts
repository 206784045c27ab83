export type OnArrow = ((direction: 'left' | 'right') => void) | null;

/** Phones have no arrow keys. */
export const useArrowKeys: (onArrow: OnArrow) => void = () => undefined;
