import { sumOf } from '../../numbers';
import { nameKey } from '../../text/names';
import type { GradeAxis } from '../axes';
import type { NewProblemResult } from '../counts';
import type { ProgressLog } from '../log';
import { chanceAt } from './fitLine';
import type { Level } from './level';
import type { Feat } from './periods';
import { standouts, type Residual } from './standouts';

/** The new problems of an area or a tag, against what the level predicts for their grades. */
export interface Strength {
  name: string;
  tried: number;
  /** Within their first session. */
  sent: number;
  expected: number;
  /** Null while chance could explain the difference. */
  verdict: 'strong' | 'weak' | null;
}

/** The problems that have the same area and tags. */
interface Kind
  extends
    Residual,
    Pick<NewProblemResult, 'areaId' | 'tags'>,
    Pick<Strength, 'tried' | 'sent' | 'expected'> {}

interface Group {
  name: string;
  parts: Kind[];
}

/** A flash scores 2 and a later send 1, which tells walls apart sooner than sends alone. */
interface Forecast {
  sent: number;
  score: number;
  variance: number;
}

interface SessionForecast extends Residual {
  id: string;
  byLevel: Map<string, Forecast>;
}

const MIN_PROBLEMS = 5;
/** Ten years at two a week. Older sessions say little of today's strengths, and take time. */
const MAX_SESSIONS = 1000;

function forecastSessions({ periods, lines }: Level, axis: GradeAxis): SessionForecast[] {
  return periods.flatMap(({ sessions }, index) => {
    const byLevel = new Map<string, Forecast>();
    axis.positionOf.forEach((position, levelId) => {
      const chance = (feat: Feat): number =>
        chanceAt(position, lines[feat].levels[index]?.mean ?? position, lines[feat].slope);
      const sent = chance('sent');
      const flashed = Math.min(sent, chance('flashed'));
      const score = flashed + sent;
      byLevel.set(levelId, { sent, score, variance: 3 * flashed + sent - score ** 2 });
    });
    return sessions.map((session) => {
      const sum = { id: session.id, byLevel, surplus: 0, variance: 0 };
      session.byLevel.forEach(({ newProblems, flashes, newProblemsSent }, levelId) => {
        const forecast = byLevel.get(levelId);
        if (!forecast) return;
        sum.surplus += flashes + newProblemsSent - newProblems * forecast.score;
        sum.variance += newProblems * forecast.variance;
      });
      return sum;
    });
  });
}

function kindsOf(log: ProgressLog, sessions: SessionForecast[]): Kind[] {
  // How much whole sessions scatter beyond chance. A wall climbed on a bad day isn't a weakness.
  const excess = sumOf(sessions, ({ surplus, variance }) => surplus ** 2 - variance);
  const scatter = Math.max(0, excess) / (1 + sumOf(sessions, ({ variance }) => variance ** 2));
  const byArea = new Map<string | null, Map<string | undefined, Kind>>();
  for (const session of sessions) {
    const form = (scatter * session.surplus) / (1 + scatter * session.variance);
    log.newProblemResults
      .get(session.id)
      ?.forEach(({ gradeLevelId, areaId, tags, flashed, sent }) => {
        const forecast = session.byLevel.get(gradeLevelId);
        if (!forecast) return;
        let byTags = byArea.get(areaId);
        if (!byTags) byArea.set(areaId, (byTags = new Map<string | undefined, Kind>()));
        const key = tags.length > 1 ? tags.join('\n') : tags[0];
        let kind = byTags.get(key);
        if (!kind) {
          kind = { areaId, tags, tried: 0, sent: 0, expected: 0, surplus: 0, variance: 0 };
          byTags.set(key, kind);
        }
        kind.tried += 1;
        if (sent) kind.sent += 1;
        kind.expected += forecast.sent;
        kind.surplus += (flashed ? 2 : sent ? 1 : 0) - forecast.score - form * forecast.variance;
        kind.variance += forecast.variance;
      });
  }
  return Array.from(byArea.values()).flatMap((byTags) => Array.from(byTags.values()));
}

function groupsOf(kinds: Kind[], namesOf: (kind: Kind) => string[]): Group[] {
  const groups = new Map<string, Group>();
  for (const kind of kinds) {
    for (const name of namesOf(kind)) {
      const key = nameKey(name);
      const group = groups.get(key) ?? { name, parts: [] };
      if (group.parts.at(-1) !== kind) group.parts.push(kind);
      groups.set(key, group);
    }
  }
  return Array.from(groups.values()).filter(
    ({ parts }) => sumOf(parts, ({ tried }) => tried) >= MIN_PROBLEMS,
  );
}

/** The share of its problems that were sent beyond those expected. It is negative for fewer. */
export function lead({ sent, expected, tried }: Strength): number {
  return (sent - expected) / tried;
}

/** Areas and tags, strongest first. Areas of one name count together, whatever their gym. */
export function strengthsOf(
  log: ProgressLog,
  axis: GradeAxis,
  level: Level,
): Record<'areas' | 'tags', Strength[]> {
  const kinds = kindsOf(log, forecastSessions(level, axis).slice(-MAX_SESSIONS));
  const tags = groupsOf(kinds, (kind) => kind.tags);
  const areas = groupsOf(kinds, ({ areaId }) => {
    const name = log.areaNames.get(areaId ?? '');
    return name === undefined ? [] : [name];
  });

  function judged(groups: Group[]): Strength[] {
    const named = standouts(groups, kinds, areas.length + tags.length);
    return groups
      .map((group): Strength => {
        const total = (count: 'tried' | 'sent' | 'expected'): number =>
          sumOf(group.parts, (kind) => kind[count]);
        const [sent, expected] = [total('sent'), total('expected')];
        const stands = named.get(group) === Math.sign(sent - expected);
        const verdict = stands ? (sent > expected ? 'strong' : 'weak') : null;
        return { name: group.name, tried: total('tried'), sent, expected, verdict };
      })
      .sort((a, b) => lead(b) - lead(a));
  }
  return { areas: judged(areas), tags: judged(tags) };
}
