-- Who hears of an event. A write only queues it, so a save costs the same however many are listening.

-- A queue and not a cursor: ids are given before commit, so an event can appear behind a later one.
create table private.untold_events (
  event_id bigint primary key,
  project_id uuid not null references public.projects on delete cascade,
  batch_id uuid,
  set_aside_until timestamptz not null default '-infinity'
);
create index on private.untold_events (project_id, batch_id);
alter table private.untold_events enable row level security;

create function private.queue_events()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  -- Events that are dated in the past are history being loaded, not news.
  insert into private.untold_events (event_id, project_id, batch_id)
    select id, project_id, batch_id from added where at > now() - interval '10 minutes' and kind in (
      'created', 'edited', 'resubmitted', 'approved', 'rejected', 'assigned', 'voided', 'restored', 'arrived', 'completed',
      'cancel_asked', 'cancel_dropped', 'closure_hit', 'commented', 'mentioned', 'join_asked', 'trial_ending', 'plan_expired');
  return null;
end $$;

create trigger queue_for_notices after insert on public.events
  referencing new table as added for each statement execute function private.queue_events();

create index on public.memberships (project_id) where operator_of <> '{}' and removed_at is null;

create function private.operators_of(p_project_id uuid, p_equipment_ids uuid[])
returns setof uuid language sql stable set search_path = '' rows 2 as $$
  select user_id from public.memberships
  where project_id = p_project_id and operator_of <> '{}' and removed_at is null and operator_of && p_equipment_ids
$$;

-- An event's kind, with an edit of time or place told apart as 'moved'.
create function private.cause_of(p_event public.events)
returns text language sql immutable as $$
  select case when p_event.kind = 'edited' and p_event.details -> 'changes' ?| '{starts_at,ends_at,gate_id,equipment_ids}'
    then 'moved' else p_event.kind end
$$;

-- A request's fields as an event left them, though it may have been edited or assigned since.
create function private.request_after(p_request_id uuid, p_event_id bigint)
returns public.requests language plpgsql stable strict set search_path = '' as $$
declare
  request public.requests;
  undone jsonb;
begin
  select * into request from public.requests where id = p_request_id;
  select coalesce(jsonb_object_agg(change.key, change.value -> 'from' order by e.id desc), '{}') into undone
    from public.events e, jsonb_each(e.details -> 'changes') change where e.request_id = p_request_id and e.id > p_event_id;
  if exists (select from public.events where request_id = p_request_id and id > p_event_id and kind = 'assigned') then
    request.assignee_id := (
      select details ->> 'assignee_id' from public.events
      where request_id = p_request_id and id <= p_event_id and kind = 'assigned' order by id desc limit 1);
  end if;
  return jsonb_populate_record(request, undone);
end $$;

