-- Photos. One is added in three steps: reserve a place, upload the file, finish.

create table public.photos (
  -- The id of the operation that added it.
  id uuid primary key,
  project_id uuid not null references public.projects on delete cascade,
  request_id uuid not null references public.requests on delete cascade,
  storage_key text not null unique,
  caption text,
  uploaded_by uuid not null,
  -- When its place was last reserved.
  at timestamptz not null default clock_timestamp(),
  width int not null,
  height int not null,
  bytes int not null,
  -- Null until the whole file is there.
  stored_at timestamptz
);
create index on public.photos (request_id);
create index on public.photos (project_id, id);
create index on public.photos (at) where stored_at is null;

alter table public.photos enable row level security;
create policy "Members read finished photos, and their own unfinished ones" on public.photos for select to authenticated
  using (project_id = any ((select private.my_projects())::uuid[]) and (stored_at is not null or uploaded_by = (select auth.uid())));
grant select on public.photos to authenticated;

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
  values ('photos', 'photos', false, 5242880, '{image/jpeg}') on conflict (id) do nothing;

-- Each of these sees only the rows that the policy above lets the caller see.
create policy "Members read the files of their photos" on storage.objects for select to authenticated
  using (bucket_id = 'photos' and exists (select from public.photos where storage_key = objects.name));
create policy "Uploaders fill the place that they reserved" on storage.objects for insert to authenticated
  with check (bucket_id = 'photos' and exists (select from public.photos where storage_key = objects.name and stored_at is null));
create policy "Uploaders replace a file that is unfinished" on storage.objects for update to authenticated
  using (bucket_id = 'photos' and exists (select from public.photos where storage_key = objects.name and stored_at is null));

create function private.photo_place_held() returns interval language sql immutable as $$ select interval '30 minutes' $$;

create function private.check_photo_room(p_request_id uuid, p_photo_id uuid)
returns void language plpgsql set search_path = '' as $$
begin
  if (
    select count(*) from public.photos
    where request_id = p_request_id and id <> p_photo_id and (stored_at is not null or at > now() - private.photo_place_held())
  ) >= 10 then
    perform private.refuse(409, 'photos_full', '{"most": 10}');
  end if;
end $$;

-- Gives the key to upload to, or null when this photo was finished before.
create function public.reserve_photo(
  p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_width int, p_height int, p_bytes int, p_caption text default null
) returns text language plpgsql security definer set search_path = '' as $$
declare
  file_key text := p_project_id || '/' || p_request_id || '/' || p_operation_id || '.jpg';
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return null; end if;
  perform private.open_thread(p_project_id, p_request_id);
  if (p_width between 1 and 2000 and p_height between 1 and 2000 and p_bytes between 1 and 5242880) is not true then
    perform private.refuse_field('photo', 'out_of_range');
  end if;
  perform private.check_photo_room(p_request_id, p_operation_id);

  insert into public.photos as held (id, project_id, request_id, storage_key, caption, uploaded_by, width, height, bytes)
    values (p_operation_id, p_project_id, p_request_id, file_key, private.clean_text(p_caption, 'caption', 200), auth.uid(),
      p_width, p_height, p_bytes)
    on conflict (id) do update set at = excluded.at where (held.storage_key, held.uploaded_by) = (file_key, auth.uid());
  if not found then perform private.refuse_field('id', 'taken'); end if;
  perform private.reclaim_file(file_key);
  return file_key;
end $$;

create function public.finish_photo(p_operation_id uuid, p_project_id uuid, p_request_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
begin
  if private.is_replay(p_project_id, p_request_id, p_operation_id) then return; end if;
  perform private.open_thread(p_project_id, p_request_id);
  perform private.check_photo_room(p_request_id, p_operation_id);
  update public.photos p set stored_at = clock_timestamp()
    where p.id = p_operation_id and p.request_id = p_request_id and p.uploaded_by = auth.uid() and exists (
      select from storage.objects o
      where o.bucket_id = 'photos' and o.name = p.storage_key and (o.metadata ->> 'size')::bigint = p.bytes);
  if not found then perform private.refuse(409, 'upload_incomplete'); end if;
  perform private.append_to_thread(p_project_id, p_request_id, 'photo_added', jsonb_build_object('photo_id', p_operation_id), p_operation_id);
end $$;

create function public.delete_photo(p_operation_id uuid, p_project_id uuid, p_request_id uuid, p_photo_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  caller public.memberships := private.open_thread(p_project_id, p_request_id, p_even_if_read_only => true);
  uploader uuid := (select uploaded_by from public.photos where id = p_photo_id and request_id = p_request_id);
begin
  if uploader is null then return; end if;
  perform private.begin_write(p_project_id);
  if uploader <> caller.user_id and caller.role <> 'admin' then perform private.refuse(403, 'not_uploader'); end if;
  delete from public.photos where id = p_photo_id;
  perform private.note_change(p_project_id, 'thread_details', p_request_id);
end $$;

revoke execute on function public.reserve_photo, public.finish_photo, public.delete_photo from public;
grant execute on function public.reserve_photo, public.finish_photo, public.delete_photo to authenticated;
