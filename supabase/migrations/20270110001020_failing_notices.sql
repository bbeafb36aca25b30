-- In the scheduled run, what fails for one project is set aside, and holds up no other.

create table private.failed_steps (
  step text primary key,
  retry_at timestamptz not null
);
alter table private.failed_steps enable row level security;

-- Without the wait, steps that keep failing could use up every run's time.
create function private.set_aside(p_step text, p_error text)
returns void language plpgsql set search_path = '' as $$
begin
  raise warning 'The step "%" failed: %', p_step, p_error;
  delete from private.failed_steps where step = any (array(
    select step from private.failed_steps where retry_at <= now() for update skip locked));
  insert into private.failed_steps values (p_step, now() + interval '2 minutes') on conflict do nothing;
end $$;

create function private.is_set_aside(p_step text)
returns boolean language sql stable set search_path = '' as $$
  select exists (select from private.failed_steps where step = p_step and retry_at > now())
$$;

-- What a site's clocks show. Null for a zone that an upgrade of Postgres has dropped.
create function private.wall_clock(p_zone text, p_now timestamptz)
returns timestamp language plpgsql stable set search_path = '' as $$
begin
  return timezone(p_zone, p_now);
exception when invalid_parameter_value then
  raise warning 'The time zone % is unknown, so its sites get no digest.', p_zone;
  return null;
end $$;

create or replace function private.due_digests(p_now timestamptz)
returns setof private.digest_rounds language sql stable set search_path = '' as $$
  with clocks as materialized (
    select time_zone, private.wall_clock(time_zone, p_now) as wall from public.projects where not archived group by time_zone
  )
  select p.id, wall::date, chosen.digest_time, null::bigint
  from (
    select id, '16:00' from public.projects
    union
    select distinct project_id, digest_time from public.notification_prefs where daily_digest
  ) chosen (project_id, digest_time)
  join public.projects p on p.id = chosen.project_id and not p.archived
  join clocks using (time_zone)
  where wall::time - chosen.digest_time::time between interval '0' and interval '3 hours' and not exists (
    select from private.digest_rounds done where (done.project_id, done.day, done.digest_time) = (p.id, wall::date, chosen.digest_time))
$$;

create or replace function public.make_notices()
returns text language plpgsql security definer set search_path = '' set jit = off as $$
declare
  deadline constant timestamptz := clock_timestamp() + interval '500 milliseconds';
  approval public.events;
  round private.digest_rounds;
  step text;
begin
  if not pg_try_advisory_xact_lock(hashtext('make_notices')) then return 'busy'; end if;

  -- Reminders cannot wait, so they go before any backlog.
  for approval in select * from private.due_reminders(now()) loop
    step := 'reminder ' || approval.request_id;
    continue when private.is_set_aside(step);
    begin
      perform private.tell_reminder(approval, now());
    exception when others then
      perform private.set_aside(step, sqlerrm);
    end;
    if clock_timestamp() > deadline then return 'more'; end if;
  end loop;
  while private.tell_next_event() loop
    if clock_timestamp() > deadline then return 'more'; end if;
  end loop;
  for round in select * from private.due_digests(now()) loop
    step := concat_ws(' ', 'digest', round.project_id, round.digest_time);
    continue when private.is_set_aside(step);
    begin
      perform private.tell_digest(round, now());
    exception when others then
      perform private.set_aside(step, sqlerrm);
    end;
    if clock_timestamp() > deadline then return 'more'; end if;
  end loop;
  return 'done';
end $$;

create or replace function public.review_plans()
returns void language plpgsql security definer set search_path = '' as $$
declare
  due uuid[];
  account public.accounts;
begin
  due := array(
    select id from public.accounts a
    where (plan = 'trial' and trial_ends_at <= now() + interval '168 hours' or plan = 'paid' and paid_until <= now())
      and (private.plan_now(a) = 'expired' or plan = 'trial' and trial_warning is distinct from private.trial_warning_now(a))
      and not private.is_set_aside('plan ' || id)
    order by id limit 500 for no key update);
  perform from private.revisions
    where project_id in (select id from public.projects where account_id = any (due)) order by project_id for no key update;

  for account in select * from public.accounts where id = any (due) loop
    begin
      if private.plan_now(account) = 'expired' then
        update public.accounts set plan = 'expired', paid_until = null where id = account.id;
        perform private.add_plan_events(account.id, 'plan_expired');
      else
        update public.accounts set trial_warning = private.trial_warning_now(account) where id = account.id;
        perform private.add_plan_events(account.id, 'trial_ending', jsonb_build_object('days', private.trial_days_left(account)));
      end if;
    exception when others then
      perform private.set_aside('plan ' || account.id, sqlerrm);
    end;
  end loop;
end $$;
