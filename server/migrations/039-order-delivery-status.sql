-- The status of the order's latest delivery, copied so that order lists need no join.
alter table orders add column delivery_status text;

create function copy_delivery_status() returns trigger language plpgsql as $$
begin
  update orders set delivery_status = (
    select status from deliveries where order_id = new.order_id order by attempt desc limit 1
  ) where id = new.order_id;
  return null;
end $$;

create trigger copy_delivery_status after insert or update of status on deliveries
  for each row execute function copy_delivery_status();
