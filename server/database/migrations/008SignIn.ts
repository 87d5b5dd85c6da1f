export const signInSql = `
-- Grants no access. A row lets the server tell the token's holder why the session ended.
create table revoked_sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null,
  revoked_at timestamptz not null default now()
);
`;
