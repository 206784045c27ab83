import { SECOND } from '../time';

export const KB = 1024;
export const MB = 1024 * KB;

export const REQUEST_TIMEOUT = 10 * SECOND;

export const PUSH_MAX_ROWS = 200;
/** After decompression. A full batch of the largest valid rows fits, so a push never jams. */
export const PUSH_MAX_BYTES = 10 * MB;
export const PULL_PAGE_ROWS = 5000;

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;
/** Sent once the usual code can't be used. It can't be guessed, so tries at it need no limit. */
export const LONG_CODE_LENGTH = 24;
export const LONG_CODE_LIFE_MINUTES = 60;
export const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 200;

export const PHOTO_MAX_BYTES = { full: 1 * MB, thumbnail: 100 * KB } as const;
