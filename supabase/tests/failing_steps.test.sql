begin;
create extension if not exists pgtap with schema extensions;
select plan(5);

-- Three sites, each due a reminder, a digest and a trial warning. One takes no notice or event, and one has lost its zone.
create temp table sites as
  select name, gen_random_uuid() as id, case name when 'zoneless' then 'Lost/Atlantis' else 'UTC' end as zone
  from unnest('{failing,zoneless,sound}'::text[]) name;
insert into public.profiles (id, display_name) select id, name from sites;
insert into public.accounts (id, owner_id, trial_ends_at) select id, id, now() + interval '2 days' from sites;
insert into public.projects (id, account_id, name, time_zone, work_start, work_end, units)
  select id, id, name, zone, '06:00', '18:00', 'metric' from sites;
insert into private.revisions (project_id) select id from sites;
insert into public.memberships (project_id, user_id, role, display_name, operator_of, joined_at)
  select id, id, 'admin', name, array[id], '2000-01-01' from sites;
insert into public.notification_prefs (project_id, user_id, digest_time) select id, id, to_char(now() at time zone 'UTC', 'HH24:MI') from sites;
insert into private.push_tokens (token, user_id, platform, locale) select id, id, 'ios', 'en-US' from sites;
with booked as (
  insert into public.requests (id, project_id, number, type, title, starts_at, ends_at, equipment_ids, status, created_by)
  select gen_random_uuid(), id, number, 'crane', 'Stairs', now() + wait, now() + wait + interval '1 hour', array[id], 'approved', id
  from sites, unnest('{30 minutes,24 hours}'::interval[]) with ordinality as starts (wait, number) returning *
)
insert into public.events (project_id, request_id, kind, at, from_status, to_status)
  select project_id, id, 'approved', now() - interval '1 day', 'pending', 'approved' from booked;

-- Or the accounts of earlier tests could fill the review's batch.
insert into private.failed_steps select 'plan ' || id, 'infinity' from public.accounts where id not in (select id from sites)
  on conflict do nothing;

create function pg_temp.fail_for_one_site() returns trigger language plpgsql as $$
begin
  if new.project_id = (select id from pg_temp.sites where name = 'failing') then raise 'This site fails'; end if;
  return new;
end $$;
create trigger failing before insert on private.messages for each row execute function pg_temp.fail_for_one_site();
create trigger failing before insert on public.events for each row execute function pg_temp.fail_for_one_site();

create function pg_temp.run() returns void language plpgsql as $$
begin
  perform public.review_plans();
  while public.make_notices() <> 'done' loop end loop;
end $$;
create function pg_temp.heard(p_name text) returns text[] language sql as $$
  select array(
    select kind from private.notices join private.messages m on m.id = message_id
    where user_id = (select id from pg_temp.sites where name = p_name) order by kind)
$$;

set local client_min_messages = error;
do $$ begin perform pg_temp.run(); end $$;
select is(pg_temp.heard('sound'), '{digest,reminder,trial_ending}', 'a site hears everything while others fail');
select is(pg_temp.heard('zoneless'), '{reminder,trial_ending}', 'a site whose zone is unknown lacks only its digest');

drop trigger failing on private.messages;
drop trigger failing on public.events;
do $$ begin perform pg_temp.run(); end $$;
select is(pg_temp.heard('failing'), '{}', 'what failed is left alone for a while');
update private.failed_steps set retry_at = now() where retry_at < 'infinity';
do $$ begin perform pg_temp.run(); end $$;
select is(pg_temp.heard('failing'), '{digest,reminder,trial_ending}', 'and is then told');

-- A digest is listed again as it is sent, which takes the zone.
update public.projects set time_zone = 'Lost/Atlantis' where id = (select id from sites where name = 'failing');
delete from private.pushes where user_id not in (select id from sites);
select is(
  array(
    select concat_ws(' ', send #>> '{message,project_name}', send #>> '{message,kind}')
    from jsonb_array_elements(public.claim_pushes()) send where send #>> '{message,kind}' = 'digest'),
  '{sound digest}', 'a push that cannot be made holds up no other');

select * from finish();
rollback;
