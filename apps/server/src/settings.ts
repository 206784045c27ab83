import path from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './OperatorError';

export const COMMAND = 'bouldering-logbook';

/** In ALLOWED_EMAILS. */
export const ANYONE = '*';

const count = (fallback: number, min: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number('must be a number').int().min(min).default(fallback);

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const allowedEmail = z
  .string()
  .toLowerCase()
  .refine(
    (entry) => entry === ANYONE || entry.includes('@'),
    `must list addresses or @domains, or be ${ANYONE}`,
  );

/** Every setting, under the name of its environment variable. The descriptions are `--help`. */
const fields = z.object({
  PORT: count(8080, 0).pipe(z.int().max(65535)).describe('port to listen on (8080)'),
  HOST: z.string().default('127.0.0.1').describe('address to listen on (127.0.0.1)'),
  DATA_DIR: z
    .string()
    .default(envPaths(COMMAND, { suffix: '' }).data)
    .transform((directory) => path.resolve(directory))
    .describe('where the embedded database lives (your user’s data folder)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('PostgreSQL 15 or later, in place of the embedded database'),
  DATABASE_POOL_SIZE: count(10, 1).describe('connections to PostgreSQL (10)'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
    .optional()
    .describe('mail server for sign-in codes (none: they are printed here)'),
  MAIL_FROM: z
    .string()
    .default('Bouldering Logbook <logbook@localhost>')
    .describe('sender of those e-mails'),
  SECRET: z
    .string()
    .min(32, 'must be at least 32 characters')
    .optional()
    .describe('key for making sign-in codes, the same in every process'),
  ALLOWED_EMAILS: list
    .pipe(z.array(allowedEmail).min(1))
    .optional()
    .describe('addresses and @domains that may sign in, or * (with SMTP_URL: no new accounts)'),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
          'must list addresses, CIDR ranges, loopback or uniquelocal',
        ),
      ),
    )
    .optional()
    .describe('proxies whose X-Forwarded-For is believed (none)'),
  RATE_LIMIT: count(6000, 0).describe(
    'API requests a minute per account or address, 0 for any (6000)',
  ),
  SIGN_IN_RATE_LIMIT: count(120, 0).describe('sign-in requests a minute per address (120)'),
  MAX_ROWS: count(1_000_000, 1).describe('rows an account (1000000)'),
  MAX_LOGBOOK_MB: count(512, 1).describe('megabytes of rows an account (512)'),
  MAX_PHOTO_MB: count(2048, 0).describe('megabytes of photos an account (2048)'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent (info)'),
});

export type Settings = z.infer<typeof fields>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  // Compose passes a variable that wasn't set as an empty one.
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = fields.safeParse(Object.fromEntries(given));
  if (data) return data;
  const lines = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new OperatorError(lines.join('\n'));
}

export function describeSettings(): [name: string, description: string][] {
  return Object.entries(fields.shape).map(([name, field]) => [name, field.description ?? '']);
}
