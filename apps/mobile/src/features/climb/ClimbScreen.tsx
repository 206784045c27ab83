import { loadDeck, type Card, type Deck } from '@logbook/client/deck/deck';
import { browseTo, pickFromWall } from '@logbook/client/deck/moves';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { problemName } from '@logbook/core/problems/naming';
import type { WallDraft } from '@logbook/core/wall/wall';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeys } from '@/platform/keys';
import { GradeStrip } from '@/shared/grading/GradeStrip';
import { reportFailure } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { useOptimisticWrite } from '@/shared/logbook/useOptimisticWrite';
import { ViewPicker } from '@/shared/views/ViewPicker';
import { TabScreen } from '@/ui/Screen';
import { useStableCallback } from '@/ui/useStableCallback';
import { AreaGrid } from './AreaGrid';
import { ClimbHeader } from './ClimbHeader';
import { ClimbLayout } from './ClimbLayout';
import { DeckCard } from './DeckCard';
import { EmptyDeck } from './EmptyDeck';
import { OutcomeButtons } from './OutcomeButtons';
import { Pager } from './Pager';
import { QualityPrompt } from './QualityPrompt';
import { SwipeCard } from './SwipeCard';
import { useLogging } from './useLogging';
import { useWall } from './useWall';
import { WallCard } from './WallCard';

function Climb({ layout, stored }: { layout: GymLayout; stored: Deck }): ReactNode {
  const { gym, levels } = layout;
  const [deck, play] = useOptimisticWrite(stored);
  const { wall, setWall, ...wallActions } = useWall(layout, deck);
  const { toRate, settling, moveOn, ...logging } = useLogging(deck, play, wall, setWall);

  const log = useStableCallback(logging.log);
  const rate = useStableCallback(logging.rate);
  const choose = useStableCallback((patch: Partial<WallDraft>) => {
    moveOn();
    wallActions.choose(patch);
  });
  const toggleArea = useStableCallback((areaId: string) => {
    moveOn();
    wallActions.toggleArea(areaId);
  });
  const pick = useStableCallback((card: Card) => {
    moveOn();
    setWall(null);
    play(pickFromWall(deck, card)).catch(reportFailure);
  });
  const step = useStableCallback((by: number) => {
    play(browseTo(deck, deck.place.index + by)).catch(reportFailure);
  });
  useKeys(useIsFocused() ? { ArrowLeft: () => log('fail'), ArrowRight: () => log('send') } : null);

  const top = wall ? null : deck.top;
  const stars = toRate && (
    <QualityPrompt
      key={toRate.attempt.id}
      outcome={toRate.attempt.outcome}
      about={toRate.attempt.problemId === top?.problem.id ? undefined : problemName(toRate.card)}
      overButtons={!top}
      settling={settling && !top}
      onRate={rate}
    />
  );
  return (
    <ClimbLayout
      top={
        <>
          <ClimbHeader gym={gym} session={deck.session} />
          {/* Only hidden, so that its chips are there the moment the wall closes. */}
          <View style={{ display: wall ? 'none' : 'flex' }}>
            <ViewPicker gymId={gym.id} />
          </View>
        </>
      }
      card={
        wall || top ? (
          <>
            <SwipeCard onSwipe={log}>
              {wall && (
                <WallCard
                  layout={layout}
                  wall={wall}
                  closable={deck.problemCount > 0}
                  onSet={setWall}
                  onChoose={choose}
                  onPick={pick}
                />
              )}
              {top && <DeckCard gym={gym} deck={deck} card={top} play={play} />}
              {top && stars}
            </SwipeCard>
            {top && <Pager gymId={gym.id} deck={deck} onStep={step} />}
          </>
        ) : (
          <EmptyDeck gymId={gym.id} deck={deck} onRestart={() => step(0)} />
        )
      }
      showEnd={top !== null && toRate !== null}
      controls={
        <>
          {wall && (
            <AreaGrid layout={layout} selectedId={wall.area?.id ?? null} onSelect={toggleArea} />
          )}
          <GradeStrip
            levels={levels}
            selectedId={wall?.level?.id}
            onPick={({ id }) => choose({ gradeLevelId: id })}
          />
          <View>
            <OutcomeButtons disabled={!top && !wall?.draft} settling={settling} onLog={log} />
            {!top && stars}
          </View>
        </>
      }
    />
  );
}

export function ClimbScreen({ layout }: { layout: GymLayout }): ReactNode {
  const stored = useLogbookQuery(loadDeck, layout.gym.id);
  return stored ? <Climb layout={layout} stored={stored} /> : <TabScreen>{null}</TabScreen>;
}
