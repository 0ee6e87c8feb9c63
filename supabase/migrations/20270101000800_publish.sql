-- Publishes a checked venue file, with its defaults filled in, in one transaction.
-- `parts` are the ids of the uploads that continue its lists.
-- The API applies a function's own statement_timeout, of up to a minute, in place of its 8 seconds.
create function public.publish_location(
  venue jsonb, overwrite boolean default false, parts uuid[] default '{}'
) returns jsonb
language plpgsql security definer
set search_path = '' set statement_timeout = '60s' set lock_timeout = '60s' set jit = off as $$
declare
  place constant jsonb := venue -> 'location';
  target constant text := place ->> 'id';
  file_restricts constant boolean := place -> 'restricted';
  file_categories constant jsonb := venue -> 'categories';
  file_news constant jsonb := venue -> 'newsItems';
  edits jsonb;
  unlinked_news text[];
  kept_restricted boolean;
begin
  -- A list that is missing must not be taken for one that was emptied.
  if venue -> 'formatVersion' is distinct from '1' or not venue ?& array[
    'location', 'categories', 'buildings', 'floors', 'mapLayers', 'spaces', 'graphNodes',
    'graphEdges', 'newsItems'
  ] then
    raise invalid_parameter_value using message = 'Expected a complete venue of format version 1.';
  end if;

  -- The first lock queues publishes, even of a new location; the second waits for direct edits.
  -- Neither holds up readers or sign-in.
  perform pg_advisory_xact_lock(hashtextextended('publish_location ' || target, 0));
  perform from public.locations where id = target for no key update;
  perform from public.news_items where location_id = target for no key update;

  if cardinality(parts) is distinct from (
    select count(*) from private.upload_parts where id = any (parts) and location_id = target
  ) then
    raise invalid_parameter_value using message = 'Part of the upload is missing. Publish again.';
  end if;

  select jsonb_object_agg(table_name, row_ids) into edits from (
    select table_name, array_agg(row_id order by row_id) as row_ids from (
      select * from private.edits_at_risk(target, file_categories)
      union all
      select 'news_items', id from private.news_changes(target, file_news) where clashes
    ) at_risk
    group by table_name
  ) by_table;
  if edits is not null and overwrite is not true then
    delete from private.upload_parts where id = any (parts);
    return jsonb_build_object('outcome', 'refused', 'edits', edits);
  end if;

  -- A file that has not caught up with a restriction made in the database never lifts it.
  kept_restricted := not file_restricts and exists (
    select from public.locations l left join private.publications p on p.location_id = l.id
    where l.id = target and l.restricted and p.restricted_in_file is not true
  );

  -- With no publication on record, the changes below are not noted as direct edits.
  delete from private.publications where location_id = target;

  insert into public.locations
    (id, name, type, city, restricted, default_building_id, timezone, attribution)
  values (
    target, place ->> 'name', place ->> 'type', place ->> 'city', file_restricts or kept_restricted,
    place ->> 'defaultBuildingId', place ->> 'timezone', place ->> 'attribution'
  )
  on conflict (id) do update set
    name = excluded.name, type = excluded.type, city = excluded.city,
    restricted = excluded.restricted, default_building_id = excluded.default_building_id,
    timezone = excluded.timezone, attribution = excluded.attribution;

  perform private.merge_news(target, file_news);
  perform private.replace_map(target, venue, parts);
  delete from private.upload_parts where id = any (parts);

  -- With statistics from before a large load, each foreign key check could scan the location.
  if jsonb_array_length(venue -> 'spaces') + jsonb_array_length(venue -> 'graphNodes') > 1000 then
    analyze public.floors, public.spaces, public.graph_nodes, public.graph_edges;
  end if;
  unlinked_news := private.unlink_removed_spaces(target);

  insert into private.publications (location_id, restricted_in_file, categories)
  values (target, file_restricts, private.stored_categories(target));

  return jsonb_build_object(
    'outcome', 'published',
    'keptRestricted', kept_restricted,
    'unlinkedNews', unlinked_news,
    'needsCode', (file_restricts or kept_restricted) and not exists (
      select from public.access_codes where location_id = target and revoked_at is null
    )
  );
end
$$;

revoke all on function public.publish_location from public, anon, authenticated;
grant execute on function public.publish_location to service_role;
