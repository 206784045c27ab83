import { logAttempt, rateAttempt, undoAttempt } from '@logbook/client/attempts/logAttempt';
import { editProblem } from '@logbook/client/problems/editProblem';
import { endSession } from '@logbook/client/sessions/endSession';
import { MINUTE } from '@logbook/core/time';
import { joinDevice } from '../sync/support/devices';
import { accountOn } from '../sync/support/server';

/** The sync requests and replies of two devices that log, edit and delete in turn. */
export async function recordCalls(server, fill) {
  const calls = [];
  async function fetch(address, init) {
    const response = await server.fetch(address, init);
    const path = new URL(address).pathname;
    if (path.includes('/sync/')) {
      calls.push({ path, request: JSON.parse(init.body), reply: await response.clone().json() });
    }
    return response;
  }
  const account = await accountOn({ ...server, fetch });
  const [phone, tablet] = [await joinDevice(account), await joinDevice(account)];
  const { id } = await phone.write(fill);
  await phone.sync();
  await tablet.sync();
  tablet.clock.now += MINUTE;
  await tablet.write(editProblem, id, { note: 'Toe hook' });
  await tablet.write(rateAttempt, (await tablet.write(logAttempt, id, 'send')).attempt.id, 5);
  const undone = await tablet.write(logAttempt, id, 'fail');
  await tablet.sync();
  await tablet.write(undoAttempt, undone);
  await tablet.write(endSession);
  await tablet.sync();
  await phone.sync();
  return calls;
}
