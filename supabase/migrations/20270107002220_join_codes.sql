-- A project's join code. It lets whoever holds it ask to join, and nothing more.

create table public.join_codes (
  project_id uuid primary key references public.projects on delete cascade,
  code text not null unique
);

create table private.join_tries (
  user_id uuid primary key references public.profiles on delete cascade,
  tries int not null default 0,
  since timestamptz not null default now()
);

alter table public.join_codes enable row level security;
alter table private.join_tries enable row level security;
create policy "Admins read their projects' join codes" on public.join_codes
  for select to authenticated using (project_id = any ((select private.my_admin_projects())::uuid[]));
grant select on public.join_codes to authenticated;

-- Makes a code in place of any that there was: 50 random bits, in an alphabet without I, L, O and U.
create function public.renew_join_code(p_project_id uuid)
returns text language plpgsql security definer set search_path = '' as $$
declare
  noise bytea := sha256(uuid_send(gen_random_uuid()));
  fresh text;
begin
  perform private.begin_write(p_project_id, 'admin');
  select string_agg(substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', get_byte(noise, place) % 32 + 1, 1), '')
    into fresh from generate_series(0, 9) place;
  insert into public.join_codes values (p_project_id, fresh) on conflict (project_id) do update set code = excluded.code;
  perform private.note_change(p_project_id, 'join_code');
  return fresh;
end $$;

create function public.switch_off_join_code(p_project_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => true);
  delete from public.join_codes where project_id = p_project_id;
  perform private.note_change(p_project_id, 'join_code');
end $$;

create function private.spend_join_try()
returns void language sql set search_path = '' as $$
  update private.join_tries set tries = tries + 1 where user_id = auth.uid()
$$;

-- The project that a code opens. A wrong code gives null, as a refusal would undo the count of tries.
create function private.try_join_code(p_code text)
returns public.projects language plpgsql set search_path = '' as $$
declare
  tries_an_hour constant int := 10;
  spent private.join_tries;
  project public.projects;
begin
  if not exists (select from public.profiles where id = auth.uid() and display_name is not null and deleted_at is null) then
    perform private.refuse(403, 'no_account');
  end if;
  -- The upsert locks the row, so that tries sent together are counted one after the other.
  insert into private.join_tries as held (user_id) values (auth.uid())
    on conflict (user_id) do update set (tries, since) = (0, now()) where held.since <= now() - interval '1 hour';
  select * into spent from private.join_tries where user_id = auth.uid();
  if spent.tries >= tries_an_hour then
    perform private.refuse(403, 'too_many_tries', jsonb_build_object(
      'minutes', ceil(extract(epoch from spent.since + interval '1 hour' - now()) / 60)));
  end if;

  select p.* into project from public.join_codes c
    join public.projects p on p.id = c.project_id
    join public.accounts a on a.id = p.account_id
    where c.code = p_code and not p.archived and private.plan_now(a) <> 'expired';
  if not found then perform private.spend_join_try(); end if;
  return project;
end $$;

-- Answers null for a wrong code. The project's id is given only to someone who is on it already.
create function public.look_up_join_code(p_code text)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  project public.projects := private.try_join_code(p_code);
begin
  if project.id is null then return null; end if;
  return jsonb_strip_nulls(jsonb_build_object(
    'project_name', project.name,
    'project_id', case when private.is_member(project.id, auth.uid()) then project.id end));
end $$;

revoke execute on function public.renew_join_code, public.switch_off_join_code, public.look_up_join_code from public;
grant execute on function public.renew_join_code, public.switch_off_join_code, public.look_up_join_code to authenticated;
