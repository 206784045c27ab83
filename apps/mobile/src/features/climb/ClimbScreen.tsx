import { freezeDeck, loadDeck } from '@logbook/client/deck/deck';
import type { DraftCard } from '@logbook/client/deck/play';
import { putOnTop } from '@logbook/client/deck/putOnTop';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { GradeLevel, Outcome } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { newProblem } from '@logbook/core/problems/newProblem';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useKeys } from '@/platform/keys';
import { GradeStrip } from '@/shared/grading/GradeStrip';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { timesPutOnTop } from '@/shared/problems/usePutOnTop';
import { ViewPicker } from '@/shared/views/ViewPicker';
import { TabScreen } from '@/ui/Screen';
import { ClimbHeader } from './ClimbHeader';
import { ClimbLayout } from './ClimbLayout';
import { DeckCard } from './DeckCard';
import { KnownProblems } from './KnownProblems';
import { NewCard } from './NewCard';
import { OutcomeButtons } from './OutcomeButtons';
import { QualitySheet } from './QualitySheet';
import { useLogging, type Card } from './useLogging';

/** A draft as a card, unless its level has been deleted meanwhile. */
function draftCard(draft: DraftCard | null, { levels, areas }: GymLayout): Card | null {
  const level = levels.find(({ id }) => id === draft?.fields.gradeLevelId);
  if (!draft || !level) return null;
  const problem = {
    ...newProblem(draft.fields, 0),
    id: '',
    updatedAt: 0,
    deleted: false,
    stamps: null,
  };
  const area = areas.find(({ id }) => id === problem.areaId) ?? null;
  return { shown: { problem, level, area, attempts: [] }, draft };
}

export function ClimbScreen({ layout }: { layout: GymLayout }): ReactNode {
  const gymId = layout.gym.id;
  const run = useCommand();
  const stored = useLogbookQuery(loadDeck, gymId);
  // A picked problem is on top at once, so that a quick Send can't land on the card before it.
  const [picked, setPicked] = useState<ProblemHistory | null>(null);
  const deck = stored && picked ? { ...stored, top: picked } : stored;
  const [draft, setDraft] = useState<DraftCard | null>(null);
  useEffect(() => timesPutOnTop.subscribe(() => setDraft(null)), []);
  const { log, toRate, rate } = useLogging(setDraft);
  const focused = useIsFocused();

  const freeze = useEffectEvent(() => void run(freezeDeck, gymId));
  useEffect(() => {
    if (stored && !stored.frozen && focused) freeze();
  }, [stored, focused]);

  const card = draftCard(draft, layout) ?? (deck?.top ? { shown: deck.top, draft: null } : null);
  const logCard = async (outcome: Outcome): Promise<boolean> =>
    deck && card ? log(deck.place, card, outcome) : false;
  const keys = { ArrowLeft: () => void logCard('fail'), ArrowRight: () => void logCard('send') };
  useKeys(focused ? keys : null);
  if (!deck) return <TabScreen>{null}</TabScreen>;

  const startDraft = ({ id: gradeLevelId }: GradeLevel): void => {
    // The quality sheet would lie over the draft's areas and hold colours.
    rate(null);
    const fields = draft?.fields ?? { gymId, areaId: deck.draftAreaId };
    setDraft({ fields: { ...fields, gradeLevelId }, photo: draft?.photo ?? null });
  };
  const pickKnown = async (history: ProblemHistory): Promise<void> => {
    setPicked(history);
    setDraft(null);
    await run(putOnTop, history.problem.id);
    setPicked(null);
  };

  return (
    <ClimbLayout
      top={
        <>
          <ClimbHeader gym={layout.gym} />
          {card?.draft ? (
            <KnownProblems draft={card.shown} onPick={(history) => void pickKnown(history)} />
          ) : (
            <ViewPicker gymId={gymId} />
          )}
        </>
      }
      card={
        card?.draft ? (
          <NewCard
            layout={layout}
            draft={card.draft}
            shown={card.shown}
            onChange={setDraft}
            onSwipe={logCard}
          />
        ) : (
          <DeckCard deck={deck} onSwipe={logCard} />
        )
      }
      overlay={toRate && <QualitySheet key={toRate.attemptId} of={toRate.of} onRate={rate} />}
      controls={
        <>
          <GradeStrip
            levels={layout.levels}
            selectedId={draft?.fields.gradeLevelId}
            onPick={startDraft}
          />
          <OutcomeButtons disabled={!card} onLog={logCard} />
        </>
      }
    />
  );
}
