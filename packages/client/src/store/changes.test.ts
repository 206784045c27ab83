import { expect, it } from 'vitest';
import { openGym } from '../../testing/openGym';
import { selectView } from '../views/currentView';

it('tells listeners whether a commit changed rows, or only a value of this device', async () => {
  const { logbook, gym, addProblem } = await openGym();
  const changes = [];
  logbook.subscribe((change) => changes.push(change));
  await logbook.write(selectView, gym.id, null);
  await addProblem();
  expect(changes).toMatchObject([
    { visible: false, remembered: true },
    { visible: true, remembered: false },
  ]);
});
