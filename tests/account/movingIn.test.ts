import { setPhoto } from '@logbook/client/photos/problemPhoto';
import { archiveProblems } from '@logbook/client/problems/archive';
import { describe, expect, test, vi } from 'vitest';
import {
  ELSEWHERE,
  newAddress,
  offline,
  server,
  signIn,
  signedIn,
  withoutAccount,
} from './homeServer';

describe('moving a logbook into the account', () => {
  test('is offered, may be declined, and is then offered only in Settings', async () => {
    const phone = await withoutAccount('Mine');
    await signIn(phone, newAddress());
    const { offer, connection } = await phone.reach('offering');
    expect(offer.contents).toEqual({
      gyms: 1,
      problems: 1,
      sessions: 1,
      attempts: 1,
      absentPhotos: 0,
    });
    await phone.accounts.declineOffer(offer);
    expect(await (await phone.launch()).notes()).toEqual([]);
    expect(await phone.accounts.offers(connection.account)).toMatchObject([
      { contents: offer.contents },
    ]);
    await phone.accounts.signOut();
    await signIn(phone, newAddress());
    await phone.reach('open');
    await phone.accounts.discard(offer.from);
    expect(phone.holds('Mine')).toBe(false);
  });

  test('is offered for one that is open when its owner signs in elsewhere', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    await phone.log('Mine');
    await signIn(phone, email, ELSEWHERE);
    await phone.accounts.acceptOffer((await phone.reach('offering')).offer);
    await phone.sync();
    expect(await (await signedIn(email)).notes()).toEqual(['Mine']);
  });

  test('is never offered for a copy kept at sign-out, even to the same address', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    phone.network = offline;
    await phone.log('Mine');
    await phone.accounts.signOutKeepingCopy();
    phone.network = server.fetch;
    await signIn(phone, email, ELSEWHERE);
    await phone.reach('open');
    const { account } = (await phone.launch()).opened.connection!;
    expect([await phone.notes(), await phone.accounts.offers(account)]).toEqual([[], []]);
  });

  test('to another server, the offer counts the photos that are only on the old one', async () => {
    const email = newAddress();
    const tablet = await signedIn(email);
    const { problemId } = (await tablet.log()).attempt;
    const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 1);
    await tablet.opened.logbook.write(setPhoto, problemId, { full: jpeg, thumbnail: jpeg });
    await tablet.opened.logbook.write(archiveProblems, [problemId]);
    await tablet.sync();
    const phone = await signedIn(email);
    await signIn(phone, email, ELSEWHERE);
    expect((await phone.reach('offering')).offer.contents.absentPhotos).toBe(1);
  });

  test('loses and doubles nothing, at whichever write the app dies', async () => {
    for (let writes = 0, finished = false; !finished; writes++) {
      const email = newAddress();
      const tablet = await signedIn(email);
      await tablet.log('Theirs');
      await tablet.sync();
      const phone = await withoutAccount('Mine');
      await signIn(phone, email);
      const { offer } = await phone.reach('offering');

      phone.writesLeft = writes;
      void phone.accounts.acceptOffer(offer).then(() => (finished = true));
      await vi.waitUntil(() => finished || phone.writesLeft < 0, { interval: 1, timeout: 60_000 });
      if ((await phone.launch()).phase === 'offering') await phone.accounts.acceptOffer(offer);

      await phone.sync();
      await tablet.sync();
      expect(await tablet.notes()).toEqual(['Mine', 'Theirs']);
      expect(await tablet.opened.logbook.read((db) => db.count('gyms'))).toBe(1);
      expect(await phone.accounts.signOut()).toBe(true);
      expect(phone.holds('Mine')).toBe(false);
    }
  });
});
