-- Access codes and the five-failure lock. Codes are hashed before they reach the database, so
-- they appear in none of its logs.

create table public.access_codes (
  id uuid primary key default gen_random_uuid(),
  location_id public.item_id not null references public.locations on delete cascade,
  code_hash text not null check (code_hash ~ '^[0-9a-f]{64}$'),
  created_at timestamptz not null default now(),
  revoked_at timestamptz,
  unique (location_id, code_hash)
);

create table public.sign_in_attempts (
  location_id public.item_id not null references public.locations on delete cascade,
  device_id public.item_id not null,
  failed_at timestamptz[] not null default '{}',
  locked_until timestamptz,
  last_tried_at timestamptz not null default now(),
  primary key (location_id, device_id)
);
create index on public.sign_in_attempts (last_tried_at);

alter table public.access_codes enable row level security;
alter table public.sign_in_attempts enable row level security;
revoke all on public.access_codes, public.sign_in_attempts from public, anon, authenticated;
grant select, insert, update, delete on public.access_codes, public.sign_in_attempts
  to service_role;

create function public.add_access_code(
  location_id text, code_hash text, revoke_earlier boolean default false
) returns jsonb
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  is_restricted boolean;
  earlier uuid[];
begin
  -- The lock makes "earlier" well defined when two codes are issued at once.
  select l.restricted into is_restricted from public.locations l
  where l.id = location_id for no key update;
  if not found then return jsonb_build_object('outcome', 'gone'); end if;
  if not is_restricted then return jsonb_build_object('outcome', 'not_restricted'); end if;

  earlier := array(
    select c.id from public.access_codes c where c.location_id = location_id and c.revoked_at is null
  );
  update public.access_codes c set revoked_at = now() where revoke_earlier and c.id = any (earlier);

  insert into public.access_codes (location_id, code_hash) values (location_id, code_hash);
  return jsonb_build_object('outcome', 'added', 'earlier', cardinality(earlier));
end
$$;

create function public.try_access_code(location_id text, device_id text, code_hash text)
returns jsonb
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  max_failures constant integer := 5;
  period constant interval := '10 minutes';
  is_restricted boolean;
  attempts public.sign_in_attempts;
  code_id uuid;
begin
  select l.restricted into is_restricted from public.locations l where l.id = location_id;
  if not found then return jsonb_build_object('outcome', 'gone'); end if;
  if not is_restricted then return jsonb_build_object('outcome', 'not_restricted'); end if;

  -- The upsert locks this device's row, so its parallel tries are judged one after another.
  insert into public.sign_in_attempts (location_id, device_id) values (location_id, device_id)
  on conflict on constraint sign_in_attempts_pkey do update set last_tried_at = now()
  returning * into attempts;
  if attempts.locked_until > now() then
    return jsonb_build_object('outcome', 'locked', 'lockedUntil', attempts.locked_until);
  end if;

  -- A device id is kept only while it can matter.
  delete from public.sign_in_attempts a where (a.location_id, a.device_id) in (
    select stale.location_id, stale.device_id from public.sign_in_attempts stale
    where stale.last_tried_at < now() - 2 * period for update skip locked
  );

  select c.id into code_id from public.access_codes c
  where c.location_id = location_id and c.code_hash = code_hash and c.revoked_at is null;
  if found then
    delete from public.sign_in_attempts a
    where a.location_id = location_id and a.device_id = device_id;
    return jsonb_build_object('outcome', 'accepted', 'codeId', code_id);
  end if;

  attempts.failed_at :=
    array(select failure from unnest(attempts.failed_at) failure where failure > now() - period)
    || now();
  attempts.locked_until :=
    case when cardinality(attempts.failed_at) >= max_failures then now() + period end;
  update public.sign_in_attempts a
  set failed_at = attempts.failed_at, locked_until = attempts.locked_until
  where a.location_id = location_id and a.device_id = device_id;
  return jsonb_build_object('outcome', 'wrong_code', 'lockedUntil', attempts.locked_until);
end
$$;

revoke all on function public.add_access_code, public.try_access_code
  from public, anon, authenticated;
grant execute on function public.add_access_code, public.try_access_code to service_role;
