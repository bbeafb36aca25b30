-- Projects and who belongs to them. All access hangs on the membership rows.

create table public.projects (
  id uuid primary key,
  account_id uuid not null references public.accounts,
  name text not null,
  time_zone text not null,
  work_start text not null,
  work_end text not null,
  units text not null,
  archived boolean not null default false,
  created_at timestamptz not null default now()
);
create index on public.projects (account_id);

-- Also the project's directory: it holds a copy of each person's details, so that one index can
-- sort and search it, and a removed person's row stays to name them in the history.
create table public.memberships (
  project_id uuid not null references public.projects on delete cascade,
  user_id uuid not null references public.profiles,
  role text not null check (role in ('admin', 'member')),
  company text,
  operator_of uuid[] not null default '{}',
  display_name text not null,
  email text,
  phone text,
  joined_at timestamptz not null default now(),
  removed_at timestamptz,
  primary key (project_id, user_id)
);
create index on public.memberships (user_id);
create index on public.memberships (project_id, email);
create index on public.memberships (project_id) where role = 'admin' and removed_at is null;
create index on public.memberships (project_id) where operator_of <> '{}';

create function private.my_projects()
returns uuid[] language sql stable security definer set search_path = '' as $$
  select array(select project_id from public.memberships where user_id = auth.uid() and removed_at is null)
$$;

create function private.my_admin_projects()
returns uuid[] language sql stable security definer set search_path = '' as $$
  select array(select project_id from public.memberships where user_id = auth.uid() and removed_at is null and role = 'admin')
$$;

alter table public.projects enable row level security;
alter table public.memberships enable row level security;
create policy "Members read their projects" on public.projects
  for select to authenticated using (id = any ((select private.my_projects())::uuid[]));
create policy "Members read the directory" on public.memberships
  for select to authenticated using (project_id = any ((select private.my_projects())::uuid[]));
grant select on public.projects, public.memberships to authenticated;

-- The caller's membership, or a refusal. An outsider cannot tell a project from no project.
create function private.require_role(p_project_id uuid, p_role text default 'member')
returns public.memberships language plpgsql set search_path = '' as $$
declare
  caller public.memberships;
begin
  select * into caller from public.memberships
    where project_id = p_project_id and user_id = auth.uid() and removed_at is null;
  if not found then perform private.refuse(403, 'not_member'); end if;
  if p_role = 'admin' and caller.role <> 'admin' then perform private.refuse(403, 'admins_only'); end if;
  return caller;
end $$;

create function private.is_member(p_project_id uuid, p_user_id uuid)
returns boolean language sql stable set search_path = '' as $$
  select exists (select from public.memberships where project_id = p_project_id and user_id = p_user_id and removed_at is null)
$$;
