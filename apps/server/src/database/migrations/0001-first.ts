const USER = `nullif(current_setting('logbook.user_id', true), '')::uuid`;
const EMAIL = `current_setting('logbook.email', true)`;
const OPERATOR = `current_setting('logbook.operator', true) = 'on'`;

// FORCE, so that the policy also binds the tables' owner.
function guardedTable(name: string, columns: string, visible: string): string[] {
  return [
    `create table ${name} (${columns})`,
    `alter table ${name} enable row level security, force row level security`,
    `create policy own_rows on ${name} using (${visible})`,
  ];
}

function userTable(name: string, columns: string, key: string): string[] {
  return guardedTable(
    name,
    `user_id uuid not null references users on delete cascade,
     ${columns}, primary key (user_id, ${key})`,
    `user_id = ${USER}`,
  );
}

// No other foreign key and no unique name: rows arrive in any order, and devices settle conflicts.
function entityTable(name: string, columns: string): string[] {
  return [
    ...userTable(
      name,
      `id uuid not null, rev bigint not null, updated_at bigint not null,
       deleted boolean not null, ${columns}`,
      'id',
    ),
    // Partial, so that it can't be chosen for a lookup by id while a new account has no statistics.
    `create index ${name}_by_rev on ${name} (user_id, rev) where rev > 0`,
  ];
}

export const statements = [
  ...guardedTable(
    'mailboxes',
    `email text primary key, user_id uuid unique, password_hash text, code_hash text,
     code_expires_at bigint not null default 0, code_tries integer not null default 0,
     recent jsonb not null default '{}', touched_at bigint not null`,
    `email = ${EMAIL} or user_id = ${USER} or ${OPERATOR}`,
  ),
  ...guardedTable(
    'deleted_accounts',
    'user_id uuid primary key, deleted_at bigint not null',
    `user_id = ${USER} or ${OPERATOR}`,
  ),
  ...guardedTable(
    'users',
    `user_id uuid primary key, email text not null, created_at bigint not null,
     rev bigint not null default 0, pushes bigint not null default 0, tag text,
     row_count bigint not null default 0, photo_bytes bigint not null default 0`,
    `user_id = ${USER}`,
  ),
  ...userTable(
    'tokens',
    'id uuid not null, hash text not null, previous_hash text, salt text, issued_at bigint not null',
    'id',
  ),
  ...userTable('push_tags', 'tag text not null, push bigint not null', 'tag'),
  ...userTable(
    'photo_files',
    'id uuid not null, variant text not null, bytes bytea not null',
    'id, variant',
  ),
  // A JPEG doesn't compress.
  'alter table photo_files alter bytes set storage external',

  ...entityTable('settings', 'auto_end_minutes integer not null'),
  ...entityTable('grading_systems', 'name text not null, created_at bigint not null'),
  ...entityTable(
    'grade_levels',
    `system_id uuid not null, label text not null, color_hex text not null,
     rank integer not null, unranked boolean not null`,
  ),
  ...entityTable(
    'gyms',
    `name text not null, system_id uuid not null, archived boolean not null,
     created_at bigint not null`,
  ),
  ...entityTable('areas', 'gym_id uuid not null, name text not null, sort_order integer not null'),
  ...entityTable(
    'problems',
    `gym_id uuid not null, area_id uuid, grade_level_id uuid not null, label text, hold_color text,
     tags text[] not null, note text, set_date date not null, status text not null,
     climbed_before text not null, dismissed boolean not null, merged_into uuid,
     created_at bigint not null`,
  ),
  ...entityTable('photos', 'problem_id uuid not null, created_at bigint not null'),
  ...entityTable(
    'sessions',
    'gym_id uuid not null, started_at bigint not null, ended_at bigint, state text not null',
  ),
  ...entityTable(
    'attempts',
    `session_id uuid not null, problem_id uuid not null, outcome text not null, quality integer,
     at bigint not null`,
  ),
  ...entityTable(
    'saved_views',
    `gym_id uuid, name text not null, filter text not null, sort text not null,
     sort_order integer not null`,
  ),
];
