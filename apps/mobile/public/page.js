// The content security policy forbids eval, which zod would otherwise try.
globalThis.__zod_globalConfig = { jitless: true };

addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));

// A new version waits for the next launch, so it never interrupts logging. Left to the browser,
// a reload wouldn't count as one, and a tab that is never closed would stay old for good.
navigator.serviceWorker?.getRegistration().then((registration) => {
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}, console.warn);
