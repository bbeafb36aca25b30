-- Only admins void, so a creator asks. The request keeps its status and its slot until an admin answers.

create function public.ask_to_cancel(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_reason text default null)
returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  before public.requests;
  after public.requests;
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.request_by_id(p_request_id); end if;
  before := private.open_request(p_request_id, 'ask_cancel');
  after := before;
  after.cancel_asked_at := clock_timestamp();
  after.cancel_reason := private.clean_text(p_reason, 'reason', 500);
  return private.commit_request(before, after, 'cancel_asked', after.cancel_reason, p_operation_id => p_operation_id);
end $$;

-- The creator takes the ask back, or an admin turns it down.
create function public.drop_cancel(p_operation_id uuid, p_project_id uuid, p_request_id uuid)
returns public.requests language plpgsql security definer set search_path = '' as $$
declare
  before public.requests;
  after public.requests;
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.request_by_id(p_request_id); end if;
  before := private.open_request(p_request_id, 'drop_cancel');
  after := before;
  after.cancel_asked_at := null;
  after.cancel_reason := null;
  return private.commit_request(before, after, 'cancel_dropped', p_operation_id => p_operation_id);
end $$;

revoke execute on function public.ask_to_cancel, public.drop_cancel from public;
grant execute on function public.ask_to_cancel, public.drop_cancel to authenticated;
