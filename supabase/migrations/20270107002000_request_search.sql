-- Finding a request anywhere in a project.

-- Apart from the requests, so that no calendar read carries this second copy of their text.
create table private.request_words (
  request_id uuid primary key references public.requests on delete cascade,
  project_id uuid not null references public.projects on delete cascade,
  starts_at timestamptz not null,
  number int not null,
  words text not null
);
create index on private.request_words (project_id, starts_at, number);
create index on private.request_words using gin (project_id, words extensions.gin_trgm_ops)
  with (gin_pending_list_limit = 256);
alter table private.request_words enable row level security;

create function private.keep_request_words()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  insert into private.request_words as kept
    select id, project_id, starts_at, number,
      private.folded(concat_ws(' ', title, company, load_description, mix_design, notes))
    from written
    on conflict (request_id) do update set (starts_at, words) = (excluded.starts_at, excluded.words)
      where (kept.starts_at, kept.words) <> (excluded.starts_at, excluded.words);
  return null;
end $$;

create trigger keep_words_of_new after insert on public.requests
  referencing new table as written for each statement execute function private.keep_request_words();
create trigger keep_words_of_changed after update on public.requests
  referencing new table as written for each statement execute function private.keep_request_words();

-- Thirty requests that hold every typed word, latest first, after the one whose number was typed.
-- It checks the caller itself, because a policy would keep the search off its index.
create function public.search_requests(
  p_project_id uuid, p_query text, p_before_start timestamptz default null, p_before_number int default null
) returns setof public.requests language plpgsql security definer set search_path = '' as $$
declare
  typed text;
  typed_number int;
  holds_every_word text;
begin
  perform private.require_role(p_project_id);
  typed := private.clean_text(p_query, 'query', 200, true);
  typed_number := substring(typed from '^#? ?([0-9]{1,9})$');
  if p_before_start is null then
    return query select * from public.requests where project_id = p_project_id and number = typed_number;
  end if;

  -- One LIKE for each word, since LIKE ALL cannot use the index.
  select string_agg(distinct format('words like %L', private.containing(word)), ' and ') into holds_every_word
    from regexp_split_to_table(typed, '\s+') word;
  return query execute format(
    'select request.* from (
       select request_id from private.request_words
       where project_id = $1 and (starts_at, number) < ($2, $3) and number <> $4 and %s
       order by starts_at desc, number desc limit 30
     ) page join public.requests request on request.id = page.request_id
     order by request.starts_at desc, request.number desc', holds_every_word)
    using p_project_id, coalesce(p_before_start, 'infinity'), coalesce(p_before_number, 0), coalesce(typed_number, 0);
end $$;

revoke execute on function public.search_requests from public;
grant execute on function public.search_requests to authenticated;
