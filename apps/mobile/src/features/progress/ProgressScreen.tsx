import type { GymLayout } from '@logbook/client/gyms/currentGym';
import {
  loadProgress,
  type LoadedProgress,
  type ProgressScope,
} from '@logbook/client/progress/loadProgress';
import type { Reader } from '@logbook/client/store/Reader';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import { progressCharts } from '@logbook/core/progress/charts';
import { ranges, type Range } from '@logbook/core/progress/range';
import { plural } from '@logbook/core/text/plural';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFirstWeekday } from '@/platform/firstWeekday';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { TabScreen } from '@/ui/Screen';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { Charts } from './Charts';
import { GradeFilter } from './GradeFilter';
import { NoSessions } from './NoSessions';

/** The last charts stay while the next are read, which for ten years takes a moment. */
async function loadWithScope(
  db: Reader,
  scope: ProgressScope,
): Promise<LoadedProgress & { scope: ProgressScope }> {
  return { ...(await loadProgress(db, scope)), scope };
}

export function ProgressScreen({ layout: { gym } }: { layout: GymLayout }): ReactNode {
  const firstWeekday = useFirstWeekday();
  const largeText = useLargeText();
  const [range, setRange] = useState<Range>('12 weeks');
  const [allGyms, setAllGyms] = useState(false);
  const [levels, setLevels] = useState<GradeLevel[]>([]);
  const [filtering, setFiltering] = useState(false);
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

  function toggle(level: GradeLevel): void {
    const others = levels.filter(({ id }) => id !== level.id);
    setLevels(others.length < levels.length ? others : [...others, level].sort(compareLevels));
  }

  // At large text it would leave no room in the header for the gym's name.
  const allGymsChip = (
    <Chip label="All gyms" selected={allGyms} onPress={() => setAllGyms(!allGyms)} />
  );
  return (
    <TabScreen>
      <GymHeader
        title={allGyms ? 'All gyms' : gym.name}
        detail={charts && upToDate ? plural(charts.sessionCount, 'session') : 'Loading…'}
      >
        {!largeText && allGymsChip}
      </GymHeader>
      <View style={styles.controls}>
        <View style={styles.ranges}>
          <ChipRow gap={space.xs + 1}>
            {ranges.map((name) => (
              <Chip
                key={name}
                label={name}
                selected={name === range}
                onPress={() => setRange(name)}
              />
            ))}
            {largeText && allGymsChip}
          </ChipRow>
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label="Filter by grade"
          disabled={!log?.scales.length}
          onPress={() => setFiltering(true)}
        />
      </View>
      {levels.length > 0 && (
        <ChipRow>
          {levels.map((level) => (
            <Chip
              key={level.id}
              label={level.label}
              aria-label={`Remove ${level.label} from the filter`}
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

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs + 1,
    paddingBottom: space.xs,
  },
  ranges: { flex: 1 },
});
