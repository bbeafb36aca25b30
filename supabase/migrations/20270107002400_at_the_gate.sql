-- When a request really ran. Arrivals and completions carry the device's times, because they can wait in its outbox.

create function public.arrive_request(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_at timestamptz)
returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  before public.requests;
  after public.requests;
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.request_by_id(p_request_id); end if;
  before := private.open_request(p_request_id, 'arrive');
  perform private.check_instant(p_at, 'actual_start');
  after := before;
  after.actual_start := p_at;
  return private.commit_request(before, after, 'arrived', p_operation_id => p_operation_id,
    p_details => jsonb_build_object('actual_start', p_at));
end $$;

create function public.complete_request(
  p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_actual_start timestamptz, p_actual_end timestamptz
) returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  before public.requests;
  after public.requests;
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.request_by_id(p_request_id); end if;
  before := private.open_request(p_request_id, 'complete');
  perform private.check_actuals(p_actual_start, p_actual_end);
  after := before;
  after.status := 'completed';
  after.actual_start := p_actual_start;
  after.actual_end := p_actual_end;
  return private.commit_request(before, after, 'completed', p_operation_id => p_operation_id,
    p_details => jsonb_build_object('actual_start', p_actual_start, 'actual_end', p_actual_end));
end $$;

-- A completed request takes both times. One that has only arrived takes a start, or null to remove the stamp.
create function public.correct_actuals(p_request_id uuid, p_seen timestamptz, p_actual_start timestamptz, p_actual_end timestamptz)
returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  before public.requests := private.open_request(p_request_id, 'correct');
  after public.requests := before;
begin
  perform private.require_seen(before, p_seen);
  if before.status = 'completed' then
    perform private.check_actuals(p_actual_start, p_actual_end);
  elsif p_actual_end is not null then
    perform private.refuse_field('actual_end', 'unknown');
  elsif p_actual_start is not null then
    perform private.check_instant(p_actual_start, 'actual_start');
  end if;
  after.actual_start := p_actual_start;
  after.actual_end := p_actual_end;
  if private.changes_between(before, after) = '{}' then return before; end if;
  return private.commit_request(before, after, 'actuals_corrected',
    p_details => jsonb_build_object('changes', private.changes_between(before, after)));
end $$;

revoke execute on function public.arrive_request, public.complete_request, public.correct_actuals from public;
grant execute on function public.arrive_request, public.complete_request, public.correct_actuals to authenticated;
