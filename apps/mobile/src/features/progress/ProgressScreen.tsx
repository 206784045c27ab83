import type { GymLayout } from '@logbook/client/gyms/currentGym';
import {
  loadProgress,
  type LoadedProgress,
  type ProgressScope,
} from '@logbook/client/progress/loadProgress';
import type { Reader } from '@logbook/client/store/Reader';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { progressCharts } from '@logbook/core/progress/charts';
import type { Range } from '@logbook/core/progress/range';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { useFirstWeekday } from '@/platform/firstWeekday';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Loading } from '@/ui/EmptyState';
import { EmptyTab } from '@/ui/EmptyTab';
import { TabScreen } from '@/ui/Screen';
import { Charts } from './Charts';
import { NoSessions } from './NoSessions';
import { ScopeBar } from './ScopeBar';

/** The last charts stay while the next are read, which for ten years takes a moment. */
async function loadWithScope(
  db: Reader,
  scope: ProgressScope,
): Promise<LoadedProgress & { scope: ProgressScope }> {
  return { ...(await loadProgress(db, scope)), scope };
}

export function ProgressScreen({ layout: { gym } }: { layout: GymLayout }): ReactNode {
  const firstWeekday = useFirstWeekday();
  const [range, setRange] = useState<Range>('12 weeks');
  const [allGyms, setAllGyms] = useState(false);
  const [levels, setLevels] = useState<GradeLevel[]>([]);
  const gymId = allGyms ? null : gym.id;
  const log = useLogbookQuery(loadWithScope, { gymId, range, firstWeekday });
  const upToDate = log?.scope.range === range && log.scope.gymId === gymId;
  const charts =
    log &&
    progressCharts(
      log,
      log.now,
      firstWeekday,
      levels.map(({ id }) => id),
    );

  return (
    <TabScreen>
      <GymHeader
        title={allGyms ? 'All gyms' : gym.name}
        detail={charts && upToDate ? plural(charts.sessionCount, 'session') : 'Loading…'}
      >
        <Chip label="All gyms" selected={allGyms} onPress={() => setAllGyms(!allGyms)} />
      </GymHeader>
      <ScopeBar
        range={range}
        onRange={setRange}
        scales={log?.scales ?? []}
        levels={levels}
        onLevels={setLevels}
      />
      {!log || !charts ? (
        <Loading />
      ) : log.sessions.length === 0 ? (
        <NoSessions
          log={log}
          onAllTime={() => setRange('All')}
          onAllGyms={() => setAllGyms(true)}
        />
      ) : charts.sessionCount === 0 ? (
        <EmptyTab
          title="No attempts at these grades"
          detail="Choose a longer range or other grades."
        >
          <Button label="Show every grade" onPress={() => setLevels([])} />
        </EmptyTab>
      ) : (
        <Charts charts={charts} now={log.now} />
      )}
    </TabScreen>
  );
}
