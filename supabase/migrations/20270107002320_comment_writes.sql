-- Writing in a thread. Each can wait in a device's outbox, and none changes the request or its version.

-- Takes the project's lock for a write to one of its threads.
create function private.open_thread(p_project_id uuid, p_request_id uuid, p_even_if_read_only boolean default false)
returns public.memberships language plpgsql set search_path = '' as $$
declare
  caller public.memberships := private.begin_write(p_project_id, p_even_if_read_only => p_even_if_read_only);
begin
  if not exists (select from public.requests where id = p_request_id and project_id = p_project_id) then
    perform private.refuse(404, 'no_thread');
  end if;
  return caller;
end $$;

-- Adds a comment's or a photo's event, and gives its id.
create function private.append_to_thread(p_project_id uuid, p_request_id uuid, p_kind text, p_details jsonb, p_operation_id uuid)
returns bigint language plpgsql set search_path = '' as $$
declare
  added bigint;
begin
  insert into public.events (project_id, request_id, kind, actor_id, details, operation_id)
    values (p_project_id, p_request_id, p_kind, auth.uid(), p_details, p_operation_id) returning id into added;
  insert into private.threads values (p_request_id, p_project_id, added)
    on conflict (request_id) do update set last_event_id = added;
  perform private.note_change(p_project_id, 'threads', p_request_id);
  return added;
end $$;

-- The project's people whom a text mentions, apart from its writer.
create function private.members_mentioned(p_project_id uuid, p_body text)
returns uuid[] language sql stable set search_path = '' as $$
  select array(select id from unnest(private.mentioned_ids(p_body)) id where id <> auth.uid() and private.is_member(p_project_id, id))
$$;

-- Whoever has muted the request stays muted.
create function private.start_following(p_project_id uuid, p_request_id uuid, p_user_ids uuid[])
returns void language sql set search_path = '' as $$
  insert into public.follows (project_id, request_id, user_id, following)
    select p_project_id, p_request_id, unnest(p_user_ids), true on conflict do nothing
$$;

create function private.comment_on(p_request_id uuid, p_comment_id uuid)
returns public.comments language plpgsql set search_path = '' as $$
declare
  said public.comments;
begin
  select * into said from public.comments where id = p_comment_id and request_id = p_request_id;
  if not found then perform private.refuse(404, 'comment_gone'); end if;
  return said;
end $$;

create function private.check_changeable(p_comment public.comments)
returns void language plpgsql set search_path = '' as $$
begin
  perform private.begin_write(p_comment.project_id);
  if p_comment.author_id <> auth.uid() then perform private.refuse(403, 'not_author'); end if;
  if p_comment.deleted_at is not null then perform private.refuse(404, 'comment_gone'); end if;
  if now() > p_comment.at + interval '15 minutes' then perform private.refuse(409, 'comment_settled'); end if;
end $$;

create function public.add_comment(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_body text, p_reply_to uuid default null)
returns public.comments language plpgsql security definer set search_path = '' as $$
declare
  said public.comments;
  mentions uuid[];
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return private.comment_on(p_request_id, p_operation_id); end if;
  perform private.open_thread(p_project_id, p_request_id);
  if exists (select from public.comments where id = p_operation_id) then perform private.refuse_field('id', 'taken'); end if;
  if p_reply_to is not null then perform private.comment_on(p_request_id, p_reply_to); end if;
  said.body := private.clean_text(p_body, 'comment', 2000, true);
  mentions := private.members_mentioned(p_project_id, said.body);

  said.event_id := private.append_to_thread(p_project_id, p_request_id, 'commented',
    jsonb_build_object('comment_id', p_operation_id, 'mentions', mentions), p_operation_id);
  insert into public.comments (id, project_id, request_id, author_id, body, reply_to, event_id)
    values (p_operation_id, p_project_id, p_request_id, auth.uid(), said.body, p_reply_to, said.event_id) returning * into said;
  perform private.start_following(p_project_id, p_request_id, mentions || auth.uid());
  return said;
end $$;

create function public.edit_comment(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_comment_id uuid, p_body text)
returns public.comments language plpgsql security definer set search_path = '' as $$
declare
  before public.comments;
  after public.comments;
  added uuid[];
begin
  perform private.open_thread(p_project_id, p_request_id, p_even_if_read_only => true);
  if p_operation_id is null then perform private.refuse_field('id', 'required'); end if;
  before := private.comment_on(p_request_id, p_comment_id);
  if p_operation_id = any (before.edit_ids) then return before; end if;
  perform private.check_changeable(before);
  if cardinality(before.edit_ids) >= 50 then perform private.refuse_field('edits', 'too_many'); end if;
  after.body := private.clean_text(p_body, 'comment', 2000, true);
  if after.body = before.body then return before; end if;

  update public.comments set body = after.body, edited_at = clock_timestamp(), edit_ids = edit_ids || p_operation_id
    where id = p_comment_id returning * into after;
  added := array(select unnest(private.members_mentioned(p_project_id, after.body)) except select unnest(private.mentioned_ids(before.body)));
  if added <> '{}' then
    insert into public.events (project_id, request_id, kind, actor_id, details)
      values (p_project_id, p_request_id, 'mentioned', auth.uid(), jsonb_build_object('comment_id', p_comment_id, 'mentions', added));
    perform private.start_following(p_project_id, p_request_id, added);
  end if;
  perform private.note_change(p_project_id, 'thread_details', p_request_id);
  return after;
end $$;

-- This and the next two set a state, so a replay changes nothing and they need not record their operation.
create function public.delete_comment(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_comment_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  said public.comments;
begin
  perform private.open_thread(p_project_id, p_request_id, p_even_if_read_only => true);
  said := private.comment_on(p_request_id, p_comment_id);
  if said.deleted_at is not null then return; end if;
  perform private.check_changeable(said);
  update public.comments set body = '', deleted_at = clock_timestamp() where id = p_comment_id;
  delete from public.acknowledgements where comment_id = p_comment_id;
  perform private.note_change(p_project_id, 'threads', p_request_id);
end $$;

create function public.acknowledge_comment(
  p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_comment_id uuid, p_acknowledged boolean default true
) returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.open_thread(p_project_id, p_request_id);
  if (private.comment_on(p_request_id, p_comment_id)).deleted_at is not null then return; end if;
  if p_acknowledged then
    insert into public.acknowledgements (comment_id, user_id, project_id) values (p_comment_id, auth.uid(), p_project_id)
      on conflict do nothing;
  else
    delete from public.acknowledgements where comment_id = p_comment_id and user_id = auth.uid();
  end if;
  if found then perform private.note_change(p_project_id, 'thread_details', p_request_id); end if;
end $$;

create function public.follow_request(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_following boolean)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.open_thread(p_project_id, p_request_id, p_even_if_read_only => true);
  if p_following is null then perform private.refuse_field('following', 'required'); end if;
  insert into public.follows (project_id, request_id, user_id, following) values (p_project_id, p_request_id, auth.uid(), p_following)
    on conflict (request_id, user_id) do update set following = excluded.following;
  perform private.note_change(p_project_id, 'thread_details', p_request_id);
end $$;

revoke execute on function
  public.add_comment, public.edit_comment, public.delete_comment, public.acknowledge_comment, public.follow_request from public;
grant execute on function
  public.add_comment, public.edit_comment, public.delete_comment, public.acknowledge_comment, public.follow_request to authenticated;
