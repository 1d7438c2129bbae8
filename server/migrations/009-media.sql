create table media (
  url text primary key,
  -- Null for an upload through the marketplace API, and after the uploader's account is deleted.
  user_id uuid references users on delete set null,
  -- Set by the first use. From then on only that business can use the file.
  business_id uuid references businesses,
  -- When to delete the file if nothing uses it.
  check_at timestamptz
);
create index on media (check_at) where check_at is not null;
create index on media (user_id);
create index on media (business_id);

create table media_uses (
  -- Clients make the ids, so records of different types can share one.
  record_type text not null check (record_type in ('product', 'branch', 'business', 'message', 'reel')),
  record_id uuid not null,
  url text not null references media,
  primary key (record_id, record_type, url)
);
create index on media_uses (url);
