-- The shared record: requests, and the events that are their history. Only SQL functions write either.

create table public.requests (
  id uuid primary key,
  project_id uuid not null references public.projects on delete cascade,
  number int not null,
  type text not null,
  title text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  gate_id uuid references public.gates deferrable initially deferred,
  equipment_ids uuid[] not null default '{}',
  feature_id uuid references public.features deferrable initially deferred,
  escort_id uuid,
  company text,
  notes text,
  load_description text,
  load_kg double precision,
  mix_design text,
  volume_m3 double precision,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'completed', 'void')),
  prev_status text,
  reject_reason text,
  assignee_id uuid,
  -- Set before the request is completed, it is the arrival stamp.
  actual_start timestamptz,
  actual_end timestamptz,
  cancel_asked_at timestamptz,
  cancel_reason text,
  created_by uuid not null,
  created_at timestamptz not null default now(),
  -- The request's version. Devices pass it back as the string that they were given.
  updated_at timestamptz not null default now(),
  unique (project_id, number),
  -- Range reads lean on this bound to stay on the index below.
  check (ends_at > starts_at and ends_at - starts_at <= interval '12 hours')
);
create index on public.requests (project_id, starts_at, number);
create index on public.requests (gate_id) where gate_id is not null;
create index on public.requests (feature_id) where feature_id is not null;

create table public.events (
  id bigint generated always as identity primary key,
  project_id uuid not null references public.projects on delete cascade,
  request_id uuid references public.requests on delete cascade,
  kind text not null,
  actor_id uuid,
  at timestamptz not null default clock_timestamp(),
  from_status text,
  to_status text,
  note text,
  details jsonb not null default '{}',
  -- The version that this event gave its request, if it changed it.
  version timestamptz,
  -- Chosen on the device, so that a write which is sent twice is done once.
  operation_id uuid,
  -- Shared by the events of one import, series or bulk decision.
  batch_id uuid
);
create index on public.events (request_id, id);
create index on public.events (project_id, id);
create unique index on public.events (request_id, operation_id) where operation_id is not null;

alter table public.requests enable row level security;
alter table public.events enable row level security;
create policy "Members read requests" on public.requests
  for select to authenticated using (project_id = any ((select private.my_projects())::uuid[]));
create policy "Members read the history" on public.events
  for select to authenticated using (project_id = any ((select private.my_projects())::uuid[]));
grant select on public.requests, public.events to authenticated;
-- Not even the secret key rewrites history.
revoke update, delete, truncate on public.events from service_role;
