create table deliveries (
  -- Also the reference by which the partner knows the delivery.
  id uuid primary key,
  order_id uuid not null references orders,
  branch_id uuid not null,
  attempt integer not null,
  status text not null
    check (status in ('requested', 'assigned', 'picked_up', 'delivered', 'failed', 'cancelled')),
  -- Null for the branch's own rider.
  partner_id text,
  partner_name text,
  quote_id text,
  -- Set before the first create call, so that a retry looks the delivery up first.
  is_sent boolean not null default false,
  external_id text,
  -- The version and status of the newest partner report applied.
  report_version bigint not null default 0,
  report_status text,
  tracking_url text,
  rider_name text,
  rider_phone text,
  rider_lat double precision,
  rider_lng double precision,
  eta_min integer,
  located_at timestamptz,
  fee_kobo bigint not null default 0 check (fee_kobo >= 0),
  is_billed boolean not null default false,
  failure_reason text,
  cancel_requested_by text,
  is_cancel_refused boolean not null default false,
  sync_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  ended_at timestamptz,
  unique (order_id, attempt),
  check (num_nulls(partner_id, partner_name, quote_id) in (0, 3)),
  check (partner_id is not null or sync_at is null),
  check ((ended_at is null) = (status in ('requested', 'assigned', 'picked_up')))
);
create unique index one_live_delivery_per_order on deliveries (order_id) where ended_at is null;
create index on deliveries (sync_at) where sync_at is not null;
create index on deliveries (branch_id);
