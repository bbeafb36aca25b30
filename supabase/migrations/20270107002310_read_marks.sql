-- How far each person has read each thread, and so what is unread. None of it takes a project's lock.

-- The requests that have comments or photos, so that they are found without a pass over every comment.
create table private.threads (
  request_id uuid primary key references public.requests on delete cascade,
  project_id uuid not null references public.projects on delete cascade,
  last_event_id bigint not null
);
create index on private.threads (project_id, last_event_id);

create table private.read_marks (
  request_id uuid not null references public.requests on delete cascade,
  user_id uuid not null,
  event_id bigint not null,
  primary key (request_id, user_id)
);
create index on private.read_marks (user_id);

alter table private.threads enable row level security;
alter table private.read_marks enable row level security;

-- The places of the first 100 comments that a member has not read. What was said before they joined is not news.
create function private.unread_comments(p_request_id uuid, p_reader public.memberships)
returns bigint[] language plpgsql stable set search_path = '' as $$
declare
  read_to bigint := coalesce(
    (select event_id from private.read_marks where request_id = p_request_id and user_id = p_reader.user_id), 0);
begin
  return array(
    select event_id from public.comments
    where request_id = p_request_id and event_id > read_to
      and author_id <> p_reader.user_id and deleted_at is null and at > p_reader.joined_at
    order by event_id limit 100);
end $$;

-- Takes a device's marks, { request id: event id }, and answers { request id: [unread count, last event id] }
-- for the 500 threads that were last added to. A mark only moves forward, and never past its thread's end.
create function public.sync_read_marks(p_project_id uuid, p_marks jsonb default '{}')
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  caller public.memberships := private.require_role(p_project_id);
begin
  if jsonb_typeof(p_marks) is distinct from 'object' then perform private.refuse_field('marks', 'required'); end if;
  if (select count(*) from jsonb_object_keys(p_marks)) > 50 then perform private.refuse_field('marks', 'too_many'); end if;

  insert into private.read_marks as held (request_id, user_id, event_id)
    select t.request_id, caller.user_id, least(mark.value::bigint, t.last_event_id)
    from jsonb_each_text(jsonb_strip_nulls(p_marks)) mark
    join private.threads t on t.request_id = mark.key::uuid and t.project_id = p_project_id
    left join private.read_marks old on old.request_id = t.request_id and old.user_id = caller.user_id
    where least(mark.value::bigint, t.last_event_id) > coalesce(old.event_id, 0)
    order by t.request_id
    on conflict (request_id, user_id) do update set event_id = greatest(held.event_id, excluded.event_id);

  return (
    with counted as materialized (
      select t.request_id, t.last_event_id, cardinality(private.unread_comments(t.request_id, caller)) as unread
      from (select * from private.threads where project_id = p_project_id order by last_event_id desc limit 500) t
    )
    select coalesce(jsonb_object_agg(request_id, jsonb_build_array(unread, last_event_id)), '{}') from counted where unread > 0
  );
end $$;

create function private.forget_reader()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  delete from private.read_marks where user_id = new.id;
  delete from public.follows where user_id = new.id;
  return null;
end $$;

create trigger forget_reader after update of deleted_at on public.profiles for each row
  when (new.deleted_at is not null) execute function private.forget_reader();

revoke execute on function public.sync_read_marks from public;
grant execute on function public.sync_read_marks to authenticated;
