import type { Answers } from '../answers';
import type { TableRow } from '../table/Table';
import { matchKey, quoted } from '../words';
import { share, type Column } from './columns';
import { disciplineTitles, disciplineWord, isSetting } from './disciplines';
import { LEFT_OUT, type Glossary } from './Glossary';
import type { Sheet } from './Sheet';
import { Skip, UNANSWERED } from './Skip';

const GYM_WORD = /gym|climb|cent(re|er)|hall|salle|rocodromo|facility|ジム/i;
const OUTDOOR_HEADING =
  /^(crag|pitches|country|county|region|avgstars|rocktype|latitude|weather|conditions)/;
const OUTDOOR_NAME =
  / > |\b(gorge|canyon|forest|woods|valley|creek|tor|(state|national|provincial) park|fontainebleau)\b/i;
/** Few climbers log at more gyms than this, and most who climb outdoors have been to more crags. */
const MANY_PLACES = 8;

export const NO_GYM = new Skip('It names no gym');
const OUTDOORS = new Skip(disciplineTitles.outdoors);

/** Whether a column of places may hold crags, with nothing in the file to tell them from gyms. */
function mayHoldCrags({ mapping, columns }: Sheet, column: Column): boolean {
  const saysWhich = mapping.discipline?.some(
    (one) => isSetting(one.key) || /indoor|outdoor/.test(one.key) || share(one, isSetting) > 0,
  );
  if (saysWhich) return false;
  if (share(column, (place) => /\bout(doors?|side)\b/i.test(place) && !isSetting(place)) > 0)
    return true;
  if (GYM_WORD.test(column.heading.replace(/climb/i, ''))) return false;
  return (
    column.commonest.length > MANY_PLACES ||
    columns.some(({ key }) => OUTDOOR_HEADING.test(key)) ||
    share(column, (place) => OUTDOOR_NAME.test(place) && !GYM_WORD.test(place)) > 0
  );
}

/** Returns how to find a row's gym. A place is read as a gym's name, or is left out. */
export function gymReader(
  sheet: Sheet,
  glossary: Glossary,
  answers: Answers,
): (row: TableRow) => string | Skip {
  const [gyms, crags] = [sheet.mapping.gym?.[0], sheet.mapping.crag?.[0]];
  const fallback = answers.gym?.trim() || NO_GYM;
  if (sheet.isOurs) return (row) => sheet.cell(row, 'gym') || fallback;

  /** A gym may be one step of a path: "The Cave > Anchor > Leeds". */
  const namedGym = (place: string): string | undefined =>
    [place, ...place.split(/ [>-] /)].find((part) =>
      answers.gyms?.some((name) => matchKey(name) === matchKey(part)),
    );

  function readerFor(column: Column): (place: string) => string | undefined {
    const isOpen = column === crags || mayHoldCrags(sheet, column);
    // Where a file has columns for both, as KAYA's does, what isn't a gym is a crag.
    const isSettled =
      (column === crags && !!gyms) ||
      (isOpen && !!answers.gyms && sheet.rows.some((row) => namedGym(sheet.text(row, column))));
    return glossary.reader('place', column, (place) => {
      if (disciplineWord(place) === 'outdoors' && /out/i.test(place)) return LEFT_OUT;
      return isOpen ? (namedGym(place) ?? (isSettled ? LEFT_OUT : undefined)) : place;
    });
  }

  const readers = [gyms ?? [], crags ?? []]
    .flat()
    .map((column) => ({ column, read: readerFor(column) }));
  return (row) => {
    const { column, read } = readers.find((one) => sheet.text(row, one.column) !== '') ?? {};
    if (!column || !read) return gyms && crags ? OUTDOORS : fallback;
    const place = sheet.text(row, column);
    const gym = read(place);
    if (gym === LEFT_OUT) return new Skip(`${quoted(place)} is outdoors, or isn’t a gym`);
    // Each row keeps its own spelling, so that the commonest can name the gym.
    return gym === undefined ? UNANSWERED : matchKey(gym) === matchKey(place) ? place : gym;
  };
}
