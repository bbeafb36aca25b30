-- Handing a project over, deleting it, and deleting an account. All three work where a project is read-only.

create function private.owner_of(p_project_id uuid)
returns uuid language sql stable set search_path = '' as $$
  select a.owner_id from public.projects p join public.accounts a on a.id = p.account_id where p.id = p_project_id
$$;

create function public.hand_over_project(p_project_id uuid, p_user_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  receiver public.accounts;
begin
  perform private.require_role(p_project_id, 'admin');
  if private.owner_of(p_project_id) <> auth.uid() then perform private.refuse(403, 'owner_only'); end if;
  -- Accounts before projects, as everywhere.
  perform from public.accounts where owner_id in (auth.uid(), p_user_id) order by id for no key update;
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => true);
  if private.owner_of(p_project_id) <> auth.uid() then perform private.refuse(403, 'owner_only'); end if;

  select a.* into receiver from public.accounts a join public.memberships m on m.user_id = a.owner_id
    where m.project_id = p_project_id and m.user_id = p_user_id and m.user_id <> auth.uid()
      and m.role = 'admin' and m.removed_at is null;
  if not found then perform private.refuse(409, 'receiver_not_admin'); end if;
  case private.project_obstacle(receiver)
    when 'plan_expired' then perform private.refuse(409, 'receiver_expired');
    when 'project_cap' then perform private.refuse(409, 'receiver_full');
    else update public.projects set account_id = receiver.id where id = p_project_id;
  end case;
  perform private.note_change(p_project_id, 'project');
end $$;

-- Every row of the project goes with it, which for years of bookings takes longer than a call usually may.
create function public.delete_project(p_project_id uuid)
returns void language plpgsql security definer set search_path = '' set statement_timeout = '60s' as $$
begin
  perform from public.accounts where owner_id = auth.uid() for no key update;
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => true);
  if private.owner_of(p_project_id) <> auth.uid() then perform private.refuse(403, 'owner_only'); end if;
  delete from public.projects where id = p_project_id;
end $$;

create function private.remove_identity(p_user_id uuid)
returns void language plpgsql set search_path = '' as $$
begin
  delete from auth.sessions where user_id = p_user_id;
  delete from auth.identities where user_id = p_user_id;
  begin
    delete from auth.users where id = p_user_id;
  exception when foreign_key_violation then
    -- Storage can hold on to the row of someone who uploaded files. Emptied, it names nobody and cannot sign in.
    update auth.users set email = null, email_confirmed_at = null, raw_user_meta_data = '{}', deleted_at = now() where id = p_user_id;
  end;
end $$;

-- What the person did on a site stays in its record, under "Former member". A second call changes nothing.
create function public.delete_my_account()
returns void language plpgsql security definer set search_path = '' as $$
declare
  me constant uuid := auth.uid();
  address constant text := private.verified_email();
  own_account uuid;
  project uuid;
begin
  select id into own_account from public.accounts where owner_id = me for no key update;
  if exists (select from public.projects where account_id = own_account) then perform private.refuse(409, 'owns_projects'); end if;
  if (select deleted_at from public.profiles where id = me for no key update) is not null then return; end if;

  for project in
    select project_id from public.memberships where user_id = me
    union select project_id from public.invitations where email = address order by 1
  loop
    perform private.end_membership(project, me);
    update public.memberships set (display_name, email, phone) = ('Former member', null, null)
      where project_id = project and user_id = me;
    delete from public.invitations where project_id = project and email = address;
    if found then perform private.note_change(project, 'invitations'); end if;
  end loop;

  update public.profiles set (email, display_name, phone, deleted_at) = (null, null, null, now()) where id = me;
  delete from public.accounts where id = own_account;
  perform private.remove_identity(me);
end $$;

revoke execute on function public.hand_over_project, public.delete_project, public.delete_my_account from public;
grant execute on function public.hand_over_project, public.delete_project, public.delete_my_account to authenticated;
