/** A browser follows the device's time zone by itself. */
export const hasStaleTimeZone = (): boolean => false;

export async function adoptTimeZone(): Promise<void> {}
