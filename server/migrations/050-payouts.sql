create table bank_accounts (
  id uuid primary key,
  business_id uuid not null references businesses,
  bank_code text not null,
  bank_name text not null,
  account_number text not null check (account_number ~ '^\d{10}$'),
  account_name text not null,
  recipient_code text not null,
  last_used_at timestamptz not null,
  unique (business_id, bank_code, account_number)
);

create table payouts (
  id uuid primary key,
  -- Identifies the transfer at Paystack and the debit in the ledger.
  reference text not null unique,
  business_id uuid not null references businesses,
  -- Copied from the bank account, which may be removed later.
  bank_code text not null,
  bank_name text not null,
  account_number text not null,
  account_name text not null,
  recipient_code text not null,
  amount_kobo bigint not null,
  closing boolean not null,
  status text not null check (status in ('requested', 'processing', 'paid', 'failed')),
  failure_reason text,
  attempts integer not null default 0,
  check_at timestamptz,
  created_at timestamptz not null,
  paid_at timestamptz,
  failed_at timestamptz,
  check (amount_kobo >= case when closing then 10000 else 100000 end),
  check ((status = 'failed') = (failed_at is not null))
);
create index on payouts (business_id, created_at, id);
create unique index on payouts (business_id) where status in ('requested', 'processing');
create index on payouts (check_at) where check_at is not null;
