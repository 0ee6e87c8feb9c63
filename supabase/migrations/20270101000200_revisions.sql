-- Any change to map content moves the location's revision, which tells phones to fetch it again,
-- and is noted so that the next publish does not discard it unasked.

-- What the last publish left behind, to tell direct edits from changes to the file.
create table private.publications (
  location_id public.item_id primary key references public.locations on delete cascade,
  restricted_in_file boolean not null,
  categories jsonb not null
);

-- The rows added, changed or deleted since then.
create table private.direct_edits (
  location_id public.item_id not null references private.publications on delete cascade,
  edited_table text not null,
  id public.item_id not null,
  primary key (location_id, edited_table, id)
);

alter table private.publications enable row level security;
alter table private.direct_edits enable row level security;
revoke all on private.publications, private.direct_edits from public, anon, authenticated;

create function private.note_edits(table_name text, location_ids text[], row_ids text[])
returns void
language sql set search_path = '' as $$
  insert into private.direct_edits
  select location_id, table_name, edit.id
  from unnest(location_ids, row_ids) edit (location_id, id)
  join private.publications using (location_id)
  on conflict do nothing;
$$;

-- Runs once for each statement, so a bulk change costs one update of the location.
create function private.on_map_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  location_ids text[];
  row_ids text[];
begin
  case tg_op
    when 'INSERT' then
      select array_agg(location_id), array_agg(id) into location_ids, row_ids from new_rows;
    when 'DELETE' then
      select array_agg(location_id), array_agg(id) into location_ids, row_ids from old_rows;
    when 'UPDATE' then
      select array_agg(location_id), array_agg(id) into location_ids, row_ids
      from ((table new_rows except table old_rows) union all (table old_rows except table new_rows))
        as difference;
    when 'TRUNCATE' then
      execute format('select array_agg(location_id), array_agg(id) from %s', tg_relid::regclass)
        into location_ids, row_ids;
  end case;
  update public.locations set revision = gen_random_uuid()
  where id in (select distinct unnest(location_ids));
  perform private.note_edits(tg_table_name::text collate "default", location_ids, row_ids);
  return null;
end
$$;

create function private.on_location_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  bookkeeping constant text[] := array['revision', 'updated_at'];
begin
  if to_jsonb(new) - bookkeeping <> to_jsonb(old) - bookkeeping then
    perform private.note_edits('locations', array[old.id::text], array[old.id::text]);
  end if;
  new.revision := gen_random_uuid();
  new.updated_at := now();
  return new;
end
$$;

revoke all on function private.note_edits, private.on_map_change, private.on_location_change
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
       create trigger move_revision_on_truncate before truncate on public.%1$I
         execute function private.on_map_change()',
      map_table
    );
  end loop;
end
$$;
