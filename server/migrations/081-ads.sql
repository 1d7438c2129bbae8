create table ad_campaigns (
  id uuid primary key,
  business_id uuid not null,
  branch_id uuid not null,
  target_type text not null check (target_type in ('reel', 'product', 'service')),
  target_id uuid not null,
  daily_budget_kobo bigint not null check (daily_budget_kobo > 0),
  radius_km integer not null check (radius_km > 0),
  start_date date not null,
  end_date date not null,
  status text not null
    check (status in ('draft', 'active', 'paused', 'ended', 'insufficient_funds')),
  -- The day that is charged and not yet settled. Impressions count only on this day.
  paid_date date,
  -- When billing next has to process the campaign.
  bill_at timestamptz,
  spend_kobo bigint not null default 0 check (spend_kobo >= 0),
  impressions bigint not null default 0,
  reach bigint not null default 0,
  created_at timestamptz not null,
  foreign key (business_id, branch_id) references branches (business_id, id),
  check (start_date <= end_date),
  check (paid_date between start_date and end_date),
  check ((status in ('draft', 'ended')) = (bill_at is null))
);
create index on ad_campaigns (branch_id, created_at, id);
create index on ad_campaigns (business_id) where bill_at is not null;
create index on ad_campaigns (bill_at) where bill_at is not null;
create index on ad_campaigns (business_id, daily_budget_kobo) where status = 'insufficient_funds';
create index on ad_campaigns (branch_id) where status = 'active';

-- Narrows the feed's search for ads to the branches near the viewer.
create index on branches (lat, lng) where not archived;
-- Lets billing find the campaigns of archived branches, which it ends.
create index on branches (id) where archived;

-- One row for each day that was charged. spend_kobo is 0 once the day is paid back.
create table ad_days (
  campaign_id uuid not null references ad_campaigns,
  date date not null,
  spend_kobo bigint not null,
  impressions bigint not null default 0,
  primary key (campaign_id, date),
  check (spend_kobo > 0 or impressions = 0)
);

-- These two tables deduplicate reports. The totals are ad_campaigns.impressions and reach.
create table ad_impressions (
  campaign_id uuid not null references ad_campaigns,
  id uuid not null,
  primary key (campaign_id, id)
);

create table ad_viewers (
  campaign_id uuid not null references ad_campaigns,
  viewer_id text not null,
  primary key (campaign_id, viewer_id)
);
