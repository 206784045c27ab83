import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { conditionsOf, sortNames } from '@logbook/core/views/conditions';
import { NO_FILTER } from '@logbook/core/views/definition';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { ListedView } from '../list/useListedView';
import { SaveViewButtons } from '../views/SaveViewButtons';
import { FaultNotice } from './FaultNotice';
import { SortSheet } from './SortSheet';

interface FilterBarProps {
  listed: ListedView;
  layout: GymLayout;
  onOpenFilter: () => void;
  /** Starts selecting problems, when that is possible. */
  onSelect?: () => void;
}

/** The list's tools, what the filter holds, and the ways to keep it. */
export function FilterBar({ listed, layout, onOpenFilter, onSelect }: FilterBarProps): ReactNode {
  const { view, matching, apply } = listed;
  const { filter, sort } = view;
  const [sorting, setSorting] = useState(false);
  const conditions = conditionsOf(filter, layout);
  const sortName = sortNames[sort.field];
  return (
    <View>
      <View style={styles.tools}>
        <Button kind="quiet" icon={SlidersHorizontal} label="Filter" onPress={onOpenFilter} />
        <Button kind="quiet" label="Wall reset" onPress={() => router.push('/wall-reset')} />
        <Button kind="quiet" label="Select" disabled={!onSelect} onPress={onSelect} />
        <Button
          kind="quiet"
          iconAfter
          icon={sort.dir === 'asc' ? ArrowUp : ArrowDown}
          label={sort.field === 'upNext' ? 'Sort' : sortName.name}
          aria-label={`Sort: ${sortName.name}, ${sortName[sort.dir]}`}
          disabled={view.unreadable}
          onPress={() => setSorting(true)}
        />
      </View>
      {view.fault !== null && (
        <View style={styles.fault}>
          <FaultNotice fault={view.fault} action="Repair" onPress={onOpenFilter} />
        </View>
      )}
      {conditions.length > 0 && (
        <ChipRow>
          <Text variant="caption" tone="muted" aria-live="polite">
            {matching.length} matching
          </Text>
          <Button kind="quiet" label="Clear" onPress={() => apply({ filter: NO_FILTER, sort })} />
          {conditions.map(({ text, removal }) => (
            <Chip
              key={Object.keys(removal).join()}
              icon={X}
              label={text}
              aria-label={`Remove condition: ${text}`}
              onPress={() => apply({ filter: { ...filter, ...removal }, sort })}
            />
          ))}
        </ChipRow>
      )}
      {view.unsaved !== null && <SaveViewButtons view={view} layout={layout} />}
      {sorting && (
        <SortSheet
          sort={sort}
          onPick={(picked) => apply({ filter, sort: picked })}
          onClose={() => setSorting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
  fault: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
