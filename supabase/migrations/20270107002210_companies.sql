-- The company names that a project already uses, so that one firm keeps one spelling.

-- The most used first: of its people, of its latest bookings and, for admins, of its invitations.
create function public.list_companies(p_project_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  caller public.memberships := private.require_role(p_project_id);
begin
  return to_jsonb(array(
    select company from (
      select company from public.memberships where project_id = p_project_id and removed_at is null
      union all
      select company from public.invitations where project_id = p_project_id and caller.role = 'admin'
      union all
      (select company from public.requests where project_id = p_project_id order by number desc limit 1000)
    ) named
    where company is not null group by company order by count(*) desc, company limit 1000
  ));
end $$;

-- What two spellings of one name share: all but case, accents, spaces and punctuation.
create function private.company_key(p_company text)
returns text language sql immutable set search_path = '' as $$
  select regexp_replace(private.folded(p_company), '[\s.,''&-]', '', 'g')
$$;

-- For each key, the spelling that most of the project's people have.
create function private.company_spellings(p_project_id uuid)
returns jsonb language sql stable set search_path = '' as $$
  select coalesce(jsonb_object_agg(private.company_key(company), company order by people), '{}')
  from (
    select company, count(*) as people from public.memberships
    where project_id = p_project_id and removed_at is null and company is not null group by company
  ) companies
$$;

revoke execute on function public.list_companies from public;
grant execute on function public.list_companies to authenticated;
