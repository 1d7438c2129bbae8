create table businesses (
  id uuid primary key,
  -- Empty once the owner's account is deleted; the ledger still needs the business.
  owner_id uuid references users on delete set null,
  name text not null,
  category text not null check (category in ('restaurant', 'salon', 'hotel', 'other')),
  description text not null,
  logo_url text,
  qr_slug text not null unique,
  -- Set when trading ends for good, by a closing payout or by deleting the owner's account.
  closed_at timestamptz,
  -- When to erase the personal data in the records of a business whose owner was deleted.
  erase_at timestamptz,
  created_at timestamptz not null
);
create index on businesses (erase_at) where erase_at is not null;
create index on businesses (id) where owner_id is null;
create index on businesses (owner_id);

create table branches (
  id uuid primary key,
  business_id uuid not null references businesses,
  name text not null,
  address text not null,
  area text not null,
  lat double precision not null,
  lng double precision not null,
  phone text not null,
  whatsapp text not null default '',
  email text not null default '',
  photos text[] not null default '{}' check (cardinality(photos) <= 10),
  hours jsonb not null,
  exceptions jsonb not null default '[]',
  readiness_items jsonb not null,
  status text not null default 'closed' check (status in ('open', 'closed')),
  opened_at timestamptz,
  closes_at timestamptz,
  pause_reason text check (pause_reason in ('busy', 'missed_orders')),
  paused_until timestamptz,
  archived boolean not null default false,
  created_at timestamptz not null,
  unique (business_id, id),
  check (not (archived and status = 'open'))
);
create index on branches (created_at, id) where not archived;
create index on branches (closes_at) where status = 'open';

create table memberships (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  business_id uuid not null references businesses,
  branch_id uuid,
  role text not null check (role in ('owner', 'manager', 'staff')),
  created_at timestamptz not null,
  foreign key (business_id, branch_id) references branches (business_id, id),
  unique (user_id, business_id, branch_id),
  check ((role = 'owner') = (branch_id is null))
);
create index on memberships (business_id, created_at, id);
create unique index on memberships (business_id) where role = 'owner';
