-- An account can be deleted while its last project is being cleared.

create or replace function public.delete_my_account()
returns void language plpgsql security definer set search_path = '' as $$
declare
  me constant uuid := auth.uid();
  address constant text := private.verified_email();
  own_account uuid;
  project uuid;
begin
  -- Clearing a deleted project removes some of the same rows in another order, so the two take turns.
  perform pg_advisory_xact_lock_shared(hashtext('clear_deleted_projects'));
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
