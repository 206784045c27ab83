import { analyse } from 'chardet';
import type { FileSource } from '../../transfer/files';
import { Question } from '../answers';

const SEARCHED_BYTES = 256 * 1024;
const SAMPLE_BYTES = 2048;
const PART_BYTES = 64 * 1024;

/** chardet is slow, so it gets only the bytes around the first that isn't ASCII. */
async function sampleOf(file: FileSource): Promise<Uint8Array> {
  const bytes = await file.read(0, SEARCHED_BYTES);
  const first = bytes.findIndex((byte) => byte > 0x7f);
  const start = Math.max(0, first - (first % 4) - SAMPLE_BYTES / 4);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

export async function encodingOf(file: FileSource): Promise<string> {
  const matches = analyse(await sampleOf(file));
  // chardet scores English prose as Latin-1 even when the bytes are valid Unicode.
  return (matches.find(({ name }) => name.startsWith('UTF')) ?? matches[0])?.name ?? 'UTF-8';
}

function orAsk<T>(encoding: string, decode: () => T): T {
  try {
    return decode();
  } catch {
    throw new Question(
      { topic: 'encoding' },
      `This file’s text can’t be read as ${encoding}. Choose its encoding, or save it again as CSV in UTF-8.`,
    );
  }
}

/** Returns a function that gives the next part of the text. `done` is 1 with the last. */
export function textParts(
  file: FileSource,
  encoding: string,
): () => Promise<{ text: string; done: number }> {
  const decoder = orAsk(encoding, () => new TextDecoder(encoding, { fatal: true }));
  let position = 0;
  return async () => {
    const bytes = await file.read(position, (position += PART_BYTES));
    const done = Math.min(1, position / file.size);
    return { text: orAsk(encoding, () => decoder.decode(bytes, { stream: done < 1 })), done };
  };
}
