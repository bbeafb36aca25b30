-- Files whose photo is gone. SQL cannot remove a file, so they wait here for the scheduled run.

create table private.discarded_files (
  storage_key text primary key,
  -- While this is ahead, a run may be removing the file.
  claimed_until timestamptz not null default '-infinity'
);
alter table private.discarded_files enable row level security;

create function private.discard_photo_files()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  insert into private.discarded_files (storage_key) select storage_key from gone on conflict do nothing;
  return null;
end $$;

create trigger discard_files after delete on public.photos referencing old table as gone
  for each statement execute function private.discard_photo_files();

-- An upload that was given up on has come back for its key. A 429 has the device try again shortly.
create function private.reclaim_file(p_storage_key text)
returns void language plpgsql set search_path = '' as $$
declare
  claim timestamptz;
begin
  delete from private.discarded_files where storage_key = p_storage_key returning claimed_until into claim;
  if claim > now() then perform private.refuse(429, 'file_busy'); end if;
end $$;

-- Gives up on uploads that never finished, and hands out the next files to remove.
create function public.claim_discarded_files()
returns text[] language plpgsql security definer set search_path = '' as $$
declare
  claimed text[];
begin
  delete from public.photos where id in (
    select id from public.photos where stored_at is null and at < now() - private.photo_place_held() for update skip locked);
  with taken as (
    update private.discarded_files set claimed_until = now() + interval '10 minutes'
    where storage_key = any (array(
      select storage_key from private.discarded_files where claimed_until < now() limit 500 for update skip locked))
    returning storage_key
  )
  select coalesce(array_agg(storage_key), '{}') into claimed from taken;
  return claimed;
end $$;

create function public.forget_discarded_files(p_storage_keys text[])
returns void language sql security definer set search_path = '' as $$
  delete from private.discarded_files where storage_key = any (p_storage_keys)
$$;

revoke execute on function public.claim_discarded_files, public.forget_discarded_files from public;
grant execute on function public.claim_discarded_files, public.forget_discarded_files to service_role;
