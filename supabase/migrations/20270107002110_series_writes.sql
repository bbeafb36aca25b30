-- Booking a repeat, and voiding the rest of one. Each is all or nothing.

-- p_fields are what the requests share, and p_occurrences lists each one's { id, starts_at, ends_at }.
create function public.create_series(
  p_operation_id uuid, p_project_id uuid, p_series_id uuid, p_fields jsonb, p_occurrences jsonb
) returns void language plpgsql security definer set search_path = '' as $$
declare
  most constant int := 60;
  batch constant uuid := gen_random_uuid();
  occurrence jsonb;
  request public.requests;
begin
  if private.is_replay(p_project_id, coalesce((p_occurrences -> 0 ->> 'id')::uuid, p_series_id), p_operation_id) then return; end if;
  perform private.begin_write(p_project_id);
  if p_series_id is null then perform private.refuse_field('id', 'required'); end if;
  if exists (select from public.requests where series_id = p_series_id) then perform private.refuse_field('id', 'taken'); end if;
  if (case jsonb_typeof(p_occurrences) when 'array' then jsonb_array_length(p_occurrences) else 0 end) not between 1 and most then
    perform private.refuse(422, 'series_size', jsonb_build_object('most', most));
  end if;
  perform private.check_fields(p_fields, private.request_fields());

  for occurrence in select jsonb_array_elements(p_occurrences) loop
    perform private.check_fields(occurrence, '{id,starts_at,ends_at}');
    request.id := occurrence ->> 'id';
    if request.id is null then perform private.refuse_field('id', 'required'); end if;
    if exists (select from public.requests where id = request.id) then perform private.refuse_field('id', 'taken'); end if;
    request := private.insert_request(p_project_id, request.id, p_fields || (occurrence - 'id'), p_operation_id, batch);
    update public.requests set series_id = p_series_id where id = request.id;
  end loop;

  perform private.note_change(p_project_id, 'requests', null, min(starts_at), max(ends_at))
    from public.requests where series_id = p_series_id;
end $$;

-- Voids a request, and those of its series that start after it and can be voided. Gives how many that made.
create function public.void_series_from(p_request_id uuid, p_seen timestamptz, p_reason text default null)
returns int language plpgsql security definer set search_path = '' as $$
declare
  batch constant uuid := gen_random_uuid();
  chosen public.requests := public.decide_request(p_request_id, 'void', p_seen, p_reason => p_reason, p_batch_id => batch);
  later public.requests;
  voided int := 1;
begin
  for later in
    select * from public.requests request
    where series_id = chosen.series_id and project_id = chosen.project_id and starts_at > chosen.starts_at
      and private.status_allows('void', request)
    order by starts_at
  loop
    perform public.decide_request(later.id, 'void', later.updated_at, p_reason => p_reason, p_batch_id => batch);
    voided := voided + 1;
  end loop;
  return voided;
end $$;

revoke execute on function public.create_series, public.void_series_from from public;
grant execute on function public.create_series, public.void_series_from to authenticated;
