import { sortNames } from '@logbook/core/views/conditions';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '@/ui/Button';
import { BAR_TEXT_SCALE, TextScaleLimit, useTextScale } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { SortSheet } from '../filter/SortSheet';
import type { ListedView } from './useListedView';

/** In less, the longest name of a sort would push the tools onto a second line. */
const ROOM_FOR_SORT_NAME = 375;

const arrows = { asc: ArrowUp, desc: ArrowDown };

interface ListToolsProps {
  listed: ListedView;
  onOpenFilter: () => void;
  /** Starts selecting problems, when that is possible. */
  onSelect?: () => void;
}

/** How the list is shown, and then what can be done with it. */
export function ListTools({ listed, onOpenFilter, onSelect }: ListToolsProps): ReactNode {
  const { sort, unreadable } = listed.view;
  const [sorting, setSorting] = useState(false);
  const sortName = sortNames[sort.field];
  const narrow = useWindowDimensions().width / useTextScale() < ROOM_FOR_SORT_NAME;
  const suggested = sort.field === 'upNext';
  return (
    <View style={styles.tools}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <View style={styles.group}>
          <Button kind="quiet" icon={SlidersHorizontal} label="Filter" onPress={onOpenFilter} />
          <Button
            kind="quiet"
            icon={suggested ? ArrowUpDown : arrows[sort.dir]}
            label={suggested || narrow ? 'Sort' : sortName.name}
            aria-label={`Sort: ${sortName.name}, ${sortName[sort.dir]}`}
            disabled={unreadable}
            onPress={() => setSorting(true)}
          />
        </View>
        <View style={styles.group}>
          <Button kind="quiet" label="Wall reset" onPress={() => router.navigate('/wall-reset')} />
          <Button kind="quiet" label="Select" disabled={!onSelect} onPress={onSelect} />
        </View>
      </TextScaleLimit>
      {sorting && (
        <SortSheet
          sort={sort}
          onPick={(picked) => listed.apply({ sort: picked })}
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
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
