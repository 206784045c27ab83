import type { PhotoFile } from '@logbook/core/protocol/photos';
import type { Generated, Transaction } from 'kysely';

export type CodeKind = 'short' | 'long';

export interface StoredCode {
  seed: string;
  /** Shows whether the server still has the key from which the digits were derived. */
  keyCheck: string;
  expiresAt: number;
  tries: number;
}

/** The tables that belong to no entity. Those of the entities are described in `sync/entityTables`. */
export interface Tables {
  /** One row per address that has tried to sign in, whether or not it has an account. */
  mailboxes: {
    email: string;
    user_id: string | null;
    password_hash: string | null;
    codes: Generated<Partial<Record<CodeKind, StoredCode>>>;
    /** When each rate-limited act was last done, by kind. */
    recent: Generated<Partial<Record<string, number[]>>>;
    touched_at: number;
  };
  deleted_accounts: { user_id: string; deleted_at: number; purged: Generated<boolean> };
  server_identity: { secret: string };
  users: {
    user_id: string;
    email: string;
    created_at: number;
    rev: Generated<number>;
    pushes: Generated<number>;
    tag: string | null;
    row_count: Generated<number>;
    row_bytes: Generated<number>;
    photo_bytes: Generated<number>;
  };
  tokens: {
    user_id: string;
    id: string;
    hash: string;
    /** The token before the last renewal, and what turns that one into this one. */
    previous_hash: string | null;
    salt: string | null;
    issued_at: number;
  };
  push_tags: { user_id: string; tag: string; push: number };
  photo_files: PhotoFile & { user_id: string; bytes: Uint8Array };
}

export type Tx = Transaction<Tables>;
