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

create function record_activation() returns trigger language plpgsql as $$
begin
  insert into activated_users select user_id from inserted_sessions on conflict do nothing;
  return null;
end $$;
create trigger record_activation after insert on sessions
  referencing new table as inserted_sessions for each statement execute function record_activation();
`;
