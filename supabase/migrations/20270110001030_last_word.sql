-- Whoever is taken off a request hears of nothing after that, so a later change must not cost them that one push.

-- The people with a part in a request that an edit or an assignment can take away.
create function private.crew_of(p_request public.requests)
returns uuid[] language sql stable set search_path = '' as $$
  select array[p_request.assignee_id, p_request.escort_id]
    || array(select private.operators_of(p_request.project_id, p_request.equipment_ids))
$$;

-- For a message that is out of date: those whom its event took off the request and who are still off it, and the
-- message with the request as it stands now. Both are null when there is nobody.
create function private.last_word(p_message private.messages, out message jsonb, out readers uuid[])
language plpgsql stable set search_path = '' as $$
declare
  cause constant text := p_message.facts ->> 'cause';
  told public.events;
  request public.requests;
begin
  if (cause in ('moved', 'edited', 'resubmitted', 'assigned')) is not true then return; end if;
  select * into told from public.events where id = p_message.event_ids[1];
  if not found or (select archived from public.projects where id = told.project_id) then return; end if;

  request := private.request_by_id(told.request_id);
  select array_agg(person) into readers from (
    select unnest(private.crew_of(private.request_after(told.request_id, told.id - 1)))
    except select unnest(private.crew_of(private.request_after(told.request_id, told.id)) || private.crew_of(request))
  ) taken_off (person) where person is not null;
  if readers is null then return; end if;

  p_message.kind := cause;
  p_message.facts := p_message.facts || private.requests_in_brief(array[request])
    || jsonb_build_object('undecided', request.status = 'pending', 'assignee_id', request.assignee_id);
  message := private.message_as_read(p_message);
end $$;

-- What to push now, and to whom: with null for `readers`, to all for whom it was queued. A message that cannot be
-- put into words is not pushed, so that it holds up no other.
create function private.push_of(p_message private.messages, out message jsonb, out readers uuid[])
language plpgsql stable set search_path = '' as $$
begin
  message := private.message_to_push(p_message);
  if message is null then select word.message, word.readers into message, readers from private.last_word(p_message) word; end if;
exception when others then
  raise warning 'Message % could not be pushed: %', p_message.id, sqlerrm;
  message := null;
end $$;

create or replace function public.claim_pushes()
returns jsonb language plpgsql security definer set search_path = '' set jit = off as $$
declare
  room int := 2500;
  queued private.messages;
  message jsonb;
  readers uuid[];
  taken int;
  sends jsonb;
  all_sends jsonb;
begin
  for queued in
    select * from private.messages where id = any (array(
      select distinct message_id from (
        select message_id from private.pushes where due_at <= now() order by due_at, message_id limit room) due))
    order by id limit 50
  loop
    select push.message, push.readers into message, readers from private.push_of(queued) push;
    with due as materialized (
      select p.ctid as place, p.stale_at, (
        select t from private.push_tokens t
        where t.token = p.token and t.user_id = p.user_id and message is not null and p.stale_at > now()
          and (readers is null or p.user_id = any (readers)) and private.is_member(queued.project_id, p.user_id)) as device
      from private.pushes p where p.message_id = queued.id and p.due_at <= now() limit room for update of p skip locked
    ), dropped as (
      delete from private.pushes where ctid = any (array(select place from due where (device).token is null))
    ), kept as (
      update private.pushes set claimed = true, due_at = now() + interval '1 minute', tries = tries + 1
      where ctid = any (array(select place from due where (device).token is not null))
    )
    select (select count(*) from due), coalesce(jsonb_agg(send), '[]') into taken, sends from (
      select message, (device).locale, min(stale_at) as stale_at,
        jsonb_agg(jsonb_build_object('token', (device).token, 'platform', (device).platform)) as tokens
      from due where (device).token is not null group by (device).locale) send;

    if taken > 0 then all_sends := coalesce(all_sends, '[]') || sends; end if;
    room := room - taken;
    exit when room = 0;
  end loop;
  return all_sends;
end $$;
