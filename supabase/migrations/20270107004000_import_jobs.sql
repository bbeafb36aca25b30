-- An import's record, and how rows that a project already holds are told from new ones.
-- Rows travel as [{ "row": 2, "fields": { ... } }], where `row` is the number that the spreadsheet shows.

create table public.import_jobs (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references public.projects on delete cascade,
  kind text not null,
  file_name text not null,
  row_count int not null,
  error_rows int not null,
  saved_rows int not null default 0,
  status text not null default 'preview' check (status in ('preview', 'done', 'failed')),
  created_by uuid not null,
  created_at timestamptz not null default clock_timestamp()
);
create index on public.import_jobs (project_id, created_at);

-- What Confirm will save, so that it saves exactly what was previewed.
create table private.import_previews (
  job_id uuid primary key references public.import_jobs on delete cascade,
  valid_rows jsonb not null
);

-- What a request was when it was imported, so that its row is still known after it is moved or edited.
create table private.import_origins (
  request_id uuid primary key references public.requests on delete cascade,
  likeness text not null,
  particulars text not null
);
create index on private.import_origins (likeness);

alter table public.import_jobs enable row level security;
alter table private.import_previews enable row level security;
alter table private.import_origins enable row level security;
create policy "Admins read their projects' imports" on public.import_jobs
  for select to authenticated using (project_id = any ((select private.my_admin_projects())::uuid[]));
grant select on public.import_jobs to authenticated;

create function private.likeness(r public.requests)
returns text language sql stable set search_path = '' as $$
  select md5(row(
    r.project_id, r.type, lower(r.title), extract(epoch from r.starts_at), extract(epoch from r.ends_at),
    r.gate_id, array(select distinct unnest(r.equipment_ids) order by 1), lower(r.company))::text)
$$;

-- What tells two like trucks apart.
create function private.particulars(r public.requests)
returns text language sql stable set search_path = '' as $$
  select md5(row(r.feature_id, r.escort_id, r.notes, r.load_description, r.load_kg, r.mix_design, r.volume_m3)::text)
$$;

create function private.drafts_of(p_project_id uuid, p_rows jsonb)
returns table (sheet_row int, draft public.requests) language sql set search_path = '' as $$
  select (item ->> 'row')::int, jsonb_populate_record(null::public.requests,
    item -> 'fields' || jsonb_build_object('id', gen_random_uuid(), 'project_id', p_project_id, 'status', 'pending'))
  from jsonb_array_elements(p_rows) item
$$;

-- Each request that the project holds stands for one row only, so the second of two like trucks is new.
create function private.held_requests(p_project_id uuid, p_rows jsonb)
returns jsonb language sql set search_path = '' as $$
  with incoming as materialized (
    select sheet_row, (draft).starts_at, private.likeness(draft), private.particulars(draft)
    from private.drafts_of(p_project_id, p_rows)
  ), held as materialized (
    select distinct on (number) * from (
      select (select number from public.requests where id = request_id), likeness, particulars, 1 as preference
      from private.import_origins where likeness in (select likeness from incoming)
      union all
      select r.number, private.likeness(r), private.particulars(r), 2 from public.requests r
      where r.project_id = p_project_id and r.starts_at in (select starts_at from incoming)
    ) known order by number, preference
  ), placed as (
    -- Looked up in objects, not joined: the planner cannot size these rows, and would compare every pair.
    select sheet_row, likeness, row_number() over (
      partition by likeness
      order by (select jsonb_object_agg(held.likeness || held.particulars, true) from held) ? (likeness || particulars) desc, sheet_row
    ) - 1 as place
    from incoming
  ), alike as (
    select likeness, jsonb_agg(number order by number) as numbers from held group by likeness
  ), paired as materialized (
    select sheet_row, (select jsonb_object_agg(alike.likeness, numbers) from alike) #> array[likeness, place::text] as number
    from placed
  )
  select coalesce(jsonb_object_agg(sheet_row, jsonb_build_object('as', 'request', 'number', number)), '{}')
  from paired where number is not null
$$;

create function private.entry_key(p_kind text, p_fields jsonb)
returns text language sql immutable set search_path = '' as $$
  select lower(case p_kind
    when 'members' then p_fields ->> 'email'
    when 'features' then coalesce(p_fields ->> 'code', '') || E'\n' || (p_fields ->> 'name')
    else p_fields ->> 'name'
  end)
$$;

-- For each row that would add nothing, why: { "4": { "as": "invitation" }, "9": { "as": "row", "number": 2 } }.
create function private.held_rows(p_project_id uuid, p_kind text, p_rows jsonb)
returns jsonb language plpgsql set search_path = '' as $$
declare
  known jsonb;
begin
  if p_kind = 'requests' then return private.held_requests(p_project_id, p_rows); end if;
  if p_kind = 'members' then
    select jsonb_object_agg(email, held_as order by held_as) into known from (
      select email, 'invitation' as held_as from public.invitations where project_id = p_project_id
      union all
      select email, 'member' from public.memberships where project_id = p_project_id and removed_at is null and email is not null
    ) people;
  else
    execute format(
      'select jsonb_object_agg(private.entry_key($2, to_jsonb(item)), ''item''::text) from public.%I item where project_id = $1 and active',
      private.list_name(p_kind)) into known using p_project_id, p_kind;
  end if;

  return (
    select coalesce(jsonb_object_agg(sheet_row, case
      when known ? key then jsonb_build_object('as', known -> key)
      else jsonb_build_object('as', 'row', 'number', first_row)
    end), '{}')
    from (
      select key, sheet_row, min(sheet_row) over (partition by key) as first_row
      from jsonb_array_elements(p_rows) item, private.entry_key(p_kind, item -> 'fields') key, cast(item ->> 'row' as int) sheet_row
    ) entries
    where known ? key or first_row < sheet_row
  );
end $$;
