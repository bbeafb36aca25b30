-- Making a project, changing its settings and listing a person's projects.

create function private.with_settings(p_project public.projects, p_fields jsonb)
returns public.projects language plpgsql set search_path = '' as $$
declare
  clock constant text := '^([01][0-9]|2[0-3]):[0-5][0-9]$';
  project public.projects;
begin
  perform private.check_fields(p_fields, '{name,time_zone,work_start,work_end,units}');
  project := jsonb_populate_record(p_project, p_fields);
  project.name := private.clean_text(project.name, 'name', 80, true);
  project.units := private.one_of(project.units, 'units', '{metric,imperial}');
  -- Postgres also lists file names that are not zones to a phone.
  if project.time_zone is null or (project.time_zone is distinct from p_project.time_zone and not exists (
    select from pg_catalog.pg_timezone_names where name = project.time_zone and name ~ '^(UTC$|[A-Z][A-Za-z]+/)'
  )) then
    perform private.refuse_field('time_zone', 'unknown');
  end if;
  if coalesce(project.work_start, '') !~ clock then perform private.refuse_field('work_start', 'required'); end if;
  if coalesce(project.work_end, '') !~ clock then perform private.refuse_field('work_end', 'required'); end if;
  if project.work_start = project.work_end then perform private.refuse_field('work_end', 'not_after_start'); end if;
  return project;
end $$;

create function public.create_project(p_project_id uuid, p_fields jsonb, p_company text default null)
returns public.projects language plpgsql security definer set search_path = '' as $$
declare
  project public.projects;
begin
  -- A retry waits here for its first try, and then finds the project that it made.
  perform from public.accounts where owner_id = auth.uid() for no key update;
  select * into project from public.projects where id = p_project_id;
  if found then
    perform private.require_role(p_project_id, 'admin');
    return project;
  end if;

  if p_project_id is null then perform private.refuse_field('id', 'required'); end if;
  project := private.with_settings(project, p_fields);
  project.account_id := (private.claim_project_place(auth.uid())).id;
  insert into public.projects (id, account_id, name, time_zone, work_start, work_end, units)
    values (p_project_id, project.account_id, project.name, project.time_zone, project.work_start, project.work_end, project.units)
    returning * into project;
  insert into private.revisions (project_id) values (project.id);
  perform private.add_member(project.id, auth.uid(), 'admin', private.clean_text(p_company, 'company', 80));
  return project;
end $$;

create function public.update_project(p_project_id uuid, p_fields jsonb)
returns public.projects language plpgsql security definer set search_path = '' as $$
declare
  project public.projects;
begin
  perform private.begin_write(p_project_id, 'admin');
  select * into project from public.projects where id = p_project_id;
  project := private.with_settings(project, p_fields);
  update public.projects
    set (name, time_zone, work_start, work_end, units)
      = (project.name, project.time_zone, project.work_start, project.work_end, project.units)
    where id = p_project_id;
  perform private.note_change(p_project_id, 'project');
  return project;
end $$;

-- The caller's projects, each with their place in it and the plan of the account that owns it.
create function public.list_projects()
returns jsonb language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(to_jsonb(p) || jsonb_build_object(
    'role', m.role, 'company', m.company, 'operator_of', m.operator_of, 'revision', r.revision,
    'owner_id', a.owner_id, 'plan', private.plan_now(a), 'trial_ends_at', a.trial_ends_at,
    'trial_days_left', private.trial_days_left(a)
  ) order by p.archived, private.folded(p.name), p.id), '[]')
  from public.memberships m
  join public.projects p on p.id = m.project_id
  join public.accounts a on a.id = p.account_id
  join private.revisions r on r.project_id = p.id
  where m.user_id = auth.uid() and m.removed_at is null
$$;

revoke execute on function public.create_project, public.update_project, public.list_projects from public;
grant execute on function public.create_project, public.update_project, public.list_projects to authenticated;
