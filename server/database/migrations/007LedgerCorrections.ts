export const ledgerCorrectionsSql = `
alter table referrals add reject_reason text;

alter table coin_entries
  add reversed_at timestamptz,
  add reversal_reason text,
  add export_id uuid references redemption_exports,
  -- The export that holds the negative row of an entry that was reversed after export_id.
  add reversal_export_id uuid references redemption_exports,
  add check (export_id is null or type = 'redeem'),
  add check (reversal_export_id is null or export_id is not null and reversed_at is not null),
  drop constraint coin_entries_referral_id_key;
create unique index one_credit_per_referral on coin_entries (referral_id)
  where referral_id is not null and reversed_at is null;

-- cancelled_count: entries that release 1.0 deleted after exporting them.
alter table redemption_exports
  add entry_count integer not null default 0,
  add cancelled_count integer not null default 0;

create temporary table earliest_exports on commit drop as
select distinct on (entry_id) entry_id, exports.id as export_id, coin_entries.emi_month
from redemption_exports as exports
cross join unnest(entry_ids) as entry_id
left join coin_entries on coin_entries.id = entry_id
order by entry_id, exports.sequence_no;
alter table redemption_exports drop entry_ids;

-- An export of several months becomes one export per month, and the first month keeps the id.
create temporary table monthly_exports on commit drop as
select export_id, emi_month,
  case when emi_month = min(emi_month) over (partition by export_id) then export_id else gen_random_uuid() end as id
from earliest_exports where emi_month is not null group by export_id, emi_month;
insert into redemption_exports (id, emi_month, total_coins, created_at, created_by)
select monthly_exports.id, monthly_exports.emi_month, 0, created_at, created_by
from monthly_exports join redemption_exports on redemption_exports.id = export_id
order by sequence_no, monthly_exports.emi_month
on conflict (id) do update set emi_month = excluded.emi_month;

update coin_entries set export_id = monthly_exports.id
from earliest_exports join monthly_exports using (export_id, emi_month)
where entry_id = coin_entries.id;

drop index redemptions_by_status, redemptions_by_month;
create index redemptions_by_status on coin_entries (status, sequence_no)
  where type = 'redeem' and reversed_at is null;
create index redemptions_by_month on coin_entries (emi_month, status, sequence_no)
  where type = 'redeem' and reversed_at is null;
create index redemptions_by_export on coin_entries (export_id, status) include (coins, user_id, reversed_at)
  where export_id is not null;
create index exported_reversals on coin_entries (emi_month)
  where export_id is not null and reversed_at is not null;

update redemption_exports set (entry_count, total_coins) =
  (select count(*), coalesce(sum(coins), 0) from coin_entries where export_id = redemption_exports.id);
update redemption_exports set cancelled_count = cancelled.count
from (select export_id, count(*) from earliest_exports where emi_month is null group by export_id) as cancelled
where cancelled.export_id = id;

-- A reversal takes the entry out of coin_balances, whose check refuses it when the coins are spent.
drop trigger apply_coin_entry on coin_entries;
create trigger apply_coin_entry after insert on coin_entries
  for each row when (new.reversed_at is null) execute function apply_coin_entry();
create trigger reverse_coin_entry after update of reversed_at on coin_entries
  for each row when (old.reversed_at is null and new.reversed_at is not null) execute function apply_coin_entry();

-- Running totals, so that the month list reads no entries.
create table redemption_months (
  emi_month text primary key,
  entry_count bigint not null,
  total_coins bigint not null,
  pending_count bigint not null,
  pending_coins bigint not null,
  -- The rows of the month's next export, negative ones included.
  unexported_count bigint not null
);

create function update_redemption_months(added coin_entries[], removed coin_entries[]) returns void
language plpgsql as $$
begin
  insert into redemption_months as months
  select * from (
    select emi_month,
      sum(sign * is_active::integer) as entry_count,
      sum(sign * is_active::integer * coins) as total_coins,
      sum(sign * is_pending::integer) as pending_count,
      sum(sign * is_pending::integer * coins) as pending_coins,
      sum(sign * (case when export_id is null then is_pending else not is_active and reversal_export_id is null end)::integer)
        as unexported_count
    from (select 1 as sign, * from unnest(added) union all select -1, * from unnest(removed)) as entries,
      lateral (select reversed_at is null as is_active, reversed_at is null and status = 'pending' as is_pending) as flags
    where type = 'redeem'
    group by emi_month
  ) as deltas
  where (entry_count, total_coins, pending_count, pending_coins, unexported_count) <> (0, 0, 0, 0, 0)
  order by emi_month
  on conflict (emi_month) do update set
    entry_count = months.entry_count + excluded.entry_count,
    total_coins = months.total_coins + excluded.total_coins,
    pending_count = months.pending_count + excluded.pending_count,
    pending_coins = months.pending_coins + excluded.pending_coins,
    unexported_count = months.unexported_count + excluded.unexported_count;
end $$;
select update_redemption_months(array_agg(coin_entries), '{}') from coin_entries where type = 'redeem' group by emi_month;

-- Runs per statement: an export of 100,000 entries updates its month's row once.
create function track_redemption_months() returns trigger language plpgsql as $$
declare
  removed coin_entries[];
begin
  if tg_op = 'UPDATE' then removed := array(select old_entries::coin_entries from old_entries); end if;
  perform update_redemption_months(array(select new_entries::coin_entries from new_entries), removed);
  return null;
end $$;
create trigger track_inserted_redemptions after insert on coin_entries
  referencing new table as new_entries for each statement execute function track_redemption_months();
create trigger track_updated_redemptions after update on coin_entries
  referencing old table as old_entries new table as new_entries for each statement execute function track_redemption_months();

-- A stored response must satisfy its route's schema when it is replayed.
update idempotency_keys set response = response::jsonb || case scope
  when 'referrals' then '{"rejectReason": null, "referrerRegistrationNo": null}'::jsonb
  else '{"reversedAt": null, "reversalReason": null, "exportId": null}' end
where scope in ('referrals', 'redemptions');
`;
