export const documentsSql = `
create table documents (
  id uuid primary key default gen_random_uuid(),
  sequence_no bigint generated always as identity unique,
  user_id uuid not null references users,
  doc_type text not null
    check (doc_type in ('aadhaar', 'pan', 'driving_licence', 'address_proof', 'photo', 'bank_passbook')),
  document_side text not null check (document_side in ('front', 'back')),
  file_key uuid not null unique,
  mime_type text not null,
  size_bytes integer not null,
  status text not null default 'uploaded'
    check (status in ('uploaded', 'under_review', 'approved', 'rejected')),
  reject_reason text,
  reject_reason_code text,
  uploaded_at timestamptz not null default now(),
  reviewed_by uuid references users,
  check ((status = 'rejected') = (reject_reason is not null or reject_reason_code is not null))
);
create index documents_by_user on documents (user_id, sequence_no);
create index documents_by_status on documents (status, sequence_no);
create index documents_pending on documents (sequence_no) where status in ('uploaded', 'under_review');

create table agreements (
  id uuid primary key default gen_random_uuid(),
  sequence_no bigint generated always as identity unique,
  user_id uuid not null references users,
  title text not null,
  status text not null default 'pending' check (status in ('pending', 'sent', 'signed')),
  file_key uuid unique,
  size_bytes integer,
  signed_at timestamptz,
  created_at timestamptz not null default now(),
  check ((status = 'signed') = (file_key is not null and signed_at is not null))
);
create index agreements_by_user on agreements (user_id, sequence_no);
create index agreements_by_status on agreements (status, sequence_no);
create index agreements_unsigned on agreements (sequence_no) where status in ('pending', 'sent');
`;
