import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { MB, PUSH_MAX_ROWS } from '@logbook/core/protocol/limits';
import { paths } from '@logbook/core/protocol/paths';
import { FIRST_CURSOR } from '@logbook/core/protocol/sync';
import { caller } from './caller';
import { largestView } from './rows';

/** The most memory that a process has held so far, in MB. Linux only. */
export function peakMemory(pid: number): number {
  const [, kilobytes] = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8')) ?? [];
  return Number(kilobytes) / 1024;
}

const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

/** The most that a client can ask of a server's memory, by name, to be run in order. */
export function heavyUse(server: { url: string }, token: string, views: number) {
  const [account, stranger] = [caller(server, token), caller(server)];
  const largestBatch = () => times(PUSH_MAX_ROWS, largestView);

  function hundredPushes(from: typeof account, rows: string) {
    const body = gzipSync(`{"schemaVersion":2,"tag":null,"rows":${rows}}`);
    const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
    // A refusal may close the connection before the reply has been read.
    return Promise.allSettled(times(100, () => from.call('POST', paths.push, body, headers)));
  }
  const nested = () => '['.repeat(4.9 * MB) + ']'.repeat(4.9 * MB);

  return {
    'nested bodies, no token': () => hundredPushes(stranger, nested()),
    'nested bodies': () => hundredPushes(account, nested()),
    'bodies of tiny values': () => hundredPushes(account, `[${'{},'.repeat(3 * MB)}{}]`),
    'largest pushes at once': () => hundredPushes(account, JSON.stringify(largestBatch())),
    async 'largest views pushed'() {
      for (let sent = 0; sent < views; sent += PUSH_MAX_ROWS) {
        const { status } = await account.push(largestBatch());
        if (status !== 200) throw new Error(`A push got ${status}`);
      }
    },
    async 'largest views pulled'() {
      for (let cursor = FIRST_CURSOR, latest = 1; cursor.revision < latest;) {
        ({ cursor, latest } = (await account.pull(cursor)).body);
      }
    },
    async 'largest pages at once'() {
      const replies = await Promise.all(times(30, () => account.pull()));
      const failed = replies.find(
        ({ status, body }) => status !== 200 && body.code !== 'rate_limited',
      );
      if (failed) throw new Error(`A pull got ${failed.status}`);
    },
    'passwords at once': () =>
      Promise.all(
        times(4, (n) =>
          stranger.post(paths.signInWithPassword, { email: `${n}@example.com`, password: 'guess' }),
        ),
      ),
  };
}
