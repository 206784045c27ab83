/** A file that the climber picked. It is read in parts, so its size costs no memory. */
export interface FileSource {
  name: string;
  size: number;
  /** The bytes from `start` up to `end`, or up to the end of the file if that comes first. */
  read(start: number, end: number): Promise<Uint8Array>;
}

/** Appends bytes to a file that is being written. */
export type FileSink = (bytes: Uint8Array) => Promise<void>;

interface Sliceable {
  size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

export function blobSource(name: string, blob: Sliceable): FileSource {
  const read = async (start: number, end: number): Promise<Uint8Array> =>
    new Uint8Array(await blob.slice(start, end).arrayBuffer());
  return { name, size: blob.size, read };
}
