-- What waits for an admin, and approving all of it that is clear.

create index on public.requests (project_id, number) where status = 'pending' or cancel_asked_at is not null;
create index on public.requests (project_id, ends_at) where status = 'approved';

-- The urgent ones start within 24 hours, or should have already.
create function private.awaiting_admin(p_project_id uuid, p_urgent boolean)
returns setof public.requests language sql stable as $$
  select * from public.requests
  where project_id = p_project_id and (status = 'pending' or cancel_asked_at is not null)
    and (p_urgent is not true or starts_at < now() + interval '24 hours')
$$;

create function private.is_clear(p_request public.requests)
returns boolean language plpgsql stable set search_path = '' as $$
begin
  return p_request.status = 'pending' and p_request.cancel_asked_at is null and not private.has_conflict(p_request);
end $$;

-- How a request was last decided, with the value that each field edited since had then. Null if it never was.
create function private.last_decision(p_request_id uuid)
returns jsonb language sql stable set search_path = '' as $$
  select jsonb_build_object('status', decided.to_status, 'reason', decided.note, 'values', (
    select coalesce(jsonb_object_agg(field, value), '{}') from (
      select distinct on (change.key) change.key as field, change.value -> 'from' as value
      from public.events edit, jsonb_each(edit.details -> 'changes') change
      where edit.request_id = p_request_id and edit.id > decided.id and edit.kind in ('edited', 'resubmitted')
      order by change.key, edit.id
    ) earliest))
  from public.events decided
  where decided.request_id = p_request_id and decided.kind in ('approved', 'rejected')
  order by decided.version desc limit 1
$$;

-- { entries }: the next 50 after that number, oldest first, each with its first 20 conflicts.
-- The first page also lists what is `clear` on any page, with the versions to approve.
create function public.approval_queue(p_project_id uuid, p_urgent boolean default false, p_after int default 0)
returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_role(p_project_id, 'admin');
  return jsonb_build_object(
    'entries', (
      select coalesce(jsonb_agg(jsonb_build_object(
        'request', to_jsonb(page.request),
        'conflicts', jsonb_path_query_array(conflicts, '$[0 to 19]'),
        'conflict_count', jsonb_array_length(conflicts),
        'last_decision', private.last_decision((page.request).id)
      ) order by (page.request).number), '[]')
      from (
        select r as request from private.awaiting_admin(p_project_id, p_urgent) r
        where r.number > p_after order by r.number limit 50
      ) page, private.conflicts_of(page.request) conflicts),
    'clear', (
      select coalesce(jsonb_agg(clear), '[]') from (
        select r.id as request_id, r.updated_at as seen from private.awaiting_admin(p_project_id, p_urgent) r
        where p_after = 0 and private.is_clear(r) order by r.number limit 5000
      ) clear));
end $$;

create function public.approval_counts(p_project_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_role(p_project_id, 'admin');
  return jsonb_build_object(
    'waiting', (select count(*) from private.awaiting_admin(p_project_id, false)),
    'urgent', (select count(*) from private.awaiting_admin(p_project_id, true)),
    'unclosed', (select count(*) from public.requests where project_id = p_project_id and status = 'approved' and ends_at < now()));
end $$;

-- Approves those of [{ request_id, seen }] that are still as seen and still clear, in one statement so that an
-- import's worth fits the time limit. Answers { approved, left: [{ id, number, title, status, why }] }.
create function public.approve_clear(p_project_id uuid, p_requests jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  batch uuid := gen_random_uuid();
  answer jsonb;
begin
  perform private.begin_write(p_project_id, 'admin');
  if jsonb_typeof(p_requests) is distinct from 'array' then perform private.refuse_field('requests', 'required'); end if;
  if jsonb_array_length(p_requests) > 5000 then perform private.refuse_field('requests', 'too_many'); end if;

  with judged as (
    select distinct on (r.id) r.id, r.number, r.title, r.status, case
      when r.status <> 'pending' then 'wrong_status'
      when r.cancel_asked_at is not null then 'cancel_asked'
      when r.updated_at is distinct from asked.seen then 'stale'
      when not private.is_clear(r) then 'conflicts'
    end as why
    from jsonb_to_recordset(p_requests) asked (request_id uuid, seen timestamptz)
    join public.requests r on r.id = asked.request_id and r.project_id = p_project_id
  ), approved as (
    update public.requests r
    set status = 'approved', updated_at = greatest(clock_timestamp(), r.updated_at + interval '1 microsecond')
    from judged where judged.id = r.id and judged.why is null
    returning r.id, r.number, r.updated_at
  ), recorded as (
    insert into public.events (project_id, request_id, kind, actor_id, from_status, to_status, version, batch_id)
      select p_project_id, id, 'approved', auth.uid(), 'pending', 'approved', updated_at, batch from approved order by number
  )
  select jsonb_build_object(
    'approved', (select count(*) from approved),
    'left', (select coalesce(jsonb_agg(judged order by number), '[]') from judged where why is not null)
  ) into answer;

  if (answer ->> 'approved')::int > 0 then perform private.note_change(p_project_id, 'requests'); end if;
  return answer;
end $$;

revoke execute on function public.approval_queue, public.approval_counts, public.approve_clear from public;
grant execute on function public.approval_queue, public.approval_counts, public.approve_clear to authenticated;
