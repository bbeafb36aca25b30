-- A notice that asks for a decision stops counting as unread once any admin has made it.

create index on private.messages using gin (event_ids) where kind = 'needs_approval';

-- A locked notice is being marked as read by its own reader.
create function private.mark_read_for_all(p_message_id bigint)
returns void language sql set search_path = '' as $$
  update private.notices set read_at = now() where message_id = p_message_id and user_id in (
    select user_id from private.notices where message_id = p_message_id and read_at is null for update skip locked)
$$;

create function private.settle_ask_to_join()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  if new.id is null or new.declined_at is not null then
    perform private.mark_read_for_all(id) from private.messages
      where kind = 'join_asked' and actor_id = old.user_id and project_id = old.project_id;
  end if;
  return null;
end $$;

create trigger settle_ask after delete or update of declined_at on public.join_requests
  for each row execute function private.settle_ask_to_join();

-- A rejection ends an ask to cancel too.
create or replace function private.outdates(p_later public.events, p_message private.messages)
returns boolean language sql immutable set search_path = '' as $$
  select p_later.kind = 'voided' or case
    when p_message.facts ->> 'cause' = 'cancel_asked' then p_later.kind in ('cancel_dropped', 'rejected', 'completed')
    when p_message.kind = 'cancel_dropped' then p_later.kind = 'cancel_asked'
    when p_message.kind = 'reminder' and p_later.kind = 'arrived' then true
    when p_message.kind in ('needs_approval', 'approved', 'rejected', 'voided', 'restored', 'reminder')
      then p_later.from_status <> p_later.to_status or private.cause_of(p_later) = 'moved'
    when p_message.kind in ('created', 'resubmitted', 'moved', 'closure_hit') then private.cause_of(p_later) = 'moved'
    when p_message.kind in ('assigned', 'assigned_to_you') then p_later.kind = 'assigned'
    when p_message.kind = 'named_escort' then p_later.details -> 'changes' ? 'escort_id'
    when p_message.kind = 'arrived' then p_later.kind = 'completed'
  end
$$;

create function private.settle_asks(p_event_ids bigint[])
returns void language plpgsql set search_path = '' as $$
declare
  earlier_ids constant bigint[] := array(
    select earlier.id from public.events later
    join public.events earlier on earlier.request_id = later.request_id and earlier.id < later.id
    where later.id = any (p_event_ids) and later.kind not in ('commented', 'mentioned')
      and earlier.kind in ('created', 'resubmitted', 'edited', 'cancel_asked'));
  ask private.messages;
begin
  for ask in select * from private.messages where kind = 'needs_approval' and event_ids && earlier_ids loop
    continue when not exists (select from private.notices where message_id = ask.id and read_at is null)
      or private.message_to_push(ask) is not null;
    perform private.mark_read_for_all(ask.id);
  end loop;
end $$;

create or replace function private.tell_next_event()
returns boolean language plpgsql set search_path = '' as $$
declare
  oldest private.untold_events;
  ids bigint[];
begin
  select * into oldest from private.untold_events where set_aside_until <= now() order by event_id limit 1;
  if not found then return false; end if;
  ids := oldest.event_id || array(
    select event_id from private.untold_events
    where project_id = oldest.project_id and batch_id = oldest.batch_id and event_id <> oldest.event_id);

  begin
    if private.hold_live_project(oldest.project_id) then perform private.tell_events(oldest.project_id, ids); end if;
    perform private.settle_asks(ids);
    delete from private.untold_events where event_id = any (ids);
  exception when others then
    -- One event that cannot be told must not hold up every project.
    raise warning 'Event % could not be told: %', oldest.event_id, sqlerrm;
    update private.untold_events set set_aside_until = now() + interval '5 minutes' where event_id = any (ids);
  end;
  return true;
end $$;
