-- A message holds the facts once. A notice is one person's copy of it, and a push is one device's.

create table private.messages (
  id bigint generated always as identity primary key,
  project_id uuid not null references public.projects on delete cascade,
  kind text not null,
  actor_id uuid,
  facts jsonb not null,
  -- What it reports. A later event on the same request can make it old news.
  event_ids bigint[] not null,
  at timestamptz not null
);
create index on private.messages (project_id);
create index on private.messages (at);

create table private.notices (
  user_id uuid not null,
  message_id bigint not null references private.messages on delete cascade,
  project_id uuid not null,
  read_at timestamptz,
  primary key (user_id, message_id)
);
create index on private.notices (message_id);
create index on private.notices (user_id, project_id) where read_at is null;

create table private.pushes (
  message_id bigint not null references private.messages on delete cascade,
  token text not null,
  user_id uuid not null,
  stale_at timestamptz not null,
  due_at timestamptz not null default now(),
  -- While a run is sending it, due_at is when another may take it over.
  claimed boolean not null default false,
  tries int not null default 0,
  primary key (message_id, token)
);
create index on private.pushes (due_at, message_id);

alter table private.messages enable row level security;
alter table private.notices enable row level security;
alter table private.pushes enable row level security;

-- Puts one message in these people's inboxes, and queues it for the devices of those in p_pushed.
create function private.tell(
  p_project_id uuid, p_kind text, p_facts jsonb, p_people uuid[], p_pushed uuid[],
  p_at timestamptz, p_stale_at timestamptz, p_event_ids bigint[] default '{}', p_actor_id uuid default null
) returns bigint language plpgsql set search_path = '' as $$
declare
  message bigint;
begin
  insert into private.messages (project_id, kind, actor_id, facts, event_ids, at)
    values (p_project_id, p_kind, p_actor_id, jsonb_strip_nulls(p_facts), p_event_ids, p_at) returning id into message;
  insert into private.notices (user_id, message_id, project_id) select unnest(p_people), message, p_project_id;
  insert into private.pushes (message_id, token, user_id, stale_at)
    select message, token, user_id, p_stale_at from unnest(p_pushed) pushed (user_id) join private.push_tokens using (user_id);
  return message;
end $$;

-- What, when and where.
create function private.request_in_brief(p_request public.requests)
returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'id', p_request.id, 'number', p_request.number, 'title', p_request.title,
    'starts_at', p_request.starts_at, 'ends_at', p_request.ends_at,
    'places', array(select name from public.gates where id = p_request.gate_id)
      || array(select name from public.equipment where id = any (p_request.equipment_ids) order by name));
end $$;

-- How many requests there are, and the first few. Null for none.
create function private.requests_in_brief(p_requests public.requests[])
returns jsonb language sql stable set search_path = '' as $$
  select jsonb_build_object('count', count(*), 'last_start', max(starts_at), 'last_end', max(ends_at), 'requests', array(
    select private.request_in_brief(r) from unnest(p_requests) r order by r.starts_at, r.number limit 8))
  from unnest(p_requests) having count(*) > 0
$$;

-- Names and comments are looked up at each reading, so that what was deleted does not live on in an inbox.
create function private.message_as_read(p_message private.messages)
returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return (
    select p_message.facts || jsonb_strip_nulls(jsonb_build_object(
      'id', p_message.id, 'kind', p_message.kind, 'at', p_message.at,
      'project_id', p.id, 'project_name', p.name, 'time_zone', p.time_zone,
      'actor', (select display_name from public.memberships where project_id = p.id and user_id = p_message.actor_id),
      'assignee', (
        select display_name from public.memberships where project_id = p.id and user_id = (p_message.facts ->> 'assignee_id')::uuid),
      'comment', case when p_message.facts ? 'comment_id' then
        left(private.comment_text((p_message.facts ->> 'comment_id')::uuid), 600) end))
    from public.projects p where p.id = p_message.project_id);
end $$;

-- A page of the caller's notices from all of their projects, newest first.
create function public.list_notices(p_before bigint default null)
returns jsonb language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(
    private.message_as_read(m) || jsonb_build_object('unread', page.read_at is null) order by m.id desc), '[]')
  from (
    select message_id, read_at from private.notices
    where user_id = auth.uid() and message_id < coalesce(p_before, 9223372036854775807)
      and project_id = any ((select private.my_projects())::uuid[])
    order by message_id desc limit 30
  ) page
  join private.messages m on m.id = page.message_id
$$;

-- Counts up to 1,000.
create function public.count_unread_notices()
returns int language sql stable security definer set search_path = '' as $$
  select count(*)::int from (
    select from private.notices
    where user_id = auth.uid() and read_at is null and project_id = any ((select private.my_projects())::uuid[]) limit 1000
  ) unread
$$;

-- Takes a range of ids, so that "all" leaves alone what came after the person last looked.
create function public.mark_notices_read(p_last bigint, p_first bigint default 0)
returns void language sql security definer set search_path = '' as $$
  update private.notices set read_at = now()
  where user_id = auth.uid() and read_at is null and message_id between p_first and p_last
$$;

revoke execute on function public.list_notices, public.count_unread_notices, public.mark_notices_read from public;
grant execute on function public.list_notices, public.count_unread_notices, public.mark_notices_read to authenticated;

create function private.end_notices_of_member()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  delete from private.notices where user_id = new.user_id and project_id = new.project_id;
  delete from public.notification_prefs where user_id = new.user_id and project_id = new.project_id;
  return null;
end $$;

create trigger end_notices after update of removed_at on public.memberships for each row
  when (old.removed_at is null and new.removed_at is not null) execute function private.end_notices_of_member();

create function private.end_notices_of_person()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  delete from private.push_tokens where user_id = new.id;
  delete from private.notices where user_id = new.id;
  delete from public.notification_prefs where user_id = new.id;
  -- The one kind of message that holds a name of its own.
  update private.messages set facts = facts - '{name,company}'::text[] where kind = 'join_asked' and actor_id = new.id;
  return null;
end $$;

create index on private.messages (actor_id) where kind = 'join_asked';
create trigger end_notices after update of deleted_at on public.profiles for each row
  when (new.deleted_at is not null) execute function private.end_notices_of_person();
