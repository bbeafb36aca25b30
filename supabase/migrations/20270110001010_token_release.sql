-- A phone withdraws its push token with a key of its own, because its session may be gone before it has a signal.

alter table private.push_tokens add column release_digest bytea;
create index on private.push_tokens (release_digest);

drop function public.register_push_token, public.release_push_token;

-- A token has one holder: whoever signed in on that device last. An earlier holder's key no longer fits it.
create function public.register_push_token(p_token text, p_platform text, p_release_key uuid, p_locale text default 'en-US')
returns void language plpgsql security definer set search_path = '' as $$
declare
  most_devices constant int := 10;
begin
  if not exists (select from public.profiles where id = auth.uid() and deleted_at is null) then
    perform private.refuse(403, 'no_account');
  end if;
  p_token := private.clean_text(p_token, 'token', 1024, true);
  if p_token !~ '^[!-~]+$' then perform private.refuse_field('token', 'unknown'); end if;
  if p_release_key is null then perform private.refuse_field('release_key', 'required'); end if;

  insert into private.push_tokens (token, user_id, platform, locale, release_digest)
    values (p_token, auth.uid(), private.one_of(p_platform, 'platform', '{ios,android}'),
      private.clean_text(p_locale, 'locale', 80, true), sha256(uuid_send(p_release_key)))
    on conflict (token) do update set (user_id, platform, locale, release_digest, registered_at)
      = (excluded.user_id, excluded.platform, excluded.locale, excluded.release_digest, now());
  delete from private.push_tokens where token in (
    select token from private.push_tokens where user_id = auth.uid() order by registered_at desc offset most_devices);
end $$;

-- One key can stand for several tokens, since the system may change a phone's token while someone is signed in.
create function public.release_push_tokens(p_release_key uuid)
returns void language sql security definer set search_path = '' as $$
  delete from private.push_tokens where release_digest = sha256(uuid_send(p_release_key))
$$;

revoke execute on function public.register_push_token, public.release_push_tokens from public;
grant execute on function public.register_push_token to authenticated;
grant execute on function public.release_push_tokens to service_role;
