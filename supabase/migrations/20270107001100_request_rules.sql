-- What a request may hold, and who may do what to it. Their twins are in functions/_shared/rules.

create function private.request_fields() returns text[] language sql immutable as $$
  select '{type,title,starts_at,ends_at,gate_id,equipment_ids,feature_id,escort_id,company,notes,load_description,load_kg,mix_design,volume_m3}'::text[]
$$;

create function private.check_instant(p_instant timestamptz, p_field text)
returns void language plpgsql set search_path = '' as $$
begin
  if p_instant is null then perform private.refuse_field(p_field, 'required'); end if;
  if p_instant < '2000-01-01Z' or p_instant >= '2100-01-01Z' then perform private.refuse_field(p_field, 'out_of_range'); end if;
end $$;

create function private.check_span(p_start timestamptz, p_end timestamptz, p_start_field text, p_end_field text, p_longest interval)
returns void language plpgsql set search_path = '' as $$
begin
  perform private.check_instant(p_start, p_start_field);
  if p_end is null then perform private.refuse_field(p_end_field, 'required'); end if;
  if p_end <= p_start then perform private.refuse_field(p_end_field, 'not_after_start'); end if;
  if p_end > p_start + p_longest then perform private.refuse_field(p_end_field, 'span_too_long'); end if;
end $$;

-- Longer than a plan may be, because a 12-hour pour can run over.
create function private.check_actuals(p_start timestamptz, p_end timestamptz)
returns void language sql set search_path = '' as $$
  select private.check_span(p_start, p_end, 'actual_start', 'actual_end', '24 hours')
$$;

create function private.clean_amount(p_amount double precision, p_field text, p_most double precision)
returns double precision language plpgsql set search_path = '' as $$
begin
  if p_amount <= 0 or p_amount > p_most then perform private.refuse_field(p_field, 'out_of_range'); end if;
  return p_amount;
end $$;

-- The request with these fields laid over it, checked and tidied. What it already named may stay though retired.
create function private.with_fields(p_before public.requests, p_fields jsonb)
returns public.requests language plpgsql set search_path = '' as $$
declare
  r public.requests;
begin
  perform private.check_fields(p_fields, private.request_fields());
  r := jsonb_populate_record(p_before, p_fields);

  r.type := private.one_of(r.type, 'type', '{delivery,crane,concrete}');
  r.title := private.clean_text(r.title, 'title', 120, true);
  r.company := private.clean_text(r.company, 'company', 80);
  r.notes := private.clean_text(r.notes, 'notes', 2000);
  perform private.check_span(r.starts_at, r.ends_at, 'starts_at', 'ends_at', '12 hours');

  r.load_description := case r.type when 'crane' then private.clean_text(r.load_description, 'load_description', 200) end;
  r.load_kg := case r.type when 'crane' then private.clean_amount(r.load_kg, 'load_kg', 5000000) end;
  r.mix_design := case r.type when 'concrete' then private.clean_text(r.mix_design, 'mix_design', 200) end;
  r.volume_m3 := case r.type when 'concrete' then private.clean_amount(r.volume_m3, 'volume_m3', 50000) end;

  if cardinality(r.equipment_ids) > 20 then perform private.refuse_field('equipment_ids', 'too_many'); end if;
  r.equipment_ids := array(select distinct id from unnest(r.equipment_ids) id where id is not null order by id);
  perform private.use_list_items(r.project_id, 'gates', 'gate_id', array[r.gate_id], array[p_before.gate_id]);
  perform private.use_list_items(r.project_id, 'equipment', 'equipment_ids', r.equipment_ids, p_before.equipment_ids);
  perform private.use_list_items(r.project_id, 'features', 'feature_id', array[r.feature_id], array[p_before.feature_id]);
  if r.escort_id is not null and r.escort_id is distinct from p_before.escort_id
    and not private.is_member(r.project_id, r.escort_id) then
    perform private.refuse_field('escort_id', 'unavailable');
  end if;
  return r;
end $$;

create function private.role_allows(p_action text, p_request public.requests, p_caller public.memberships)
returns boolean language sql immutable set search_path = '' as $$
  -- An admin has nobody to ask, and voids.
  select case when p_caller.role = 'admin' then p_action <> 'ask_cancel' else coalesce(case
    when p_action in ('edit', 'ask_cancel', 'drop_cancel') then p_caller.user_id = p_request.created_by
    when p_action = 'complete' then p_caller.user_id in (p_request.assignee_id, p_request.escort_id)
    when p_action = 'arrive' then p_caller.user_id in (p_request.assignee_id, p_request.escort_id)
      or p_caller.operator_of && p_request.equipment_ids
  end, false) end
$$;

create function private.status_allows(p_action text, p_request public.requests)
returns boolean language sql immutable set search_path = '' as $$
  select case
    when p_action in ('edit', 'assign') then p_request.status in ('pending', 'approved', 'rejected')
    when p_action in ('approve', 'reject') then p_request.status = 'pending'
    when p_action in ('void', 'ask_cancel', 'drop_cancel') then p_request.status in ('pending', 'approved')
    when p_action = 'restore' then p_request.status = 'void'
    when p_action in ('arrive', 'complete') then p_request.status = 'approved'
    when p_action = 'correct' then p_request.status in ('approved', 'completed')
    else false
  end
$$;

-- The key of the refusal, where the status allows an action but one of the request's marks does not.
create function private.mark_against(p_action text, p_request public.requests)
returns text language sql immutable set search_path = '' as $$
  select case
    when p_action = 'arrive' and p_request.actual_start is not null then 'already_arrived'
    when p_action = 'correct' and p_request.status = 'approved' and p_request.actual_start is null then 'not_arrived'
    when p_action = 'ask_cancel' and p_request.cancel_asked_at is not null then 'cancel_already_asked'
    when p_action = 'drop_cancel' and p_request.cancel_asked_at is null then 'cancel_not_asked'
  end
$$;
