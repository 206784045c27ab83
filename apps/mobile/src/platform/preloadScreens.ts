/** A phone has every screen's code from the start. */
export function preloadScreens(): void {}
