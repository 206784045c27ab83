import { nameKey } from '../text/names';

export const SEARCH_MAX = 100;

export interface SearchTerm {
  text: string;
  /** A grade's name must be found whole, so that "V1" doesn't find V10. */
  isGrade: boolean;
}

/** Marks that the app prints around words, as in "#dyno" and "Blue · Cave", aren't searched for. */
const wordsOf = (text: string): string[] =>
  nameKey(text)
    .split(/[ \0#·,"[\]]+/)
    .filter(Boolean);

/** The words of a search. Those that together name a grade, such as "Level 5", stay together. */
export function searchTerms(query: string, gradeLabels: string[]): SearchTerm[] {
  const grades = new Set(gradeLabels.map((label) => wordsOf(label).join(' ')));
  const words = wordsOf(query.slice(0, SEARCH_MAX));
  const terms: SearchTerm[] = [];
  while (words.length > 0) {
    let count = words.length;
    while (count > 1 && !grades.has(words.slice(0, count).join(' '))) count--;
    const text = words.splice(0, count).join(' ');
    terms.push({ text, isGrade: grades.has(text) });
  }
  return terms;
}
