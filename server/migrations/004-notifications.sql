create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  business_id uuid not null,
  branch_id uuid,
  type text not null,
  target_id text not null,
  title text not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, sequence);
create index on notifications (user_id, sequence) where not read;
create index on notifications (target_id) where not read;

-- Notifications up to this sequence count as read, so "mark all" writes one row for any backlog.
create table notification_read_marks (
  user_id uuid primary key references users on delete cascade,
  sequence bigint not null
);

create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  token text not null
);
