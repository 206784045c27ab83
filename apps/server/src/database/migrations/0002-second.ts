import { additions } from './additions';

/** By table. A restore leaves them out of an older backup's rows. */
export const droppedColumns = { mailboxes: ['code_hash', 'code_expires_at', 'code_tries'] };

export const statements = [
  ...additions(2),
  ...droppedColumns.mailboxes.map((column) => `alter table mailboxes drop column ${column}`),
  `alter table mailboxes add column codes jsonb not null default '{}'`,
  'alter table deleted_accounts add column purged boolean not null default false',
  'alter table users add column row_bytes bigint not null default 0',
  `create table server_identity (
     only_row boolean primary key default true check (only_row), secret text not null)`,
  'alter table server_identity enable row level security, force row level security',
  `create policy own_rows on server_identity
     using (current_setting('logbook.operator', true) = 'on')`,
];
