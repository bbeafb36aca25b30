-- Archiving a finished project, and bringing it back. private.begin_write is what keeps it read-only.

create function public.set_archived(p_project_id uuid, p_archived boolean)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_write(p_project_id, 'admin', p_even_if_read_only => true);
  if p_archived is null then perform private.refuse_field('archived', 'required'); end if;
  update public.projects p set archived = p_archived from public.accounts a
    where p.id = p_project_id and a.id = p.account_id and private.plan_now(a) <> 'expired';
  if not found then perform private.refuse(402, 'plan_expired'); end if;
  perform private.note_change(p_project_id, 'project');
end $$;

revoke execute on function public.set_archived from public;
grant execute on function public.set_archived to authenticated;
