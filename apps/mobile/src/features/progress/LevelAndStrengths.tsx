import type { LoadedProgress } from '@logbook/client/progress/loadProgress';
import type { Area, Gym } from '@logbook/core/entities/entities';
import { levelFrom, type Evidence } from '@logbook/core/progress/level/level';
import type { Span } from '@logbook/core/progress/range';
import { useMemo, type ReactNode } from 'react';
import { LevelCard } from './LevelCard';
import { NoLevelCard } from './NoLevelCard';
import { Strengths } from './Strengths';

interface LevelAndStrengthsProps {
  log: LoadedProgress;
  evidence: Evidence;
  span: Span;
  areas: Area[];
  homeGym: Gym;
  onAllTime?: () => void;
}

/** It fits the level apart from gathering the evidence, so that React can pause between the two. */
export function LevelAndStrengths({
  log,
  evidence,
  span,
  areas,
  homeGym,
  onAllTime,
}: LevelAndStrengthsProps): ReactNode {
  const { axis } = evidence;
  const level = useMemo(() => levelFrom(evidence), [evidence]);
  if (!level.known) return <NoLevelCard level={level} onAllTime={onAllTime} />;
  return (
    <>
      <LevelCard
        level={level}
        axis={axis}
        systemId={homeGym.systemId}
        span={span}
        now={log.now}
        onAllTime={onAllTime}
      />
      <Strengths log={log} axis={axis} level={level} areas={areas} homeGym={homeGym} />
    </>
  );
}
