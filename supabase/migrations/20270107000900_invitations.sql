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

-- Each distinct entry as 'new', 'member', 'invited' or 'not_an_address'. It looks at this project alone,
-- so it never tells who has an account.
create function private.sort_addresses(p_project_id uuid, p_emails text[])
returns table (address text, standing text) language plpgsql set search_path = '' as $$
begin
  if cardinality(p_emails) > 2000 then perform private.refuse_field('emails', 'too_many'); end if;
  return query
    select entry, case
      when private.is_email(entry) is not true then 'not_an_address'
      when exists (select from public.memberships where project_id = p_project_id and email = entry and removed_at is null) then 'member'
      when exists (select from public.invitations where project_id = p_project_id and email = entry) then 'invited'
      else 'new'
    end
    from (select distinct lower(private.trimmed(typed)) as entry from unnest(p_emails) typed) entries;
end $$;

-- Those of the addresses that are already here: { address: 'member' or 'invited' }.
create function public.preview_invitations(p_project_id uuid, p_emails text[])
returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_role(p_project_id, 'admin');
  return (
    select coalesce(jsonb_object_agg(address, standing), '{}')
    from private.sort_addresses(p_project_id, p_emails) where standing in ('member', 'invited')
  );
end $$;

-- Invites the new addresses, and answers with them and with a count of each sort.
create function public.invite_people(p_project_id uuid, p_emails text[], p_role text, p_company text default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  outcome jsonb;
begin
  perform private.begin_write(p_project_id, 'admin');
  p_role := private.one_of(p_role, 'role', '{admin,member}');
  p_company := private.clean_text(p_company, 'company', 80);

  with sorted as (
    select * from private.sort_addresses(p_project_id, p_emails)
  ), added as (
    insert into public.invitations (project_id, email, role, company, invited_by)
      select p_project_id, address, p_role, p_company, auth.uid() from sorted where standing = 'new'
  )
  select jsonb_build_object(
    'emails', coalesce(jsonb_agg(address order by address) filter (where standing = 'new'), '[]'),
    'invited', count(*) filter (where standing = 'new'),
    'already_here', count(*) filter (where standing in ('member', 'invited')),
    'not_addresses', count(*) filter (where standing = 'not_an_address')
  ) into outcome from sorted;
  perform private.note_change(p_project_id, 'invitations');
  return outcome;
end $$;

-- A page of those who have not joined yet, by address.
create function public.search_invitations(p_project_id uuid, p_query text default '', p_after text default '')
returns setof public.invitations language plpgsql security definer set search_path = '' as $$
declare
  patterns text[];
begin
  perform private.require_role(p_project_id, 'admin');
  patterns := private.word_patterns(p_query);
  return query
    select * from public.invitations
    where project_id = p_project_id and email > p_after
      and private.folded(email || ' ' || coalesce(company, '')) like all (patterns)
    order by email limit 100;
end $$;

-- Answers how many were still waiting.
create function public.revoke_invitations(p_project_id uuid, p_emails text[])
returns int language plpgsql security definer set search_path = '' as $$
declare
  revoked int;
begin
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => true);
  if cardinality(p_emails) > 2000 then perform private.refuse_field('emails', 'too_many'); end if;
  delete from public.invitations where project_id = p_project_id and email = any (p_emails);
  get diagnostics revoked = row_count;
  perform private.note_change(p_project_id, 'invitations');
  return revoked;
end $$;

create function public.list_my_invitations()
returns jsonb language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', i.id, 'project_name', p.name, 'role', i.role, 'company', i.company, 'invited_by_name', m.display_name
  ) order by i.created_at), '[]')
  from public.invitations i
  join public.projects p on p.id = i.project_id
  left join public.memberships m on (m.project_id, m.user_id) = (i.project_id, i.invited_by)
  where i.email = (select private.verified_email()) and not p.archived
$$;

-- Answers the project's id to someone who accepts.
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
  if not p_accept then return null; end if;
  perform private.add_member(invitation.project_id, auth.uid(), invitation.role, invitation.company);
  -- Only a member can ask whether the project takes writes. A refusal undoes the joining.
  perform private.begin_write(invitation.project_id);
  return invitation.project_id;
end $$;

revoke execute on function public.preview_invitations, public.invite_people, public.search_invitations,
  public.revoke_invitations, public.list_my_invitations, public.answer_invitation from public;
grant execute on function public.preview_invitations, public.invite_people, public.search_invitations,
  public.revoke_invitations, public.list_my_invitations, public.answer_invitation to authenticated;
