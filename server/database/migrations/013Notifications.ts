export const notificationsSql = `
alter table users add inbox_revision integer not null default 0;

-- user_id has no foreign key, which would lock every recipient's row during a bulk insert.
create table notifications (
  id uuid not null default gen_random_uuid(),
  sequence_no bigint generated always as identity,
  user_id uuid not null,
  kind text not null,
  template_values jsonb not null,
  record_id uuid,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (user_id, sequence_no)
);
create index notifications_by_age on notifications (created_at);
create index notifications_by_referral on notifications (record_id) where template_values ? 'refereeName';

create index sms_messages_by_user on sms_messages (user_id) where user_id is not null;

-- The accounts that have ever had a session.
create table activated_users (user_id uuid primary key);

-- A session is deleted when it ends, so this also reads what only a signed-in user can cause.
-- An account that staff created or imported has the timestamp of that transaction's audit event.
insert into activated_users
select user_id from sessions
union select user_id from revoked_sessions
union select user_id from idempotency_keys
union select referrer_id from referrals
union select actor_id from audit_events where actor_id is not null
union select id from users where language <> 'hi'
union select id from users where not exists (
  select from audit_events
  where action in ('user_created', 'staff_added', 'vehicles_imported') and created_at = users.created_at
)
union select user_id from documents where not exists (
  select from audit_events where action = 'document_uploaded' and record_id = documents.id
);

create function record_activation() returns trigger language plpgsql as $$
begin
  insert into activated_users select user_id from inserted_sessions on conflict do nothing;
  return null;
end $$;
create trigger record_activation after insert on sessions
  referencing new table as inserted_sessions for each statement execute function record_activation();
`;
