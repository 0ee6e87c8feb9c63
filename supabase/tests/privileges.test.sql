-- Reads the catalogue, so a table, view or function added later is held to the same rules.
begin;
create extension if not exists pgtap with schema extensions;
select plan(9);
\ir fixture.psql

create temporary view functions as
select oid, proname::text collate "default" as name, prosecdef, provolatile, proconfig from pg_proc
where pronamespace::regnamespace::text in ('public', 'private');

select is_empty(
  $$ select name from relations where case relkind
       when 'v' then 'security_invoker=true' = any (reloptions) else relrowsecurity
     end is not true $$,
  'every table and view is under row-level security'
);

select is_empty(
  $$ select role, name from relations, app_roles
     where has_table_privilege(role, name, 'delete, truncate, trigger')
       or has_any_column_privilege(role, name, 'insert, update, references') $$,
  'the app can write to no table or view'
);

select set_eq(
  $$ select name::text from relations, app_roles
     where has_any_column_privilege(role, name, 'select') $$,
  array[
    'locations', 'categories', 'buildings', 'floors', 'map_layers', 'spaces', 'graph_nodes',
    'graph_edges', 'news_items'
  ],
  'the app can select only from the content tables'
);

select set_eq(
  $$ select attname::text from pg_attribute, app_roles
     where attrelid = 'public.locations'::regclass
       and has_column_privilege(role, attrelid, attnum, 'select') $$,
  array['id', 'name', 'type', 'city', 'restricted'],
  'of a location, the app can select only the picker row'
);

select set_eq(
  $$ select name from functions, app_roles where has_function_privilege(role, oid, 'execute') $$,
  array['location_status', 'readable_locations', 'is_live'],
  'the app can run only the status call and the two functions that the policies use'
);

select is_empty(
  $$ select name from functions, app_roles
     where has_function_privilege(role, oid, 'execute') and provolatile = 'v' $$,
  'no function that the app can run is able to write'
);

select is_empty(
  $$ select name from functions
     where prosecdef and (proconfig @> array['search_path=""']) is not true $$,
  'every function that runs as its owner fixes its search path'
);

select is_empty(
  $$ select role from app_roles
     where has_schema_privilege(role, 'private', 'create')
       or has_schema_privilege(role, 'public', 'create') $$,
  'the app can create no objects'
);

select set_eq(
  $$ select attname::text from relations join pg_attribute on attrelid = name
     where has_table_privilege('anon', name, 'select')
       and attnum > 0 and attstattarget is distinct from 0 and attname !~ '_id$' $$,
  array['id', 'ordinal'],
  'row estimates can tell nothing of names, text or coordinates'
);

select * from finish();
rollback;
