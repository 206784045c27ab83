import { randomBytes, randomUUID } from 'node:crypto';
import { removeGym } from '@logbook/client/gyms/removeGym';
import { loadHeldPhotoIds, loadPhotoFiles } from '@logbook/client/photos/files';
import { setPhoto } from '@logbook/client/photos/problemPhoto';
import { archiveProblems } from '@logbook/client/problems/archive';
import { editProblem } from '@logbook/client/problems/editProblem';
import { loadHistory } from '@logbook/client/problems/histories';
import { removeProblems } from '@logbook/client/problems/removeProblems';
import { deleteRows } from '@logbook/client/store/deleteRows';
import { loadBadgeCount, loadSyncDetails } from '@logbook/client/sync/waiting';
import { photoFiles } from '@logbook/client/testing/photoFiles';
import { setWallPhoto } from '@logbook/client/wall/wallPhoto';
import { KB } from '@logbook/core/protocol/limits';
import { pinFields } from '@logbook/core/wall/pins';
import { startTestServer } from '@logbook/server/testing/server';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Phone } from '../account/phone';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { MAX_PHOTO_MB: '1', LOG_LEVEL: 'error' } });
});
afterAll(() => server.close());

const offline = () => Promise.reject(new TypeError('Network request failed'));
const newAddress = () => `${randomUUID()}@example.com`;
const jpeg = (size) => new Uint8Array([0xff, 0xd8, 0xff, ...randomBytes(size)]);
const read = (phone, query, ...args) => phone.opened.logbook.read(query, ...args);
const write = (phone, command, ...args) => phone.opened.logbook.write(command, ...args);
const isFile = (url) => /\/(full|thumbnail)$/.test(url);
const transfers = (phone) => phone.requests.filter(({ url }) => isFile(url)).length;

async function signedIn(email = newAddress()) {
  const phone = await new Phone(server.fetch).launch();
  await phone.accounts.admit('https://home.example', await server.signIn(email));
  await phone.reach('open');
  await phone.sync();
  return phone;
}

async function addPhoto(phone, { problemId = undefined, size = KB } = {}) {
  problemId ??= (await phone.log()).attempt.problemId;
  const files = { full: jpeg(size), thumbnail: jpeg(100) };
  await write(phone, setPhoto, problemId, files);
  const { photoId, problem } = await read(phone, loadHistory, problemId);
  return { id: photoId, problemId, gymId: problem.gymId, files };
}

const onServer = (phone, { id }) =>
  phone.opened.connection.client.photos.download({ id, variant: 'full' });

