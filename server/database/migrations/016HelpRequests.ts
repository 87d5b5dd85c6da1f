export const helpRequestsSql = `
-- A driver without a vehicle can ask for help. lat, lng and fix_at come from the vehicle's tracker.
alter table alerts
  alter column vehicle_id drop not null,
  add column help_reason text,
  add column lat float8,
  add column lng float8,
  add column fix_at timestamptz,
  add column last_requested_at timestamptz,
  add column last_announced_at timestamptz,
  add check ((kind = 'help_request') = (help_reason is not null)),
  add check (vehicle_id is not null or kind = 'help_request'),
  drop column severity;

alter table alerts add column severity float8 generated always as (
  coalesce(temp_c, case help_reason when 'accident' then 2 when 'theft' then 1 else 0 end)
) stored;
create index alerts_open on alerts (kind, severity, sequence_no) where acknowledged_at is null;

-- A repeat conflicts with this index, and so joins the open request.
create unique index alerts_open_help_requests on alerts (driver_id, help_reason, (coalesce(vehicle_id, driver_id)))
  where help_reason is not null and acknowledged_at is null;
create index alerts_help_requests_by_driver on alerts (driver_id, last_requested_at) where help_reason is not null;
`;
