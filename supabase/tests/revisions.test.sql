begin;
create extension if not exists pgtap with schema extensions;
select no_plan();
\ir fixture.psql

-- The test locations whose revision a statement moves.
create function pg_temp.moved_by(statement text) returns text[] language plpgsql as $$
declare
  earlier constant uuid[] := array(select revision from public.locations);
begin
  execute statement;
  return array(
    select id from public.locations
    where id in ('t-open', 't-secret', 't-other') and revision <> all (earlier) order by id
  );
end
$$;

create function pg_temp.check_table(name regclass) returns setof text language plpgsql as $$
declare
  own constant text := $w$ where location_id = 't-open'$w$;
begin
  return next is(
    pg_temp.moved_by(format('update %s set ordinal = ordinal', name) || own), '{}',
    name || ': an update that changes nothing keeps the revision'
  );
  return next is(
    pg_temp.moved_by(format('update %s set ordinal = 2', name) || own), '{t-open}',
    name || ': an update moves it'
  );
  execute format('create temporary table copy as select * from %s', name) || own;
  return next is(
    pg_temp.moved_by(format('delete from %s', name) || own), '{t-open}',
    name || ': a delete moves it'
  );
  return next is(
    pg_temp.moved_by(format('insert into %s table copy', name)), '{t-open}',
    name || ': an insert moves it'
  );
  return next is(
    pg_temp.moved_by(format($u$update %s set location_id = 't-other', id = 'x'$u$, name) || own),
    '{t-open,t-other}', name || ': a row given to another location moves both'
  );
  drop table copy;
end
$$;

-- Map content is whatever the app can read in full, apart from news.
create temporary view map_tables as select name from relations
where has_table_privilege('anon', name, 'select') and name <> 'news_items'::regclass;

select is(count(*), 7::bigint, 'there are seven map tables') from map_tables;
select pg_temp.check_table(name) from map_tables;
-- Not run, since a truncate would lock out the tests that share this database.
select has_trigger(name::text, 'move_revision_on_truncate') from map_tables;

select is(
  pg_temp.moved_by($$ update locations set timezone = 'Asia/Tokyo' where id = 't-open' $$),
  '{t-open}', 'a change to the location itself moves it'
);
select is(
  pg_temp.moved_by($$ update news_items set title = 'New' where location_id = 't-open' $$),
  '{}', 'news does not'
);

select * from finish();
rollback;
