-- News is written both in venue files and directly, so a publish merges it: it applies only the
-- fields that changed in the file since the item was last published. An item corrected, withdrawn
-- or deleted in the database therefore stays so.

create table private.published_news (
  location_id public.item_id not null references public.locations on delete cascade,
  id public.item_id not null,
  fields jsonb not null,
  primary key (location_id, id)
);
alter table private.published_news enable row level security;
revoke all on private.published_news from public, anon, authenticated;

-- The file's items that changed. `clashes` means that a changed field was also edited directly.
-- The fixed time zone makes equal times equal as JSON.
create function private.news_changes(target text, items jsonb)
returns table (id text, in_file jsonb, merged jsonb, clashes boolean)
language sql stable set search_path = '' set timezone = 'UTC' as $$
  with file as materialized (
    select n.id, n.ordinality, jsonb_build_object(
      'category_id', n."categoryId", 'type', n.type, 'title', n.title, 'body', n.body,
      'published_at', n."publishedAt", 'event_start', n."eventStart", 'space_id', n."spaceId",
      'withdrawn', n.withdrawn
    ) as fields
    from rows from (jsonb_to_recordset(items) as (
      id text, "categoryId" text, type text, title text, body text, "publishedAt" timestamptz,
      "eventStart" timestamptz, "spaceId" text, withdrawn boolean
    )) with ordinality n
  )
  select file.id, file.fields, coalesce(to_jsonb(stored), file.fields) || change.fields,
    change.clashes
  from file
  left join private.published_news base on base.location_id = target and base.id = file.id
  left join public.news_items stored on stored.location_id = target and stored.id = file.id
  cross join lateral (
    select jsonb_object_agg(key, value) as fields, bool_or(
      to_jsonb(stored) -> key is distinct from base.fields -> key
      and to_jsonb(stored) -> key is distinct from value
    ) as clashes
    from jsonb_each(file.fields) where value is distinct from base.fields -> key
  ) change
  where change.fields is not null
  order by file.ordinality;
$$;

create function private.merge_news(target text, items jsonb) returns void
language sql set search_path = '' as $$
  with changes as (select * from private.news_changes(target, items)),
  remembered as (
    insert into private.published_news select target, id, in_file from changes
    on conflict (location_id, id) do update set fields = excluded.fields
  )
  insert into public.news_items (
    location_id, id, category_id, type, title, body, published_at, event_start, space_id, withdrawn
  )
  select target, changes.id, n.category_id, n.type, n.title, n.body, n.published_at, n.event_start,
    n.space_id, n.withdrawn
  from changes, jsonb_populate_record(null::public.news_items, changes.merged) n
  on conflict (id, location_id) do update set
    category_id = excluded.category_id, type = excluded.type, title = excluded.title,
    body = excluded.body, published_at = excluded.published_at, event_start = excluded.event_start,
    space_id = excluded.space_id, withdrawn = excluded.withdrawn;
$$;

-- News outlives the space that it names, and loses only the link. Returns those items' ids.
create function private.unlink_removed_spaces(target text) returns text[]
language sql set search_path = '' as $$
  with unlinked as (
    update public.news_items n set space_id = null
    where n.location_id = target and n.space_id is not null
      and not exists (select from public.spaces s where s.location_id = target and s.id = n.space_id)
    returning n.id
  ),
  -- Otherwise the next publish would take this for a direct edit.
  remembered as (
    update private.published_news set fields = fields || '{"space_id": null}'
    where location_id = target and id in (select id from unlinked)
  )
  select array(select id::text from unlinked order by id);
$$;

revoke all on function private.news_changes, private.merge_news, private.unlink_removed_spaces
  from public, anon, authenticated;
