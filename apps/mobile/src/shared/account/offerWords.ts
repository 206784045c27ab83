import { serverName } from '@logbook/client/account/serverAddress';
import type { Offer } from '@logbook/client/account/offers';
import { plural } from '@logbook/core/text/plural';

export const MOVE_EFFECT =
  'Moving adds it to what your account already holds. Gyms with the same name and grades become one.';

export function offerTitle({ from: { owner } }: Offer): string {
  return owner
    ? `Your earlier logbook from ${serverName(owner.server)}`
    : 'A logbook started on this device without an account';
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
  const gap = `This device lacks ${plural(contents.absentPhotos, 'photo')}, which can’t come along.`;
  if (!owner) return gap;
  return `${gap} To bring everything, first sign in to ${serverName(owner.server)} again and download the photos under Server in Settings.`;
}
