/** On a phone a drag runs on another thread, so no work has to wait for it. */
export async function untouched(): Promise<void> {}
