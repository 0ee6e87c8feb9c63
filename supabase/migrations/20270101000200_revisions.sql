-- Any change to map content moves the location's revision, which tells phones to fetch it again,
-- and is noted so that the next publish does not discard it unasked.

-- What the last publish left behind, to tell direct edits from changes to the file.
create table private.publications (
  location_id public.item_id primary key references public.locations on delete cascade,
  restricted_in_file boolean not null,
  categories jsonb not null,
  edited_tables text[] not null default '{}'
);
alter table private.publications enable row level security;
revoke all on private.publications from public, anon, authenticated;

create function private.note_edit(location_ids text[], edited_table text) returns void
language sql set search_path = '' as $$
  update private.publications set edited_tables = edited_tables || edited_table
  where location_id = any (location_ids) and edited_table <> all (edited_tables);
$$;

-- Runs once for each statement, so a bulk change costs one update of the location.
create function private.on_map_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  changed text[];
begin
  case tg_op
    when 'INSERT' then changed := array(select distinct location_id from new_rows);
    when 'DELETE' then changed := array(select distinct location_id from old_rows);
    when 'TRUNCATE' then changed := array(select id from public.locations);
    when 'UPDATE' then changed := array(
      select distinct location_id
      from ((table new_rows except table old_rows) union all (table old_rows except table new_rows))
        as difference
    );
  end case;
  update public.locations set revision = gen_random_uuid() where id = any (changed);
  perform private.note_edit(changed, tg_table_name::text collate "default");
  return null;
end
$$;

create function private.on_location_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  bookkeeping constant text[] := array['revision', 'updated_at'];
begin
  if to_jsonb(new) - bookkeeping <> to_jsonb(old) - bookkeeping then
    perform private.note_edit(array[old.id::text], 'locations');
  end if;
  new.revision := gen_random_uuid();
  new.updated_at := now();
  return new;
end
$$;

revoke all on function private.note_edit, private.on_map_change, private.on_location_change
  from public, anon, authenticated;

create trigger move_revision before update on public.locations
  for each row when (old is distinct from new) execute function private.on_location_change();

do $$
declare
  map_table text;
begin
  foreach map_table in array array[
    'categories', 'buildings', 'floors', 'map_layers', 'spaces', 'graph_nodes', 'graph_edges'
  ] loop
    execute format(
      'create trigger move_revision_on_insert after insert on public.%1$I
         referencing new table as new_rows execute function private.on_map_change();
       create trigger move_revision_on_update after update on public.%1$I
         referencing old table as old_rows new table as new_rows
         execute function private.on_map_change();
       create trigger move_revision_on_delete after delete on public.%1$I
         referencing old table as old_rows execute function private.on_map_change();
       create trigger move_revision_on_truncate after truncate on public.%1$I
         execute function private.on_map_change()',
      map_table
    );
  end loop;
end
$$;
