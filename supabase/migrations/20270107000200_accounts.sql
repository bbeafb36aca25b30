-- A person, and the account whose plan covers the projects that they own.

-- No key to auth.users: deleting an identity must not cascade into project rows.
create table public.profiles (
  id uuid primary key,
  email text,
  display_name text check (display_name = private.trimmed(display_name) and char_length(display_name) between 1 and 80),
  phone text check (char_length(phone) between 1 and 40),
  created_at timestamptz not null default now(),
  deleted_at timestamptz
);

create table public.accounts (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references public.profiles,
  plan text not null default 'trial' check (plan in ('trial', 'paid', 'expired')),
  trial_ends_at timestamptz not null default now() + interval '14 days',
  -- The trial starts afresh once, when the account makes its first project.
  trial_restarted boolean not null default false,
  -- The last of the warnings at 7, 3 and 1 days that was given.
  trial_warning int,
  paid_until timestamptz,
  -- The store subscription that pays for the plan. A paid plan without one was granted by hand.
  billing_customer_id text
);
create index on public.accounts (trial_ends_at) where plan = 'trial';
create index on public.accounts (paid_until) where plan = 'paid';

alter table public.profiles enable row level security;
alter table public.accounts enable row level security;
create policy "People read their own profile" on public.profiles
  for select to authenticated using (id = (select auth.uid()));
create policy "People change their own profile" on public.profiles
  for update to authenticated using (id = (select auth.uid()) and deleted_at is null)
  with check (id = (select auth.uid()) and display_name is not null);
create policy "Owners read their own account" on public.accounts
  for select to authenticated using (owner_id = (select auth.uid()));
grant select, update (display_name, phone) on public.profiles to authenticated;
grant select on public.accounts to authenticated;

-- Sign-in is by code alone. A password that a stranger set on an address before its owner first
-- signed in would otherwise start to work once the owner had verified that address.
create function private.drop_password()
returns trigger language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := '';
  return new;
end $$;

create trigger drop_password before insert or update of encrypted_password on auth.users
  for each row execute function private.drop_password();

create function private.verified_email()
returns text language sql stable security definer set search_path = '' as $$
  select lower(email) from auth.users where id = auth.uid() and email_confirmed_at is not null
$$;

create function public.start_account()
returns public.profiles language plpgsql security definer set search_path = '' as $$
declare
  address text := private.verified_email();
  profile public.profiles;
begin
  if address is null then perform private.refuse(403, 'unverified'); end if;
  insert into public.profiles (id, email) values (auth.uid(), address)
    on conflict (id) do update set email = excluded.email
    returning * into profile;
  insert into public.accounts (owner_id) values (profile.id) on conflict (owner_id) do nothing;
  return profile;
end $$;

revoke execute on function public.start_account from public;
grant execute on function public.start_account to authenticated;
