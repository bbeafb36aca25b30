-- An operator also hears when a closure hits an approved request on their equipment.

create or replace function private.concerns(p_project_id uuid, p_event_ids bigint[])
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
      or (cause = 'closure_hit' and status_now = 'approved')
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
