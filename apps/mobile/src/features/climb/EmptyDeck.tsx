import type { Deck } from '@logbook/client/deck/deck';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StillUpButton } from '@/shared/wall/StillUpButton';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function editFilter(): void {
  router.navigate('/problems?filter=open');
}

interface EmptyDeckProps {
  gymId: string;
  deck: Deck;
  onRestart: () => void;
}

/** In the card's place: there is nothing to climb, or the deck has been worked through. */
export function EmptyDeck({ gymId, deck: { view, place }, onRestart }: EmptyDeckProps): ReactNode {
  // Quick taps have outrun the cards that were read ahead, and the next is on its way.
  if (place.index < place.order.length) return null;
  const workedThrough = place.order.length > 0;
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState
        title={workedThrough ? `That’s the end of ${view.name}` : 'Nothing matches this view'}
        detail={view.fault ?? 'Tap a grade below to log a new problem.'}
      >
        {workedThrough ? (
          <Button label="Go through it again" onPress={onRestart} />
        ) : (
          <Button label="Edit the filter" onPress={editFilter} />
        )}
        {view.isUpNext && <StillUpButton gymId={gymId} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
