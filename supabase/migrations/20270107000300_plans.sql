-- What an account's plan allows.

-- A trial ends by the server's clock, whether or not anything has marked the row yet.
create function private.plan_now(p_account public.accounts)
returns text language sql stable set search_path = '' as $$
  select case when p_account.plan = 'trial' and p_account.trial_ends_at <= now() then 'expired' else p_account.plan end
$$;

-- Locks the owner's account, so that racing calls count its projects one after the other.
create function private.claim_project_place(p_owner_id uuid)
returns public.accounts language plpgsql set search_path = '' as $$
declare
  account public.accounts;
begin
  select * into account from public.accounts where owner_id = p_owner_id for no key update;
  if not found then perform private.refuse(403, 'no_account'); end if;
  if private.plan_now(account) = 'expired' then perform private.refuse(402, 'plan_expired'); end if;
  if account.plan = 'trial' and (select count(*) from public.projects where account_id = account.id) >= 2 then
    perform private.refuse(402, 'project_cap');
  end if;
  return account;
end $$;
