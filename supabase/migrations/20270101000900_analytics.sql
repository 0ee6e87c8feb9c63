-- Usage events. Only the two analytics functions, with the secret key, touch this table.
create table public.analytics_events (
  id uuid primary key default gen_random_uuid(),
  install_id public.item_id not null,
  -- analytics-ingest holds the list of names.
  name text not null check (name ~ '^[a-z_]{1,40}$'),
  location_id public.item_id not null references public.locations on delete cascade,
  at public.moment not null
);
create index on public.analytics_events (install_id);
create index on public.analytics_events (location_id, at);

alter table public.analytics_events enable row level security;
revoke all on public.analytics_events from public, anon, authenticated;
grant select, insert, delete on public.analytics_events to service_role;
