-- Completed order lines and bookings that are not in item_sales yet. Triggers only append here,
-- so concurrent completions of one item lock no common row.
create table staged_item_sales (
  business_id uuid not null,
  branch_id uuid not null,
  item_id uuid not null,
  kind text not null check (kind in ('product', 'service')),
  name text not null,
  quantity integer not null,
  amount_kobo bigint not null,
  sold_at timestamptz not null
);
create index on staged_item_sales (sold_at);

-- One row for each item in each Lagos day, week and month.
create table item_sales (
  business_id uuid not null,
  period text not null check (period in ('day', 'week', 'month')),
  period_start date not null,
  branch_id uuid not null,
  item_id uuid not null,
  kind text not null,
  -- The item's name at last_sold_at.
  name text not null,
  quantity bigint not null,
  amount_kobo bigint not null,
  last_sold_at timestamptz not null,
  primary key (business_id, period, period_start, branch_id, item_id, kind)
);
create index on item_sales (branch_id, period, period_start, amount_kobo desc, name);

create function stage_order_items() returns trigger language plpgsql as $$
begin
  insert into staged_item_sales
  select
    new.business_id, new.branch_id, line."productId", 'product', line.name,
    line.qty, line.qty * line."unitKobo", new.ended_at
  from jsonb_to_recordset(new.items)
    as line ("productId" uuid, name text, qty integer, "unitKobo" bigint);
  return null;
end $$;

create trigger stage_order_items after update of status on orders for each row
  when (new.status = 'completed' and old.status <> 'completed')
  execute function stage_order_items();

-- The last timeline entry holds the completion time on the application's clock.
create function stage_booking() returns trigger language plpgsql as $$
begin
  insert into staged_item_sales values (
    new.business_id, new.branch_id, new.service_id, 'service', new.service_name,
    1, new.price_kobo, (new.timeline -> -1 ->> 'at')::timestamptz
  );
  return null;
end $$;

create trigger stage_booking after update of status on bookings for each row
  when (new.status = 'completed' and old.status <> 'completed')
  execute function stage_booking();
