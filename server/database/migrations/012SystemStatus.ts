export const systemStatusSql = `
-- The time of the newest gateway call with each outcome, from any process.
create table sms_gateway_outcomes (
  outcome text primary key check (outcome in ('success', 'failure')),
  occurred_at timestamptz not null
);

create index sms_messages_without_template on sms_messages (created_at) where status = 'template_missing';
`;
