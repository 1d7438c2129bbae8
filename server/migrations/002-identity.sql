create table users (
  id uuid primary key,
  phone text unique,
  email text unique,
  name text not null default '',
  last_branch_id uuid,
  created_at timestamptz not null,
  check (phone is not null or email is not null)
);

create table sign_in_challenges (
  id uuid primary key,
  contact jsonb not null,
  codes jsonb not null,
  wrong_tries integer not null default 0,
  expires_at timestamptz not null
);
create index on sign_in_challenges (expires_at);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  code_entered_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);
