-- Comments on a request, who has acknowledged each, and who follows the request.

create table public.comments (
  -- The id of the operation that added it.
  id uuid primary key,
  project_id uuid not null references public.projects on delete cascade,
  request_id uuid not null references public.requests on delete cascade,
  author_id uuid not null,
  -- A mention stands in it as @[user id]. Deleting a comment empties it.
  body text not null,
  reply_to uuid,
  at timestamptz not null default clock_timestamp(),
  edited_at timestamptz,
  deleted_at timestamptz,
  -- Its place in the thread: the id of its `commented` event.
  event_id bigint,
  -- The operations that edited it, so that one which is sent twice is done once.
  edit_ids uuid[] not null default '{}'
);
create index on public.comments (request_id, event_id);
create index on public.comments (project_id, id);

create table public.acknowledgements (
  comment_id uuid not null references public.comments on delete cascade,
  user_id uuid not null,
  project_id uuid not null references public.projects on delete cascade,
  at timestamptz not null default clock_timestamp(),
  primary key (comment_id, user_id)
);
create index on public.acknowledgements (project_id);

-- True follows and false mutes. With no row, a request's creator, assignee and escort follow it.
create table public.follows (
  project_id uuid not null references public.projects on delete cascade,
  request_id uuid not null references public.requests on delete cascade,
  user_id uuid not null,
  following boolean not null,
  primary key (request_id, user_id)
);
create index on public.follows (project_id);
create index on public.follows (user_id);

alter table public.comments enable row level security;
alter table public.acknowledgements enable row level security;
alter table public.follows enable row level security;
create policy "Members read comments" on public.comments
  for select to authenticated using (project_id = any ((select private.my_projects())::uuid[]));
create policy "Members read acknowledgements" on public.acknowledgements
  for select to authenticated using (project_id = any ((select private.my_projects())::uuid[]));
create policy "People read what they follow" on public.follows
  for select to authenticated
  using (user_id = (select auth.uid()) and project_id = any ((select private.my_projects())::uuid[]));
grant select on public.comments, public.acknowledgements, public.follows to authenticated;

create function private.mentioned_ids(p_body text)
returns uuid[] language sql immutable set search_path = '' as $$
  select array(
    select distinct found[1]::uuid
    from regexp_matches(p_body, '@\[([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\]', 'g') found order by 1)
$$;

-- A comment as plain words, with each mention under that person's present name. Null once it is deleted.
create function private.comment_text(p_comment_id uuid)
returns text language plpgsql stable set search_path = '' as $$
declare
  said public.comments;
  person record;
begin
  select * into said from public.comments where id = p_comment_id and deleted_at is null;
  if not found or strpos(said.body, '@[') = 0 then return said.body; end if;
  for person in
    select user_id, display_name from public.memberships
    where project_id = said.project_id and user_id = any (private.mentioned_ids(said.body))
  loop
    said.body := replace(said.body, '@[' || person.user_id || ']', '@' || person.display_name);
  end loop;
  return said.body;
end $$;
