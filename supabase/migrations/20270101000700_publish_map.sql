-- The map half of a publish.

-- A location's categories by id, in the venue file's form.
create function private.stored_categories(target text) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_object_agg(id, jsonb_build_object(
    'id', id, 'key', key, 'label', label, 'icon', icon, 'sortOrder', sort_order
  )), '{}')
  from public.categories where location_id = target;
$$;

-- The tables with direct edits that a publish would discard. Categories are compared one by one,
-- because a category that was added for news, and is not in the file, is kept.
create function private.edits_at_risk(target text, file_categories jsonb) returns text[]
language plpgsql stable set search_path = '' as $$
declare
  stored constant jsonb := private.stored_categories(target);
  published private.publications;
begin
  select * into published from private.publications where location_id = target;
  if not found then
    -- A location that exists but was never published was written by hand from start to end.
    return array(select 'locations' from public.locations where id = target);
  end if;

  return array_remove(published.edited_tables, 'categories') || array(
    select distinct 'categories'
    from jsonb_object_keys(stored || published.categories) category (id)
    left join jsonb_array_elements(file_categories) in_file on in_file ->> 'id' = category.id
    where stored -> category.id is distinct from published.categories -> category.id
      and stored -> category.id is distinct from in_file
      and (in_file is not null or not exists (
        select from public.news_items n where n.location_id = target and n.category_id = category.id
      ))
  );
end
$$;

-- Writes the file's categories, followed by the others that news still uses.
create function private.replace_categories(target text, file_categories jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  kept constant jsonb := (
    select coalesce(jsonb_agg(value), '[]') from jsonb_each(private.stored_categories(target))
    where key in (select category_id from public.news_items where location_id = target)
      and key not in (select jsonb_array_elements(file_categories) ->> 'id')
  );
begin
  delete from public.categories where location_id = target;
  insert into public.categories (location_id, id, key, label, icon, sort_order, ordinal)
  select target, * from rows from (jsonb_to_recordset(file_categories || kept) as (
    id text, key text, label text, icon text, "sortOrder" integer
  )) with ordinality;
end
$$;

create function private.replace_map(target text, venue jsonb) returns void
language sql set search_path = '' as $$
  delete from public.buildings where location_id = target;
  insert into public.buildings (location_id, id, name, ordinal)
  select target, *
  from rows from (jsonb_to_recordset(venue -> 'buildings') as (id text, name text)) with ordinality;

  delete from public.floors where location_id = target;
  insert into public.floors (location_id, id, building_id, level, label, map_layer_ref, ordinal)
  select target, * from rows from (jsonb_to_recordset(venue -> 'floors') as (
    id text, "buildingId" text, level numeric, label text, "mapLayerRef" text
  )) with ordinality;

  delete from public.map_layers where location_id = target;
  insert into public.map_layers (location_id, id, geojson, ordinal)
  select target, * from jsonb_each(venue -> 'mapLayers') with ordinality;

  delete from public.spaces where location_id = target;
  insert into public.spaces (
    location_id, id, floor_id, name, category_id, landmark, lat, lon, is_landmark, profile, code,
    aliases, accessible, is_entrance, ordinal
  )
  select target, id, "floorId", name, "categoryId", landmark, (point -> 'lat')::numeric,
    (point -> 'lon')::numeric, "isLandmark", profile, code, aliases, accessible, "isEntrance",
    ordinality
  from rows from (jsonb_to_recordset(venue -> 'spaces') as (
    id text, "floorId" text, name text, "categoryId" text, landmark text, point jsonb,
    "isLandmark" boolean, profile jsonb, code text, aliases text[], accessible boolean,
    "isEntrance" boolean
  )) with ordinality;

  delete from public.graph_nodes where location_id = target;
  insert into public.graph_nodes (location_id, id, floor_id, lat, lon, space_id, ordinal)
  select target, id, "floorId", (point -> 'lat')::numeric, (point -> 'lon')::numeric, "spaceId",
    ordinality
  from rows from (jsonb_to_recordset(venue -> 'graphNodes') as (
    id text, "floorId" text, point jsonb, "spaceId" text
  )) with ordinality;

  delete from public.graph_edges where location_id = target;
  insert into public.graph_edges (
    location_id, id, from_node_id, to_node_id, length_m, kind, accessible, cross_floor, one_way,
    closed, ordinal
  )
  select target, * from rows from (jsonb_to_recordset(venue -> 'graphEdges') as (
    id text, "from" text, "to" text, "lengthM" numeric, kind text, accessible boolean,
    "crossFloor" boolean, "oneWay" boolean, closed boolean
  )) with ordinality;
$$;

revoke all on function
  private.stored_categories, private.edits_at_risk, private.replace_categories, private.replace_map
  from public, anon, authenticated;
