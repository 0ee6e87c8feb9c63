-- Postgres needs some twenty times a JSON value's size to parse it, so a large location sent whole
-- would exhaust a small project's memory. Its long lists come ahead in parts, which wait here,
-- unseen by the app, for the publish that names them.

create table private.upload_parts (
  id uuid primary key default gen_random_uuid(),
  -- No foreign key: the location may not exist yet.
  location_id public.item_id not null,
  list text not null check (list in ('mapLayers', 'spaces', 'graphNodes', 'graphEdges')),
  items_before integer not null,
  items jsonb not null,
  sent_at timestamptz not null default now()
);
-- A part is read once, so compressing it would only cost time.
alter table private.upload_parts enable row level security, alter items set storage external;
revoke all on private.upload_parts from public, anon, authenticated;

create function public.upload_part(location_id text, list text, items_before integer, items jsonb)
returns jsonb
language sql security definer set search_path = '' as $$
  -- What a publish that was cut short left behind.
  delete from private.upload_parts where sent_at < now() - interval '1 day';

  insert into private.upload_parts (location_id, list, items_before, items)
  values (location_id, list, items_before, items)
  returning jsonb_build_object('outcome', 'uploaded', 'id', id);
$$;

revoke all on function public.upload_part from public, anon, authenticated;
grant execute on function public.upload_part to service_role;
