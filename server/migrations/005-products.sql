-- Stock is in no index and each page keeps free space, so a sale above the low-stock threshold is
-- a heap-only (HOT) update.
create table products (
  id uuid primary key,
  branch_id uuid not null references branches,
  name text not null,
  search_name text collate "C" not null,
  category_name text not null,
  -- category_name without case or tone marks.
  category_key text collate "C" not null,
  price_kobo bigint not null check (price_kobo >= 0),
  images text[] not null check (cardinality(images) <= 6),
  variations jsonb not null check (not variations @? '$[*].stock ? (@ < 0)'),
  option_groups jsonb not null,
  stock integer check (stock >= 0),
  low_stock_at integer not null,
  -- The smallest count among the product and its variations, while that is at or below the threshold.
  low_stock_left integer,
  switched_on boolean not null,
  deleted_at timestamptz
) with (fillfactor = 80);
create index on products (branch_id, search_name, id) where deleted_at is null;
create index on products (branch_id, category_key, search_name, id) where deleted_at is null;
-- With fastupdate, every search after an import would scan the index's pending list.
create index on products using gin (branch_id, search_name gin_trgm_ops) with (fastupdate = off)
  where deleted_at is null;
create index on products (branch_id, low_stock_left, id)
  where low_stock_left is not null and switched_on and deleted_at is null;

-- The result of each applied CSV import, which a repeat of the request returns.
create table product_imports (
  branch_id uuid not null references branches,
  id uuid not null,
  added_count integer not null,
  changed_count integer not null,
  primary key (branch_id, id)
);
