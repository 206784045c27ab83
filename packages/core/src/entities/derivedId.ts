import { v5 } from 'uuid';

/** The id under which a deleted row comes back. Every device derives the same one. */
export function derivedId(deletedId: string): string {
  return v5(deletedId, '6f1d2c0e-8a4b-4f57-9d3e-b0a1c5e7d942');
}
