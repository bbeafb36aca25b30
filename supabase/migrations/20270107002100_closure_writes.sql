-- Closing and reopening. A closure changes no request: it only leaves an event on each one that it hits.

-- The requests that still expect to happen inside a closure.
create function private.requests_hit_by(p_closure public.closures)
returns setof public.requests language sql stable set search_path = '' as $$
  select * from public.requests request
  where request.starts_at > p_closure.starts_at - interval '12 hours'
    and request.status in ('pending', 'approved') and private.closure_hits(p_closure, request)
$$;

create function private.checked_closure(p_project_id uuid, p_fields jsonb)
returns public.closures language plpgsql set search_path = '' as $$
declare
  closure public.closures;
begin
  perform private.check_fields(p_fields, '{gate_id,equipment_id,starts_at,ends_at,reason}');
  closure := jsonb_populate_record(closure, p_fields);
  closure.project_id := p_project_id;
  perform private.check_span(closure.starts_at, closure.ends_at, 'starts_at', 'ends_at', '101 years');
  if closure.gate_id is not null and closure.equipment_id is not null then
    perform private.refuse_field('equipment_id', 'too_many');
  end if;
  return closure;
end $$;

-- The id is chosen on the device, so a call that is sent twice closes once.
create function public.create_closure(p_project_id uuid, p_closure_id uuid, p_fields jsonb)
returns public.closures language plpgsql security definer set search_path = '' as $$
declare
  most constant int := 2000;
  closure public.closures;
begin
  perform private.begin_write(p_project_id, 'admin');
  if p_closure_id is null then perform private.refuse_field('id', 'required'); end if;
  select * into closure from public.closures where id = p_closure_id;
  if closure.project_id = p_project_id then return closure; end if;
  if found then perform private.refuse_field('id', 'taken'); end if;
  if (select count(*) from public.closures where project_id = p_project_id) >= most then
    perform private.refuse(422, 'too_many_closures', jsonb_build_object('most', most));
  end if;

  closure := private.checked_closure(p_project_id, p_fields);
  closure.reason := private.clean_text(closure.reason, 'reason', 120, true);
  perform private.use_list_items(p_project_id, 'gates', 'gate_id', array[closure.gate_id]);
  perform private.use_list_items(p_project_id, 'equipment', 'equipment_ids', array[closure.equipment_id]);
  insert into public.closures (id, project_id, gate_id, equipment_id, starts_at, ends_at, reason, created_by)
    values (p_closure_id, p_project_id, closure.gate_id, closure.equipment_id, closure.starts_at, closure.ends_at,
      closure.reason, auth.uid())
    returning * into closure;

  insert into public.events (project_id, request_id, kind, actor_id, note, details, batch_id)
    select p_project_id, hit.id, 'closure_hit', auth.uid(), closure.reason, jsonb_build_object('closure_id', closure.id), closure.id
    from private.requests_hit_by(closure) hit order by hit.starts_at, hit.number;
  -- Their histories have grown.
  if found then perform private.note_change(p_project_id, 'requests', null, closure.starts_at, closure.ends_at); end if;
  perform private.note_change(p_project_id, 'closures', closure.id, closure.starts_at, closure.ends_at);
  return closure;
end $$;

-- Ends a closure now. One that has not begun is removed, and one that is over or gone is left as it is.
create function public.reopen_closure(p_project_id uuid, p_closure_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  -- A whole minute, so that a booking from the time shown as its end does not overlap it by seconds.
  this_minute constant timestamptz := date_trunc('minute', now());
  closure public.closures;
begin
  perform private.begin_write(p_project_id, 'admin');
  select * into closure from public.closures where id = p_closure_id and project_id = p_project_id and ends_at > now();
  if not found then return; end if;

  if closure.starts_at >= this_minute then
    delete from public.closures where id = closure.id;
  else
    update public.closures set ends_at = this_minute, reopened = true where id = closure.id;
  end if;
  perform private.note_change(p_project_id, 'closures', closure.id, closure.starts_at, closure.ends_at);
end $$;

-- What a closure with these fields hits, or would hit: { count, requests }, with the first 200 in order of start.
create function public.requests_hit(p_project_id uuid, p_fields jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  closure public.closures;
begin
  perform private.require_role(p_project_id);
  closure := private.checked_closure(p_project_id, p_fields);
  return (
    with hit as (select * from private.requests_hit_by(closure))
    select jsonb_build_object(
      'count', (select count(*) from hit),
      'requests', coalesce(jsonb_agg(to_jsonb(listed) order by listed.starts_at, listed.number), '[]'))
    from (select * from hit order by starts_at, number limit 200) listed
  );
end $$;

revoke execute on function public.create_closure, public.reopen_closure, public.requests_hit from public;
grant execute on function public.create_closure, public.reopen_closure, public.requests_hit to authenticated;
