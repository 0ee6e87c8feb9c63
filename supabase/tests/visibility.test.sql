-- Tries every table and view in the catalogue, as each role, with each kind of claim.
begin;
create extension if not exists pgtap with schema extensions;
select no_plan();
\ir fixture.psql

create function pg_temp.rows_seen(relation regclass, location text, role text, claims jsonb)
returns integer language plpgsql as $$
declare
  query constant text := format('select count(*) from %s where location_id = $1', relation);
  seen integer;
begin
  perform set_config('request.jwt.claims', claims::text, true), set_config('role', role, true);
  execute query into seen using location;
  reset role;
  return seen;
exception when insufficient_privilege then
  return 0;
end
$$;

create function pg_temp.session(location text, code text) returns jsonb language sql
return jsonb_build_object('location_id', location, 'sub', md5(code)::uuid);

-- `locations` is the picker, whose columns the privileges test covers.
create temporary view guarded as select name from relations where name <> 'locations'::regclass;

select ok(pg_temp.rows_seen(name, 't-secret', 'none', '{}') > 0, name || ' has a row to hide')
from guarded;

select is(
  pg_temp.rows_seen(name, 't-secret', role, claims), 0,
  format('%s shows %s nothing with %s', name, role, holding)
)
from guarded, app_roles, (values
  ('no token', '{}'),
  ('another location''s token', pg_temp.session('t-other', 'other')),
  ('a revoked code', pg_temp.session('t-secret', 'revoked')),
  ('a code that never existed', pg_temp.session('t-secret', 'made up')),
  ('another location''s code', pg_temp.session('t-secret', 'other')),
  ('a location claim alone', '{"location_id": "t-secret"}')
) token (holding, claims);

select is(
  pg_temp.rows_seen(name, location, role, claims), 1,
  format('%s shows %s %s', name, role, what)
)
from guarded, app_roles, (values
  ('an open location with no token', 't-open', '{}'),
  ('an open location despite a revoked code', 't-open', pg_temp.session('t-secret', 'revoked')),
  ('a restricted location with its token', 't-secret', pg_temp.session('t-secret', 'secret'))
) token (what, location, claims)
where has_table_privilege(role, name, 'select');

-- The API reads this setting beside the rows, as here.
create function pg_temp.headers_sent(relation regclass) returns jsonb language plpgsql as $$
declare
  query constant text := format(
    'select nullif(current_setting(''response.headers''), ''''), count(*) from %s', relation
  );
  headers jsonb;
begin
  perform set_config('response.headers', '', true), set_config('role', 'anon', true);
  execute query into headers;
  reset role;
  return headers;
end
$$;

select is(pg_temp.headers_sent(name), '[{"Cache-Control": "no-store"}]', name || ' is never cached')
from guarded where has_table_privilege('anon', name, 'select');

select * from finish();
rollback;
