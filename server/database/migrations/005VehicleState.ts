export const vehicleStateSql = `
-- Unix milliseconds; 0 while the vehicle has the tracker, or the driver, that it was added with.
alter table vehicles
  add tracker_assigned_at_ms bigint not null default 0,
  add linked_at_ms bigint not null default 0;

create function record_vehicle_change() returns trigger language plpgsql as $$
declare
  now_ms bigint := floor(extract(epoch from clock_timestamp()) * 1000);
begin
  if new.tracker_device_id is distinct from old.tracker_device_id then
    new.tracker_assigned_at_ms := greatest(now_ms, old.tracker_assigned_at_ms + 1);
  end if;
  if new.assigned_user_id is distinct from old.assigned_user_id then new.linked_at_ms := now_ms; end if;
  return new;
end $$;
create trigger record_vehicle_change before update of tracker_device_id, assigned_user_id on vehicles
  for each row execute function record_vehicle_change();

alter table daily_summaries add checkpoint bytea;

-- The other columns are derived from state. The day columns hold the totals of the open day.
alter table telemetry_snapshots rename dirty_from_ms to replay_from_ms;
alter table telemetry_snapshots
  drop revision,
  drop analysis_priority,
  drop heat_rank,
  add pack_voltage float8,
  add pack_voltage_at_ms bigint,
  add day_start_ms bigint,
  add day_distance_km float8,
  add day_distance_before_link_km float8 not null default 0,
  add day_run_hours float8,
  add day_soh_pct float8,
  add clock_offset_minutes integer not null default 0,
  add correction_flags smallint not null default 0,
  add is_temp_over_range boolean not null default false,
  add heat_rank smallint generated always as (
    case when is_temp_over_range then -121 when temp_c >= 45 then -floor(temp_c) end
  ) stored,
  add state bytea,
  add recent_start_ms bigint,
  add recent_samples bytea,
  set (fillfactor = 75);

-- is_charging now holds the inferred state too.
update telemetry_snapshots set
  is_charging = case
    when soc_at_ms is null or soc_at_ms - charging_at_ms <= 120000 then is_charging
    else charge_pct_per_minute is not null
  end,
  (day_start_ms, day_distance_km, day_run_hours, day_soh_pct) = (
    select day_start_ms, distance_km, summary.run_hours, summary.soh_pct from daily_summaries as summary
    where summary.vehicle_id = telemetry_snapshots.vehicle_id order by day_start_ms desc limit 1
  )
where reported_at_ms is not null;
alter table telemetry_snapshots drop charging_at_ms;

create index snapshots_overheated on telemetry_snapshots (heat_rank, vehicle_id) where heat_rank is not null;
create index snapshots_corrected on telemetry_snapshots (correction_flags, vehicle_id) where correction_flags > 0;
create index snapshots_to_replay on telemetry_snapshots (replay_from_ms) where replay_from_ms is not null;

-- The newest samples wait in the snapshot, so that most reports write one row.
create view history_samples as
  select vehicle_id, start_ms, samples from history_buckets
  union all
  select vehicle_id, recent_start_ms, recent_samples from telemetry_snapshots where recent_start_ms is not null;

create view daily_totals as
  select vehicle_id, summary.day_start_ms, distance_km, summary.run_hours, summary.soh_pct
  from daily_summaries as summary join telemetry_snapshots as snapshot using (vehicle_id)
  where summary.day_start_ms < snapshot.day_start_ms
  union all
  select vehicle_id, day_start_ms, day_distance_km, day_run_hours, day_soh_pct
  from telemetry_snapshots where day_start_ms is not null;

update vehicles set linked_at_ms = extract(epoch from link.linked_at) * 1000
from (
  select vehicle_id,
    max(created_at) filter (where action = 'vehicle_linked') as linked_at,
    max(created_at) filter (where action = 'vehicle_created') as added_at
  from audit_events group by vehicle_id
) as link
where link.vehicle_id = vehicles.id and link.linked_at > coalesce(link.added_at, '-infinity');

do $$ begin
  if to_regclass('graphile_worker.jobs') is not null then
    perform graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where task_identifier = 'refreshInsights'
    ));
  end if;
end $$;
`;
