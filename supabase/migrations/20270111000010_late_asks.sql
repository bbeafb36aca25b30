-- An ask to join that arrives as its code stops working is answered like a wrong code.

create or replace function public.ask_to_join(p_code text, p_company text)
returns boolean language plpgsql security definer set search_path = '' as $$
declare
  firm text := private.clean_text(p_company, 'company', 80, true);
  project public.projects := private.try_join_code(p_code);
  asker public.profiles;
begin
  if project.id is null then return false; end if;
  -- The code is tried again under the project's lock, since an admin may have shut this way in meanwhile.
  perform from private.revisions where project_id = project.id for no key update;
  project := private.try_join_code(p_code);
  if project.id is null then return false; end if;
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
