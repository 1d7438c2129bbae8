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
  -- The id of the product, branch, business, message or reel that shows the file.
  record_id uuid not null,
  url text not null references media,
  primary key (record_id, url)
);
create index on media_uses (url);
