export const limitsSql = `
-- At most 40 rows per account: each new attempt deletes those older than a day.
create table referral_attempts (
  user_id uuid not null references users,
  attempt_hash bytea not null,
  created_at timestamptz not null,
  primary key (user_id, attempt_hash)
);

-- An erased referral keeps its number reserved only if it earned coins.
alter table referrals
  alter referee_phone_hash drop not null,
  add check (referee_phone_hash is not null or status = 'rejected');
update referrals set referee_phone_hash = null, status = 'rejected', decided_at = coalesce(decided_at, now())
where referee_phone is null and status <> 'joined';
`;