-- Each reason that people have to hear of these events, with the switches that push it. The lower the rank, the closer.
create function private.concerns(p_project_id uuid, p_event_ids bigint[])
returns table (rank int, kind text, switches text[], event_ids bigint[], people uuid[])
language plpgsql stable set search_path = '' rows 5 as $$
#variable_conflict use_column
begin
  return query
  with happened as materialized (
    select e.id, e.request_id, e.details, e.to_status, r.status as status_now, private.cause_of(e) as cause,
      case when e.kind in ('approved', 'rejected') then 'decisions' else 'realtime' end as switch,
      r.escort_id, array[
        r.created_by, r.assignee_id, r.escort_id,
        -- Whoever is taken off a request hears of that too.
        (e.details #>> '{changes,escort_id,from}')::uuid,
        case e.kind when 'assigned' then (private.request_after(e.request_id, e.id - 1)).assignee_id end
      ] as involved,
      r.equipment_ids || array(select jsonb_array_elements_text(e.details #> '{changes,equipment_ids,from}')::uuid) as equipment_ids
    from public.events e left join private.request_after(e.request_id, e.id) r on true
    where e.id = any (p_event_ids)
  ), personal (rank, kind, switch, id, request_id, user_id) as (
    -- A mention names no request here, so that no mute stops it.
    select 1, 'mentioned', switch, id, null::uuid, jsonb_array_elements_text(details -> 'mentions')::uuid from happened
    union all
    select 3, 'assigned_to_you', switch, id, request_id, (details ->> 'assignee_id')::uuid from happened where cause = 'assigned'
    union all
    select 3, 'named_escort', switch, id, request_id, escort_id from happened
    where cause = 'created' or details -> 'changes' ? 'escort_id'
    union all
    select 4, cause, switch, id, request_id,
      unnest(involved || array(select f.user_id from public.follows f where f.request_id = h.request_id and f.following))
    from happened h where cause <> 'mentioned'
    union all
    -- An operator first hears of a request when it is approved. A move that is then rejected takes it off their day.
    select 5, cause, 'operator', id, request_id, private.operators_of(p_project_id, equipment_ids) from happened h
    where (cause in ('approved', 'restored', 'edited') and to_status = 'approved')
      or (cause in ('moved', 'rejected', 'voided') and (
        select bool_or(e.to_status = 'approved') from public.events e where e.request_id = h.request_id and e.id < h.id))
  ), for_admins (id, kind) as (
    select id, case
      -- What was decided before this run came needs nobody.
      when cause in ('created', 'resubmitted', 'moved') and status_now = 'pending' then 'needs_approval'
      when cause = 'cancel_asked' and status_now <> 'void' then 'needs_approval'
      when request_id is null or (cause = 'edited' and to_status = 'approved') then cause
    end from happened
  )
  select min(rank), kind, array_agg(distinct switch), array_agg(distinct id), array[user_id] from personal p
  where user_id is not null
    and (select f.following from public.follows f where f.request_id = p.request_id and f.user_id = p.user_id) is not false
  group by kind, user_id
  union all
  select 2, kind, array[case when kind in ('trial_ending', 'plan_expired') then 'always' else 'decisions' end], array_agg(distinct id),
    array(select m.user_id from public.memberships m where m.project_id = p_project_id and m.role = 'admin' and m.removed_at is null)
  from for_admins where kind is not null group by kind
  union all
  select 2, cause, '{always}', array[id], array[private.owner_of(p_project_id)]
  from happened where cause in ('trial_ending', 'plan_expired')
  union all
  -- Those who follow everything have no rank: they only look on.
  select null, cause, array[switch], array_agg(distinct id),
    array(select n.user_id from public.notification_prefs n where n.project_id = p_project_id and n.realtime = 'all')
  from happened where request_id is not null and cause <> 'mentioned' group by cause, switch;
end $$;

-- Gives each person one of their concerns, and gathers those who will read the same words.
create function private.audiences(p_project_id uuid, p_event_ids bigint[], p_actor_id uuid)
returns table (kind text, event_ids bigint[], people uuid[], pushed uuid[])
language plpgsql stable set search_path = '' as $$
#variable_conflict use_column
begin
  return query
  with concerns as materialized (
    select *, dense_rank() over (order by kind, event_ids) as wording from private.concerns(p_project_id, p_event_ids)
  ), muted as materialized (
    select f.user_id, array_agg(e.id) as event_ids
    from public.events e join public.follows f on f.request_id = e.request_id
    where e.id = any (p_event_ids) and not f.following group by f.user_id
  ), candidates as materialized (
    select person.id, c.wording, c.rank,
      (select l.switched_on && c.switches from private.listeners l where l.project_id = p_project_id and l.user_id = person.id) as is_pushed
    from concerns c, lateral (
      select unnest(c.people) except select user_id from muted where muted.event_ids @> c.event_ids and c.kind <> 'mentioned'
    ) person (id)
    where person.id is distinct from p_actor_id
  ), chosen as (
    -- Following everything does not undo a switch that is off for the person's own part in it.
    select distinct on (id) id, wording, is_pushed from candidates where is_pushed is not null
    order by id, rank is null, is_pushed desc, rank, wording
  )
  select words.kind, words.event_ids, readers.people, readers.pushed
  from (select wording, array_agg(id) as people, array_agg(id) filter (where is_pushed) as pushed from chosen group by wording) readers
  join (select distinct on (wording) wording, kind, event_ids from concerns) words using (wording)
  order by wording;
end $$;

create function private.facts_of_events(p_first public.events, p_event_ids bigint[])
returns jsonb language plpgsql stable set search_path = '' as $$
declare
  cause text := private.cause_of(p_first);
  requests public.requests[] := array(
    select private.request_after(request_id, id) from public.events where id = any (p_event_ids) and request_id is not null);
begin
  return coalesce(private.requests_in_brief(requests), '{}') || jsonb_build_object(
    'cause', cause, 'note', p_first.note,
    'was', case cause when 'moved' then private.request_in_brief(private.request_after(p_first.request_id, p_first.id - 1)) end,
    'undecided', case cause when 'moved' then (private.request_by_id(p_first.request_id)).status = 'pending' end,
    'changed', case cause when 'edited' then array(select jsonb_object_keys(p_first.details -> 'changes')) end
  ) || (
    select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(p_first.details)
    where key in ('assignee_id', 'closure_id', 'comment_id', 'name', 'company', 'days'));
end $$;

-- Tells one event, or all of one batch, so that each person gets one notice of it.
create function private.tell_events(p_project_id uuid, p_event_ids bigint[])
returns void language plpgsql set search_path = '' as $$
declare
  -- A batch that both books a request and approves it is news only of the approval.
  outcomes bigint[] := array(select max(id) from public.events where id = any (p_event_ids) group by request_id);
  actor uuid := (select actor_id from public.events where id = p_event_ids[1]);
  audience record;
  event public.events;
  facts jsonb;
  last_end timestamptz;
begin
  for audience in select * from private.audiences(p_project_id, outcomes, actor) loop
    select * into event from public.events where id = audience.event_ids[1];
    facts := private.facts_of_events(event, audience.event_ids);
    last_end := facts ->> 'last_end';
    continue when facts ? 'comment_id' and private.comment_text((facts ->> 'comment_id')::uuid) is null;
    perform private.tell(
      p_project_id, audience.kind, facts, audience.people, audience.pushed, event.at,
      p_event_ids => audience.event_ids, p_actor_id => actor,
      p_stale_at => case
        when event.kind = 'arrived' then event.at + interval '1 hour'
        when facts ? 'comment_id' or last_end <= event.at then event.at + interval '6 hours'
        else least(event.at + interval '6 hours', last_end + interval '5 minutes')
      end);
  end loop;
end $$;

-- Tells the oldest event that waits, with the rest of its batch. False when none does.
create function private.tell_next_event()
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
    delete from private.untold_events where event_id = any (ids);
  exception when others then
    -- One event that cannot be told must not hold up every project.
    raise warning 'Event % could not be told: %', oldest.event_id, sqlerrm;
    update private.untold_events set set_aside_until = now() + interval '5 minutes' where event_id = any (ids);
  end;
  return true;
end $$;

-- Keeps a project from being deleted under its notices. False for one that is archived or gone.
create function private.hold_live_project(p_project_id uuid)
returns boolean language sql set search_path = '' as $$
  select coalesce((select not archived from public.projects where id = p_project_id for key share), false)
$$;
