import { formatDay } from '@/ui/dates';
import { newId } from './ports';
import { loadAllRoutes, routeModule } from './standIns/router/routes';

/** Safari has no idle callback. */
const PAUSE_MS = 50;

function idle(): Promise<unknown> {
  return new Promise((resolve) => {
    if ('requestIdleCallback' in window) requestIdleCallback(resolve);
    else setTimeout(resolve, PAUSE_MS);
  });
}

/** A browser is idle between the frames of a drag too, and a step would make the card stutter. */
const QUIET_MS = 600;
let touchedAt = -Infinity;
for (const type of ['pointerdown', 'touchmove', 'pointerup']) {
  addEventListener(type, () => (touchedAt = performance.now()), { capture: true, passive: true });
}

async function leftAlone(): Promise<void> {
  do await idle();
  while (performance.now() - touchedAt < QUIET_MS);
}

const OFTEN_OPENED = [
  '(tabs)/problems',
  '(tabs)/progress',
  '(tabs)/history',
  'summary/[id]',
  'session/[id]',
];

/** Each is slow only the first time. */
const steps: (() => unknown)[] = [
  loadAllRoutes,
  () => newId(),
  () => formatDay(Date.now()),
  ...OFTEN_OPENED.map((name) => () => routeModule(name).default),
];

async function preload(): Promise<void> {
  for (const step of steps) await leftAlone().then(step);
}

/** Fetches the code that the launch left out, and runs the part that the next tap may need. */
export function preloadScreens(): void {
  // Opening a screen tries again, and tells of a failure.
  preload().catch(console.warn);
}
