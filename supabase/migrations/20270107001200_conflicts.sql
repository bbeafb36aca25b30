-- What stands in a request's way. Its twin is functions/_shared/rules/conflicts.js.

-- These two set no search path, so that the planner can inline them and use the indexes.
create function private.closure_hits(p_closure public.closures, p_request public.requests)
returns boolean language sql immutable as $$
  select p_closure.project_id = p_request.project_id
    and p_closure.starts_at < p_request.ends_at and p_closure.ends_at > p_request.starts_at
    and (p_closure.gate_id is null and p_closure.equipment_id is null
      or p_closure.gate_id = p_request.gate_id or p_closure.equipment_id = any (p_request.equipment_ids))
$$;

create function private.clashes_with(p_request public.requests)
returns setof public.requests language sql stable as $$
  select * from public.requests other
  where other.project_id = p_request.project_id and other.id <> p_request.id
    and other.starts_at > p_request.starts_at - interval '12 hours'
    and other.starts_at < p_request.ends_at and other.ends_at > p_request.starts_at
    and other.status not in ('void', 'rejected')
    and (other.gate_id = p_request.gate_id or other.equipment_ids && p_request.equipment_ids)
$$;

-- Closures first, then requests, each as its own row.
create function private.conflicts_of(p_request public.requests)
returns jsonb language sql stable set search_path = '' as $$
  select (
    select coalesce(jsonb_agg(to_jsonb(closure) order by closure.starts_at, closure.id), '[]')
    from public.closures closure where private.closure_hits(closure, p_request)
  ) || (
    select coalesce(jsonb_agg(to_jsonb(other) order by other.starts_at, other.number), '[]')
    from private.clashes_with(p_request) other
  )
$$;

-- The same question, for when the first one found is answer enough.
create function private.has_conflict(p_request public.requests)
returns boolean language sql stable set search_path = '' as $$
  select exists (select from private.clashes_with(p_request))
    or exists (select from public.closures closure where private.closure_hits(closure, p_request))
$$;
