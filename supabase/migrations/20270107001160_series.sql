-- Requests that were booked together as a repeat share a series. In all else they are ordinary requests.

alter table public.requests add column series_id uuid;
create index on public.requests (series_id) where series_id is not null;
