import { randomUUID } from 'node:crypto';
import { admit } from '../src/auth/accounts';
import { withMailbox } from '../src/auth/mailboxes';
import { consoleMailer, mailerFor } from '../src/auth/mailer';
import { withProofKey } from '../src/auth/serverProof';
import type { Context } from '../src/Context';
import { prepare } from '../src/database/open';
import { buildApp } from '../src/http/app';
import { distribute } from '../src/operations/distribute';
import { readSettings } from '../src/settings';
import { CITUS_WORKERS, connectForTest } from './database';
import { startProcess } from './process';
import { snapshots } from './snapshots';

/** With TEST_DATABASE_URL: requests alternate between this many built servers, on the real clock. */
const PROCESSES = Number(process.env.TEST_PROCESSES ?? 0);

export interface TestServerOptions {
  /** Settings, as environment variables. The per-address rate limits are off unless given. */
  env?: Record<string, string>;
  clock?: () => number;
  webRoot?: string;
  /** Share another test server's database, which saves a second or two of starting one. */
  database?: Context['database'];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free loopback port: on PGlite, or on PostgreSQL with TEST_DATABASE_URL. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = options.database ?? (await prepare(await connectForTest()));
  if (CITUS_WORKERS.length > 0) await distribute(database);
  const env = { RATE_LIMIT: '0', SIGN_IN_RATE_LIMIT: '0', LOG_LEVEL: 'debug', ...options.env };
  const settings = readSettings(env);
  const codes = new Map<string, string>();
  const logs: string[] = [];
  const context: Context = {
    settings,
    database,
    clock: (!PROCESSES && options.clock) || Date.now,
    mailer: settings.SMTP_URL
      ? mailerFor(settings)
      : { ...consoleMailer, sendCode: async (email, code) => void codes.set(email, code) },
  };
  const app = await buildApp(context, {
    webRoot: options.webRoot,
    logStream: { write: (line) => void (logs.push(line) > 1000 && logs.shift()) },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const { url: DATABASE_URL } = database.connection as { url?: string };
  const processes = await Promise.all(
    Array.from({ length: PROCESSES }, () =>
      startProcess({ ...env, LOG_LEVEL: 'error', DATABASE_URL: DATABASE_URL! }),
    ),
  );
  let turn = 0;

  return {
    url,
    app,
    context,
    database,
    /** The last thousand lines of the server's log. */
    logs,
    ...(await snapshots(database)),

    /** `fetch` to this server, whatever host the address names. */
    fetch(address: string, init?: RequestInit): Promise<Response> {
      const { pathname, search } = new URL(address, url);
      // Codes are captured in this process, so signing in stays here.
      const elsewhere = pathname.includes('/auth/') ? null : processes[turn++ % PROCESSES];
      return fetch((elsewhere?.url ?? url) + pathname + search, init);
    },

    /** The last code sent to an address. */
    codeFor(email: string): string {
      const code = codes.get(email);
      if (!code) throw new Error(`No code was sent to ${email}`);
      return code;
    },

    /** A new token without a code or its limits. With no address, of a new account. */
    async signIn(email = `${randomUUID()}@example.com`) {
      const admitted = withMailbox(context, email, (tx, mailbox) => admit(context, tx, mailbox));
      return withProofKey(database, await admitted);
    },

    async close(): Promise<void> {
      await Promise.all([app.close(), ...processes.map((server) => server.stop())]);
      if (!options.database) await database.connection.close();
    },
  };
}
