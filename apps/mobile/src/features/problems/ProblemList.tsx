import type { ProblemHistory } from '@logbook/core/problems/history';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/ui/theme';

type Passed = Pick<FlashListProps<ProblemHistory>, 'ListHeaderComponent' | 'ListEmptyComponent'>;

interface ProblemListProps extends Passed {
  problems: ProblemHistory[];
  renderRow: (history: ProblemHistory) => ReactNode;
  /** The list goes back to its top when this changes. */
  orderKey?: string;
}

// By default the list would follow a row to its new place after a sort.
const STAY_PUT = { disabled: true };

/** Problems in a list that draws only the rows in sight. */
export function ProblemList({
  problems,
  renderRow,
  orderKey,
  ...props
}: ProblemListProps): ReactNode {
  const list = useRef<FlashListRef<ProblemHistory>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [orderKey]);
  return (
    <FlashList
      {...props}
      ref={list}
      data={problems}
      keyExtractor={({ problem }) => problem.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
  content: { paddingBottom: space.xl },
});
