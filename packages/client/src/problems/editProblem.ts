import type { Fields, Problem } from '@logbook/core/entities/entities';
import { newProblem, type ProblemDraft } from '@logbook/core/problems/newProblem';
import { distinctTags } from '@logbook/core/problems/tags';
import { localDay } from '@logbook/core/time';
import { ValidationError } from '@logbook/core/validation';
import { NO_PIN, pinOn } from '@logbook/core/wall/pins';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { getProblem, updateProblems } from './mergedProblems';

export type ProblemPatch = Partial<
  Omit<Fields<'problems'>, 'gymId' | 'status' | 'mergedInto' | 'createdAt'>
>;

async function checkLevel(db: Reader, gymId: string, levelId: string): Promise<void> {
  const [gym, level] = await Promise.all([db.get('gyms', gymId), db.find('gradeLevels', levelId)]);
  if (level?.systemId !== gym.systemId) {
    throw ValidationError.of('gradeLevelId', 'Choose one of this gym’s grades');
  }
}

async function checkArea(db: Reader, gymId: string, areaId: string | null): Promise<void> {
  if (areaId !== null && (await db.find('areas', areaId))?.gymId !== gymId) {
    throw ValidationError.of('areaId', 'Choose one of this gym’s areas');
  }
}

function checkSetDate(setDate: string, now: number): void {
  if (setDate > localDay(now))
    throw ValidationError.of('setDate', 'Choose today or an earlier day');
}

/** A pin is dropped when its problem is in another area, or its photo has been replaced. */
async function hasStrayPin(db: Reader, fields: Fields<'problems'>): Promise<boolean> {
  const { wallPhotoId } = fields;
  return wallPhotoId !== null && !pinOn(await db.find('wallPhotos', wallPhotoId), fields);
}

export async function addProblem(tx: Writer, draft: ProblemDraft, id?: string): Promise<Problem> {
  const fields = newProblem(draft, tx.now);
  const [strayPin] = await Promise.all([
    hasStrayPin(tx, fields),
    checkLevel(tx, fields.gymId, fields.gradeLevelId),
    checkArea(tx, fields.gymId, fields.areaId),
  ]);
  const tags = distinctTags(fields.tags);
  return tx.insert('problems', { ...fields, ...(strayPin && NO_PIN), tags }, id);
}

/** Adds a problem whose set date was typed. One that comes from a log is taken as it is. */
export async function enterProblem(tx: Writer, draft: ProblemDraft): Promise<Problem> {
  const problem = await addProblem(tx, draft);
  checkSetDate(problem.setDate, tx.now);
  return problem;
}

/** A level or an area that the patch leaves alone may be one that the gym no longer has. */
export async function editProblem(tx: Writer, id: string, patch: ProblemPatch): Promise<void> {
  const problem = await getProblem(tx, id);
  const edited = { ...problem, ...patch };
  const { gymId, gradeLevelId, areaId, setDate } = edited;
  if (gradeLevelId !== problem.gradeLevelId) await checkLevel(tx, gymId, gradeLevelId);
  if (areaId !== problem.areaId) await checkArea(tx, gymId, areaId);
  if (setDate !== problem.setDate) checkSetDate(setDate, tx.now);
  const tidied = {
    ...patch,
    ...(patch.tags && { tags: distinctTags(patch.tags) }),
    ...((await hasStrayPin(tx, edited)) && NO_PIN),
  };
  await updateProblems(tx, [id], () => tidied);
}

/** "Not for me", or its reversal. */
export function setDismissed(tx: Writer, id: string, dismissed: boolean): Promise<void> {
  return editProblem(tx, id, { dismissed });
}
