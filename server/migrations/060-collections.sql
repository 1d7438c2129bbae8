-- A payment with purpose 'qr'. Its amount, payer and status are in payments.
create table collections (
  id uuid primary key,
  branch_id uuid not null references branches,
  payment_ref text not null references payments,
  source text not null check (source in ('public_page', 'counter')),
  note text not null,
  requested_by text,
  cancelled boolean not null default false,
  -- The sort key of the staff's list. It is null for a public page payment until that is paid.
  listed_at timestamptz
);
create index on collections (branch_id, listed_at, id);
