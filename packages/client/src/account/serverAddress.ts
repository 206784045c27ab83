import { z } from 'zod';

const EXAMPLE = 'Enter an address such as logbook.example.org';

const THIS_DEVICE = /^(localhost|.+\.localhost|\[::1\]|127(\.\d+){3})$/;
const PRIVATE_HOST = /^(.+\.local|10(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/** Whether requests to the server cross a network in the clear. */
export function isUnencrypted(server: string): boolean {
  const { protocol, hostname } = new URL(server);
  return protocol === 'http:' && !THIS_DEVICE.test(hostname);
}

/** A typed address as the origin that requests go to. Plain HTTP is for one's own network only. */
export const serverAddress = z
  .string()
  .trim()
  .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: EXAMPLE }).max(255, EXAMPLE))
  .transform((address) => new URL(address))
  .refine((url) => url.href === `${url.origin}/`, EXAMPLE)
  .refine(
    (url) => !isUnencrypted(url.origin) || PRIVATE_HOST.test(url.hostname),
    'Use https://, or anyone on the way could read your logbook',
  )
  .transform((url) => url.origin);

/** An address as the climber reads it. */
export function serverName(server: string): string {
  return server.replace(/^https:\/\//, '');
}
