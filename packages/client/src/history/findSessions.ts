import { searchTerms, type SearchTerm } from '@logbook/core/sessions/searchTerms';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';
import { isInUse } from '../store/references';
import { IN_LIST, type SqlValue } from '../store/sql';
import { holdsText, textParams } from '../store/textMatch';

// SQLite does the matching, because ten years of problems are too many to hand to JavaScript.

export interface HistoryFilter {
  /** Null for all gyms. */
  gymId: string | null;
  query: string;
}

export interface FoundSession {
  id: string;
  startedAt: number;
  /** A problem of the session that has every word of the search. */
  foundProblemId: string | null;
}

/** An SQL condition with its parameters. */
type Condition = [sql: string, ...params: SqlValue[]];

/** A search first tries this many times as many recent sessions as it is asked for. */
const RECENT_FACTOR = 4;

const NEWEST_FIRST = 'ORDER BY startedAt DESC, id DESC LIMIT ?';

const PROBLEM_TESTS = [
  `gradeLevelId IN (SELECT id FROM gradeLevels WHERE ${holdsText('gradeLevels.label')})`,
  `areaId IN (SELECT id FROM areas WHERE areas.deleted = 0 AND ${holdsText('name')})`,
  holdsText('label', 'note', `nullif(tags, '[]')`, 'secondHoldColor', `holdColor || ' holds'`),
];

const paramsOf = ({ text, isGrade }: SearchTerm): string[] => textParams(text, isGrade);

async function loadTerms(db: Reader, query: string): Promise<SearchTerm[]> {
  if (query === '') return [];
  const levels = await db.fields('gradeLevels', ['label'], 'true', []);
  const labels = levels.map(({ label }) => label);
  return searchTerms(query, labels);
}

/** True of a problem that has every term, or that is merged with one that has. */
async function loadProblemMatch(db: Reader, terms: SearchTerm[]): Promise<Condition> {
  const matches = terms.map(() => `(${PROBLEM_TESTS.join(' OR ')})`).join(' AND ');
  const params = terms.flatMap((term) => PROBLEM_TESTS.flatMap(() => paramsOf(term)));
  const merges = await loadMerges(db, 'problems');
  const merged = await db.fields('problems', ['id'], `id ${IN_LIST} AND ${matches}`, [
    JSON.stringify(merges.mergedIds),
    ...params,
  ]);
  const partIds = JSON.stringify(merged.flatMap(({ id }) => merges.partIds(id)));
  return [`(${matches} OR id ${IN_LIST})`, ...params, partIds];
}

function search(
  db: Reader,
  terms: SearchTerm[],
  [problemMatches, ...problemParams]: Condition,
  [isInScope, ...scopeParams]: Condition,
  limit: number,
): Promise<FoundSession[]> {
  const noteMatches = terms.map(() => holdsText('note')).join(' AND ');
  return db.json(
    `SELECT json_group_array(json_object(
       'id', id, 'startedAt', startedAt, 'foundProblemId', foundProblemId)) AS json
     FROM (
       SELECT id, startedAt, foundProblemId FROM sessions LEFT JOIN (
         SELECT sessionId, max(problemId) AS foundProblemId FROM attempts
         WHERE deleted = 0 AND problemId IN (
           SELECT id FROM problems WHERE deleted = 0 AND ${problemMatches})
         GROUP BY +sessionId) ON sessionId = id
       WHERE deleted = 0 AND (foundProblemId IS NOT NULL OR ${noteMatches}) AND ${isInScope}
       ${NEWEST_FIRST})`,
    [...problemParams, ...terms.flatMap(paramsOf), ...scopeParams, limit],
  );
}

/**
 * The latest stored sessions that have attempts and pass a filter. Every word of a search must be
 * in a session's note or in one of its problems. A joined session may come once for each part.
 */
export async function findSessions(
  db: Reader,
  { gymId, query }: HistoryFilter,
  limit: number,
): Promise<FoundSession[]> {
  const isListed = `gymId = coalesce(?, gymId) AND ${isInUse('sessions')}`;
  const terms = await loadTerms(db, query);
  const count = terms.length === 0 ? limit : RECENT_FACTOR * limit;
  const recent = await db.fields('sessions', ['id', 'startedAt'], `${isListed} ${NEWEST_FIRST}`, [
    gymId,
    count,
  ]);
  if (terms.length === 0) return recent.map((session) => ({ ...session, foundProblemId: null }));

  // A common word fills the list from recent sessions, so only a rare one reads every problem.
  const [matches, ...params] = await loadProblemMatch(db, terms);
  const ids = JSON.stringify(recent.map(({ id }) => id));
  const isRecent = `id IN (SELECT problemId FROM attempts WHERE sessionId ${IN_LIST})`;
  const recentMatches: Condition = [`${isRecent} AND ${matches}`, ids, ...params];
  const found = await search(db, terms, recentMatches, [`id ${IN_LIST}`, ids], limit);
  if (found.length === limit || recent.length < count) return found;
  return search(db, terms, [matches, ...params], [isListed, gymId], limit);
}
