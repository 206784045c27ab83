// The content security policy forbids eval, which zod would otherwise try.
globalThis.__zod_globalConfig = { jitless: true };

// A new version waits for the next launch, so it never interrupts logging.
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));
