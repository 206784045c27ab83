import type { Area, Gym } from '@logbook/core/entities/entities';
import type { GradeAxis } from '@logbook/core/progress/axes';
import type { Level } from '@logbook/core/progress/level/level';
import { strengthsOf } from '@logbook/core/progress/level/strengths';
import type { ProgressLog } from '@logbook/core/progress/log';
import { nameKey } from '@logbook/core/text/names';
import { NO_FILTER, UP_NEXT, type Filter } from '@logbook/core/views/definition';
import { useMemo, type ReactNode } from 'react';
import { useClimbThese } from '@/shared/views/useClimbThese';
import { StrengthCard } from './StrengthCard';

interface StrengthsProps {
  log: ProgressLog;
  axis: GradeAxis;
  level: Level;
  /** Where problems can be dealt, the likeliest first. */
  areas: Area[];
  homeGym: Gym;
}

/** Strong and weak areas and tags. A tap on one deals its problems on Climb. */
export function Strengths({ log, axis, level, areas, homeGym }: StrengthsProps): ReactNode {
  const climbThese = useClimbThese();
  const strengths = useMemo(() => strengthsOf(log, axis, level), [log, axis, level]);

  function deal(gymId: string, filter: Partial<Filter>): () => void {
    return () => void climbThese(gymId, { ...UP_NEXT, filter: { ...NO_FILTER, ...filter } });
  }

  function dealArea(name: string): (() => void) | undefined {
    const named = areas.filter(
      (area) => log.areaNames.has(area.id) && nameKey(area.name) === nameKey(name),
    );
    const area = named.find(({ gymId }) => gymId === homeGym.id) ?? named[0];
    return area && deal(area.gymId, { areaIds: [area.id] });
  }

  return (
    <>
      <StrengthCard noun="wall" strengths={strengths.areas} actionOf={dealArea} />
      <StrengthCard
        noun="style"
        strengths={strengths.tags}
        actionOf={(tag) => (homeGym.archived ? undefined : deal(homeGym.id, { tags: [tag] }))}
      />
    </>
  );
}
