import { DAY } from '../../time';
import type { FileClimb } from '../climbLog';
import { gradeKey } from '../grades/scales';
import { matchKey, remembering } from '../words';

const PARTS = ['time', 'gym', 'grade', 'details', 'goes'] as const;

/** What a row says, in parts, so that a corrected row still matches in all the others. It holds no text. */
export type Fingerprint = Record<(typeof PARTS)[number], string>;

/** FNV-1a. Stored keys depend on it, so it never changes. */
const hash = remembering((text) => {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return (value >>> 0).toString(36);
});

export const gymPart = (name: string): string => hash(matchKey(name));
export const gradePart = (label: string): string => hash(gradeKey(label));
export const goesPart = (fails: number, sends: number): string => `${fails}f${sends}`;

export function detailsPart(
  label: string | null,
  holdColor: string | null,
  area: string | null,
): string {
  return hash(`${matchKey(label)} ${matchKey(holdColor)} ${matchKey(area)}`);
}

export interface FiledClimb extends Fingerprint {
  climb: FileClimb;
  /** Null for our own export, whose times are enough to know it by. */
  importKey: string | null;
}

/** Returns how to fingerprint a file's climbs. Equal rows are numbered, so that each key is unique. */
export function fingerprinter(isOurs: boolean): (climb: FileClimb) => FiledClimb {
  const seen = new Map<string, number>();
  return (climb) => {
    const { gym, grade, label, holdColor, area } = climb.problem;
    const filed: FiledClimb = {
      time: climb.written.toString(36),
      gym: gymPart(gym),
      grade: gradePart(grade.label),
      details: detailsPart(label, holdColor, area),
      goes: goesPart(climb.fails, climb.sends),
      climb,
      importKey: null,
    };
    if (isOurs) return filed;
    const key = PARTS.map((part) => filed[part]).join(' ');
    const number = (seen.get(key) ?? 0) + 1;
    seen.set(key, number);
    filed.importKey = `${key} ${number}`;
    return filed;
  };
}

export function parseImportKey(importKey: string): Fingerprint {
  const [time = '', gym = '', grade = '', details = '', goes = ''] = importKey.split(' ');
  return { time, gym, grade, details, goes };
}

/** A bare date is written as a number of days, and a time as milliseconds. */
export const hasClockTime = ({ time }: Fingerprint): boolean => parseInt(time, 36) >= DAY;

export function writtenDay(fingerprint: Fingerprint): number {
  return Math.floor(parseInt(fingerprint.time, 36) / (hasClockTime(fingerprint) ? DAY : 1));
}
