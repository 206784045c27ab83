// The content security policy forbids eval, which zod would otherwise try.
globalThis.__zod_globalConfig = { jitless: true };

// WebKit keeps a page that has been left, and its SQLite worker would hold the files against the
// next one. So workers end with their page, and a page that is brought back starts afresh.
globalThis.Worker = class extends Worker {
  constructor(...args) {
    super(...args);
    addEventListener('pagehide', () => this.terminate());
  }
};
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

const serviceWorkerUrl = new URL('sw.js', document.currentScript.src);
addEventListener('load', () =>
  navigator.serviceWorker?.register(serviceWorkerUrl).catch(console.warn),
);

// A new version waits for the next launch, so it never interrupts logging. Left to the browser,
// a reload wouldn't count as one, and a tab that is never closed would stay old for good.
navigator.serviceWorker?.getRegistration().then((registration) => {
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}, console.warn);
