create table chat_threads (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  customer_id text not null,
  customer_name text not null,
  customer_phone text,
  purchase jsonb,
  last_sequence integer not null default 0,
  last_sender text,
  last_message_at timestamptz,
  preview text not null default '',
  unread_count integer not null default 0 check (unread_count >= 0),
  branch_read_sequence integer not null default 0 check (branch_read_sequence <= last_sequence),
  customer_read_sequence integer not null default 0 check (customer_read_sequence <= last_sequence),
  foreign key (business_id, branch_id) references branches (business_id, id),
  unique (branch_id, customer_id)
);
create index on chat_threads (branch_id, last_message_at, id);
create index on chat_threads (branch_id, last_message_at, id) where unread_count > 0;
create index on chat_threads (customer_id, last_message_at, id);

create table chat_messages (
  id uuid primary key,
  thread_id uuid not null references chat_threads on delete cascade,
  sequence integer not null,
  sender text not null check (sender in ('customer', 'branch')),
  -- No foreign key, so that deleting a user does not rewrite every message that they sent.
  author_id uuid,
  text text not null check (char_length(text) <= 2000),
  image_url text,
  created_at timestamptz not null,
  unique (thread_id, sequence),
  check (text <> '' or image_url is not null)
);
