-- Asking to join with a code, and an admin's answer. Until then the asker learns only the project's name.

create table public.join_requests (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references public.projects on delete cascade,
  user_id uuid not null references public.profiles,
  display_name text not null,
  email text,
  company text not null,
  asked_at timestamptz not null default now(),
  -- A declined one stays until the asker has seen the answer.
  declined_at timestamptz,
  unique (project_id, user_id)
);
create index on public.join_requests (user_id);
create index on public.events (actor_id) where kind = 'join_asked';

alter table public.join_requests enable row level security;
create policy "Admins read who is asking" on public.join_requests
  for select to authenticated using (declined_at is null and project_id = any ((select private.my_admin_projects())::uuid[]));
create policy "Only admins learn who asked to join" on public.events as restrictive
  for select to authenticated using (kind <> 'join_asked' or project_id = any ((select private.my_admin_projects())::uuid[]));
grant select on public.join_requests to authenticated;

-- Answers false for a wrong code.
create function public.ask_to_join(p_code text, p_company text)
returns boolean language plpgsql security definer set search_path = '' as $$
declare
  firm text := private.clean_text(p_company, 'company', 80, true);
  project public.projects := private.try_join_code(p_code);
  asker public.profiles;
begin
  if project.id is null then return false; end if;
  -- The caller is no member, so noting the change is what takes the project's lock.
  perform private.note_change(project.id, 'join_requests');
  if private.is_member(project.id, auth.uid()) then return true; end if;

  -- Each asking costs a try, so that nobody can flood the admins with notices.
  perform private.spend_join_try();
  select * into asker from public.profiles where id = auth.uid();
  if not exists (select from public.join_requests where project_id = project.id and user_id = asker.id and declined_at is null) then
    insert into public.events (project_id, kind, actor_id, details)
      values (project.id, 'join_asked', asker.id, jsonb_build_object('name', asker.display_name, 'company', firm));
  end if;
  insert into public.join_requests (project_id, user_id, display_name, email, company)
    values (project.id, asker.id, asker.display_name, asker.email, firm)
    on conflict (project_id, user_id) do update
      set (display_name, company, asked_at, declined_at) = (excluded.display_name, excluded.company, now(), null);
  return true;
end $$;

create function public.list_my_join_requests()
returns jsonb language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', j.id, 'project_name', p.name, 'declined', j.declined_at is not null
  ) order by j.asked_at), '[]')
  from public.join_requests j join public.projects p on p.id = j.project_id
  where j.user_id = auth.uid()
$$;

create function public.withdraw_join_request(p_join_request_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.note_change(project_id, 'join_requests')
    from public.join_requests where id = p_join_request_id and user_id = auth.uid();
  delete from public.join_requests where id = p_join_request_id and user_id = auth.uid();
end $$;

-- Lets people in, always as members, or declines them. Answers how many were still asking.
create function public.answer_join_requests(p_project_id uuid, p_user_ids uuid[], p_let_in boolean)
returns int language plpgsql security definer set search_path = '' as $$
declare
  spellings jsonb;
  asking public.join_requests;
  answered int := 0;
begin
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => p_let_in is false);
  if p_let_in is null then perform private.refuse_field('let_in', 'required'); end if;
  if cardinality(p_user_ids) > 500 then perform private.refuse_field('user_ids', 'too_many'); end if;

  spellings := private.company_spellings(p_project_id);
  for asking in
    select * from public.join_requests
    where project_id = p_project_id and user_id = any (p_user_ids) and declined_at is null order by asked_at
  loop
    answered := answered + 1;
    if p_let_in then
      -- An asker is shown no suggestions, so their company takes the spelling that the project has.
      spellings := jsonb_build_object(private.company_key(asking.company), asking.company) || spellings;
      perform private.add_member(p_project_id, asking.user_id, 'member', spellings ->> private.company_key(asking.company));
    else
      update public.join_requests set declined_at = now() where id = asking.id;
    end if;
  end loop;
  perform private.note_change(p_project_id, 'join_requests');
  return answered;
end $$;

create function private.forget_asker()
returns trigger language plpgsql security definer set search_path = '' as $$
declare
  project uuid;
begin
  for project in select project_id from public.join_requests where user_id = new.id order by 1 loop
    perform private.note_change(project, 'join_requests');
  end loop;
  delete from public.join_requests where user_id = new.id;
  delete from private.join_tries where user_id = new.id;
  update public.events set details = '{"name": "Former member"}' where kind = 'join_asked' and actor_id = new.id;
  return null;
end $$;

create trigger forget_asker after update of deleted_at on public.profiles for each row
  when (new.deleted_at is not null) execute function private.forget_asker();

revoke execute on function public.ask_to_join, public.list_my_join_requests, public.withdraw_join_request,
  public.answer_join_requests from public;
grant execute on function public.ask_to_join, public.list_my_join_requests, public.withdraw_join_request,
  public.answer_join_requests to authenticated;
