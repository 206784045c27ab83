/** A browser takes every drag that starts in a scroll view, whatever its parents allow. */
export const verticalScrollOnly = { touchAction: 'pan-y' };
