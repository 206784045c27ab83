import { moveDeck, type Deck } from '@logbook/client/deck/deck';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCommand } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

const NEW_PROBLEM = 'Tap a grade below to log a new problem.';

export function editFilter(): void {
  router.navigate('/problems?filter=open');
}

/** In the card's place: there is nothing to climb, or the deck has been worked through. */
export function EmptyDeck({ deck: { view, place, problemCount } }: { deck: Deck }): ReactNode {
  const run = useCommand();
  const noProblems = problemCount === 0;
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {place.order.length > 0 ? (
        <EmptyState title={`That’s the end of ${view.name}`} detail={NEW_PROBLEM}>
          <Button
            label="Go through it again"
            onPress={() => void run(moveDeck, { ...place, index: 0 })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          title="Nothing matches this view"
          detail={
            view.fault ??
            (noProblems ? `There are no problems here yet. ${NEW_PROBLEM}` : NEW_PROBLEM)
          }
        >
          {!(noProblems && view.isUpNext) && (
            <Button label="Edit the filter" onPress={editFilter} />
          )}
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
