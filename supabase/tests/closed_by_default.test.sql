begin;
create extension if not exists pgtap with schema extensions;
select plan(7);

select is_empty($$
  select relname from pg_class
  where relnamespace in ('public'::regnamespace, 'private'::regnamespace) and relkind = 'r' and not relrowsecurity
$$, 'every table has row-level security');

select is_empty($$
  select relname from pg_class
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')
    and (has_any_column_privilege('anon', oid, 'select, insert, update') or has_table_privilege('anon', oid, 'delete'))
$$, 'someone who is signed out has no grant on any table');

select is_empty($$
  select proname from pg_proc where pronamespace = 'public'::regnamespace and has_function_privilege('anon', oid, 'execute')
$$, 'someone who is signed out can call no function');

select ok(
  not has_schema_privilege('authenticated', 'private', 'usage') and not has_schema_privilege('anon', 'private', 'usage'),
  'no API role can name anything in the private schema');

select is_empty($$
  select proname from pg_proc
  where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and prosecdef
    and ('search_path=""' = any (proconfig)) is not true
$$, 'every function that runs as its owner has an empty search path');

select is_empty($$
  select name from unnest('{requests,events,projects,memberships,accounts,invitations,gates,equipment,features}'::text[]) name
  where has_any_column_privilege('authenticated', 'public.' || name, 'insert, update')
    or has_table_privilege('authenticated', 'public.' || name, 'delete, truncate')
$$, 'tables with rules take no direct write');

select is(private.trimmed(E'\u00a0 Gate A\u3000\n'), 'Gate A', 'text is trimmed as the device trims it');

select * from finish();
rollback;
