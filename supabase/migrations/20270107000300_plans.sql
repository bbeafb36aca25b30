-- What an account's plan allows.

-- A trial or a granted plan ends by the server's clock, whether or not anything has marked the row yet.
-- A store subscription ends only when its verifier says so.
create function private.plan_now(p_account public.accounts)
returns text language sql stable set search_path = '' as $$
  select case
    when p_account.plan = 'trial' and p_account.trial_ends_at <= now() then 'expired'
    when p_account.plan = 'paid' and p_account.billing_customer_id is null and p_account.paid_until <= now() then 'expired'
    else p_account.plan
  end
$$;

create function private.trial_days_left(p_account public.accounts)
returns int language sql stable set search_path = '' as $$
  select greatest(ceil(extract(epoch from p_account.trial_ends_at - now()) / 86400), 0)::int
$$;

-- The refusal that one more project would meet, or null. Hold the account's lock, so that racing calls count in turn.
create function private.project_obstacle(p_account public.accounts)
returns text language plpgsql set search_path = '' as $$
begin
  return case
    when private.plan_now(p_account) = 'expired' then 'plan_expired'
    when p_account.plan = 'trial' and (select count(*) from public.projects where account_id = p_account.id) >= 2 then 'project_cap'
  end;
end $$;

-- The first project starts the trial afresh, so that time as a guest on other people's sites does not use it up.
create function private.claim_project_place(p_owner_id uuid)
returns public.accounts language plpgsql set search_path = '' as $$
declare
  account public.accounts;
  obstacle text;
begin
  select * into account from public.accounts where owner_id = p_owner_id for no key update;
  if not found then perform private.refuse(403, 'no_account'); end if;
  if not account.trial_restarted then
    update public.accounts a
      set trial_restarted = true, trial_ends_at = default, trial_warning = null,
        plan = case private.plan_now(a) when 'paid' then 'paid' else 'trial' end
      where id = account.id returning * into account;
  end if;
  obstacle := private.project_obstacle(account);
  if obstacle is not null then perform private.refuse(402, obstacle); end if;
  return account;
end $$;
