create extension if not exists btree_gist;

create table bookings (
  id uuid primary key,
  business_id uuid not null,
  branch_id uuid not null,
  version integer not null default 1,
  service_id uuid not null references services,
  -- Copied from the service, so that a later edit does not change the agreed terms.
  service_name text not null,
  pricing_type text not null,
  rate_kobo bigint not null,
  cancel_window_hr integer not null,
  resource_id uuid references resources,
  -- Null for a booking that staff entered.
  customer_id text,
  customer_name text not null,
  customer_phone text,
  note text,
  start timestamptz not null,
  "end" timestamptz not null,
  -- The end plus the service's buffer.
  occupied_until timestamptz not null,
  status text not null check (status in (
    'pending', 'confirmed', 'declined', 'rescheduled', 'completed', 'no_show', 'cancelled'
  )),
  was_moved boolean not null default false,
  -- Both are null until a request is paid for, and for a booking that needs no answer.
  requested_at timestamptz,
  respond_by timestamptz,
  room_number text,
  price_kobo bigint not null,
  paid_kobo bigint not null default 0 check (paid_kobo >= 0),
  venue_paid_kobo bigint not null default 0 check (venue_paid_kobo >= 0),
  balance_kobo bigint generated always as (price_kobo - paid_kobo - venue_paid_kobo) stored
    check (balance_kobo >= 0),
  -- The advance payment. Payments of a balance are found by payments.subject_id.
  payment_ref text references payments,
  end_reason text,
  timeline jsonb not null,
  created_at timestamptz not null,
  -- A booking holds capacity until its tab is 'done'.
  tab text generated always as (case
    when status = 'pending' then 'requests'
    when status in ('confirmed', 'rescheduled') then 'confirmed'
    else 'done'
  end) stored,
  foreign key (business_id, branch_id) references branches (business_id, id),
  check (start < "end" and "end" <= occupied_until)
);
create index on bookings (branch_id, tab, start, id);
create index on bookings using gist (branch_id, tstzrange(start, occupied_until));
create index on bookings using gist (branch_id, tstzrange(start, occupied_until)) where tab <> 'done';
create index on bookings (branch_id, start, id) where status not in ('declined', 'cancelled');
create index on bookings (respond_by) where status = 'pending';
create unique index on bookings (branch_id, lower(room_number))
  where tab = 'confirmed' and room_number is not null;

-- A search reads one page of this index, however many bookings match.
create table booking_search_terms (
  branch_id uuid not null,
  term text collate "C" not null,
  -- Counts down, so that one ascending scan lists a customer's newest booking first.
  sequence bigint generated always as identity (increment by -1),
  previous_term text collate "C" not null,
  booking_id uuid not null,
  primary key (branch_id, term, sequence)
);

create table time_blocks (
  id uuid primary key,
  branch_id uuid not null references branches,
  start timestamptz not null,
  "end" timestamptz not null,
  reason text not null,
  service_id uuid references services,
  resource_id uuid references resources,
  room_count integer check (room_count > 0),
  check (start < "end"),
  check (room_count is null or service_id is not null)
);
create index on time_blocks (branch_id, "end");
