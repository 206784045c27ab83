import { serverName } from '@logbook/client/account/serverAddress';
import type { Offer } from '@logbook/client/account/offers';
import { plural } from '@logbook/core/text/plural';

export const MOVE_EFFECT =
  'Moving adds it to what your account already holds. Gyms with the same name and grades become one.';

export function offerTitle({ from: { owner } }: Offer): string {
  return owner
    ? `Your earlier logbook from ${serverName(owner.server)}`
    : 'The logbook you kept without an account';
}

export function offerContents({ contents }: Offer): string {
  return [
    plural(contents.gyms, 'gym'),
    plural(contents.problems, 'problem'),
    plural(contents.sessions, 'session'),
    plural(contents.attempts, 'attempt'),
  ].join(' · ');
}

/** Null if everything comes along. */
export function offerGap({ from: { owner }, contents }: Offer): string | null {
  if (contents.absentPhotos === 0) return null;
  const photos = plural(contents.absentPhotos, 'photo');
  return owner
    ? `${photos} can’t come along, as this device never fetched ${contents.absentPhotos === 1 ? 'it' : 'them'}. To bring every photo, first sign in to ${serverName(owner.server)} again and open Settings, Server.`
    : `${photos} can’t come along, as this device lacks the files.`;
}
