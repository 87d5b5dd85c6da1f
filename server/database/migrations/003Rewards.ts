export const rewardsSql = `
create table referrals (
  id uuid primary key default gen_random_uuid(),
  sequence_no bigint generated always as identity unique,
  referrer_id uuid not null references users,
  referee_name text not null,
  referee_phone text unique,
  -- Survives account deletion, so that a number never earns twice.
  referee_phone_hash bytea not null unique,
  -- Set when the referee's account moves to another number.
  referee_user_id uuid references users,
  city text not null,
  status text not null default 'submitted' check (status in ('submitted', 'joined', 'rejected')),
  created_at timestamptz not null default now(),
  decided_at timestamptz
);
create index referrals_by_referrer on referrals (referrer_id, sequence_no);
create index referrals_by_status on referrals (status, sequence_no);
create index referrals_by_referee on referrals (referee_user_id) where referee_user_id is not null;

create table coin_entries (
  id uuid primary key default gen_random_uuid(),
  sequence_no bigint generated always as identity,
  user_id uuid not null references users,
  type text not null,
  coins integer not null check (coins > 0),
  referral_id uuid unique references referrals,
  emi_month text,
  status text not null check (status in ('pending', 'converted')),
  note text not null default '',
  created_at timestamptz not null default now(),
  created_by uuid not null references users,
  check (type = 'earn' and status = 'converted' and emi_month is null
    or type = 'redeem' and referral_id is null and emi_month is not null)
);
create index coin_entries_by_user on coin_entries (user_id, sequence_no);
create index redemptions_in_order on coin_entries (sequence_no) where type = 'redeem';
create index redemptions_by_status on coin_entries (status, sequence_no) where type = 'redeem';
create index redemptions_by_month on coin_entries (emi_month, status, sequence_no) where type = 'redeem';

create table redemption_exports (
  id uuid primary key default gen_random_uuid(),
  sequence_no bigint generated always as identity unique,
  emi_month text,
  entry_ids uuid[] not null,
  total_coins bigint not null,
  created_at timestamptz not null default now(),
  created_by uuid not null references users
);

create table coin_balances (
  user_id uuid primary key references users,
  total_earned bigint not null default 0,
  total_redeemed bigint not null default 0,
  constraint coin_balance_not_negative check (total_redeemed <= total_earned)
);

-- The row update serialises concurrent entries of one user, and the check refuses an overdraft.
create function apply_coin_entry() returns trigger language plpgsql as $$
declare
  entry coin_entries := case when tg_op = 'INSERT' then new else old end;
  coin_delta integer := case when tg_op = 'INSERT' then entry.coins else -entry.coins end;
begin
  insert into coin_balances (user_id) values (entry.user_id) on conflict do nothing;
  update coin_balances set
    total_earned = total_earned + case when entry.type = 'earn' then coin_delta else 0 end,
    total_redeemed = total_redeemed + case when entry.type = 'redeem' then coin_delta else 0 end
  where user_id = entry.user_id;
  return null;
end $$;
create trigger apply_coin_entry after insert or delete on coin_entries
  for each row execute function apply_coin_entry();
`;
