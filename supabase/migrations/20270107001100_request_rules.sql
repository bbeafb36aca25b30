-- What a request may hold, and who may do what to it. Their twins are in functions/_shared/rules.

create function private.request_fields() returns text[] language sql immutable as $$
  select '{type,title,starts_at,ends_at,gate_id,equipment_ids,feature_id,escort_id,company,notes,load_description,load_kg,mix_design,volume_m3}'::text[]
$$;

create function private.check_span(p_start timestamptz, p_end timestamptz, p_start_field text, p_end_field text, p_longest interval)
returns void language plpgsql set search_path = '' as $$
begin
  if p_start is null then perform private.refuse_field(p_start_field, 'required'); end if;
  if p_end is null then perform private.refuse_field(p_end_field, 'required'); end if;
  if p_start < '2000-01-01Z' or p_start >= '2100-01-01Z' then perform private.refuse_field(p_start_field, 'out_of_range'); end if;
  if p_end <= p_start then perform private.refuse_field(p_end_field, 'not_after_start'); end if;
  if p_end > p_start + p_longest then perform private.refuse_field(p_end_field, 'span_too_long'); end if;
end $$;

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
  select p_caller.role = 'admin' or coalesce(case p_action
    when 'edit' then p_caller.user_id = p_request.created_by
    when 'complete' then p_caller.user_id in (p_request.assignee_id, p_request.escort_id)
  end, false)
$$;

create function private.status_allows(p_action text, p_request public.requests)
returns boolean language sql immutable set search_path = '' as $$
  select case p_action
    when 'edit' then p_request.status in ('pending', 'approved', 'rejected')
    when 'approve' then p_request.status = 'pending'
    when 'reject' then p_request.status = 'pending'
    when 'assign' then p_request.status in ('pending', 'approved', 'rejected')
    when 'void' then p_request.status in ('pending', 'approved')
    when 'restore' then p_request.status = 'void'
    when 'complete' then p_request.status = 'approved'
    else false
  end
$$;
