-- What every other migration leans on: closed defaults, refusals and the checks of typed text.

create extension if not exists pg_trgm with schema extensions;
create extension if not exists btree_gin with schema extensions;
create extension if not exists unaccent with schema extensions;

-- No API role may use this schema, so nothing in it can be called by name.
create schema private;

alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public revoke all on functions from anon, authenticated;

-- The API answers a PT4xx code with that HTTP status. The app reads the key and the details.
create function private.refuse(p_status int, p_key text, p_details jsonb default '{}')
returns void language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'PT' || p_status, message = p_key, detail = p_details::text;
end $$;

create function private.refuse_field(p_field text, p_reason text)
returns void language sql set search_path = '' as $$
  select private.refuse(422, 'invalid', jsonb_build_object('field', p_field, 'reason', p_reason))
$$;

-- Trims the same characters as JavaScript's trim(), so both sides count the same length.
create function private.trimmed(p_text text)
returns text language sql immutable parallel safe as $$
  select pg_catalog.btrim(p_text, E' \t\n\r\f\u000b\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a\u2028\u2029\u202f\u205f\u3000\ufeff')
$$;

-- Gives the text trimmed, or null for none.
create function private.clean_text(p_text text, p_field text, p_longest int, p_required boolean default false)
returns text language plpgsql set search_path = '' as $$
declare
  cleaned text := nullif(private.trimmed(p_text), '');
begin
  if cleaned is null and p_required then perform private.refuse_field(p_field, 'required'); end if;
  if char_length(cleaned) > p_longest then perform private.refuse_field(p_field, 'too_long'); end if;
  return cleaned;
end $$;

create function private.one_of(p_value text, p_field text, p_choices text[])
returns text language plpgsql set search_path = '' as $$
begin
  if p_value is null or p_value <> all (p_choices) then perform private.refuse_field(p_field, 'unknown'); end if;
  return p_value;
end $$;

-- Refuses an object that names anything but the given fields.
create function private.check_fields(p_fields jsonb, p_allowed text[])
returns void language plpgsql set search_path = '' as $$
declare
  stray text;
begin
  if jsonb_typeof(p_fields) is distinct from 'object' then perform private.refuse_field('fields', 'required'); end if;
  select key into stray from jsonb_object_keys(p_fields - p_allowed) key limit 1;
  if found then perform private.refuse_field(left(stray, 40), 'unknown'); end if;
end $$;

-- Text as searches compare it: without case or accents.
create function private.folded(p_text text)
returns text language sql immutable parallel safe set search_path = '' as $$
  select lower(extensions.unaccent('extensions.unaccent', p_text))
$$;

-- A LIKE pattern that finds the typed text anywhere, and takes its % and _ as plain characters.
create function private.containing(p_text text)
returns text language sql immutable set search_path = '' as $$
  select '%' || regexp_replace(private.folded(p_text), '([\\%_])', '\\\1', 'g') || '%'
$$;
