import { loadDeck } from '@logbook/client/deck/deck';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradeStrip } from '@/shared/grading/GradeStrip';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ViewPicker } from '@/shared/views/ViewPicker';
import { TabScreen } from '@/ui/Screen';
import { AreaGrid } from './AreaGrid';
import { ClimbHeader } from './ClimbHeader';
import { ClimbLayout } from './ClimbLayout';
import { ClimbProvider, useClimb } from './ClimbProvider';
import { DeckCard } from './DeckCard';
import { EmptyDeck } from './EmptyDeck';
import { OutcomeButtons } from './OutcomeButtons';
import { Pager } from './Pager';
import { StarsOnCard, StarsOverButtons } from './QualityPrompt';
import { SwipeCard } from './SwipeCard';
import { WallCard } from './WallCard';

function Top(): ReactNode {
  const { layout, deck, wall } = useClimb();
  return (
    <>
      <ClimbHeader gym={layout.gym} session={deck.session} />
      {/* Only hidden, so that its chips are there the moment the wall closes. */}
      <View style={{ display: wall ? 'none' : 'flex' }}>
        <ViewPicker gymId={layout.gym.id} />
      </View>
    </>
  );
}

function CardFace(): ReactNode {
  const { layout, deck, card, wall, play, setWall, choose, pick } = useClimb();
  if (!wall) return card && <DeckCard gym={layout.gym} deck={deck} card={card} play={play} />;
  return (
    <WallCard
      layout={layout}
      wall={wall}
      closable={deck.problemCount > 0}
      onSet={setWall}
      onChoose={choose}
      onPick={pick}
    />
  );
}

function Stage(): ReactNode {
  const { layout, deck, card, wall, log, step } = useClimb();
  const gymId = layout.gym.id;
  if (!card && !wall)
    return <EmptyDeck gymId={gymId} deck={deck} onRestart={() => step(-deck.place.index)} />;
  return (
    <>
      <SwipeCard onSwipe={log}>
        <CardFace />
        <StarsOnCard />
      </SwipeCard>
      {card && <Pager gymId={gymId} deck={deck} onStep={step} />}
    </>
  );
}

function Controls(): ReactNode {
  const { layout, card, wall, settling, log, choose, toggleArea } = useClimb();
  return (
    <>
      {wall && (
        <AreaGrid layout={layout} selectedId={wall.area?.id ?? null} onSelect={toggleArea} />
      )}
      <GradeStrip
        levels={layout.levels}
        selectedId={wall?.level?.id}
        onPick={({ id }) => choose({ gradeLevelId: id })}
      />
      <View>
        <OutcomeButtons disabled={!card && !wall?.draft} settling={settling} onLog={log} />
        <StarsOverButtons />
      </View>
    </>
  );
}

export function ClimbScreen({ layout }: { layout: GymLayout }): ReactNode {
  const stored = useLogbookQuery(loadDeck, layout.gym.id);
  return (
    <TabScreen>
      {stored && (
        <ClimbProvider layout={layout} stored={stored}>
          <ClimbLayout top={<Top />} card={<Stage />} controls={<Controls />} />
        </ClimbProvider>
      )}
    </TabScreen>
  );
}
