import { globSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { httpBackend } from '@logbook/client/services/httpBackend';
import type { Reader } from '@logbook/client/store/Reader';
import { openDevice } from '@logbook/client/testing/device';
import { restoreInto } from '@logbook/client/testing/transfers';
import { SCHEMA_VERSION } from '@logbook/core/entities/columns';
import { FIRST_CURSOR } from '@logbook/core/protocol/sync';
import { caller } from '@logbook/server/testing/caller';
import { startTestServer } from '@logbook/server/testing/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restore } from '../../apps/server/src/operations/restore';
import { version } from '../../package.json';
import { Phone } from '../account/phone';
import { loadWhole } from './contents';
import { writeFixtures } from './writeFixtures';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const releases = readdirSync(FIXTURES);

const loadSchema = ({ sql }: Reader) =>
  sql.execute(`SELECT type, name FROM sqlite_schema UNION ALL
    SELECT t.name, c.name FROM sqlite_schema t, pragma_table_info(t.name) c ORDER BY 1, 2`);

test('this version has fixtures: `npm run fixtures` writes them', async () => {
  if (import.meta.env.MODE === 'write-fixtures') await writeFixtures(join(FIXTURES, version));
  expect(readdirSync(FIXTURES)).toContain(version);
});

// `toMatchObject` lets a later version add fields, but no row may come or go.
describe.each(releases)('what version %s stored', (release) => {
  const read = (name: string) => readFileSync(join(FIXTURES, release, name));
  const contents = () => JSON.parse(read('contents.json').toString());

  test('on a device opens whole, with no network, in today’s schema', async () => {
    const phone = new Phone(() => Promise.reject(new TypeError('Network request failed')));
    for (const file of globSync(join(FIXTURES, release, '*.db.gz'))) {
      writeFileSync(phone.pathOf(basename(file, '.gz')), gunzipSync(readFileSync(file)));
    }
    const { logbook, connection } = (await phone.launch()).opened;
    expect(connection?.account.email).toBe('climber@example.com');
    expect(await logbook.read(loadWhole)).toMatchObject(contents());
    const fresh = await (await openDevice()).logbook.read(loadSchema);
    expect(await logbook.read(loadSchema), 'A released migration was edited').toEqual(fresh);
  });

  test('in a backup restores whole', async () => {
    const { logbook } = await openDevice();
    await restoreInto(logbook, read('backup.zip'));
    const { rows, photos } = await logbook.read(loadWhole);
    expect(photos).toEqual(contents().photos);
    for (const [entity, stored] of Object.entries<{ deleted: boolean }[]>(contents().rows)) {
      const live = stored.filter(({ deleted }) => !deleted);
      expect(live, entity).not.toEqual([]);
      expect(rows[entity], entity).toMatchObject(live);
    }
  });

  test('in a server’s backup reaches a new device whole', async () => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const file = join(FIXTURES, release, 'server.backup.gz');
    await restore(server.database.connection, file, { deleted: [], replace: true });
    const { rows, photos } = contents();
    const phone = new Phone(server.fetch);
    // On a later day the device would end the open session.
    phone.clock = () => rows.attempts.at(-1).at;
    await phone.launch();
    await phone.accounts.admit('https://home.example', await server.signIn('climber@example.com'));
    const { logbook } = (await phone.reach('open')).opened;
    await phone.sync();
    expect(await logbook.read(loadWhole)).toMatchObject({ rows, photos });
  });
});

describe.each(releases)('the calls recorded from version %s', (release) => {
  const calls = () => JSON.parse(readFileSync(join(FIXTURES, release, 'calls.json'), 'utf8'));

  test('get the replies that they got then', async () => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const { post } = caller(server, (await server.signIn()).token);
    // Tags are random, and a page's rows come in no order.
    const comparable = (reply) =>
      JSON.parse(JSON.stringify(reply), (key, value) => {
        if (/tag$/i.test(key)) return value !== null;
        return Array.isArray(value?.[0]) ? value.sort() : value;
      });
    const tags = new Map([[null, null]]);
    for (const { path, request, reply } of calls()) {
      const { body } = await post(path, { ...request, tag: tags.get(request.tag) });
      expect(comparable(body)).toEqual(comparable(reply));
      tags.set((reply.cursor ?? reply).tag, (body.cursor ?? body).tag);
    }
  });

  test('make today’s app ask for an update of that server, if its schema is older', async () => {
    const replyTo = (address) => calls().find(({ path }) => address.endsWith(path)).reply;
    const send = async (address) => Response.json(replyTo(address));
    const service = httpBackend('https://home.example', send).sync('token');
    const isOlder = (calls()[0].reply.schemaVersion ?? 1) < SCHEMA_VERSION;
    for (const call of [() => service.pull(FIRST_CURSOR), () => service.push([], null)]) {
      const said = await call().then(
        () => 'Synced',
        ({ message }) => message,
      );
      expect(said).toContain(isOlder ? 'Update the server' : 'Synced');
    }
  });
});
