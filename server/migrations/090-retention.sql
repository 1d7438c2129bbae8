-- These rows only deduplicate retried requests, so they are deleted by age.
alter table reel_views add column created_at timestamptz not null default now();
alter table ad_impressions add column created_at timestamptz not null default now();
alter table product_imports add column created_at timestamptz not null default now();
create index on reel_views (created_at);
create index on ad_impressions (created_at);
create index on product_imports (created_at);

create index on rate_limits (expire);
create index on notifications (created_at);
