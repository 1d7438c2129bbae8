create table order_counters (
  branch_id uuid primary key references branches,
  last_number integer not null
);

create table orders (
  id uuid primary key,
  business_id uuid not null,
  branch_id uuid not null,
  number integer not null,
  version integer not null default 1,
  customer_id text not null,
  customer_name text not null,
  customer_phone text,
  items jsonb not null,
  note text,
  subtotal_kobo bigint not null check (subtotal_kobo >= 0),
  delivery_fee_kobo bigint not null check (delivery_fee_kobo >= 0),
  total_kobo bigint generated always as (subtotal_kobo + delivery_fee_kobo) stored,
  fulfilment text not null check (fulfilment in ('pickup', 'delivery')),
  address text,
  address_lat double precision,
  address_lng double precision,
  instructions text,
  status text not null default 'new' check (status in (
    'new', 'accepted', 'preparing', 'ready', 'out_for_delivery', 'completed', 'rejected', 'cancelled'
  )),
  payment_ref text not null references payments,
  paid boolean not null default false,
  accept_by timestamptz,
  -- When to send a manager an SMS or e-mail about this order, if it is still waiting.
  escalate_at timestamptz,
  accepted_at timestamptz,
  prep_minutes integer check (prep_minutes between 5 and 180),
  ready_by timestamptz,
  ended_at timestamptz,
  reject_reason text,
  timeline jsonb not null,
  created_at timestamptz not null,
  tab text generated always as (case
    when status in ('completed', 'rejected', 'cancelled') then 'done'
    when status = 'accepted' then 'preparing'
    else status
  end) stored,
  -- Orders a tab by its next deadline. Unpaid orders have none, so they come last.
  sort_at timestamptz generated always as (
    coalesce(ended_at, ready_by, accept_by, '2999-01-01T00:00:00Z')
  ) stored,
  unique (branch_id, number),
  check (paid or status in ('new', 'rejected', 'cancelled')),
  check ((fulfilment = 'delivery') = (address is not null))
);
create index on orders (branch_id, tab, sort_at, number);
create index on orders (accept_by) where status = 'new' and accept_by is not null;

-- Written once per order. An index on orders itself would be rewritten at every status change.
create table order_search_terms (
  branch_id uuid not null,
  term text collate "C" not null,
  -- Negated, so that one ascending scan lists a customer's newest order first.
  negated_number integer not null,
  previous_term text collate "C" not null,
  order_id uuid not null,
  primary key (branch_id, term, negated_number)
);
