import { distinct } from '../../collections';
import { remembering, vocabulary, wordsOf } from '../words';
import type { Column } from './columns';
import { isNo, isYes } from './outcomeWords';

/** What a value in a discipline column can be read as. Only the first is imported. */
export const disciplineTitles = {
  boulder: 'Indoor bouldering',
  ropes: 'A rope climb',
  outdoors: 'Climbed outdoors',
  other: 'An exercise or something else',
};

export type Discipline = keyof typeof disciplineTitles;

const singleWord = vocabulary({
  boulder:
    'boulder, boulders, bouldering, boulder problem, bouldern, bloc, bulder, board, moonboard, kilter, kilterboard, tension board, spray wall',
  indoors: 'indoor, indoors, inside, in, gym, plastic, halle, drinnen, salle, interieur',
  ropes:
    'rope, ropes, roped, lead, leading, sport, trad, top rope, top roping, tr, auto belay, auto, route, routes, speed, second, follow, multipitch, aid, ice, alpine, dws, deep water solo, solo, winter, mixed, scrambling, via ferrata, vorstieg, seil, voie',
  outdoors: 'outdoor, outdoors, outside, out, crag, rock, draußen, fels, exterieur, falaise',
  other:
    '4x4, 4x4s, hangboard, hangboarding, fingerboard, hangs, campus board, pull ups, pull up, push ups, weights, lifting, strength, conditioning, core, stretching, mobility, yoga, cardio, run, running, exercise, workout, rest, rest day',
});

type Word = ReturnType<typeof singleWord>;

/** A word, or a phrase made only of such words: "Outdoor bouldering", "Lead climbing (indoor)". */
export const disciplineWord = remembering((cell): Word => {
  if (cell.length > 40) return undefined;
  const parts = wordsOf(cell).filter((word) => !/^(climb(s|ing)?|session)$/.test(word));
  const whole = singleWord(parts.join(''));
  if (whole) return whole;
  const words = distinct(
    wordsOf(parts.join(' ').replace(/top rope|auto belay/, 'rope')).map(singleWord),
  );
  if (words.includes(undefined) || (words.includes('ropes') && words.includes('boulder'))) {
    return undefined;
  }
  return (['ropes', 'outdoors', 'other', 'indoors', 'boulder'] as const).find((word) =>
    words.includes(word),
  );
});

export function isSetting(cell: string): boolean {
  return disciplineWord(cell) === 'indoors' || disciplineWord(cell) === 'outdoors';
}

/** What yes and no mean under a heading such as "Outdoor?". */
const YES_AND_NO = {
  boulder: ['boulder', 'ropes'],
  indoors: ['boulder', 'outdoors'],
  ropes: ['ropes', 'boulder'],
  outdoors: ['outdoors', 'boulder'],
  other: ['other', 'boulder'],
} as const;

export function disciplineReader({ key }: Column): (cell: string) => Discipline | undefined {
  const asked = disciplineWord(key);
  const [yes, no] = asked ? YES_AND_NO[asked] : [];
  return (cell) => {
    // Where only the indoor rows are ticked, a blank may mean either.
    if (cell === '') return asked === 'indoors' ? undefined : 'boulder';
    if (isYes(cell)) return yes;
    if (isNo(cell)) return no;
    const word = disciplineWord(cell);
    return word === 'indoors' ? 'boulder' : word;
  };
}
