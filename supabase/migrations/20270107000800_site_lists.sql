-- A site's gates, equipment and features of work. One that was ever used is retired, never deleted.

create table public.gates (
  id uuid primary key,
  project_id uuid not null references public.projects on delete cascade,
  name text not null,
  active boolean not null default true,
  used boolean not null default false
);

create table public.equipment (
  like public.gates including all,
  kind text not null,
  foreign key (project_id) references public.projects on delete cascade
);

create table public.features (
  like public.gates including all,
  code text,
  foreign key (project_id) references public.projects on delete cascade
);

do $$
declare
  list text;
begin
  foreach list in array '{gates,equipment,features}'::text[] loop
    execute format('create index on public.%I (project_id, id)', list);
    execute format('alter table public.%I enable row level security', list);
    execute format(
      'create policy "Members read the list" on public.%I for select to authenticated
         using (project_id = any ((select private.my_projects())::uuid[]))', list);
    execute format('grant select on public.%I to authenticated', list);
  end loop;
end $$;

-- Two lanes with one name could not be told apart. Features may repeat both code and name.
create unique index on public.gates (project_id, lower(name)) where active;
create unique index on public.equipment (project_id, lower(name)) where active;

create function private.list_name(p_list text)
returns text language sql set search_path = '' as $$
  select private.one_of(p_list, 'list', '{gates,equipment,features}')
$$;

create function private.clean_list_item(p_list text, p_fields jsonb)
returns jsonb language sql set search_path = '' as $$
  select jsonb_build_object('name', private.clean_text(p_fields ->> 'name', 'name', 80, true)) || case p_list
    when 'equipment' then jsonb_build_object('kind', private.one_of(p_fields ->> 'kind', 'kind', '{crane,hoist,forklift,pump,other}'))
    when 'features' then jsonb_build_object('code', private.clean_text(p_fields ->> 'code', 'code', 40))
    else '{}'
  end
$$;

create function private.check_list_size(p_project_id uuid, p_list text)
returns void language plpgsql set search_path = '' as $$
declare
  most constant int := 5000;
  size int;
begin
  execute format('select count(*) from public.%I where project_id = $1', p_list) into size using p_project_id;
  if size > most then perform private.refuse(422, 'list_full', jsonb_build_object('most', most)); end if;
end $$;

-- Adds or changes an item. Saving a retired one brings it back.
create function public.save_list_item(p_project_id uuid, p_list text, p_item_id uuid, p_fields jsonb)
returns void language plpgsql security definer set search_path = '' as $$
declare
  item jsonb;
  saved int;
begin
  perform private.begin_write(p_project_id, 'admin');
  if p_item_id is null then perform private.refuse_field('id', 'required'); end if;
  item := private.clean_list_item(private.list_name(p_list), p_fields) || '{"active": true}';

  execute format(
    'insert into public.%1$I as held select * from jsonb_populate_record(null::public.%1$I, $1)
       on conflict (id) do update set %2$s where held.project_id = excluded.project_id',
    p_list, (select string_agg(format('%1$I = excluded.%1$I', key), ', ') from jsonb_object_keys(item) key))
    using item || jsonb_build_object('id', p_item_id, 'project_id', p_project_id, 'used', false);
  get diagnostics saved = row_count;
  if saved = 0 then perform private.refuse_field('id', 'unknown'); end if;

  perform private.check_list_size(p_project_id, p_list);
  perform private.note_change(p_project_id, p_list, p_item_id);
exception when unique_violation then
  perform private.refuse_field('name', 'taken');
end $$;

-- Answers 'deleted' or 'retired'.
create function public.remove_list_item(p_project_id uuid, p_list text, p_item_id uuid)
returns text language plpgsql security definer set search_path = '' as $$
declare
  retired int;
begin
  perform private.begin_write(p_project_id, 'admin');
  execute format('delete from public.%I where project_id = $1 and id = $2 and not used', private.list_name(p_list))
    using p_project_id, p_item_id;
  execute format('update public.%I set active = false where project_id = $1 and id = $2', p_list)
    using p_project_id, p_item_id;
  get diagnostics retired = row_count;
  update public.memberships set operator_of = array_remove(operator_of, p_item_id)
    where p_list = 'equipment' and project_id = p_project_id and p_item_id = any (operator_of);
  if found then perform private.note_change(p_project_id, 'people'); end if;
  perform private.note_change(p_project_id, p_list, p_item_id);
  return case when retired > 0 then 'retired' else 'deleted' end;
end $$;

-- For whatever newly names list items: they must be this project's and in service, and now count as used.
create function private.use_list_items(p_project_id uuid, p_list text, p_field text, p_ids uuid[], p_already uuid[] default '{}')
returns void language plpgsql set search_path = '' as $$
declare
  added uuid[] := array(select id from unnest(p_ids) id where id is not null except select unnest(p_already));
  matched int;
begin
  if added = '{}' then return; end if;
  execute format('select count(*) from public.%I where project_id = $1 and id = any ($2) and active', p_list)
    into matched using p_project_id, added;
  if matched < cardinality(added) then perform private.refuse_field(p_field, 'unavailable'); end if;

  execute format('update public.%I set used = true where id = any ($1) and not used', p_list) using added;
  get diagnostics matched = row_count;
  if matched > 0 then perform private.note_change(p_project_id, p_list); end if;
end $$;

revoke execute on function public.save_list_item, public.remove_list_item from public;
grant execute on function public.save_list_item, public.remove_list_item to authenticated;
