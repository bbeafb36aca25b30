-- What stands in a request's way. Its twin is functions/_shared/rules/conflicts.js.

create function private.conflicts_of(p_request public.requests)
returns jsonb language sql stable set search_path = '' as $$
  select coalesce(jsonb_agg(to_jsonb(other) order by other.starts_at, other.number), '[]')
  from public.requests other
  where other.project_id = p_request.project_id and other.id <> p_request.id
    and other.starts_at > p_request.starts_at - interval '12 hours'
    and other.starts_at < p_request.ends_at and other.ends_at > p_request.starts_at
    and other.status not in ('void', 'rejected')
    and (other.gate_id = p_request.gate_id or other.equipment_ids && p_request.equipment_ids)
$$;
