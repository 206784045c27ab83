import type { Area } from '@logbook/core/entities/entities';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import { CLOCK_STEP_MAX } from '@logbook/core/sessions/lifecycle';
import { setPhoto } from '../photos/problemPhoto';
import { addProblem } from '../problems/editProblem';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

/** A problem that is being described on the wall, and isn't stored yet. */
export interface Draft {
  fields: ProblemDraft;
  photo: PhotoFiles | null;
}

/** Stores a draft, with no attempt. It joins the deck like any other new problem. */
export async function keepDraft(tx: Writer, { fields, photo }: Draft): Promise<string> {
  const { id } = await addProblem(tx, fields);
  if (photo) await setPhoto(tx, id, photo);
  return id;
}

const LAST_USED = `SELECT areaId FROM (
    SELECT id, areaId, createdAt AS usedAt FROM problems
    WHERE deleted = 0 AND gymId = ? AND createdAt <= ? AND status = 'active'
    UNION ALL
    SELECT problemId, areaId, at FROM attempts JOIN problems ON problems.id = problemId
    WHERE attempts.deleted = 0 AND sessionId = (SELECT id FROM sessions
      WHERE deleted = 0 AND gymId = ? AND startedAt <= ? ORDER BY startedAt DESC LIMIT 1))
  ORDER BY usedAt DESC, id DESC LIMIT 1`;

/** Where a new problem most likely is: beside the one last climbed or added. */
export async function loadLastUsedAreaId(
  db: Reader,
  gymId: string,
  areas: Area[],
): Promise<string | null> {
  const plausible = db.now + CLOCK_STEP_MAX;
  const [latest] = await db.sql.execute(LAST_USED, [gymId, plausible, gymId, plausible]);
  return (latest ? areas.find(({ id }) => id === latest.areaId) : areas[0])?.id ?? null;
}
