import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { loadProgress } from '@logbook/client/progress/loadProgress';
import { loadProgressOptions } from '@logbook/client/progress/progressOptions';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import type { Range } from '@logbook/core/progress/range';
import { plural } from '@logbook/core/text/plural';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useFirstWeekday } from '@/platform/firstWeekday';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { ALL_GYMS, GymScopeSheet } from '@/shared/gyms/GymScopeSheet';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Loading } from '@/ui/EmptyState';
import { TabScreen } from '@/ui/Screen';
import { Answers } from './Answers';
import { NoSessions } from './NoSessions';
import { RangePicker } from './RangePicker';

export function ProgressScreen({ layout }: { layout: GymLayout }): ReactNode {
  const firstWeekday = useFirstWeekday();
  const [range, setRange] = useState<Range>('12 weeks');
  const [chosenGymId, setGymId] = useState<string | null>(null);
  const [choosingGym, setChoosingGym] = useState(false);
  const [filter, setFilter] = useState<GradeLevel[]>([]);
  const options = useLogbookQuery(loadProgressOptions);
  const gym = options?.gyms.find(({ id }) => id === chosenGymId);
  const { id: gymId, name: gymName } = gym ?? ALL_GYMS;
  const loaded = useLogbookQuery(loadProgress, { gymId, range, firstWeekday });
  // The last cards stay while React works out the next, one at a time, between other work.
  const log = useDeferredValue(loaded) ?? loaded;
  const upToDate = log?.scope.range === range && log.scope.gymId === gymId;

  return (
    <TabScreen>
      <GymHeader
        title="Progress"
        onPressTitle={() => setChoosingGym(true)}
        detail={dotted(gymName, upToDate ? plural(log.sessions.length, 'session') : 'Loading…')}
      />
      <RangePicker range={range} onChange={setRange} />
      {!log || !options ? (
        <Loading />
      ) : log.sessions.length === 0 ? (
        <NoSessions log={log} onAllTime={() => setRange('All')} onAllGyms={() => setGymId(null)} />
      ) : (
        <Answers
          log={log}
          options={options}
          homeGym={gym ?? layout.gym}
          filter={filter}
          onFilter={setFilter}
          onAllTime={() => setRange('All')}
        />
      )}
      {choosingGym && options && (
        <GymScopeSheet
          title="Show progress at"
          gyms={options.gyms}
          value={gymId}
          onChange={setGymId}
          onClose={() => setChoosingGym(false)}
        />
      )}
    </TabScreen>
  );
}
