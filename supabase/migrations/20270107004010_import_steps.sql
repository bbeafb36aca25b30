-- The two steps of an import: a preview that changes nothing in the project, and Confirm.

-- For each row that has conflicts, how many and the first. Rows that want the same slot are looked up once.
create function private.import_conflicts(p_project_id uuid, p_rows jsonb)
returns jsonb language sql set search_path = '' as $$
  with slots as materialized (
    select array_agg(sheet_row) as sheet_rows, private.conflicts_of((array_agg(draft))[1]) as conflicts
    from private.drafts_of(p_project_id, p_rows)
    group by (draft).starts_at, (draft).ends_at, (draft).gate_id, (draft).equipment_ids
  )
  select coalesce(jsonb_object_agg(sheet_row, jsonb_strip_nulls(jsonb_build_object(
    'count', jsonb_array_length(conflicts), 'number', conflicts #> '{0,number}',
    'title', conflicts #> '{0,title}', 'reason', conflicts #> '{0,reason}'))), '{}')
  from slots, unnest(sheet_rows) sheet_row where conflicts <> '[]'
$$;

create function private.rows_but(p_rows jsonb, p_held jsonb)
returns jsonb language sql immutable set search_path = '' as $$
  select coalesce(jsonb_agg(item order by place), '[]')
  from jsonb_array_elements(p_rows) with ordinality as listed (item, place) where not p_held ? (item ->> 'row')
$$;

create function public.preview_import(p_project_id uuid, p_kind text, p_file_name text, p_rows jsonb, p_error_rows int)
returns jsonb language plpgsql security definer set search_path = '' set jit = off as $$
declare
  most_rows constant int := 2000;
  most_bytes constant int := 16 * 1024 * 1024;
  previews_kept constant int := 5;
  job public.import_jobs;
  held jsonb;
  conflicts jsonb;
begin
  perform private.require_role(p_project_id, 'admin');
  p_kind := private.one_of(p_kind, 'kind', '{requests,members,gates,equipment,features}');
  if (p_error_rows between 0 and most_rows) is not true then perform private.refuse_field('error_rows', 'out_of_range'); end if;
  if jsonb_typeof(p_rows) is distinct from 'array' then perform private.refuse_field('rows', 'required'); end if;
  if jsonb_array_length(p_rows) + p_error_rows > most_rows then
    perform private.refuse(413, 'file_too_long', jsonb_build_object('most', most_rows));
  end if;
  if pg_column_size(p_rows) > most_bytes then perform private.refuse(413, 'too_large', jsonb_build_object('bytes', most_bytes)); end if;
  if exists (
    select from jsonb_array_elements(p_rows) item
    where (jsonb_typeof(item -> 'row') = 'number' and jsonb_typeof(item -> 'fields') = 'object') is not true
  ) then
    perform private.refuse_field('rows', 'required');
  end if;

  held := private.held_rows(p_project_id, p_kind, p_rows);
  conflicts := case p_kind when 'requests' then private.import_conflicts(p_project_id, private.rows_but(p_rows, held)) else '{}' end;

  -- Only now, so that the reading above holds up nobody's booking.
  perform private.begin_write(p_project_id, 'admin');
  insert into public.import_jobs (project_id, kind, file_name, row_count, error_rows, created_by)
    values (p_project_id, p_kind, private.clean_text(p_file_name, 'file_name', 255, true),
      jsonb_array_length(p_rows) + p_error_rows, p_error_rows, auth.uid())
    returning * into job;
  insert into private.import_previews values (job.id, p_rows);
  delete from public.import_jobs where id in (
    select id from public.import_jobs where project_id = p_project_id and created_by = auth.uid() and status = 'preview'
    order by created_at desc offset previews_kept);
  return jsonb_build_object('job', to_jsonb(job), 'held', held, 'conflicts', conflicts);
end $$;

-- What private.insert_request does, in one statement, so that the tables' triggers run once and not for each row.
create function private.import_requests(p_job public.import_jobs, p_rows jsonb)
returns void language plpgsql set search_path = '' as $$
declare
  last_number constant int := (select coalesce(max(number), 0) from public.requests where project_id = p_job.project_id);
  saved_at constant timestamptz := clock_timestamp();
  blank constant public.requests := jsonb_populate_record(null::public.requests, jsonb_build_object(
    'project_id', p_job.project_id, 'status', 'pending', 'created_by', auth.uid(), 'created_at', saved_at, 'updated_at', saved_at));
begin
  with saved as (
    insert into public.requests as request
      select checked.* from jsonb_array_elements(p_rows) with ordinality as listed (item, place), private.with_fields(
        jsonb_populate_record(blank, jsonb_build_object('id', gen_random_uuid(), 'number', last_number + place)), item -> 'fields') checked
      returning id, number, private.likeness(request), private.particulars(request)
  ), origins as (
    insert into private.import_origins select id, likeness, particulars from saved
  )
  insert into public.events (project_id, request_id, kind, actor_id, to_status, version, batch_id)
    select p_job.project_id, id, 'created', blank.created_by, blank.status, saved_at, p_job.id from saved order by number;
  perform private.note_change(p_job.project_id, 'requests');
end $$;

create function private.import_members(p_job public.import_jobs, p_rows jsonb)
returns void language plpgsql set search_path = '' as $$
begin
  perform public.invite_people(p_job.project_id, array_agg(person.email), person.role, person.company)
    from jsonb_array_elements(p_rows) item, jsonb_to_record(item -> 'fields') as person (email text, role text, company text)
    group by person.role, person.company;
end $$;

-- A retired item of the same name is brought back, so that its history stays its own.
create function private.import_list(p_job public.import_jobs, p_rows jsonb)
returns void language plpgsql set search_path = '' as $$
declare
  retired jsonb;
begin
  execute format(
    'select jsonb_object_agg(private.entry_key($2, to_jsonb(item)), id) from public.%I item where project_id = $1 and not active',
    private.list_name(p_job.kind)) into retired using p_job.project_id, p_job.kind;
  execute format(
    'insert into public.%1$I select * from jsonb_populate_recordset(null::public.%1$I, $1) on conflict (id) do update set active = true',
    p_job.kind) using (
      select jsonb_agg(fields || jsonb_build_object(
        'id', coalesce((retired ->> private.entry_key(p_job.kind, fields))::uuid, gen_random_uuid()),
        'project_id', p_job.project_id, 'active', true, 'used', false))
      from jsonb_array_elements(p_rows) item, private.clean_list_item(p_job.kind, item -> 'fields') fields);
  perform private.check_list_size(p_job.project_id, p_job.kind);
  perform private.note_change(p_job.project_id, p_job.kind);
exception when unique_violation or cardinality_violation then
  perform private.refuse_field('name', 'taken');
end $$;

-- Saves all of a preview's new rows or none, and answers the job. A second call saves nothing more.
-- A row's refusal is answered beside the job and not raised, so that the job stays on record as failed.
-- On a busy database it may run for nearly as long as the app waits.
create function public.confirm_import(p_project_id uuid, p_job_id uuid)
returns jsonb language plpgsql security definer set search_path = '' set jit = off set statement_timeout = '14s' as $$
declare
  job public.import_jobs;
  new_rows jsonb;
  details text;
  refusal jsonb;
begin
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => true);
  select * into job from public.import_jobs where id = p_job_id and project_id = p_project_id;
  if job.status = 'done' then return jsonb_build_object('job', to_jsonb(job)); end if;
  if job.status is distinct from 'preview' then perform private.refuse(410, 'preview_gone'); end if;
  perform private.begin_write(p_project_id, 'admin');

  delete from private.import_previews where job_id = job.id returning valid_rows into new_rows;
  -- Asked again under the lock: another admin may have imported the same file since the preview.
  new_rows := private.rows_but(new_rows, private.held_rows(p_project_id, job.kind, new_rows));
  begin
    case job.kind
      when 'requests' then perform private.import_requests(job, new_rows);
      when 'members' then perform private.import_members(job, new_rows);
      else perform private.import_list(job, new_rows);
    end case;
    job.status := 'done';
    job.saved_rows := jsonb_array_length(new_rows);
  exception when others then
    if sqlstate not like 'PT4%' then raise; end if;
    get stacked diagnostics details = pg_exception_detail;
    refusal := jsonb_build_object('status', right(sqlstate, 3)::int, 'key', sqlerrm, 'details', details::jsonb);
    job.status := 'failed';
  end;

  update public.import_jobs set status = job.status, saved_rows = job.saved_rows where id = job.id;
  perform private.note_change(p_project_id, 'imports', job.id);
  return jsonb_build_object('job', to_jsonb(job), 'refusal', refusal);
end $$;

revoke execute on function public.preview_import, public.confirm_import from public;
grant execute on function public.preview_import, public.confirm_import to authenticated;
