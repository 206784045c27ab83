import { nameKey } from '../text/names';
import type { PlacedProblem } from './history';
import { dotted, fullName } from './naming';
import { hashTag } from './tags';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;

function folded(text: string): string {
  return nameKey(text).normalize('NFD').replace(LATIN_ACCENTS, '');
}

// Each keystroke searches the same problems again, and folding their text is most of the work.
const texts = new WeakMap<PlacedProblem, string>();

function searchable(placed: PlacedProblem): string {
  const { note, tags } = placed.problem;
  const text = texts.get(placed) ?? folded(dotted(fullName(placed), note, ...tags.map(hashTag)));
  texts.set(placed, text);
  return text;
}

/** The problems whose text holds every word of the query, whatever the case and accents. */
export function searchProblems<T extends PlacedProblem>(problems: T[], query: string): T[] {
  const words = folded(query).split(' ').filter(Boolean);
  if (words.length === 0) return problems;
  return problems.filter((placed) => {
    const text = searchable(placed);
    return words.every((word) => text.includes(word));
  });
}
