import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { loadProgress } from '@logbook/client/progress/loadProgress';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import { progressCharts } from '@logbook/core/progress/charts';
import { ranges, type Range } from '@logbook/core/progress/range';
import { plural } from '@logbook/core/text/plural';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFirstWeekday } from '@/platform/firstWeekday';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { TabScreen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { Charts } from './Charts';
import { GradeFilter } from './GradeFilter';
import { NoSessions } from './NoSessions';

export function ProgressScreen({ layout: { gym } }: { layout: GymLayout }): ReactNode {
  const firstWeekday = useFirstWeekday();
  const [range, setRange] = useState<Range>('12 weeks');
  const [allGyms, setAllGyms] = useState(false);
  const [levels, setLevels] = useState<GradeLevel[]>([]);
  const [filtering, setFiltering] = useState(false);
  const log = useLogbookQuery(loadProgress, {
    gymId: allGyms ? null : gym.id,
    range,
    firstWeekday,
  });
  const charts =
    log &&
    progressCharts(
      log,
      log.now,
      firstWeekday,
      levels.map(({ id }) => id),
    );

  function toggle(level: GradeLevel): void {
    const others = levels.filter(({ id }) => id !== level.id);
    setLevels(others.length < levels.length ? others : [...others, level].sort(compareLevels));
  }

  return (
    <TabScreen>
      <GymHeader
        title={allGyms ? 'All gyms' : gym.name}
        detail={charts ? plural(charts.sessionCount, 'session') : ''}
      >
        <Chip label="All gyms" selected={allGyms} onPress={() => setAllGyms(!allGyms)} />
      </GymHeader>

      <ChipRow gap={space.xs + 1}>
        {ranges.map((name) => (
          <Chip key={name} label={name} selected={name === range} onPress={() => setRange(name)} />
        ))}

        <IconButton
          icon={SlidersHorizontal}
          label="Filter by grade"
          disabled={!log?.scales.length}
          onPress={() => setFiltering(true)}
        />
      </ChipRow>
      {levels.length > 0 && (
        <ChipRow>
          {levels.map((level) => (
            <Chip
              key={level.id}
              label={level.label}
              aria-label={`Remove ${level.label} from the filter`}
              dot={level.colorHex}
              icon={X}
              onPress={() => toggle(level)}
            />
          ))}
        </ChipRow>
      )}
      {!log || !charts ? (
        <Loading />
      ) : log.sessions.length === 0 ? (
        <NoSessions
          log={log}
          onAllTime={() => setRange('All')}
          onAllGyms={() => setAllGyms(true)}
        />
      ) : charts.sessionCount === 0 ? (
        <EmptyState
          title="No attempts at these grades"
          detail="Choose a longer range or other grades."
        >
          <Button label="Show every grade" onPress={() => setLevels([])} />
        </EmptyState>
      ) : (
        <Charts charts={charts} now={log.now} />
      )}
      {filtering && log && (
        <GradeFilter
          scales={log.scales}
          chosen={levels}
          onToggle={toggle}
          onClose={() => setFiltering(false)}
        />
      )}
    </TabScreen>
  );
}
