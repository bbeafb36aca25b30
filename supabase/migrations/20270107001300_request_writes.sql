-- The steps that every write to a request shares, and booking and editing, which can wait in a device's outbox.

-- Takes the project's lock and gives the request, if the caller may do this to it now.
create function private.open_request(p_request_id uuid, p_action text)
returns public.requests language plpgsql set search_path = '' as $$
declare
  caller public.memberships := private.begin_write((select project_id from public.requests where id = p_request_id));
  request public.requests;
begin
  select * into request from public.requests where id = p_request_id;
  if not private.role_allows(p_action, request, caller) then
    perform private.refuse(403, 'not_allowed', jsonb_build_object('action', p_action));
  end if;
  if not private.status_allows(p_action, request) then
    perform private.refuse(409, 'wrong_status', jsonb_build_object('action', p_action, 'status', request.status));
  end if;
  perform private.refuse(409, key) from private.mark_against(p_action, request) key where key is not null;
  return request;
end $$;

-- Whether this operation is already done. It is asked before any rule, so that a write which landed is
-- never refused on its replay, and under the lock, so that a replay waits for a first try still running.
create function private.is_replay(p_project_id uuid, p_request_id uuid, p_operation_id uuid)
returns boolean language plpgsql set search_path = '' as $$
begin
  perform private.begin_write(p_project_id, p_even_if_read_only => true);
  if p_request_id is null or p_operation_id is null then perform private.refuse_field('id', 'required'); end if;
  if exists (select from public.requests where id = p_request_id and project_id <> p_project_id) then
    perform private.refuse(403, 'not_member');
  end if;
  return exists (select from public.events where request_id = p_request_id and operation_id = p_operation_id);
end $$;

create function private.request_by_id(p_request_id uuid)
returns public.requests language sql stable set search_path = '' as $$
  select * from public.requests where id = p_request_id
$$;

-- { from, to } for each column that differs.
create function private.changes_between(p_before public.requests, p_after public.requests)
returns jsonb language sql stable set search_path = '' as $$
  select coalesce(jsonb_object_agg(key, jsonb_build_object('from', was -> key, 'to', value)), '{}')
  from to_jsonb(p_before) was, jsonb_each(to_jsonb(p_after)) where value is distinct from was -> key
$$;

-- Stores a changed request under a new version, with its one event row.
create function private.commit_request(
  p_before public.requests, p_after public.requests, p_kind text, p_note text default null,
  p_details jsonb default '{}', p_operation_id uuid default null, p_batch_id uuid default null
) returns public.requests language plpgsql set search_path = '' as $$
begin
  -- An ask to cancel is answered by whatever closes the request.
  if p_after.status not in ('pending', 'approved') then
    p_after.cancel_asked_at := null;
    p_after.cancel_reason := null;
  end if;
  p_after.updated_at := greatest(clock_timestamp(), p_before.updated_at + interval '1 microsecond');
  execute format('update public.requests set %s where id = ($1).id', (
    select string_agg(format('%1$I = ($1).%1$I', key), ', ')
    from jsonb_object_keys(private.changes_between(p_before, p_after)) key
  )) using p_after;

  insert into public.events (project_id, request_id, kind, actor_id, from_status, to_status, note, details, version, operation_id, batch_id)
    values (p_after.project_id, p_after.id, p_kind, auth.uid(), p_before.status, p_after.status, p_note, p_details,
      p_after.updated_at, p_operation_id, p_batch_id);
  perform private.note_change(p_after.project_id, 'requests', p_after.id, p_after.starts_at, p_after.ends_at);
  if (p_before.starts_at, p_before.ends_at) <> (p_after.starts_at, p_after.ends_at) then
    perform private.note_change(p_after.project_id, 'requests', p_after.id, p_before.starts_at, p_before.ends_at);
  end if;
  return p_after;
end $$;

-- Adds a pending request and its event. The caller holds the lock, and notes the change: once, for a batch.
create function private.insert_request(
  p_project_id uuid, p_request_id uuid, p_fields jsonb, p_operation_id uuid default null, p_batch_id uuid default null
) returns public.requests language plpgsql set search_path = '' as $$
declare
  r public.requests;
begin
  r.project_id := p_project_id;
  r := private.with_fields(r, p_fields);
  insert into public.requests (
    id, project_id, number, type, title, starts_at, ends_at, gate_id, equipment_ids, feature_id, escort_id,
    company, notes, load_description, load_kg, mix_design, volume_m3, created_by, created_at, updated_at
  ) values (
    p_request_id, p_project_id, (select coalesce(max(number), 0) + 1 from public.requests where project_id = p_project_id),
    r.type, r.title, r.starts_at, r.ends_at, r.gate_id, r.equipment_ids, r.feature_id, r.escort_id,
    r.company, r.notes, r.load_description, r.load_kg, r.mix_design, r.volume_m3, auth.uid(), clock_timestamp(), clock_timestamp()
  ) returning * into r;
  insert into public.events (project_id, request_id, kind, actor_id, to_status, version, operation_id, batch_id)
    values (p_project_id, r.id, 'created', auth.uid(), r.status, r.updated_at, p_operation_id, p_batch_id);
  return r;
end $$;

create function public.create_request(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_fields jsonb)
returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  request public.requests;
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.request_by_id(p_request_id); end if;
  perform private.begin_write(p_project_id);
  if exists (select from public.requests where id = p_request_id) then perform private.refuse_field('id', 'taken'); end if;
  request := private.insert_request(p_project_id, p_request_id, p_fields, p_operation_id);
  perform private.note_change(p_project_id, 'requests', request.id, request.starts_at, request.ends_at);
  return request;
end $$;

-- The copy that was edited is version p_seen (null if it had not synced yet) plus the device's own
-- queued operations, p_follows. Any other change since then makes the edit stale.
create function public.edit_request(
  p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_fields jsonb, p_seen timestamptz, p_follows uuid[] default '{}'
) returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  before public.requests;
  after public.requests;
  changes jsonb;
  details jsonb;
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.request_by_id(p_request_id); end if;
  before := private.open_request(p_request_id, 'edit');
  if cardinality(p_follows) > 1000 then perform private.refuse_field('follows', 'too_many'); end if;
  if p_seen > before.updated_at or exists (
    select from public.events
    where request_id = p_request_id and version > coalesce(p_seen, '-infinity') and (operation_id = any (p_follows)) is not true
  ) then
    perform private.refuse(409, 'stale', jsonb_build_object('request', to_jsonb(before)));
  end if;

  after := private.with_fields(before, p_fields);
  changes := private.changes_between(before, after);
  if changes = '{}' and before.status <> 'rejected' then return before; end if;

  if before.status = 'rejected' or changes ?| '{starts_at,ends_at,gate_id,equipment_ids}' then
    after.status := 'pending';
    after.reject_reason := null;
  end if;
  details := jsonb_build_object('changes', changes);
  -- Moved this far from its arrival, it is another visit.
  if changes ? 'starts_at'
    and after.starts_at not between before.actual_start - interval '4 hours' and before.actual_start + interval '4 hours' then
    after.actual_start := null;
    details := details || '{"arrival_cleared": true}';
  end if;
  return private.commit_request(
    before, after, case before.status when 'rejected' then 'resubmitted' else 'edited' end,
    p_details => details, p_operation_id => p_operation_id);
end $$;

revoke execute on function public.create_request, public.edit_request from public;
grant execute on function public.create_request, public.edit_request to authenticated;
