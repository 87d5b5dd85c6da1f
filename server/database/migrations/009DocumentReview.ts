export const documentReviewSql = `
-- The document that each reviewer opened last.
create table review_claims (
  reviewer_id uuid primary key references users on delete cascade,
  document_id uuid not null references documents on delete cascade,
  expires_at timestamptz not null
);

-- True for a rejected back whose owner deleted the file. The row keeps the rejection.
alter table documents add is_file_deleted boolean not null default false;

-- A type is approved when its front is, and its back is absent, approved or part of an approved PDF.
with approved_types as (
  select user_id from documents
  group by user_id, doc_type
  having bool_or(status = 'approved' and document_side = 'front')
    and (bool_and(document_side = 'front')
      or bool_or(status = 'approved' and (document_side = 'back' or mime_type = 'application/pdf')))
), counts as (
  select users.id, count(approved_types.user_id) as type_count
  from users left join approved_types on approved_types.user_id = users.id
  group by users.id
)
update users set approved_type_count = type_count
from counts where counts.id = users.id and approved_type_count <> type_count;
`;
