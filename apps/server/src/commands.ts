import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { id } from '@logbook/core/entities/fields';
import { plural } from '@logbook/core/text/plural';
import type { Connection } from './database/Database';
import { prepare } from './database/open';
import { afterRestore, deletedAccountIds, type RestoreReport } from './operations/afterRestore';
import { backup } from './operations/backup';
import { deleteAccount } from './operations/deleteAccount';
import { distribute } from './operations/distribute';
import { restore } from './operations/restore';
import { serve } from './operations/serve';
import { OperatorError } from './OperatorError';
import type { Settings } from './settings';

// Relative to the bundle, dist/server/cli.js.
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

export interface Flags {
  deleted?: string;
  replace?: boolean;
  'keep-sign-ins'?: boolean;
}

export interface Command {
  summary: string;
  /** What its one argument is, if it has one. */
  takes?: 'file' | 'address';
  flags?: (keyof Flags)[];
  /** Refuses to make an embedded database: with a mistyped DATA_DIR it would seem to succeed. */
  needsData?: true;
  run(
    connection: Connection,
    given: { settings: Settings; argument: string; flags: Flags },
  ): Promise<void>;
}

async function readIds(file: string | undefined): Promise<string[]> {
  const ids = file ? (await readFile(file, 'utf8')).split(/\s+/).filter(Boolean) : [];
  if (!ids.every((text) => id.safeParse(text).success)) {
    throw new OperatorError(`${file} must hold one account id a line, and nothing else.`);
  }
  return ids;
}

function report({ accounts, deletedAgain }: RestoreReport, { deleted, ...flags }: Flags): void {
  console.log(`${plural(accounts, 'account')} restored, ${deletedAgain} deleted again.`);
  if (flags['keep-sign-ins']) return;
  console.log('Tokens and passwords were cleared: everyone signs in again with a code.');
  if (!deleted && !flags.replace) {
    console.log('If accounts were deleted since the backup, run: after-restore --deleted FILE');
  }
}

export const commands: Record<string, Command> = {
  serve: {
    summary: 'serve the app and its API (the default)',
    run: async (connection, { settings }) => serve(await prepare(connection), settings, WEB_ROOT),
  },

  backup: {
    summary: 'write every account, with its photos, to FILE',
    takes: 'file',
    needsData: true,
    async run(connection, { argument: file }) {
      const accounts = await backup(await prepare(connection), file);
      console.log(`${plural(accounts, 'account')} backed up to ${file}`);
    },
  },

  restore: {
    summary: 'load a backup, then do what after-restore does',
    takes: 'file',
    flags: ['deleted', 'replace', 'keep-sign-ins'],
    async run(connection, { argument: file, flags }) {
      const deleted = await readIds(flags.deleted);
      const options = { deleted, replace: flags.replace, keepSignIns: flags['keep-sign-ins'] };
      report(await restore(connection, file, options), flags);
    },
  },

  'after-restore': {
    summary: 'clear tokens and passwords, and delete deleted accounts again',
    flags: ['deleted'],
    needsData: true,
    async run(connection, { flags }) {
      const deleted = await readIds(flags.deleted);
      report(await afterRestore(await prepare(connection), { deleted }), flags);
    },
  },

  'delete-account': {
    summary: 'erase an account whose owner can no longer sign in',
    takes: 'address',
    needsData: true,
    async run(connection, { argument }) {
      const deletedUserId = await deleteAccount(await prepare(connection), argument);
      // As the server logs it.
      console.log(JSON.stringify({ deletedUserId, msg: 'account deleted' }));
    },
  },

  'deleted-accounts': {
    summary: 'print the ids of deleted accounts, for --deleted',
    needsData: true,
    async run(connection) {
      for (const userId of await deletedAccountIds(await prepare(connection))) console.log(userId);
    },
  },

  distribute: {
    summary: 'spread the tables over a Citus cluster by user_id',
    needsData: true,
    async run(connection) {
      const tables = await distribute(await prepare(connection));
      console.log(`${plural(tables, 'table')} distributed by user_id.`);
    },
  },
};
