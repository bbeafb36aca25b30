-- An invitation waits for its address. The project learns nothing of the person until they accept.

create table public.invitations (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references public.projects on delete cascade,
  email text not null,
  role text not null,
  company text,
  invited_by uuid not null,
  created_at timestamptz not null default now(),
  unique (project_id, email)
);
create index on public.invitations (email);

alter table public.invitations enable row level security;
create policy "Admins read their projects' invitations" on public.invitations
  for select to authenticated using (project_id = any ((select private.my_admin_projects())::uuid[]));
grant select on public.invitations to authenticated;

create function private.is_email(p_text text)
returns boolean language sql immutable set search_path = '' as $$
  select char_length(p_text) <= 254
    and p_text ~ '^[a-z0-9!#$%&''*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&''*+/=?^_`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$'
$$;

create function public.invite_people(p_project_id uuid, p_emails text[], p_role text, p_company text default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  addresses text[];
  invited int;
begin
  perform private.begin_write(p_project_id, 'admin');
  if cardinality(p_emails) > 2000 then perform private.refuse_field('emails', 'too_many'); end if;
  p_role := private.one_of(p_role, 'role', '{admin,member}');
  p_company := private.clean_text(p_company, 'company', 80);
  addresses := array(select distinct lower(private.trimmed(typed)) from unnest(p_emails) typed);
  if addresses = '{}' or exists (select from unnest(addresses) address where private.is_email(address) is not true) then
    perform private.refuse_field('emails', 'not_an_address');
  end if;

  insert into public.invitations (project_id, email, role, company, invited_by)
    select p_project_id, address, p_role, p_company, auth.uid() from unnest(addresses) address
    where not exists (
      select from public.memberships where project_id = p_project_id and email = address and removed_at is null)
    on conflict (project_id, email) do update
      set (role, company, invited_by) = (excluded.role, excluded.company, excluded.invited_by);
  get diagnostics invited = row_count;
  perform private.note_change(p_project_id, 'invitations');
  return jsonb_build_object('invited', invited, 'already_here', cardinality(addresses) - invited);
end $$;

create function public.list_my_invitations()
returns jsonb language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', i.id, 'project_name', p.name, 'role', i.role, 'company', i.company, 'invited_by_name', m.display_name
  ) order by i.created_at), '[]')
  from public.invitations i
  join public.projects p on p.id = i.project_id
  left join public.memberships m on (m.project_id, m.user_id) = (i.project_id, i.invited_by)
  where i.email = (select private.verified_email())
$$;

-- Answers the project's id.
create function public.answer_invitation(p_invitation_id uuid, p_accept boolean)
returns uuid language plpgsql security definer set search_path = '' as $$
declare
  invitation public.invitations;
begin
  if p_accept is null then perform private.refuse_field('accept', 'required'); end if;
  select * into invitation from public.invitations where id = p_invitation_id and email = private.verified_email();
  if found then
    -- The caller is no member yet, so noting the change is what takes the project's lock.
    perform private.note_change(invitation.project_id, 'invitations');
    delete from public.invitations where id = p_invitation_id returning * into invitation;
  end if;
  if invitation.id is null then perform private.refuse(404, 'invitation_gone'); end if;
  if p_accept then perform private.add_member(invitation.project_id, auth.uid(), invitation.role, invitation.company); end if;
  return invitation.project_id;
end $$;

revoke execute on function public.invite_people, public.list_my_invitations, public.answer_invitation from public;
grant execute on function public.invite_people, public.list_my_invitations, public.answer_invitation to authenticated;
