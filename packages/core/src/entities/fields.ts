import { z } from 'zod';

export const NAME_MAX = 40;
export const NOTE_MAX = 500;
export const TAGS_MAX = 20;

/** The last millisecond of the year 9999. */
const LATEST_INSTANT = 253_402_300_799_999;

// Postgres can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text. The limit counts code points, so an emoji is not charged twice. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (value) =>
        value.length <= maxLength ||
        (value.length <= 2 * maxLength && Array.from(value).length <= maxLength),
      `Use ${maxLength} characters or fewer`,
    )
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that can’t be stored')
    .meta({ maxLength });
}

/** Text that is stored as null when it is left blank. */
export function optionalText(maxLength: number): z.ZodNullable<z.ZodString> {
  return text(maxLength)
    .nullable()
    .overwrite((value) => (value === '' ? null : value));
}

export const name = text(NAME_MAX).min(1, 'Enter a name');

// Lower case only: ids are compared as text on devices and as UUIDs on the server.
export const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Not an id');

/** Milliseconds since 1970, UTC. */
export const instant = z.int().min(0, 'Choose a later date').max(LATEST_INSTANT);

/** A calendar day with no time zone, as YYYY-MM-DD. */
export const day = z.iso
  .date('Enter a date')
  .refine((value) => value >= '1970', 'Choose a later date');

export const position = z.int().min(0).max(1_000_000);

export const colorHex = z
  .string()
  .trim()
  .regex(/^#[0-9a-fA-F]{6}$/, 'Use six hex digits, such as #2F6FD6')
  .toUpperCase();

export const quality = z.int().min(1).max(5);

export const STAMP_HISTORY_MAX = 10;

/** By field, when it was written, the newest time first. `stamps.ts` reads and writes it. */
export const stamps = z.record(z.string(), z.array(instant).min(1).max(STAMP_HISTORY_MAX));
