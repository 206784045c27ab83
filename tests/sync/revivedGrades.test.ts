import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { loadListedView } from '@logbook/client/testing/listedView';
import { saveView } from '@logbook/client/views/savedViews';
import { MINUTE } from '@logbook/core/time';
import { NO_FILTER, UP_NEXT } from '@logbook/core/views/definition';
import { expect, it } from 'vitest';
import { converge, twoDevices } from './support/devices';
import { useServer } from './support/server';

const server = useServer();

it('a view follows a grade that one device deleted while the other used it', async () => {
  const account = await server.newAccount();
  const { phone, tablet, logNew, gym, green, blue, red } = await twoDevices(account);
  const filter = { ...NO_FILTER, gradeMinId: red.id, gradeMaxId: red.id };
  await phone.write(saveView, gym.id, 'Reds', { ...UP_NEXT, filter });
  await converge(account, phone, tablet);

  tablet.clock.now += MINUTE;
  await tablet.write(saveGradingSystem, gym.systemId, {
    name: 'Two colours',
    levels: [green, blue],
    removedLevelIds: [red.id],
  });
  await logNew(phone, { gradeLevelId: red.id });
  await converge(account, phone, tablet);

  const view = await phone.read(loadListedView, gym.id);
  expect(view).toMatchObject({ name: 'Reds', fault: null, unsaved: null });
  expect(view.matching.map(({ level }) => level.label)).toEqual(['Red']);
  expect(view.matching[0].level.id).not.toBe(red.id);
});
