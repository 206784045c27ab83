import { analyse } from 'chardet';
import type { FileSource } from '../transfer/files';
import { Question } from './answers';

const SAMPLE_BYTES = 128 * 1024;
const PART_BYTES = 256 * 1024;

export async function encodingOf(file: FileSource): Promise<string> {
  const matches = analyse(await file.read(0, SAMPLE_BYTES));
  // chardet scores English prose as Latin-1 even when the bytes are valid Unicode.
  return (matches.find(({ name }) => name.startsWith('UTF')) ?? matches[0])?.name ?? 'UTF-8';
}

function orAsk<T>(encoding: string, decode: () => T): T {
  try {
    return decode();
  } catch {
    throw new Question(
      'encoding',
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
