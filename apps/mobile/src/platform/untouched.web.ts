/** Long enough for what a lift has started to be drawn. */
const QUIET_MS = 200;
const LONGEST_WAIT_MS = 2000;

let touchedAt = -Infinity;
for (const type of ['pointerdown', 'touchmove', 'pointerup']) {
  addEventListener(type, () => (touchedAt = performance.now()), { capture: true, passive: true });
}

/** Waits for a pause in the climber's touches. Work on this thread would make a drag stutter. */
export async function untouched(): Promise<void> {
  for (let waited = 0; waited < LONGEST_WAIT_MS;) {
    const left = touchedAt + QUIET_MS - performance.now();
    if (left <= 0) return;
    await new Promise((resolve) => setTimeout(resolve, left));
    waited += left;
  }
}
