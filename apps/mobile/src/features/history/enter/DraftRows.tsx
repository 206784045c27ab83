import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { PlacedRow } from '@logbook/core/sessions/sessionDraft';
import { plural } from '@logbook/core/text/plural';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { DraftRow } from './DraftRow';
import { RowSheet } from './RowSheet';
import type { EditDraft } from './useDraft';

interface DraftRowsProps {
  /** Scrolls with the rows. It brings its own side margins. */
  heading: ReactNode;
  rows: PlacedRow[];
  /** How many more rows the draft has, which can't be saved at this gym. */
  leftOut: number;
  layout: GymLayout;
  edit: EditDraft;
}

/** The rows entered so far. A new one scrolls into sight, so its stepper is always at hand. */
export function DraftRows({ heading, rows, leftOut, layout, edit }: DraftRowsProps): ReactNode {
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const rowsSeen = useRef(0);
  const [openedKey, setOpenedKey] = useState<number | null>(null);
  const opened = rows.find(({ key }) => key === openedKey);
  const followNewRow = (): void => {
    if (rows.length > rowsSeen.current) list.current?.scrollToEnd({ animated: false });
    rowsSeen.current = rows.length;
  };
  return (
    <>
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={followNewRow}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>{heading}</View>
        {rows.map((row) => (
          <DraftRow key={row.key} row={row} edit={edit} onOpen={setOpenedKey} />
        ))}
        {leftOut > 0 && (
          <Text variant="caption" tone="danger" role="alert" style={styles.leftOut}>
            {`${plural(leftOut, 'row')} won’t be saved, as ${layout.gym.name} has no such problem or grade.`}
          </Text>
        )}
        {rows.length === 0 && (
          <EmptyState
            title="What did you climb?"
            detail="Each grade that you tap adds a problem, sent in one go. Then set its goes."
          />
        )}
      </ScrollView>
      {opened && (
        <RowSheet row={opened} layout={layout} edit={edit} onClose={() => setOpenedKey(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  heading: { marginHorizontal: -space.lg },
  leftOut: { paddingVertical: space.md },
});
