import { newProblem } from '@logbook/core/problems/newProblem';
import { openDevice, seedGym } from './device';

/** A logbook with the seeded gym, and a way to store a Blue problem there with no checks. */
export async function openGym() {
  const { logbook } = await openDevice();
  const seeded = await logbook.write(seedGym);
  const draft = { gymId: seeded.gym.id, gradeLevelId: seeded.blue.id };
  const addProblem = (fields = {}) =>
    logbook.write((tx) => tx.insert('problems', newProblem({ ...draft, ...fields }, tx.now)));
  return { ...seeded, logbook, draft, addProblem };
}
