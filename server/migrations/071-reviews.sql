create table reviews (
  id uuid primary key,
  branch_id uuid not null references branches,
  customer_id text not null,
  customer_name text not null,
  purchase jsonb not null,
  purchase_id text not null unique generated always as (purchase ->> 'id') stored,
  rating integer not null check (rating between 1 and 5),
  text text not null,
  reply text check (char_length(reply) between 1 and 500),
  replied_at timestamptz,
  created_at timestamptz not null,
  check ((reply is null) = (replied_at is null))
);
create index on reviews (branch_id, created_at, id);
create index on reviews (branch_id, created_at, id) where reply is null;
create index on reviews (branch_id, rating, created_at, id);
create index on reviews (branch_id, rating, created_at, id) where reply is null;

-- Updated with each review and first reply, so that a summary reads at most five rows.
create table rating_counts (
  branch_id uuid not null references branches,
  rating integer not null,
  review_count integer not null,
  unanswered_count integer not null check (unanswered_count between 0 and review_count),
  primary key (branch_id, rating)
);
