-- A span in which a gate, a piece of equipment or, with neither, the whole site cannot be used.

create table public.closures (
  id uuid primary key,
  project_id uuid not null references public.projects on delete cascade,
  gate_id uuid references public.gates deferrable initially deferred,
  equipment_id uuid references public.equipment deferrable initially deferred,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  reason text not null,
  -- True once an admin has ended it before its time.
  reopened boolean not null default false,
  created_by uuid not null,
  created_at timestamptz not null default now(),
  check (gate_id is null or equipment_id is null),
  check (ends_at > starts_at)
);
create index on public.closures (project_id, ends_at);
create index on public.closures (gate_id) where gate_id is not null;
create index on public.closures (equipment_id) where equipment_id is not null;

alter table public.closures enable row level security;
create policy "Members read closures" on public.closures
  for select to authenticated using (project_id = any ((select private.my_projects())::uuid[]));
grant select on public.closures to authenticated;
