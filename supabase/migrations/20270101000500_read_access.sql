-- All that the app's key may do: list the picker rows, read the locations that are open to the
-- request, and ask for a location's status.

-- The API has checked the token's signature and expiry. Its code is looked up on every request,
-- so revoking a code ends its sessions at once.
--
-- Every read of content passes here, so this also keeps the answer out of a phone's HTTP cache,
-- where it would outlast sign-out. Expo's fetch has no option for that.
create function private.readable_locations() returns setof text
language sql stable security definer set search_path = '' as $$
  select set_config('response.headers', '[{"Cache-Control": "no-store"}]', true);

  select id::text from public.locations where not restricted
  union all
  select location_id::text from public.access_codes
  where location_id = (select auth.jwt() ->> 'location_id')
    and id::text = (select auth.jwt() ->> 'sub')
    and revoked_at is null;
$$;

create function private.is_live(withdrawn boolean, published_at timestamptz) returns boolean
language sql stable
return not withdrawn and published_at <= now();

grant select (id, name, type, city, restricted) on public.locations to anon, authenticated;
create policy picker on public.locations for select to anon, authenticated using (true);

do $$
declare
  content_table text;
begin
  foreach content_table in array array[
    'categories', 'buildings', 'floors', 'map_layers', 'spaces', 'graph_nodes', 'graph_edges',
    'news_items'
  ] loop
    -- As a subquery the function runs once for each request, not once for each row.
    execute format(
      'grant select on public.%1$I to anon, authenticated;
       create policy open_or_signed_in on public.%1$I for select to anon, authenticated
         using (location_id in (select private.readable_locations()))',
      content_table
    );
  end loop;
end
$$;

create policy live_only on public.news_items as restrictive for select to anon, authenticated
  using (private.is_live(withdrawn, published_at));

-- The API gives anyone the planner's row estimates, which come from samples that ignore row-level
-- security. No query filters on these columns, so they are never sampled.
do $$
declare
  content record;
begin
  for content in
    select attrelid::regclass as relation, attname from pg_attribute
    where attrelid in (select polrelid from pg_policy where polname = 'open_or_signed_in')
      and attnum > 0
      and not exists (select from pg_index where indrelid = attrelid and attnum = any (indkey))
  loop
    execute format('alter table %s alter %I set statistics 0', content.relation, content.attname);
  end loop;
end
$$;

-- A denied select is only an empty list, so this says outright how things stand. The counts let
-- the app show progress and tell a complete download from one that was cut short.
create function public.location_status(location_id text) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  place public.locations;
begin
  select * into place from public.locations l where l.id = location_id;
  if not found then return jsonb_build_object('state', 'gone'); end if;
  if location_id not in (select private.readable_locations()) then
    raise sqlstate 'PT401' using message = 'This location needs an access code.';
  end if;

  return jsonb_build_object(
    'state', 'ok',
    'revision', place.revision,
    'updatedAt', place.updated_at,
    'location', jsonb_build_object(
      'id', place.id,
      'name', place.name,
      'type', place.type,
      'city', place.city,
      'restricted', place.restricted,
      'defaultBuildingId', place.default_building_id,
      'timezone', place.timezone,
      'attribution', place.attribution
    ),
    'counts', jsonb_build_object(
      'categories', (select count(*) from public.categories t where t.location_id = location_id),
      'buildings', (select count(*) from public.buildings t where t.location_id = location_id),
      'floors', (select count(*) from public.floors t where t.location_id = location_id),
      'mapLayers', (select count(*) from public.map_layers t where t.location_id = location_id),
      'spaces', (select count(*) from public.spaces t where t.location_id = location_id),
      'graphNodes', (select count(*) from public.graph_nodes t where t.location_id = location_id),
      'graphEdges', (select count(*) from public.graph_edges t where t.location_id = location_id),
      'newsItems', (
        select count(*) from public.news_items t
        where t.location_id = location_id and private.is_live(t.withdrawn, t.published_at)
      )
    )
  );
end
$$;

revoke all on function private.readable_locations, private.is_live, public.location_status
  from public;
grant execute on function private.readable_locations, private.is_live, public.location_status
  to anon, authenticated, service_role;
