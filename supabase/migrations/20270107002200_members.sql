-- Changing a person's place on a project, removing them, and leaving.

-- Refuses to take the admin's role from someone whom the project cannot do without. The caller holds the lock.
create function private.check_can_step_down(p_project_id uuid, p_user_id uuid)
returns void language plpgsql set search_path = '' as $$
begin
  if not exists (
    select from public.memberships
    where project_id = p_project_id and role = 'admin' and removed_at is null and user_id <> p_user_id
  ) then
    perform private.refuse(409, 'last_admin');
  end if;
  if private.owner_of(p_project_id) = p_user_id then perform private.refuse(409, 'owner_stays'); end if;
end $$;

create function public.update_member(p_project_id uuid, p_user_id uuid, p_fields jsonb)
returns void language plpgsql security definer set search_path = '' as $$
declare
  held public.memberships;
  member public.memberships;
begin
  perform private.begin_write(p_project_id, 'admin');
  perform private.check_fields(p_fields, '{role,company,operator_of}');
  select * into held from public.memberships where project_id = p_project_id and user_id = p_user_id and removed_at is null;
  if not found then perform private.refuse(404, 'person_gone'); end if;

  member := jsonb_populate_record(held, p_fields);
  member.role := private.one_of(member.role, 'role', '{admin,member}');
  member.company := private.clean_text(member.company, 'company', 80);
  if cardinality(member.operator_of) > 50 then perform private.refuse_field('operator_of', 'too_many'); end if;
  member.operator_of := array(select distinct id from unnest(member.operator_of) id where id is not null order by id);
  if cardinality(member.operator_of) > (
    select count(*) from public.equipment where project_id = p_project_id and id = any (member.operator_of) and active
  ) then
    perform private.refuse_field('equipment_ids', 'unavailable');
  end if;
  if held.role = 'admin' and member.role <> 'admin' then perform private.check_can_step_down(p_project_id, p_user_id); end if;

  update public.memberships set (role, company, operator_of) = (member.role, member.company, member.operator_of)
    where project_id = p_project_id and user_id = p_user_id;
  perform private.note_change(p_project_id, 'people', p_user_id);
end $$;

-- Every removal comes through here. The name and company stay for the history; the ways to reach the person go.
create function private.end_membership(p_project_id uuid, p_user_id uuid)
returns void language plpgsql set search_path = '' as $$
begin
  perform private.note_change(p_project_id, 'people', p_user_id);
  if not private.is_member(p_project_id, p_user_id) then return; end if;
  perform private.check_can_step_down(p_project_id, p_user_id);
  update public.memberships set (removed_at, role, operator_of, email, phone) = (now(), 'member', '{}', null, null)
    where project_id = p_project_id and user_id = p_user_id;
end $$;

create function public.remove_member(p_project_id uuid, p_user_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => true);
  perform private.end_membership(p_project_id, p_user_id);
end $$;

create function public.leave_project(p_project_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_write(p_project_id, p_even_if_read_only => true);
  perform private.end_membership(p_project_id, auth.uid());
end $$;

revoke execute on function public.update_member, public.remove_member, public.leave_project from public;
grant execute on function public.update_member, public.remove_member, public.leave_project to authenticated;
