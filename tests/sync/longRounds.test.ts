import { rateAttempt } from '@logbook/client/attempts/logAttempt';
import { loadBadgeCount } from '@logbook/client/sync/waiting';
import { ServiceError } from '@logbook/core/protocol/errors';
import { beforeEach, expect, it, vi } from 'vitest';
import { converge, loadEverything, twoDevices } from './support/devices';
import { logMany } from './support/logMany';
import { useServer } from './support/server';

const server = useServer();
let account, phone, tablet, logNew;

beforeEach(async () => {
  account = await server.newAccount();
  ({ phone, tablet, logNew } = await twoDevices(account));
});

const sentIds = (push) => push.mock.calls.flatMap(([rows]) => rows.map(({ row }) => row.id));

it('a long push sends each row once, and again only the one edited on the way', async () => {
  await logMany(phone, logNew, 2100);
  let edited;
  const push = vi.fn(account.service.push).mockImplementationOnce(async (rows, tag) => {
    edited = rows.at(-1).row.id;
    await phone.write(rateAttempt, edited, 5);
    return account.service.push(rows, tag);
  });
  await phone.sync({ push });
  expect(sentIds(push)).toHaveLength(2103);
  expect(sentIds(push).filter((id) => id === edited)).toHaveLength(2);
  await converge(account, tablet);
  expect(await tablet.find('attempts', edited)).toMatchObject({ quality: 5 });
});

it('a long push that breaks off has marked all that arrived, and no more', async () => {
  await logMany(phone, logNew, 1498);
  let batches = 6;
  const push = (rows, tag) =>
    batches-- > 0 ? account.service.push(rows, tag) : Promise.reject(new ServiceError('offline'));
  await expect(phone.sync({ push })).rejects.toMatchObject({ code: 'offline' });
  expect(await phone.read(loadBadgeCount)).toBe(300);
});

it('a long pull asks for each page once', async () => {
  await logMany(phone, logNew, 700);
  await phone.sync();
  const pull = vi.fn(account.service.pull);
  await tablet.sync({ pull }, { weakSignal: true });
  expect(pull).toHaveBeenCalledTimes(4);
  expect(await tablet.read(loadEverything)).toEqual(await phone.read(loadEverything));
});

it('a long pull stores no page while it gives way', async () => {
  await logMany(phone, logNew, 500);
  await phone.sync();
  const stored = [];
  const giveWay = async () => void stored.push((await tablet.live('attempts')).length);
  await tablet.sync({}, { weakSignal: true, giveWay });
  expect(stored).toEqual([198, 398]);
});

it('a page that was read early is dropped if a push came before the page that it follows', async () => {
  await logMany(phone, logNew, 500);
  await phone.sync();
  const { id } = (await phone.live('attempts'))[300];
  const lastPageRead = Promise.withResolvers();
  const pull = vi
    .fn(account.service.pull)
    .mockImplementationOnce(account.service.pull)
    .mockImplementationOnce(async (since, limit) => {
      // The edit moves a row out of the second page, to past the end of the third.
      await lastPageRead.promise;
      await phone.write(rateAttempt, id, 5);
      await phone.sync();
      return account.service.pull(since, limit);
    })
    .mockImplementationOnce((since, limit) =>
      account.service.pull(since, limit).finally(lastPageRead.resolve),
    );
  await tablet.sync({ pull }, { weakSignal: true });
  expect(await tablet.find('attempts', id)).toMatchObject({ quality: 5 });
});

it('batches sent together lose nothing to a restore between them', async () => {
  await logNew(phone);
  await phone.sync();
  const [attempt] = await phone.live('attempts');
  const copies = (tx) => Array.from({ length: 400 }, () => tx.build('attempts', attempt));
  await phone.write((tx) => tx.put('attempts', copies(tx)));
  const backup = await account.backup();
  const firstUndone = Promise.withResolvers();
  const push = vi
    .fn(account.service.push)
    .mockImplementationOnce((rows, tag) =>
      account.service
        .push(rows, tag)
        .finally(() => account.restore(backup).then(firstUndone.resolve)),
    )
    .mockImplementationOnce((rows, tag) =>
      firstUndone.promise.then(() => account.service.push(rows, tag)),
    );
  await phone.sync({ push });
  await converge(account, phone, tablet);
  expect(await tablet.live('attempts')).toHaveLength(401);
});
