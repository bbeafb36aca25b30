-- The scheduled run's part in a trial: it only tells people. The end itself goes by the clock.

-- The warning that a trial has reached: 7, 3, 1 or none yet.
create function private.trial_warning_now(p_account public.accounts)
returns int language sql stable set search_path = '' as $$
  select min(days) from unnest('{7,3,1}'::int[]) days where days >= private.trial_days_left(p_account)
$$;

create function public.review_plans()
returns void language plpgsql security definer set search_path = '' as $$
declare
  due uuid[];
  account public.accounts;
begin
  due := array(
    select id from public.accounts a
    where (plan = 'trial' and trial_ends_at <= now() + interval '168 hours' or plan = 'paid' and paid_until <= now())
      and (private.plan_now(a) = 'expired' or plan = 'trial' and trial_warning is distinct from private.trial_warning_now(a))
    order by id limit 500 for no key update);
  perform from private.revisions
    where project_id in (select id from public.projects where account_id = any (due)) order by project_id for no key update;

  for account in select * from public.accounts where id = any (due) loop
    if private.plan_now(account) = 'expired' then
      update public.accounts set plan = 'expired', paid_until = null where id = account.id;
      perform private.add_plan_events(account.id, 'plan_expired');
    else
      update public.accounts set trial_warning = private.trial_warning_now(account) where id = account.id;
      perform private.add_plan_events(account.id, 'trial_ending', jsonb_build_object('days', private.trial_days_left(account)));
    end if;
  end loop;
end $$;

revoke execute on function public.review_plans from public;
grant execute on function public.review_plans to service_role;
