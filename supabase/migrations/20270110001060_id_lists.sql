-- Postgres answers a list nested too deep with an error that the hosted data API turns into a 500, so it is refused first.

create function private.check_id_lists(p_fields jsonb)
returns void language plpgsql set search_path = '' as $$
declare
  field text;
begin
  foreach field in array '{equipment_ids,operator_of}'::text[] loop
    if jsonb_typeof(p_fields -> field) not in ('array', 'null') or p_fields -> field @? 'strict $[*] ? (@.type() == "array")' then
      perform private.refuse_field(field, 'unknown');
    end if;
  end loop;
end $$;

create or replace function private.check_fields(p_fields jsonb, p_allowed text[])
returns void language plpgsql set search_path = '' as $$
declare
  stray text;
begin
  if jsonb_typeof(p_fields) is distinct from 'object' then perform private.refuse_field('fields', 'required'); end if;
  select key into stray from jsonb_object_keys(p_fields - p_allowed) key limit 1;
  if found then perform private.refuse_field(left(stray, 40), 'unknown'); end if;
  perform private.check_id_lists(p_fields);
end $$;

create or replace function private.drafts_of(p_project_id uuid, p_rows jsonb)
returns table (sheet_row int, draft public.requests) language sql set search_path = '' as $$
  select (item ->> 'row')::int, jsonb_populate_record(null::public.requests,
    item -> 'fields' || jsonb_build_object('id', gen_random_uuid(), 'project_id', p_project_id, 'status', 'pending'))
  from jsonb_array_elements(p_rows) item, private.check_id_lists(item -> 'fields')
$$;
