create table reels (
  id uuid primary key,
  branch_id uuid not null references branches,
  video_url text not null,
  thumb_url text not null,
  caption text not null check (char_length(caption) <= 300),
  linked_type text check (linked_type in ('product', 'service')),
  linked_id uuid,
  status text not null check (status in ('processing', 'live', 'rejected', 'removed')),
  reject_reason text,
  views bigint not null default 0,
  created_at timestamptz not null,
  check ((linked_type is null) = (linked_id is null)),
  check (status <> 'rejected' or reject_reason is not null)
);
create index on reels (branch_id, created_at, id);
create index on reels (created_at, id) where status = 'live';
create index on reels (id) where status = 'processing';

-- Deduplicates reports. The total is reels.views.
create table reel_views (
  reel_id uuid not null references reels,
  id uuid not null,
  primary key (reel_id, id)
);
