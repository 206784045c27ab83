import type { Deck } from '@logbook/client/deck/deck';
import type { Draft } from '@logbook/client/deck/drafting';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { Reader } from '@logbook/client/store/Reader';
import { loadWall } from '@logbook/client/wall/loadWall';
import type { Area, GradeLevel } from '@logbook/core/entities/entities';
import { NO_PIN } from '@logbook/core/wall/pins';
import type { Wall, WallDraft } from '@logbook/core/wall/wall';
import { useEffect, useState } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { timesPutOnTop } from '@/shared/problems/usePutOnTop';

/** What has been chosen on the wall so far. */
export interface WallChoices {
  fields: WallDraft;
  photo: Draft['photo'];
  /** It came up by itself, and logs nothing until something on it is tapped. */
  idle: boolean;
}

export interface OpenWall extends WallChoices {
  level: GradeLevel | null;
  area: Area | null;
  /** Undefined while it is being read. */
  contents: Wall | undefined;
  /** The new problem, once it can be logged. */
  draft: Draft | null;
}

export interface WallControl {
  /** Null while the deck is showing. */
  wall: OpenWall | null;
  setWall: (choices: WallChoices | null) => void;
  /** Opens the wall if it isn't open. */
  choose: (patch: Partial<WallDraft>) => void;
  /** Selects an area, or unselects the chosen one. */
  toggleArea: (areaId: string) => void;
}

export function idleWall({ gymId, gradeLevelId, areaId }: WallDraft): WallChoices {
  return { fields: { gymId, gradeLevelId, areaId }, photo: null, idle: true };
}

async function loadWallIfOpen(
  db: Reader,
  open: { gymId: string; areaId: string | null } | null,
): Promise<Wall | null> {
  return open && loadWall(db, open.gymId, open.areaId);
}

function shownChoices(chosen: WallChoices | null, deck: Deck, gymId: string): WallChoices | null {
  // The wall that came back after a send goes when the session does.
  if (chosen && (!chosen.idle || deck.session)) return chosen;
  const hasProblems = deck.problemCount > 0 || deck.top !== null;
  return hasProblems ? null : idleWall({ gymId, areaId: deck.draftAreaId });
}

/** Where the climber is: at the problem that they picked from the wall, or else the last they climbed. */
function likelyAreaId({ top, place, draftAreaId }: Deck): string | null {
  return top?.problem.id === place.fromWall ? top.problem.areaId : draftAreaId;
}

/** The wall, which takes the deck's place while a problem is being found or added. */
export function useWall({ gym, levels, areas }: GymLayout, deck: Deck): WallControl {
  const gymId = gym.id;
  const [chosen, setWall] = useState<WallChoices | null>(null);
  useEffect(() => timesPutOnTop.subscribe(() => setWall(null)), []);

  const choices = shownChoices(chosen, deck, gymId);
  // Either may have been deleted since it was chosen.
  const level = levels.find(({ id }) => id === choices?.fields.gradeLevelId) ?? null;
  const area = areas.find(({ id }) => id === choices?.fields.areaId) ?? null;
  const areaId = area?.id ?? null;
  const loaded = useLogbookQuery(loadWallIfOpen, choices && { gymId, areaId });

  let wall: OpenWall | null = null;
  if (choices) {
    const { photo, idle } = choices;
    const fields = { ...choices.fields, areaId };
    const draft = level && !idle ? { fields: { ...fields, gradeLevelId: level.id }, photo } : null;
    const contents = loaded?.areaId === areaId ? loaded : undefined;
    wall = { fields, photo, idle, level, area, contents, draft };
  }

  const choose = (patch: Partial<WallDraft>): void => {
    const { fields, photo } = wall ?? idleWall({ gymId, areaId: likelyAreaId(deck) });
    setWall({ fields: { ...fields, ...patch }, photo, idle: false });
  };
  const toggleArea = (id: string): void =>
    // On an idle wall, a tap on its own area means "another one here".
    choose({ ...NO_PIN, areaId: id === areaId && !wall?.idle ? null : id });
  return { wall, setWall, choose, toggleArea };
}
