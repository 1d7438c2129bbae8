create table payments (
  reference text primary key,
  -- What Paystack knows the current checkout by. It changes when a checkout cannot be used.
  charge_ref text not null unique,
  charge_id text,
  purpose text not null check (purpose in ('order', 'booking', 'qr')),
  subject_id uuid not null,
  business_id uuid not null,
  branch_id uuid not null,
  payer_name text not null,
  payer_email text,
  amount_kobo bigint not null check (amount_kobo > 0),
  refunded_kobo bigint not null default 0 check (refunded_kobo between 0 and amount_kobo),
  status text not null default 'awaiting' check (status in ('awaiting', 'paid', 'closed')),
  checkout_url text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check_at timestamptz,
  paid_at timestamptz,
  clears_at timestamptz,
  cleared boolean not null default false,
  foreign key (business_id, branch_id) references branches (business_id, id),
  check ((status = 'paid') = (paid_at is not null))
);
create index on payments (subject_id);
create index on payments (check_at) where check_at is not null;
create index on payments (clears_at) where clears_at is not null and not cleared;

create table refunds (
  reference text primary key,
  kind text not null default 'refund' check (kind in ('refund', 'dispute')),
  payment_ref text not null references payments,
  charge_id text not null,
  business_id uuid not null,
  branch_id uuid not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  reason text not null,
  status text not null default 'requested'
    check (status in ('requested', 'processing', 'processed', 'failed', 'needs_attention')),
  stuck boolean not null default false,
  requested_by uuid references users on delete set null,
  -- The reference sent to Paystack. It and `queued_at` change when a failed refund is sent again.
  provider_ref text not null,
  queued_at timestamptz not null,
  provider_id text unique,
  attempts integer not null default 0,
  check_at timestamptz,
  created_at timestamptz not null
);
create index on refunds (payment_ref);
create index on refunds (branch_id, stuck, created_at, reference);
create index on refunds (business_id) where status <> 'processed';
create index on refunds (requested_by) where requested_by is not null;
create index on refunds (check_at) where check_at is not null;
