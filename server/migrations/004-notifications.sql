create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  business_id uuid not null,
  branch_id uuid,
  type text not null,
  target_id text not null,
  title text not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, id);
