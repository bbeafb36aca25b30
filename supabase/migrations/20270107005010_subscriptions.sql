-- Paid plans: from a store subscription that the verifier vouches for, or granted by hand.

create table private.subscriptions (
  id text primary key check (char_length(id) between 1 and 500),
  account_id uuid not null references public.accounts on delete cascade,
  -- Kept so that the verifier can be asked again.
  receipt text not null,
  paid_until timestamptz not null,
  ended_at timestamptz,
  check_at timestamptz
);
create index on private.subscriptions (account_id);
create index on private.subscriptions (check_at);
alter table private.subscriptions enable row level security;

-- Whoever changes a plan locks the account first and its projects after it, in id order.
create function private.note_plan_change()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  perform private.note_change(id, 'project') from (select id from public.projects where account_id = new.id order by id) owned;
  return null;
end $$;

create trigger note_plan_change after update on public.accounts for each row
  when (old.* is distinct from new.*) execute function private.note_plan_change();

-- Call it after updating the account, which takes its projects' locks. An archived project stays silent.
create function private.add_plan_events(p_account_id uuid, p_kind text, p_details jsonb default '{}')
returns void language sql set search_path = '' as $$
  insert into public.events (project_id, kind, details)
    select id, p_kind, p_details from public.projects where account_id = p_account_id and not archived
$$;

-- Sets the plan from the account's longest subscription, unless a granted plan runs longer still.
create function private.settle_plan(p_account public.accounts)
returns void language plpgsql set search_path = '' as $$
declare
  live private.subscriptions;
begin
  select * into live from private.subscriptions
    where account_id = p_account.id and ended_at is null order by paid_until desc limit 1;
  if found then
    update public.accounts set (plan, paid_until, billing_customer_id) = ('paid', live.paid_until, live.id)
      where id = p_account.id
        and not (plan = 'paid' and billing_customer_id is null and coalesce(paid_until, 'infinity') > live.paid_until);
  elsif p_account.billing_customer_id is not null then
    update public.accounts
      set plan = case when trial_ends_at > now() then 'trial' else 'expired' end, paid_until = null, billing_customer_id = null
      where id = p_account.id returning * into p_account;
    if p_account.plan = 'expired' then perform private.add_plan_events(p_account.id, 'plan_expired'); end if;
  end if;
end $$;

-- Takes the verifier's word that a receipt is paid for.
create function public.record_subscription(p_owner_id uuid, p_subscription_id text, p_receipt text, p_paid_until timestamptz)
returns void language plpgsql security definer set search_path = '' as $$
declare
  account public.accounts;
begin
  select * into account from public.accounts where owner_id = p_owner_id for no key update;
  if not found then perform private.refuse(403, 'no_account'); end if;
  insert into private.subscriptions as held (id, account_id, receipt, paid_until, check_at)
    values (p_subscription_id, account.id, p_receipt, p_paid_until, p_paid_until)
    on conflict (id) do update
      set (receipt, paid_until, check_at, ended_at) = (excluded.receipt, excluded.paid_until, excluded.check_at, null)
      where held.account_id = account.id and (held.paid_until < excluded.paid_until or held.ended_at is not null);
  if exists (select from private.subscriptions where id = p_subscription_id and account_id <> account.id) then
    perform private.refuse(409, 'receipt_taken');
  end if;
  perform private.settle_plan(account);
end $$;

-- p_paid_until is the date that was checked: a renewal that was recorded meanwhile stands.
create function public.end_subscription(p_subscription_id text, p_paid_until timestamptz)
returns void language plpgsql security definer set search_path = '' as $$
declare
  account public.accounts;
begin
  select * into account from public.accounts
    where id = (select account_id from private.subscriptions where id = p_subscription_id) for no key update;
  update private.subscriptions set ended_at = now()
    where id = p_subscription_id and paid_until = p_paid_until and ended_at is null;
  if found then perform private.settle_plan(account); end if;
end $$;

-- Hands out the subscriptions to check now, and says when each comes up again if nothing changes. One that has ended
-- is checked daily for 60 days more, because a store goes on trying a failed payment.
create function public.claim_due_subscriptions()
returns jsonb language sql security definer set search_path = '' as $$
  with due as (
    select id from private.subscriptions where check_at <= now() order by check_at limit 25 for no key update skip locked
  ), claimed as (
    update private.subscriptions s
      set check_at = now() + case
        when ended_at is null then interval '15 minutes' when ended_at > now() - interval '60 days' then interval '1 day' end
      from due, public.accounts a where s.id = due.id and a.id = s.account_id
      returning s.id, s.receipt, s.paid_until, a.owner_id
  )
  select coalesce(jsonb_agg(claimed), '[]') from claimed
$$;

-- For whoever runs the service, from the SQL editor. With no date the plan has no end.
create function private.grant_plan(p_email text, p_until timestamptz default null)
returns void language plpgsql set search_path = '' as $$
declare
  account public.accounts;
begin
  update public.accounts set (plan, paid_until, billing_customer_id) = ('paid', p_until, null)
    where owner_id = (select id from auth.users where lower(email) = lower(private.trimmed(p_email))) returning * into account;
  if not found then raise exception 'Nobody has signed in as %', p_email; end if;
  perform private.settle_plan(account);
end $$;

create function public.my_plan()
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  a public.accounts;
begin
  select * into a from public.accounts where owner_id = auth.uid();
  if not found then perform private.refuse(403, 'no_account'); end if;
  return jsonb_build_object(
    'plan', private.plan_now(a), 'trial_ends_at', a.trial_ends_at, 'trial_days_left', private.trial_days_left(a),
    'trial_restarted', a.trial_restarted, 'paid_until', a.paid_until, 'from_store', a.billing_customer_id is not null,
    'subscribed', exists (select from private.subscriptions where account_id = a.id and ended_at is null),
    'projects', (select count(*) from public.projects where account_id = a.id));
end $$;

revoke execute on function public.record_subscription, public.end_subscription, public.claim_due_subscriptions, public.my_plan from public;
grant execute on function public.record_subscription, public.end_subscription, public.claim_due_subscriptions to service_role;
grant execute on function public.my_plan to authenticated;
