create table resources (
  id uuid primary key,
  branch_id uuid not null references branches,
  name text not null,
  deleted_at timestamptz
);
create index on resources (branch_id) where deleted_at is null;

create table services (
  id uuid primary key,
  branch_id uuid not null references branches,
  name text not null,
  search_name text collate "C" not null,
  pricing_type text not null check (pricing_type in ('fixed', 'from', 'per_hour', 'per_night')),
  price_kobo bigint not null check (price_kobo >= 0),
  duration_min integer not null check (duration_min > 0),
  slot_min integer not null check (slot_min > 0),
  capacity integer not null check (capacity > 0),
  buffer_min integer not null check (buffer_min >= 0),
  lead_time_min integer not null check (lead_time_min >= 0),
  cancel_window_hr integer not null check (cancel_window_hr >= 0),
  check_in_time text not null,
  check_out_time text not null,
  resource_ids uuid[] not null,
  auto_confirm boolean not null,
  available boolean not null,
  deleted_at timestamptz
);
create index on services (branch_id, search_name, id) where deleted_at is null;
