import { codeReply } from '@logbook/core/protocol/auth';
import { z } from 'zod';
import { UnreadableLogbook } from '../store/migrate';
import type { Sql } from '../store/sql';
import { account, accountId } from './identity';

const file = z.int();

const entry = z.object({
  file,
  /** Null for the logbook that has no account. */
  owner: account.nullable(),
  /** A `new` file has never been shown: it holds nothing that isn't on the server. */
  status: z.enum(['new', 'held', 'erasing']),
  /** The account that its owner signed in to while it was open. No other may take it. */
  movableTo: accountId.nullish(),
  /** Someone who signed in chose not to move it, so the next one isn't asked. */
  declined: z.boolean().optional(),
});
export type Entry = z.infer<typeof entry>;

const revocation = z.object({
  server: z.string(),
  proof: z.string(),
  proofKey: z.string().optional(),
  since: z.number(),
});
export type Revocation = z.infer<typeof revocation>;

const awaitedCode = codeReply.extend({ server: z.string(), email: z.string(), sentAt: z.number() });
export type AwaitedCode = z.infer<typeof awaitedCode>;

const catalogue = z.object({
  logbooks: z.array(entry),
  /** The one to open at start. Null once the climber has signed out. */
  current: file.nullable(),
  /** From a sign-in until its logbook is shown. Cancelling the first sync goes back to `from`. */
  arrival: z.object({ from: file.nullable() }).nullable(),
  /** A logbook that the climber agreed to move into the current one, until that is done. */
  moving: file.nullable(),
  /** A self-hoster's server, offered again at the next sign-in. */
  lastServer: z.string().nullable(),
  /** Sign-outs that their server hasn't confirmed yet. */
  revocations: z.array(revocation).default([]),
  /** A phone may restart the app while the climber fetches the code from their mail. */
  awaitedCode: awaitedCode.nullable().default(null),
});

/** Which logbooks are on this device. Each step is recorded first, so a crash can't lose it. */
export type Catalogue = z.infer<typeof catalogue>;

export const EMPTY_CATALOGUE: Catalogue = {
  logbooks: [],
  current: null,
  arrival: null,
  moving: null,
  lastServer: null,
  revocations: [],
  awaitedCode: null,
};

/** Version 0.1.0 stored no `movableTo`. What it was offering to the open account stays on offer. */
function withMovableTo(stored: Catalogue): Catalogue {
  const open = stored.logbooks.find((one) => one.file === stored.current);
  const logbooks = stored.logbooks.map((one) => {
    const wasOffered = open?.owner && one !== open && one.owner?.email === open.owner.email;
    return { movableTo: wasOffered ? accountId.parse(open.owner) : null, ...one };
  });
  return { ...stored, logbooks };
}

export async function readCatalogue(sql: Sql): Promise<Catalogue> {
  await sql.execute('CREATE TABLE IF NOT EXISTS catalogue (id INTEGER PRIMARY KEY, json TEXT)');
  const [row] = await sql.execute('SELECT json FROM catalogue');
  if (!row) return EMPTY_CATALOGUE;
  const { data } = catalogue.safeParse(JSON.parse(row.json as string));
  if (data) return withMovableTo(data);
  throw new UnreadableLogbook(
    'A newer version of the app was used on this device. Update the app to open your logbook. Nothing has been changed.',
  );
}

export async function writeCatalogue(sql: Sql, next: Catalogue): Promise<void> {
  // Or an erased account's e-mail address would linger in the file's free space.
  await sql.execute('PRAGMA secure_delete = ON');
  await sql.execute('INSERT OR REPLACE INTO catalogue VALUES (1, ?)', [JSON.stringify(next)]);
}
