import { selectView } from '@logbook/client/views/currentView';
import { loadViewChoices } from '@logbook/client/views/savedViews';
import { UP_NEXT_NAME } from '@logbook/core/views/definition';
import { router } from 'expo-router';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { TARGET } from '@/ui/theme';
import { useCommand } from '../logbook/useCommand';
import { useLogbookQuery } from '../logbook/useLogbookQuery';

/** How much of the row stays in sight before the selected chip. */
const LEAD_IN = 120;

interface ViewPickerProps {
  gymId: string;
  /** Whose unsaved changes it shows. The list's reach the deck only through "Climb these". */
  of?: 'deck' | 'list';
  /** Chips that follow the views. */
  children?: ReactNode;
}

/** Up next and the gym's saved views. What it selects drives both the list and the deck. */
export function ViewPicker({ gymId, of = 'deck', children }: ViewPickerProps): ReactNode {
  const run = useCommand();
  const choices = useLogbookQuery(loadViewChoices, gymId);
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const selectedChip = useRef<ComponentRef<typeof View>>(null);
  const selected = of === 'deck' ? choices?.selected : choices?.listed;
  const selectedName = selected?.name;
  useEffect(() => {
    selectedChip.current?.measure((x) => row.current?.scrollTo({ x: Math.max(0, x - LEAD_IN) }));
  }, [selectedName]);
  if (!choices || !selected) return <View style={styles.placeholder} />;

  const { offered } = choices;
  const chip = (key: string, label: string, chosen: boolean, onPress: () => void): ReactNode => (
    <View key={key} ref={chosen ? selectedChip : null} collapsable={false}>
      <Chip label={label} selected={chosen} onPress={onPress} />
    </View>
  );
  const chips = [{ id: null, name: UP_NEXT_NAME }, ...offered].flatMap(({ id, name }) => {
    const current = id === (selected.saved?.id ?? null);
    // Unsaved changes get a chip of their own, so that the view they came from is one tap away.
    const edited = current && selected.unsaved !== null;
    return [
      chip(id ?? name, name, current && !edited, () => void run(selectView, gymId, id)),
      edited && chip('edited', selected.name, true, () => router.navigate('/problems?filter=open')),
    ];
  });
  return (
    <ChipRow ref={row}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {chips}
        {children}
      </TextScaleLimit>
    </ChipRow>
  );
}

const styles = StyleSheet.create({ placeholder: { height: TARGET } });
