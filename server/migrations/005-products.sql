create table products (
  id uuid primary key,
  branch_id uuid not null references branches,
  name text not null,
  search_name text collate "C" not null,
  category_name text not null,
  price_kobo bigint not null check (price_kobo >= 0),
  images text[] not null default '{}' check (cardinality(images) <= 6),
  variations jsonb not null check (not variations @? '$[*].stock ? (@ < 0)'),
  stock integer check (stock >= 0),
  low_stock_at integer not null,
  -- The smallest count among the product and its variations, while that is at or below the threshold.
  low_stock_left integer,
  switched_on boolean not null,
  deleted_at timestamptz
);
create index on products (branch_id, search_name, id) where deleted_at is null;
create index on products using gin (branch_id, search_name gin_trgm_ops) where deleted_at is null;
create index on products (branch_id, low_stock_left)
  where low_stock_left is not null and switched_on and deleted_at is null;
