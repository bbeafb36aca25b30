-- Each project counts its changes under a row lock, and devices poll for what came after their count.

create table private.revisions (
  project_id uuid primary key references public.projects on delete cascade,
  revision bigint not null default 0
);

-- A null item or span means "any": a bulk write notes one such row.
create table private.changes (
  project_id uuid not null references public.projects on delete cascade,
  revision bigint not null,
  topic text not null,
  item_id uuid,
  starts_at timestamptz,
  ends_at timestamptz,
  primary key (project_id, revision)
);

alter table private.revisions enable row level security;
alter table private.changes enable row level security;

create function private.changes_kept() returns int language sql immutable as $$ select 500 $$;

-- Every write to a project starts here: one lock, and one check of role and plan.
create function private.begin_write(p_project_id uuid, p_role text default 'member', p_even_if_read_only boolean default false)
returns public.memberships language plpgsql set search_path = '' as $$
declare
  caller public.memberships;
  project public.projects;
begin
  -- Checked before the lock so that an outsider cannot hold it, and after in case the role changed meanwhile.
  perform private.require_role(p_project_id, p_role);
  perform from private.revisions where project_id = p_project_id for no key update;
  caller := private.require_role(p_project_id, p_role);
  if p_even_if_read_only then return caller; end if;

  select * into project from public.projects where id = p_project_id;
  if (select private.plan_now(a) from public.accounts a where a.id = project.account_id) = 'expired' then
    perform private.refuse(402, 'plan_expired');
  end if;
  if project.archived then perform private.refuse(403, 'archived'); end if;
  return caller;
end $$;

create function private.note_change(
  p_project_id uuid, p_topic text, p_item_id uuid default null,
  p_starts_at timestamptz default null, p_ends_at timestamptz default null
) returns void language plpgsql set search_path = '' as $$
declare
  raised bigint;
begin
  update private.revisions set revision = revision + 1 where project_id = p_project_id returning revision into raised;
  insert into private.changes values (p_project_id, raised, p_topic, p_item_id, p_starts_at, p_ends_at);
  delete from private.changes where project_id = p_project_id and revision = raised - private.changes_kept();
end $$;

-- Answers { revision } when idle, adds `changes` when there are some, or `reset` when the cursor is too old.
create function public.changes_since(p_project_id uuid, p_revision bigint)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  latest bigint;
begin
  perform private.require_role(p_project_id);
  select revision into latest from private.revisions where project_id = p_project_id;
  if p_revision = latest then return jsonb_build_object('revision', latest); end if;

  return (
    select case
      when min(revision) - 1 = p_revision then jsonb_build_object(
        'revision', max(revision),
        'changes', jsonb_agg(distinct jsonb_strip_nulls(
          jsonb_build_object('topic', topic, 'id', item_id, 'from', starts_at, 'to', ends_at))))
      else jsonb_build_object('revision', latest, 'reset', true)
    end
    from private.changes where project_id = p_project_id and revision > p_revision
  );
end $$;

revoke execute on function public.changes_since from public;
grant execute on function public.changes_since to authenticated;
