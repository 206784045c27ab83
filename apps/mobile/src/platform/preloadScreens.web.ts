import { formatDay, formatMonth, formatShortDay, formatTime } from '@/ui/dates';
import { newId } from './ports';
import { loadAllRoutes, routeModule } from './standIns/router/routes';
import { untouched } from './untouched';

/** Safari has no idle callback. */
const PAUSE_MS = 50;

function idle(): Promise<unknown> {
  return new Promise((resolve) => {
    if ('requestIdleCallback' in window) requestIdleCallback(resolve);
    else setTimeout(resolve, PAUSE_MS);
  });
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
  ...[formatDay, formatShortDay, formatMonth, formatTime].map((format) => () => format(Date.now())),
  ...OFTEN_OPENED.map((name) => () => routeModule(name).default),
];

async function preload(): Promise<void> {
  // A browser is idle between the frames of a drag too.
  for (const step of steps) await idle().then(untouched).then(step);
}

/** Fetches the code that the launch left out, and runs the part that the next tap may need. */
export function preloadScreens(): void {
  // Opening a screen tries again, and tells of a failure.
  preload().catch(console.warn);
}
