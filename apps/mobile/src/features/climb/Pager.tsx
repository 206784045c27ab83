import type { Deck } from '@logbook/client/deck/deck';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StillUpButton } from '@/shared/wall/StillUpButton';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { editFilter } from './EmptyDeck';

interface PagerProps {
  gymId: string;
  deck: Deck;
  onStep: (step: number) => void;
}

/** Previous and next, under the card. */
export function Pager({ gymId, deck: { view, place }, onStep }: PagerProps): ReactNode {
  const count = place.order.length;
  const alone = count < 2;
  return (
    <View style={styles.row}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <IconButton
          icon={ChevronLeft}
          label="Previous"
          disabled={alone}
          onPress={() => onStep(-1)}
        />
        <View style={styles.middle}>
          {view.fault === null ? (
            <Text variant="label" tone="muted">{`${place.index + 1} of ${count}`}</Text>
          ) : (
            <Button kind="quiet" label="This view needs repair" onPress={editFilter} />
          )}
          {view.isUpNext && place.index === count - 1 && <StillUpButton gymId={gymId} />}
        </View>
        <IconButton icon={ChevronRight} label="Next" disabled={alone} onPress={() => onStep(1)} />
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
});
