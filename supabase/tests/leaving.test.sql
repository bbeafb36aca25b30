begin;
create extension if not exists pgtap with schema extensions;
select plan(1);

-- Stands for a storage schema whose files keep a key to the person who uploaded them.
create table private.held_files (owner uuid references auth.users);
insert into auth.users (id, email, email_confirmed_at) values ('00000000-0000-4000-8000-000000000001', 'held@gateboard.test', now());
insert into private.held_files values ('00000000-0000-4000-8000-000000000001');

do $$ begin perform private.remove_identity('00000000-0000-4000-8000-000000000001'); end $$;
select ok(
  (select email is null and deleted_at is not null from auth.users where id = '00000000-0000-4000-8000-000000000001'),
  'an identity whose row cannot be deleted is emptied');

select * from finish();
rollback;
