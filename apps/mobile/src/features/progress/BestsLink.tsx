import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { radius, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { BestsSheet, type BestsScope } from './BestsSheet';

/** Bests take the whole logbook, whatever the range, so they are read only when asked for. */
export function BestsLink(scope: BestsScope): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.target}>
        <Panel style={styles.row}>
          <View style={styles.words}>
            <Text variant="heading">Bests</Text>
            <Text variant="caption" tone="muted">
              Firsts, hardest flash and longest project
            </Text>
          </View>
          <ChevronRight aria-hidden size={18} color={colors.muted} />
        </Panel>
      </Touchable>
      {open && <BestsSheet {...scope} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
