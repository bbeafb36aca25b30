-- Reading a request's thread: its events in order, each with its comment or photo.

-- So that the history is found without a pass over a long thread's comments.
create index on public.events (request_id, id) where kind not in ('commented', 'photo_added', 'mentioned');

create function private.thread_entry(p_event public.events)
returns jsonb language plpgsql stable set search_path = '' as $$
declare
  entry jsonb := jsonb_strip_nulls(jsonb_build_object(
    'id', p_event.id, 'kind', p_event.kind, 'actor_id', p_event.actor_id, 'at', p_event.at,
    'from_status', p_event.from_status, 'to_status', p_event.to_status, 'note', p_event.note));
begin
  if p_event.kind <> 'commented' then return entry || jsonb_build_object('details', p_event.details); end if;
  return entry || (
    select jsonb_strip_nulls(jsonb_build_object('at', c.at, 'comment', jsonb_build_object(
      'id', c.id, 'body', c.body, 'edited', nullif(c.edited_at is not null, false), 'deleted', nullif(c.deleted_at is not null, false),
      'acknowledged_by', (select jsonb_agg(a.user_id order by a.at) from public.acknowledgements a where a.comment_id = c.id),
      'quote', (
        -- Cut short, but never inside a mention.
        select jsonb_build_object('id', q.id, 'author_id', q.author_id,
          'body', case when char_length(q.body) <= 240 then q.body else regexp_replace(left(q.body, 240), '@\[[0-9a-f-]*$', '') || '…' end)
        from public.comments q where q.id = c.reply_to))))
    from public.comments c where c.id = (p_event.details ->> 'comment_id')::uuid);
end $$;

-- The entries from p_from on or, without it, those up to p_to. `older` and `newer` are the ids of their neighbours.
create function private.thread_page(p_request_id uuid, p_show text, p_from bigint, p_to bigint, p_count int)
returns jsonb language plpgsql stable set search_path = '' as $$
declare
  page jsonb;
begin
  execute format($query$
    with shown as not materialized (select * from public.events where request_id = $1 and %s),
      page as (select id from shown where %s limit $4)
    select jsonb_build_object(
      'entries', (select coalesce(jsonb_agg(private.thread_entry(e) order by e.id), '[]') from public.events e where e.id = any (array(table page))),
      'older', (select max(id) from shown where id < (select min(id) from page)),
      'newer', (select min(id) from shown where id > (select max(id) from page)))
    $query$,
    case p_show
      when 'comments' then $kinds$kind in ('commented', 'photo_added')$kinds$
      when 'history' then $kinds$kind not in ('commented', 'photo_added', 'mentioned')$kinds$
      else $kinds$kind <> 'mentioned'$kinds$
    end,
    case when p_from is not null then 'id >= $2 order by id' else '($3 is null or id <= $3) order by id desc' end
  ) into page using p_request_id, p_from, p_to, p_count;
  return page;
end $$;

-- The end of a thread, with the request's photos and the reader's own place in it.
create function private.thread_end(p_request_id uuid, p_reader public.memberships, p_count int)
returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.thread_page(p_request_id, 'all', null, null, p_count) - 'newer' || jsonb_strip_nulls(jsonb_build_object(
    'first_unread', (private.unread_comments(p_request_id, p_reader))[1],
    'following', (select following from public.follows where request_id = p_request_id and user_id = p_reader.user_id),
    'photos', (
      select jsonb_agg(to_jsonb(p) - '{project_id,request_id,stored_at}'::text[] order by p.stored_at)
      from public.photos p where p.request_id = p_request_id and p.stored_at is not null),
    'now', now()));
end $$;

-- The last 20 entries, or up to 200 to reach back to p_back_to: an open thread grows, and drops nothing in view.
-- Someone who opens it far behind gets the last 10 and, as `unread_page`, the 10 from their first unread on.
create function public.read_thread(p_project_id uuid, p_request_id uuid, p_back_to bigint default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  caller public.memberships := private.require_role(p_project_id);
  -- A request that is still in a device's outbox has an empty thread, and so has another project's.
  known_id uuid := (select id from public.requests where id = p_request_id and project_id = p_project_id);
  unread bigint[];
begin
  if p_back_to is null then
    unread := private.unread_comments(known_id, caller);
    if cardinality(unread) <= 20 then return private.thread_end(known_id, caller, 20); end if;
    return private.thread_end(known_id, caller, 10)
      || jsonb_build_object('unread_page', private.thread_page(known_id, 'all', unread[1], null, 10));
  end if;
  return private.thread_end(known_id, caller, greatest(10, (
    select count(*)::int from (select from public.events where request_id = known_id and id >= p_back_to and kind <> 'mentioned' limit 200) held)));
end $$;

create function public.read_thread_page(
  p_project_id uuid, p_request_id uuid, p_show text default 'all', p_from bigint default null, p_to bigint default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_role(p_project_id);
  return private.thread_page((select id from public.requests where id = p_request_id and project_id = p_project_id),
    private.one_of(p_show, 'show', '{all,comments,history}'), p_from, p_to, 20);
end $$;

-- The ends of many threads, by request id, for a device to keep.
create function public.read_threads(p_project_id uuid, p_request_ids uuid[])
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  caller public.memberships := private.require_role(p_project_id);
begin
  if cardinality(p_request_ids) > 200 then perform private.refuse_field('request_ids', 'too_many'); end if;
  return (
    select coalesce(jsonb_object_agg(id, private.thread_end(id, caller, 20)), '{}')
    from public.requests where id = any (p_request_ids) and project_id = p_project_id);
end $$;

-- The requests with comments or photos, from two weeks ago on.
create function public.list_threads(p_project_id uuid)
returns uuid[] language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_role(p_project_id);
  return array(
    select r.id from public.requests r join private.threads t on t.request_id = r.id
    where r.project_id = p_project_id and r.starts_at > now() - interval '14 days' order by r.starts_at limit 2000);
end $$;

revoke execute on function public.read_thread, public.read_thread_page, public.read_threads, public.list_threads from public;
grant execute on function public.read_thread, public.read_thread_page, public.read_threads, public.list_threads to authenticated;
