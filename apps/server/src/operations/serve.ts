import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { MINUTE, SECOND } from '@logbook/core/time';
import { takesNewAccounts } from '../auth/allowedEmails';
import { mailerFor } from '../auth/mailer';
import type { Database } from '../database/Database';
import { buildApp } from '../http/app';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import { purgeDeletedAccounts } from './purge';
import { upkeep } from './upkeep';

const UPKEEP_EVERY = 15 * MINUTE;
/** Under the 10 s after which Docker kills a container. */
const DRAIN_TIME = 8 * SECOND;
/** Under the app's own 10 s. Migrations and the other commands may take as long as they need. */
const QUERY_TIMEOUT = 8 * SECOND;

const NO_NEW_ACCOUNTS =
  'No new accounts can be made. To allow some, set ALLOWED_EMAILS to addresses and @domains, those of the existing accounts included, or to * for anyone';

function announce(settings: Settings, port: number): void {
  const { HOST, DATABASE_URL, DATA_DIR, SMTP_URL } = settings;
  const host = HOST.includes(':') ? `[${HOST}]` : HOST;
  const lines = [
    `Bouldering Logbook is running at http://${host}:${port}`,
    `Its data is in ${DATABASE_URL ? 'PostgreSQL' : DATA_DIR}`,
    ...(SMTP_URL ? [] : ['With no SMTP_URL set, sign-in codes are printed here']),
    ...(takesNewAccounts(settings) ? [] : [NO_NEW_ACCOUNTS]),
  ];
  console.log(lines.join('\n'));
}

/** Serves until SIGINT or SIGTERM, then lets the requests under way finish. */
export async function serve(
  database: Database,
  settings: Settings,
  webRoot: string,
): Promise<void> {
  database.connection.timeout = QUERY_TIMEOUT;
  const context = { settings, database, mailer: mailerFor(settings), clock: Date.now };
  const app = await buildApp(context, { webRoot });
  const stopping = new AbortController();
  // These stay attached: under npm, one Ctrl-C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());
  const stopped = once(stopping.signal, 'abort');

  const { HOST: host, PORT: port } = settings;
  await app.listen({ host, port, listenTextResolver: () => 'listening' }).catch((cause: Error) => {
    throw new OperatorError(`${cause.message}. Choose another PORT or HOST.`);
  });
  announce(settings, (app.server.address() as AddressInfo).port);
  const logFailure = (err: unknown): void => app.log.error({ err }, 'upkeep failed');
  // At once, for a server that never runs long enough for its upkeep.
  let upkeeping = purgeDeletedAccounts(database).catch(logFailure);
  const timer = setInterval(() => {
    upkeeping = upkeeping.then(() => upkeep(context)).catch(logFailure);
  }, UPKEEP_EVERY);

  await stopped;
  clearInterval(timer);
  setTimeout(() => app.server.closeAllConnections(), DRAIN_TIME).unref();
  await Promise.all([app.close(), upkeeping]);
  app.log.info('stopped');
}
