import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { DragHandle, SortableList } from '@/ui/SortableList';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

interface AreaOrderSheetProps {
  areas: { key: string; name: string; index: number }[];
  onMove: (from: number, to: number) => void;
  onClose: () => void;
}

export function AreaOrderSheet({ areas, onMove, onClose }: AreaOrderSheetProps): ReactNode {
  const { muted } = useColors();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <Sheet
      title="Order of areas"
      scroll={false}
      onClose={onClose}
      footer={<Button large kind="primary" label="Done" onPress={onClose} />}
    >
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <Text tone="muted">Put them in the order that you walk past them.</Text>
        <SortableList
          items={areas}
          keyOf={({ key }) => key}
          scroller={scroller}
          onMove={onMove}
          renderRow={({ name, index }) => (
            <ListRow
              testID="area-row"
              title={name}
              action={
                <View style={styles.moves}>
                  <IconButton
                    icon={ArrowUp}
                    label={`Move ${name} up`}
                    color={muted}
                    disabled={index === 0}
                    onPress={() => onMove(index, index - 1)}
                  />
                  <DragHandle testID="drag-area" />
                </View>
              }
            />
          )}
        />
      </Animated.ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, gap: space.sm },
  moves: { flexDirection: 'row', alignItems: 'center' },
});
