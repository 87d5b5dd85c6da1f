export const accountsSql = `
create extension if not exists pg_trgm;

create table installation (
  is_singleton boolean primary key default true check (is_singleton),
  id uuid not null default gen_random_uuid(),
  key_fingerprint bytea not null
);

-- An erased account keeps its row, with a null phone, so that ledger and audit ids stay valid.
create table users (
  id uuid primary key default gen_random_uuid(),
  phone text constraint users_phone_key unique check (phone ~ '^[6-9][0-9]{9}$'),
  previous_phones text[],
  role text not null default 'driver' check (role in ('driver', 'staff')),
  name text not null default '',
  -- Without nukta, apostrophes and full stops, which people type inconsistently.
  sort_name text collate "C" generated always as (translate(lower(name), '\u093c''’.', '')) stored,
  language text not null default 'hi' check (language in ('en', 'hi')),
  vehicle_id uuid,
  approved_type_count smallint not null default 0,
  has_signed_agreements boolean not null default false,
  created_at timestamptz not null default now(),
  deletion_requested_at timestamptz(3)
);
create index users_by_name on users (sort_name, id) where phone is not null;
create index users_moved on users (id) where previous_phones is not null;
create index users_staff on users (sort_name, id) where role = 'staff';
create index users_without_vehicle on users (sort_name, id) where vehicle_id is null and phone is not null;
create index users_kyc_incomplete on users (sort_name, id) where approved_type_count < 6 and phone is not null;
create index users_unsigned on users (sort_name, id) where not has_signed_agreements and phone is not null;
create index users_deletion_queue on users (deletion_requested_at, id) where deletion_requested_at is not null;
create index users_name_search on users using gin (sort_name gin_trgm_ops);
create index users_phone_search on users using gin (phone gin_trgm_ops);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

create table sign_in_states (
  phone_hash bytea primary key,
  failure_count smallint not null default 0,
  locked_until timestamptz,
  updated_at timestamptz not null
);

create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  phone_hash bytea not null,
  code_hash bytea not null,
  address_hash bytea not null,
  has_account boolean not null,
  status text not null default 'issued' check (status in ('issued', 'used', 'voided', 'unsent')),
  created_at timestamptz not null
);
create index sign_in_codes_by_phone on sign_in_codes (phone_hash, created_at);
create index sign_in_codes_by_address on sign_in_codes (address_hash, created_at);
create index sign_in_codes_without_account on sign_in_codes (created_at) where not has_account;

create table idempotency_keys (
  user_id uuid not null references users,
  scope text not null,
  key text not null,
  request_hash bytea not null,
  response jsonb,
  created_at timestamptz not null default now(),
  primary key (user_id, scope, key)
);

create table audit_events (
  id uuid not null default gen_random_uuid(),
  sequence_no bigint generated always as identity primary key,
  action text not null,
  actor_id uuid,
  user_id uuid,
  vehicle_id uuid,
  registration_no text,
  record_id uuid,
  details jsonb not null default '{}',
  created_at timestamptz not null default now()
);
create index audit_events_by_user on audit_events (user_id, sequence_no);
`;
