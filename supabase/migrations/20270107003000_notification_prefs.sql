-- What each person wants pushed from each project, and the devices to push it to.

create table public.notification_prefs (
  project_id uuid not null references public.projects on delete cascade,
  user_id uuid not null default auth.uid(),
  daily_digest boolean not null default true,
  digest_time text not null default '16:00' check (digest_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  realtime text not null default 'mine' check (realtime in ('mine', 'all', 'none')),
  decisions boolean not null default true,
  operator boolean not null default true,
  primary key (project_id, user_id)
);
create index on public.notification_prefs (user_id);
create index on public.notification_prefs (project_id) where realtime = 'all';

alter table public.notification_prefs enable row level security;
create policy "Members keep their own preferences" on public.notification_prefs
  for all to authenticated
  using (user_id = (select auth.uid()) and project_id = any ((select private.my_projects())::uuid[]));
grant select, insert, update on public.notification_prefs to authenticated;

-- Every member with their preferences, which are the defaults until they change one.
create view private.listeners as
  select m.project_id, m.user_id, m.joined_at,
    case when p.daily_digest is not false then coalesce(p.digest_time, '16:00') end as digest_time,
    array[
      'always',
      case when p.realtime is distinct from 'none' then 'realtime' end,
      case when p.decisions is not false then 'decisions' end,
      case when p.operator is not false then 'operator' end
    ] as switched_on
  from public.memberships m
  left join public.notification_prefs p using (project_id, user_id)
  where m.removed_at is null;

create table private.push_tokens (
  token text primary key,
  user_id uuid not null,
  platform text not null,
  locale text not null,
  registered_at timestamptz not null default now()
);
create index on private.push_tokens (user_id);
alter table private.push_tokens enable row level security;

-- A token has one holder: whoever signed in on that device last.
create function public.register_push_token(p_token text, p_platform text, p_locale text default 'en-US')
returns void language plpgsql security definer set search_path = '' as $$
declare
  most_devices constant int := 10;
begin
  if not exists (select from public.profiles where id = auth.uid() and deleted_at is null) then
    perform private.refuse(403, 'no_account');
  end if;
  p_token := private.clean_text(p_token, 'token', 1024, true);
  if p_token !~ '^[!-~]+$' then perform private.refuse_field('token', 'unknown'); end if;

  insert into private.push_tokens (token, user_id, platform, locale)
    values (p_token, auth.uid(), private.one_of(p_platform, 'platform', '{ios,android}'), private.clean_text(p_locale, 'locale', 80, true))
    on conflict (token) do update
      set (user_id, platform, locale, registered_at) = (excluded.user_id, excluded.platform, excluded.locale, now());
  delete from private.push_tokens where token in (
    select token from private.push_tokens where user_id = auth.uid() order by registered_at desc offset most_devices);
end $$;

create function public.release_push_token(p_token text)
returns void language sql security definer set search_path = '' as $$
  delete from private.push_tokens where token = p_token and user_id = auth.uid()
$$;

revoke execute on function public.register_push_token, public.release_push_token from public;
grant execute on function public.register_push_token, public.release_push_token to authenticated;
