import type { Option } from '@logbook/core/import/answers';
import { disciplineTitles } from '@logbook/core/import/reading/disciplines';
import { LEFT_OUT, type ListedValue, type ValueList } from '@logbook/core/import/reading/Glossary';
import { askedBy, outcomeTitles, type OutcomeMeaning } from '@logbook/core/import/reading/outcomes';
import { quoted } from '@logbook/core/import/words';

export const listTitles = {
  outcome: 'Results',
  discipline: 'Kinds of climbing',
  grade: 'Grades',
  place: 'Which places are gyms',
  climber: 'Whose climbs are yours',
};

/** Its values are ticked or not, and have no other meanings. */
export const isTicked = ({ kind }: ValueList): boolean => kind === 'place' || kind === 'climber';

/** The meaning of a value that is ticked, or isn't. */
export const tickMeaning = ({ text }: ListedValue, ticked: boolean): string =>
  ticked ? text || 'me' : LEFT_OUT;

export const valueName = ({ text }: ListedValue): string =>
  text === '' ? 'Empty cells' : quoted(text);

const outcomesByHeading: Record<string, OutcomeMeaning[]> = {
  flash: ['flash', 'notFlash', 'fail', 'skip'],
  repeat: ['again', 'none', 'skip'],
};

/** What the values of a column of outcomes or disciplines can be read as. */
export function meaningOptions({ kind, column }: ValueList): Option[] {
  if (kind !== 'outcome') return Object.entries(disciplineTitles);
  const meanings = outcomesByHeading[askedBy(column) ?? ''] ?? [
    'send',
    'fail',
    'flash',
    'redpoint',
    'repeat',
    'skip',
  ];
  return meanings.map((meaning) => [meaning, outcomeTitles[meaning]]);
}

export function meaningTitle({ kind }: ValueList, { meaning }: ListedValue): string {
  if (meaning === undefined) return 'Not known yet';
  const titles: Record<string, string> = { ...outcomeTitles, ...disciplineTitles };
  return (kind === 'grade' ? meaning : titles[meaning]) || outcomeTitles.skip;
}
