// The content security policy forbids eval, which zod would otherwise try.
globalThis.__zod_globalConfig = { jitless: true };

/** By address, the workers that are running before the app has asked for them. */
const startedEarly = new Map();

// WebKit keeps a page that has been left, and its SQLite worker would hold the files against the
// next one. So workers end with their page, and a page that is brought back starts afresh.
globalThis.Worker = class extends Worker {
  constructor(url, options) {
    const early = startedEarly.get(String(url));
    if (startedEarly.delete(String(url))) return early;
    super(url, options);
    addEventListener('pagehide', () => this.terminate());
  }
};
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

// SQLite starts up on its own thread while the app's script loads. The build names its worker.
const { src: sqlitePath } = document.currentScript.dataset;
if (sqlitePath) {
  const { href } = new URL(sqlitePath, location.href);
  const worker = new Worker(href, { type: 'module' });
  // The app then starts one of its own, and so hears of the failure.
  worker.onerror = () => startedEarly.delete(href);
  startedEarly.set(href, worker);
}

const serviceWorkerUrl = new URL('sw.js', document.currentScript.src);
// Once it is installed, the browser looks for a new version at every launch.
if (navigator.serviceWorker?.controller?.scriptURL !== serviceWorkerUrl.href) {
  document.documentElement.className = 'first-visit';
  addEventListener('load', () =>
    navigator.serviceWorker?.register(serviceWorkerUrl).catch(console.warn),
  );
}

// A new version waits for the next launch, so it never interrupts logging. Left to the browser,
// a reload wouldn't count as one, and a tab that is never closed would stay old for good.
navigator.serviceWorker?.getRegistration().then((registration) => {
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}, console.warn);
