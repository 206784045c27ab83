import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { conditionsOf } from '@logbook/core/views/conditions';
import { NO_FILTER } from '@logbook/core/views/definition';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClimbThese } from '@/shared/views/useClimbThese';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { space } from '@/ui/theme';
import type { ListedView } from '../list/useListedView';
import { SaveViewButtons } from '../views/SaveViewButtons';
import { FaultNotice } from './FaultNotice';

interface FilterBarProps {
  listed: ListedView;
  layout: GymLayout;
  onOpenFilter: () => void;
}

/** What the filter holds, and the ways to climb it and to keep it. */
export function FilterBar({ listed, layout, onOpenFilter }: FilterBarProps): ReactNode {
  const { view, undealt, apply } = listed;
  const climbThese = useClimbThese();
  const conditions = conditionsOf(view.filter, layout);
  return (
    <View style={styles.bar}>
      {view.fault !== null && (
        <View style={styles.fault}>
          <FaultNotice fault={view.fault} action="Repair" onPress={onOpenFilter} />
        </View>
      )}
      <ChipGrid>
        {conditions.map(({ text, removal }) => (
          <Chip
            key={Object.keys(removal).join()}
            icon={X}
            label={text}
            aria-label={`Remove condition: ${text}`}
            onPress={() => apply({ filter: removal })}
          />
        ))}
        {conditions.length > 1 && (
          <Button kind="quiet" label="Clear" onPress={() => apply({ filter: NO_FILTER })} />
        )}
      </ChipGrid>
      <ChipGrid>
        {undealt && listed.matching.length > 0 && (
          <Button
            kind="primary"
            label="Climb these"
            onPress={() => void climbThese(layout.gym.id, undealt, view.saved?.id)}
          />
        )}
        {view.unsaved !== null && <SaveViewButtons view={view} layout={layout} />}
      </ChipGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg },
  fault: { paddingBottom: space.sm },
});