describe('syncing photos', () => {
  test('one added offline counts once in the badge until its bytes are on the server', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    const { problemId } = (await phone.log()).attempt;
    await phone.sync();
    const photo = await addPhoto(phone, { problemId });
    expect(await read(phone, loadBadgeCount)).toBe(1);

    phone.network = (url, init) => (url.endsWith('/full') ? offline() : server.fetch(url, init));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
    expect(await read(phone, loadSyncDetails)).toMatchObject({ waiting: ['1 photo'] });
    expect(await phone.accounts.signOut()).toBe(false);

    phone.network = server.fetch;
    phone.requests.length = 0;
    await (await phone.launch()).sync();
    expect(transfers(phone), 'the thumbnail is not sent again').toBe(1);
    expect(await read(phone, loadBadgeCount)).toBe(0);
    expect(await read(await signedIn(email), loadPhotoFiles, photo.id)).toEqual(photo.files);
  });

  test('an attempt is pushed while an upload hangs', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    const upload = Promise.withResolvers();
    phone.network = async (url, init) => {
      if (isFile(url)) await upload.promise;
      return server.fetch(url, init);
    };
    await addPhoto(phone);
    const first = phone.sync();
    await vi.waitFor(() => expect(transfers(phone)).toBe(1), 60_000);
    await phone.log('Meanwhile');
    await first;
    const second = phone.sync();
    await vi.waitFor(
      async () =>
        expect(await read(phone, loadSyncDetails)).toMatchObject({ waiting: ['1 photo'] }),
      60_000,
    );
    upload.resolve();
    await second;
    expect(await read(phone, loadBadgeCount)).toBe(0);
    expect(transfers(phone)).toBe(2);
  });

  test('a new device fetches active problems’ photos, and the others when asked', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    const [active, archived] = [await addPhoto(phone), await addPhoto(phone)];
    await write(phone, archiveProblems, [archived.problemId]);
    await phone.sync();
    const tablet = await signedIn(email);
    expect(await read(tablet, loadHeldPhotoIds)).toEqual([active.id]);
    await tablet.opened.connection.photos.fetch(archived.id);
    expect(await read(tablet, loadPhotoFiles, archived.id)).toEqual(archived.files);
  });

  test('a full account says so, isn’t asked on every sync, and takes it once there is room', async () => {
    const phone = await signedIn();
    const first = await addPhoto(phone, { size: 600 * KB });
    const second = await addPhoto(phone, { size: 600 * KB });
    await phone.sync();
    expect((await read(phone, loadSyncDetails)).refused).toEqual([
      { what: '1 photo', reason: expect.stringContaining('1 MB') },
    ]);
    const sent = transfers(phone);
    await phone.sync();
    expect(transfers(phone)).toBe(sent);

    await write(phone, setPhoto, first.problemId, null);
    await phone.sync();
    expect(await onServer(phone, second)).toHaveLength(second.files.full.length);
    expect(await read(phone, loadBadgeCount)).toBe(0);
  });

  test('a restored server is sent only the photos that it lost', async () => {
    const phone = await signedIn();
    await addPhoto(phone);
    await phone.sync();
    const snapshot = await server.backup(phone.opened.connection.account.userId);
    const later = await addPhoto(phone);
    await phone.sync();
    await server.restore(snapshot);
    phone.requests.length = 0;
    await phone.sync();
    expect(transfers(phone)).toBe(2);
    expect(await onServer(phone, later)).toEqual(later.files.full);
  });

  test('photos move into an account with their logbook', async () => {
    const phone = await new Phone(server.fetch).launch();
    await phone.accounts.startWithoutAccount();
    const photo = await addPhoto(phone);
    await phone.accounts.admit('https://home.example', await server.signIn());
    await phone.accounts.acceptOffer((await phone.reach('offering')).offer);
    await phone.reach('open');
    await phone.sync();
    expect(await onServer(phone, photo)).toEqual(photo.files.full);
  });
});

describe('the bytes go from the server and from both devices', () => {
  test.each([
    ['its photo is removed', (phone, { problemId }) => write(phone, setPhoto, problemId, null)],
    ['its photo is replaced', (phone, { problemId }) => addPhoto(phone, { problemId })],
    ['it is deleted', (phone, { problemId }) => write(phone, removeProblems, [problemId])],
    ['its gym is deleted', (phone, { gymId }) => write(phone, removeGym, gymId)],
  ])('when, of a problem, %s', async (_, act) => {
    const email = newAddress();
    const phone = await signedIn(email);
    const photo = await addPhoto(phone);
    await phone.sync();
    const tablet = await signedIn(email);
    expect(tablet.holds(photo.files.full)).toBe(true);
    await act(phone, photo);
    expect(await read(phone, loadBadgeCount)).toBe(1);
    for (const device of [phone, tablet]) {
      await device.sync();
      await device.launch();
      expect(device.holds(photo.files.full)).toBe(false);
    }
    expect(await onServer(phone, photo)).toBeNull();
  });
});

test('a wall photo syncs with its pins, and goes from everywhere with its area', async () => {
  const email = newAddress();
  const phone = await signedIn(email);
  const { problemId } = (await phone.log()).attempt;
  const [area] = await read(phone, (db) => db.live('areas'));
  const files = photoFiles('The cave in January');
  const photo = await write(phone, setWallPhoto, area.id, files);
  const pin = { photo, x: 0.25, y: 0.5 };
  await write(phone, editProblem, problemId, { areaId: area.id, ...pinFields(pin) });
  await phone.sync();
  const tablet = await signedIn(email);
  expect((await read(tablet, loadHistory, problemId)).pin).toEqual(pin);
  expect(await read(tablet, loadPhotoFiles, photo.id)).toEqual(files);

  await write(tablet, deleteRows, 'areas', [area]);
  for (const device of [tablet, phone]) {
    await device.sync();
    await device.launch();
    expect(device.holds('The cave in January')).toBe(false);
    expect(await read(device, loadHistory, problemId)).toMatchObject({ area: null, pin: null });
  }
  expect(await onServer(phone, photo)).toBeNull();
});
