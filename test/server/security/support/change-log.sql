-- Records every row change in a scratch database, so that a test can list the changes and undo them.
create schema change_log;

create unlogged table change_log.entries (
  id bigint generated always as identity,
  relation regclass not null,
  old_row text,
  new_row text
);

create function change_log.record_change() returns trigger language plpgsql as $$
begin
  if old::text is distinct from new::text then
    insert into change_log.entries (relation, old_row, new_row) values (tg_relid, old::text, new::text);
  end if;
  return null;
end $$;

create function change_log.undo_entry(entry change_log.entries) returns void language plpgsql as $$
declare
  insertable_columns text;
  updatable_columns text;
begin
  select string_agg(quote_ident(attname), ','),
    string_agg(quote_ident(attname), ',') filter (where attidentity = '')
  into insertable_columns, updatable_columns
  from pg_attribute
  where attrelid = entry.relation and attnum > 0 and not attisdropped and attgenerated = '';

  if entry.old_row is null then
    execute format('delete from %s as target where target::text = %L', entry.relation, entry.new_row);
  elsif entry.new_row is null then
    execute format(
      'insert into %1$s (%2$s) overriding system value select %2$s from cast(%3$L as %1$s)',
      entry.relation, insertable_columns, entry.old_row);
  else
    execute format(
      'update %1$s as target set (%2$s) = (select %2$s from cast(%3$L as %1$s)) where target::text = %4$L',
      entry.relation, updatable_columns, entry.old_row, entry.new_row);
  end if;
end $$;

create function change_log.undo_changes() returns void language plpgsql as $$
declare
  tables_with_triggers regclass[] := array(
    select distinct tgrelid from pg_trigger
    where tgrelid = any(array(select relation from change_log.entries)::oid[])
      and not tgisinternal and tgname <> 'record_change');
  table_name regclass;
  entry change_log.entries;
begin
  -- The application's triggers would react to the undo, and those of the ledger would refuse it.
  foreach table_name in array tables_with_triggers loop
    execute format('alter table %s disable trigger user', table_name);
  end loop;

  -- A cascading delete is recorded parent first, so its children are restored before their parent.
  set constraints all deferred;
  for entry in select * from change_log.entries order by id desc loop
    perform change_log.undo_entry(entry);
  end loop;
  set constraints all immediate;

  foreach table_name in array tables_with_triggers loop
    execute format('alter table %s enable trigger user', table_name);
  end loop;
  delete from change_log.entries;

  -- A queued job may name an undone row. The next sweep finds those that are still due.
  perform graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
end $$;

do $$
declare
  table_name name;
  foreign_key record;
begin
  -- The socket relay writes its table in the background.
  for table_name in
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'socket_io_attachments'
  loop
    execute format(
      'create trigger record_change after insert or update or delete on %I
        for each row execute function change_log.record_change()', table_name);
  end loop;

  for foreign_key in
    select conrelid::regclass as relation, conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and not condeferrable
  loop
    execute format('alter table %s alter constraint %I deferrable initially immediate',
      foreign_key.relation, foreign_key.conname);
  end loop;
end $$;
