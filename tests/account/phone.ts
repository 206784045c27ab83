import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Accounts } from '@logbook/client/account/Accounts';
import type { AccountState } from '@logbook/client/account/accountState';
import { logAttempt } from '@logbook/client/attempts/logAttempt';
import { loadCurrentGym } from '@logbook/client/gyms/currentGym';
import { httpBackend } from '@logbook/client/services/httpBackend';
import type { Fetch } from '@logbook/client/services/request';
import { idSource } from '@logbook/client/store/ids';
import type { Sql } from '@logbook/client/store/sql';
import { seedGym } from '@logbook/client/testing/device';
import { nodeSql } from '@logbook/client/testing/nodeSql';
import { onTestFinished } from 'vitest';

type StateIn<Phase> = Extract<AccountState, { phase: Phase }>;

/** The account side of the app over real files, with a network and a battery that tests can cut. */
export class Phone {
  accounts!: Accounts;
  secret: string | null = null;
  /** Replace it to drop, hold or change requests. */
  network: Fetch;
  clock = Date.now;
  allowPlainHttp: (server: string) => Promise<void> = async () => {};
  readonly requests: { url: string; token?: string }[] = [];
  /** The app dies at this many more writes to its files or its vault. */
  writesLeft = Infinity;
  private readonly directory = mkdtempSync(join(tmpdir(), 'phone-'));
  readonly exportPath = join(this.directory, 'export.csv');
  private kill = async () => {};

  constructor(network: Fetch) {
    this.network = network;
    onTestFinished(async () => {
      await this.kill();
      rmSync(this.directory, { recursive: true });
    });
  }

  /** Kills the app, if it is running, and starts it. */
  async launch() {
    await this.kill();
    this.writesLeft = Infinity;
    const files = new Set<Sql>();
    let killed = false;
    const step = async (isWrite: boolean) => {
      if (killed || (this.writesLeft -= Number(isWrite)) < 0) await new Promise(() => {});
    };
    this.kill = async () => {
      killed = true;
      for (const file of files) await file.close();
    };
    this.accounts = new Accounts({
      clock: this.clock,
      newId: idSource(this.clock, () => randomBytes(16)),
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
      allowPlainHttp: (server) => this.allowPlainHttp(server),
      setTimer: () => () => {},
      discardSavedFiles: async () => rmSync(this.exportPath, { force: true }),
      openSql: async (name) => {
        await step(false);
        const file = nodeSql(this.pathOf(name));
        files.add(file);
        return {
          execute: (statement, params) =>
            step(/^(COMMIT|VACUUM|INSERT OR REPLACE INTO catalogue)/.test(statement)).then(() =>
              file.execute(statement, params),
            ),
          close: () => step(false).then(() => (files.delete(file), file.close())),
        };
      },
      vault: {
        read: async () => this.secret,
        write: (secret) => step(true).then(() => void (this.secret = secret)),
        clear: () => step(true).then(() => void (this.secret = null)),
      },
      backendAt: (server) =>
        httpBackend(server, (url, init) => {
          const token = new Headers(init.headers).get('authorization')?.slice('Bearer '.length);
          this.requests.push({ url, token });
          return this.network(url, init);
        }),
    });
    await this.accounts.start();
    return this;
  }

  reach<Phase extends AccountState['phase']>(phase: Phase): Promise<StateIn<Phase>> {
    return new Promise((resolve, reject) => {
      const look = () => {
        const state = this.accounts.getState();
        if (state.phase === phase) resolve(state as StateIn<Phase>);
        else if (state.phase === 'failed') reject(state.error);
      };
      this.accounts.subscribe(look);
      look();
    });
  }

  get phase() {
    return this.accounts.getState().phase;
  }

  get opened() {
    return (this.accounts.getState() as StateIn<'open'>).opened;
  }

  sync() {
    return this.opened.connection!.sync.syncNow();
  }

  /** Logs a send of a new problem, at a new gym called Harbour if there is none. */
  log(note = 'Left heel') {
    return this.opened.logbook.write(async (tx) => {
      if (!(await loadCurrentGym(tx))) await seedGym(tx);
      const { gym, levels } = (await loadCurrentGym(tx))!;
      return logAttempt(tx, { gymId: gym.id, gradeLevelId: levels[0]!.id, note }, 'send');
    });
  }

  async notes() {
    const problems = await this.opened.logbook.read((db) => db.live('problems'));
    return problems.map(({ note }) => note).sort();
  }

  pathOf(name: string) {
    return join(this.directory, name);
  }

  fileNames() {
    return readdirSync(this.directory);
  }

  /** Whether the text is anywhere in the bytes of the app's files. */
  holds(text: string) {
    return this.fileNames().some((name) => readFileSync(this.pathOf(name)).includes(text));
  }
}
