export const alertsSql = `
-- A message to an account stores its user_id and no number. phone is for numbers from the settings.
create table sms_messages (
  id uuid primary key default gen_random_uuid(),
  sequence_no bigint generated always as identity,
  user_id uuid,
  phone text check (phone is null or user_id is null),
  template_name text not null,
  template_values jsonb not null,
  priority smallint not null,
  source_id uuid,
  topic text,
  -- The count message that replaces this one.
  merged_into_id uuid,
  status text not null default 'queued'
    check (status in ('queued', 'sent', 'unconfirmed', 'expired', 'template_missing', 'merged')),
  -- The attempts that the gateway may have delivered; a refused one does not count.
  send_count smallint not null default 0,
  created_at timestamptz not null,
  next_attempt_at timestamptz not null,
  last_attempt_at timestamptz,
  leased_until timestamptz,
  expires_at timestamptz not null,
  check ((status = 'merged') = (merged_into_id is not null))
);
create index sms_messages_queue on sms_messages (priority, next_attempt_at, sequence_no) where status = 'queued';
create index sms_messages_leased on sms_messages (leased_until) where leased_until is not null;
create index sms_messages_by_topic on sms_messages (phone, topic, last_attempt_at) where topic is not null;
create index sms_messages_counts on sms_messages (phone, topic, sequence_no) where template_name = 'alertCount';
create index sms_messages_by_source on sms_messages (source_id);

-- A row exists while a sign-in code is at the gateway, and holds the outbox back.
create table sms_gateway_reservations (
  id uuid primary key default gen_random_uuid(),
  expires_at timestamptz not null
);

-- An office message gets its number from ALERT_PHONE before it is sent.
insert into sms_messages (user_id, template_name, template_values, priority, source_id, topic, created_at, next_attempt_at, expires_at)
select
  case when recipient = 'driver' then driver_id end,
  case when level = 'critical' then 'heatCritical' else 'heatSpike' end,
  jsonb_build_object(
    'registrationNo', right(registration_no, 12),
    'tempC', floor(temp_c)::text,
    'time', to_char(raised_at at time zone 'Asia/Kolkata', 'HH24:MI')
  ),
  case when recipient = 'driver' then 1 else 2 end,
  alert_id,
  case when recipient = 'driver' then null when level = 'critical' then 'Battery very hot' else 'Battery heating up fast' end,
  raised_at, raised_at, raised_at + interval '1 hour'
from heat_alert_messages
join heat_alerts on heat_alerts.id = alert_id
join vehicles on vehicles.id = vehicle_id
where recipient = 'office' or driver_id is not null
order by sequence_no;
drop table heat_alert_messages;

create table alerts (
  id uuid primary key default gen_random_uuid(),
  sequence_no bigint generated always as identity,
  kind text not null,
  vehicle_id uuid not null references vehicles on delete cascade,
  driver_id uuid,
  temp_c float8,
  raised_at timestamptz not null,
  acknowledged_by uuid references users,
  acknowledged_at timestamptz,
  -- Orders the open alerts of one kind. The highest is the worst.
  severity float8 generated always as (coalesce(temp_c, 0)) stored
);
create index alerts_by_vehicle on alerts (vehicle_id, sequence_no);
create index alerts_open on alerts (kind, severity, sequence_no) where acknowledged_at is null;
create index alerts_acknowledged on alerts (sequence_no) where acknowledged_at is not null;

with acknowledgement as (
  update audit_events set action = 'alert_acknowledged' where action = 'heat_alert_acknowledged'
  returning record_id, created_at
)
insert into alerts (id, kind, vehicle_id, driver_id, temp_c, raised_at, acknowledged_by, acknowledged_at)
select id, 'heat_' || level, vehicle_id, driver_id, temp_c, raised_at, acknowledged_by,
  case when acknowledged_by is not null then coalesce(created_at, raised_at) end
from heat_alerts left join acknowledgement on record_id = id
order by sequence_no;
drop table heat_alerts;

-- No worker takes the jobs of a removed task. A new database has no job queue yet.
do $$ begin
  if to_regclass('graphile_worker.jobs') is not null then
    perform graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where task_identifier = 'sendHeatAlerts')
    );
  end if;
end $$;
`;
