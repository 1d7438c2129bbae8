create table wallet_txns (
  id bigint generated always as identity primary key,
  business_id uuid not null references businesses,
  branch_id uuid,
  type text not null,
  reason text not null,
  amount_kobo bigint not null,
  status text not null check (status in ('pending', 'available', 'failed')),
  ref text not null unique,
  -- Rows of one sale share this, and clear together.
  payment_ref text,
  -- The order, booking, counter payment, payout or campaign behind the row.
  target_id uuid not null,
  created_at timestamptz not null,
  available_at timestamptz,
  check (status <> 'available' or available_at is not null),
  check (case
    when reason = 'forfeit' then type = 'adjustment' and amount_kobo between -9999 and -1
    when type in ('sale', 'adjustment') then amount_kobo > 0
    when type in ('fee', 'refund', 'payout', 'ad_spend') then amount_kobo < 0
    else false
  end)
);
-- Serves the pending balance and every filter of the list, which merges one range of this index for
-- each status, type and branch. A row with no branch is indexed under its business's id.
create index on wallet_txns
  (business_id, status, type, coalesce(branch_id, business_id), created_at, id);
create index on wallet_txns (payment_ref);

create function refuse_ledger_rewrite() returns trigger language plpgsql as $$
begin
  raise exception 'ledger rows are never rewritten or deleted; post a correcting row';
end $$;

create trigger keep_rows before delete or update of
  business_id, branch_id, type, reason, amount_kobo, ref, payment_ref, target_id, created_at
  on wallet_txns for each row execute function refuse_ledger_rewrite();
create trigger keep_settled_rows before update on wallet_txns
  for each row when (old.status <> 'pending') execute function refuse_ledger_rewrite();

-- The sum of a business's available rows. Only the triggers below change it.
create table wallets (
  business_id uuid primary key references businesses,
  available_kobo bigint not null default 0
);

create function add_to_wallets() returns trigger language plpgsql as $$
begin
  insert into wallets as wallet (business_id, available_kobo)
  select business_id, sum(amount_kobo) from changed where status = 'available'
  group by business_id having sum(amount_kobo) <> 0 order by business_id
  on conflict (business_id)
  do update set available_kobo = wallet.available_kobo + excluded.available_kobo;
  return null;
end $$;

create trigger add_posted after insert on wallet_txns
  referencing new table as changed for each statement execute function add_to_wallets();
create trigger add_cleared after update on wallet_txns
  referencing new table as changed for each statement execute function add_to_wallets();

-- The ledger's trade rows summed by branch and Lagos day, all as positive amounts.
create table revenue_days (
  branch_id uuid not null,
  day date not null,
  business_id uuid not null,
  sales integer not null,
  gross_kobo bigint not null,
  service_fees_kobo bigint not null,
  rider_charges_kobo bigint not null,
  refunds_kobo bigint not null,
  -- Element 1 is the Lagos hour from 00:00.
  hourly_gross_kobo bigint[] not null default array_fill(0, '{24}'),
  primary key (branch_id, day)
);
create index on revenue_days (business_id, day);

create function add_to_revenue() returns trigger language plpgsql as $$
declare
  hour_index integer := extract(hour from new.created_at at time zone interval '+01:00') + 1;
  hourly_gross bigint[] := array_fill(0, '{24}');
begin
  if new.type = 'sale' then hourly_gross[hour_index] := new.amount_kobo; end if;
  insert into revenue_days as total values (
    new.branch_id,
    (new.created_at at time zone interval '+01:00')::date,
    new.business_id,
    (new.type = 'sale')::integer,
    case when new.type = 'sale' then new.amount_kobo else 0 end,
    case when new.reason in ('service_fee', 'fee_reversal') then -new.amount_kobo else 0 end,
    case when new.reason = 'rider' then -new.amount_kobo else 0 end,
    case when new.type = 'refund' then -new.amount_kobo else 0 end,
    hourly_gross
  )
  on conflict (branch_id, day) do update set
    sales = total.sales + excluded.sales,
    gross_kobo = total.gross_kobo + excluded.gross_kobo,
    service_fees_kobo = total.service_fees_kobo + excluded.service_fees_kobo,
    rider_charges_kobo = total.rider_charges_kobo + excluded.rider_charges_kobo,
    refunds_kobo = total.refunds_kobo + excluded.refunds_kobo,
    hourly_gross_kobo[hour_index] = total.hourly_gross_kobo[hour_index] + excluded.gross_kobo;
  return null;
end $$;

-- Deferred, so that a busy branch's day is locked only for the commit itself.
create constraint trigger add_to_revenue after insert on wallet_txns deferrable initially deferred
  for each row when (new.payment_ref is not null) execute function add_to_revenue();

-- The rows that belong to no sale, summed by Lagos day with their signs.
create table spending_days (
  business_id uuid not null,
  day date not null,
  ads_kobo bigint not null,
  payouts_kobo bigint not null,
  primary key (business_id, day)
);

create function add_to_spending() returns trigger language plpgsql as $$
declare
  is_ad boolean := new.reason in ('ad_day', 'ad_day_unused');
begin
  insert into spending_days as total values (
    new.business_id,
    (new.created_at at time zone interval '+01:00')::date,
    case when is_ad then new.amount_kobo else 0 end,
    case when is_ad then 0 else new.amount_kobo end
  )
  on conflict (business_id, day) do update set
    ads_kobo = total.ads_kobo + excluded.ads_kobo,
    payouts_kobo = total.payouts_kobo + excluded.payouts_kobo;
  return null;
end $$;

-- Deferred, so that the day's row is always locked after the wallet's.
create constraint trigger add_to_spending after insert on wallet_txns deferrable initially deferred
  for each row when (new.payment_ref is null) execute function add_to_spending();

-- Every ledger row is counted here exactly once, with its sign. A day may have several rows.
create view ledger_days as
select business_id, day, gross_kobo as sales_kobo,
  -(service_fees_kobo + rider_charges_kobo) as fees_kobo, -refunds_kobo as refunds_kobo,
  0::bigint as ads_kobo, 0::bigint as payouts_kobo
from revenue_days
union all
select business_id, day, 0::bigint, 0::bigint, 0::bigint, ads_kobo, payouts_kobo from spending_days;
