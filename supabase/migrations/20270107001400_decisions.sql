-- An admin's decisions: approve, reject, assign, void and restore.

-- Refuses unless the admin was looking at the version that stands now.
create function private.require_seen(p_request public.requests, p_seen timestamptz)
returns void language sql set search_path = '' as $$
  select private.refuse(409, 'stale', jsonb_build_object('request', to_jsonb(p_request)))
  where p_seen is distinct from p_request.updated_at
$$;

-- Refuses unless the admin has confirmed every conflict that exists now. Gives the event's details, which
-- name a request by its number and a closure by its reason.
create function private.confirm_conflicts(p_request public.requests, p_confirmed uuid[])
returns jsonb language plpgsql set search_path = '' as $$
declare
  conflicts jsonb := private.conflicts_of(p_request);
begin
  if conflicts = '[]' then return '{}'; end if;
  if exists (select from jsonb_array_elements(conflicts) c where ((c ->> 'id')::uuid = any (p_confirmed)) is not true) then
    perform private.refuse(409, 'conflicts', jsonb_build_object('conflicts', conflicts));
  end if;
  return jsonb_build_object('overrode', (
    select jsonb_agg(jsonb_strip_nulls(jsonb_build_object('id', c -> 'id', 'number', c -> 'number', 'reason', c -> 'reason')))
    from jsonb_array_elements(conflicts) c));
end $$;

create function public.decide_request(
  p_request_id uuid, p_action text, p_seen timestamptz,
  p_confirmed uuid[] default '{}', p_reason text default null, p_assignee_id uuid default null, p_batch_id uuid default null
) returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  before public.requests := private.open_request(
    p_request_id, private.one_of(p_action, 'action', '{approve,reject,assign,void,restore}'));
  after public.requests := before;
  reason text := private.clean_text(p_reason, 'reason', 500, p_action = 'reject');
  details jsonb := '{}';
  kind text;
begin
  perform private.require_seen(before, p_seen);

  case p_action
    when 'approve' then
      kind := 'approved';
      after.status := 'approved';
    when 'reject' then
      kind := 'rejected';
      after.status := 'rejected';
      after.reject_reason := reason;
    when 'void' then
      kind := 'voided';
      after.status := 'void';
      after.prev_status := before.status;
    when 'restore' then
      kind := 'restored';
      after.status := before.prev_status;
      after.prev_status := null;
    when 'assign' then
      if p_assignee_id is not distinct from before.assignee_id then return before; end if;
      if p_assignee_id is not null and not private.is_member(before.project_id, p_assignee_id) then
        perform private.refuse_field('assignee_id', 'unavailable');
      end if;
      kind := 'assigned';
      after.assignee_id := p_assignee_id;
      details := jsonb_build_object('assignee_id', p_assignee_id);
  end case;

  if after.status = 'approved' and before.status <> 'approved' then
    details := private.confirm_conflicts(after, p_confirmed);
  end if;
  return private.commit_request(before, after, kind, reason, details, p_batch_id => p_batch_id);
end $$;

-- Books or edits, then approves: two events, and neither if a conflict is left unconfirmed.
create function public.save_and_approve(
  p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_fields jsonb,
  p_seen timestamptz default null, p_follows uuid[] default '{}', p_confirmed uuid[] default '{}'
) returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  saved public.requests;
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.request_by_id(p_request_id); end if;
  perform private.begin_write(p_project_id, 'admin');
  if exists (select from public.requests where id = p_request_id) then
    saved := public.edit_request(p_operation_id, p_project_id, p_request_id, p_fields, p_seen, p_follows);
  else
    saved := public.create_request(p_operation_id, p_project_id, p_request_id, p_fields);
  end if;
  if saved.status = 'approved' then return saved; end if;
  return public.decide_request(saved.id, 'approve', saved.updated_at, p_confirmed);
end $$;

revoke execute on function public.decide_request, public.save_and_approve from public;
grant execute on function public.decide_request, public.save_and_approve to authenticated;
