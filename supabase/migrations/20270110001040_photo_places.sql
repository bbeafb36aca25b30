-- Only a finished photo takes one of a request's places. An upload can be given up in many ways that the server never
-- hears of, and finish_photo counts again under the project's lock.

create or replace function private.check_photo_room(p_request_id uuid, p_photo_id uuid)
returns void language plpgsql set search_path = '' as $$
begin
  if (select count(*) from public.photos where request_id = p_request_id and id <> p_photo_id and stored_at is not null) >= 10 then
    perform private.refuse(409, 'photos_full', '{"most": 10}');
  end if;
end $$;

-- So that unfinished files stay bounded. One that is dropped while it is still on its way starts again by itself.
create function private.drop_oldest_uploads()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  delete from public.photos where id in (
    select id from public.photos where request_id = new.request_id and uploaded_by = new.uploaded_by and stored_at is null
    order by at desc offset 20);
  return null;
end $$;

create trigger drop_oldest_uploads after insert on public.photos for each row
  when (new.stored_at is null) execute function private.drop_oldest_uploads();
