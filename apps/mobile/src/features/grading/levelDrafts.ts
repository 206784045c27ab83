import { swatches } from '@logbook/core/grades/swatches';
import { MIN_LEVELS, type LevelInput } from '@logbook/core/grades/systemInput';

export interface LevelDraft extends LevelInput {
  /** Until a new level is given a colour, typing "Pink" as its label makes it pink. */
  colorFollowsLabel: boolean;
}

export interface SystemValues {
  name: string;
  levels: LevelDraft[];
  removedLevelIds: string[];
}

export function levelDraft(level: LevelInput): LevelDraft {
  const { id, label, colorHex, unranked, equivalent = null } = level;
  return { id, label, colorHex, unranked, equivalent, colorFollowsLabel: id === null };
}

/** A level with no label yet, in the colour that the others use least. */
export function blankLevel(others: LevelInput[]): LevelDraft {
  const uses = (hex: string): number => others.filter(({ colorHex }) => colorHex === hex).length;
  const colorHex = Object.values(swatches).reduce((best, hex) =>
    uses(hex) < uses(best) ? hex : best,
  );
  return levelDraft({ id: null, label: '', colorHex, unranked: false });
}

export function blankLevels(): LevelDraft[] {
  const levels: LevelDraft[] = [];
  while (levels.length < MIN_LEVELS) levels.push(blankLevel(levels));
  return levels;
}

/** What a level is called in titles and to a screen reader, even before it has a label. */
export function levelName(label: string, index: number): string {
  return label.trim() || `level ${index + 1}`;
}
