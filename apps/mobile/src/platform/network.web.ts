/** A static site has no server behind it, and its page says so. */
export const homeServer: string | null = document.querySelector('meta[name="static-site"]')
  ? null
  : window.location.origin;

/** A secure page may not, and the content security policy says so too. */
export const reachesPlainHttp = false;

export function onReconnect(callback: () => void): () => void {
  window.addEventListener('online', callback);
  return () => window.removeEventListener('online', callback);
}
