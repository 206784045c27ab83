import { addProblem } from '../src/problems/editProblem';
import { loadHistory } from '../src/problems/histories';
import { loadListedView } from './listedView';
import { openGym } from './openGym';

/** The seeded gym, with ways to add a problem, list the ids on show and read one's history. */
export async function openProblems() {
  const opened = await openGym();
  const { logbook, draft } = opened;
  const { gymId } = draft;
  const add = async (fields = {}) => (await logbook.write(addProblem, { ...draft, ...fields })).id;
  const shown = async () =>
    (await logbook.read(loadListedView, gymId)).matching.map(({ problem }) => problem.id);
  const history = (id) => logbook.read(loadHistory, id);
  return { ...opened, gymId, add, shown, history };
}
