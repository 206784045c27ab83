import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { tagsByUse } from '@logbook/core/problems/tags';
import { plural } from '@logbook/core/text/plural';
import { statusNames } from '@logbook/core/views/conditions';
import {
  NO_FILTER,
  attemptRangeError,
  isFiltering,
  statuses,
  type Filter,
} from '@logbook/core/views/definition';
import { withoutDeleted } from '@logbook/core/views/view';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/theme';
import type { ListedView } from '../list/useListedView';
import { AnyOfField } from './AnyOfField';
import { AttemptsField, LastClimbedField } from './CountFields';
import { FaultNotice } from './FaultNotice';
import { GradeRangeField, QualityRangeField } from './RangeFields';

interface FilterSheetProps {
  listed: ListedView;
  layout: GymLayout;
  onClose: () => void;
}

export function FilterSheet({ listed, layout, onClose }: FilterSheetProps): ReactNode {
  const { view, all, matching, loading, preview } = listed;
  const { filter } = view;
  const change = (changes: Partial<Filter>): void => preview({ filter: changes });
  const crossed = attemptRangeError(filter) !== undefined;
  const close = (): void => {
    listed.apply(crossed ? { filter: { attemptsMax: null } } : undefined);
    onClose();
  };
  const usedTags = tagsByUse(all.map(({ problem }) => problem));
  const otherTags = filter.tags.filter((tag) => !usedTags.includes(tag));
  return (
    <Sheet
      title="Filter problems"
      onClose={close}
      footer={
        <View style={styles.buttons}>
          <Button
            large
            label="Clear all"
            disabled={!isFiltering(filter)}
            onPress={() => change(NO_FILTER)}
          />
          <Button
            large
            kind="primary"
            aria-live="polite"
            label={loading ? 'Show problems' : `Show ${plural(matching.length, 'problem')}`}
            disabled={crossed}
            onPress={close}
            style={styles.show}
          />
        </View>
      }
    >
      {view.fault !== null && (
        <FaultNotice
          fault={view.fault}
          action={view.unreadable ? 'Start with an empty filter' : 'Take it out of the filter'}
          onPress={() => change(withoutDeleted(filter, layout))}
        />
      )}
      <GradeRangeField filter={filter} levels={layout.levels} onChange={change} />
      <AnyOfField
        label="Area"
        options={layout.areas.map(({ id, name }) => [id, name])}
        chosen={filter.areaIds}
        onChange={(areaIds) => change({ areaIds })}
      />
      <AnyOfField
        label="Status"
        options={statuses.map((status) => [status, statusNames[status]])}
        chosen={filter.status}
        onChange={(status) => change({ status })}
      />
      <AttemptsField filter={filter} onChange={change} />
      <QualityRangeField filter={filter} onChange={change} />
      <LastClimbedField filter={filter} onChange={change} />
      <AnyOfField
        label="Tags"
        options={[...usedTags, ...otherTags].map((tag) => [tag, tag])}
        chosen={filter.tags}
        onChange={(tags) => change({ tags })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  show: { flex: 1 },
});
