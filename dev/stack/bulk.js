// Fills a site with more than anyone would enter through the app, straight in the database.
import { sql } from './database.js';

/**
 * Adds `count` requests to a site from newSite, each with its first event: `perDay` on each day that ends with
 * `lastDate`. The last `pending` of them wait; of the rest, most in the past are completed. The same day gets the same
 * requests whatever the count.
 */
export async function seedRequests(site, count, { perDay = 30, lastDate = site.date, pending = 0 } = {}) {
  await sql(
    `with planned as (
       select i, (array['delivery', 'crane', 'delivery', 'concrete'])[i % 4 + 1] as type,
         ($3::date - i / $4 + time '06:00' + (i % $4 * 44 / $4) * interval '15 minutes') at time zone $5 as starts_at,
         (2 + i % 3) * interval '15 minutes' as length, (i * 7 % 45 - 15) * interval '1 minute' as delay
       from generate_series(0, $2::int - 1) i
     ), decided as (
       select *, case when i < $6 then 'pending' when i % 23 = 22 then 'void' when i % 29 = 28 then 'rejected'
         when starts_at + length + delay < now() then 'completed' else 'approved' end as status
       from planned
     ), added as (
       insert into public.requests (
         id, project_id, number, type, title, company, notes, starts_at, ends_at, gate_id, equipment_ids, load_kg,
         volume_m3, status, prev_status, reject_reason, actual_start, actual_end, created_by, created_at, updated_at)
       select gen_random_uuid(), $1, (select coalesce(max(number), 0) from public.requests where project_id = $1) + $2 - i,
         type, (array['Drywall', 'Rebar', 'Ductwork', 'Deck pour', 'Glazing', 'Pipe', 'Block'])[i % 7 + 1] || ', lot ' || i,
         (array['Apex', 'Birch', 'Coastal', 'Delta', 'Eagle'])[i % 5 + 1] || (array[' Steel', ' Supply', ' Concrete'])[i % 3 + 1],
         case when i % 5 = 0 then 'Call the foreman from the gate. Ticket ' || md5(i::text) end,
         starts_at, starts_at + length, case when type <> 'crane' then ($7::uuid[])[i / 2 % 2 + 1] end,
         case when type = 'crane' then array[$8::uuid] when i % 8 = 0 then array[$9::uuid] else '{}' end,
         case type when 'crane' then 500 + i % 40 * 100 end, case type when 'concrete' then 6 + i % 30 end,
         status, case status when 'void' then 'pending' end, case status when 'rejected' then 'No room' end,
         case status when 'completed' then starts_at + delay end, case status when 'completed' then starts_at + delay + length end,
         $10, least(now() - interval '1 hour', starts_at - interval '2 days'), now()
       from decided order by i desc returning *
     )
     insert into public.events (project_id, request_id, kind, actor_id, at, to_status, version)
       select project_id, id, 'created', created_by, created_at, 'pending', updated_at from added`,
    [
      ...[site.project.id, count, lastDate, perDay, site.project.time_zone, pending],
      ...[[site.gateA, site.gateB], site.crane, site.hoist, site.member.id],
    ],
  );
  await sql(`select private.note_change($1, 'requests')`, [site.project.id]);
  await sql('analyze public.requests, public.events');
}

/** Adds `count` members who never sign in, and gives their ids. */
export async function seedMembers(site, count) {
  const added = await sql(
    `with people as (
       insert into public.profiles (id, email, display_name)
       select gen_random_uuid(), 'crew.' || i || '.' || left($1::uuid::text, 8) || '@gateboard.test',
         (array['Ana', 'Ben', 'Chloé', 'Dev', 'Eli', 'Femi', 'Gus', 'Hana', 'Ivan', 'Jo', 'Kai'])[i % 11 + 1] || ' '
           || initcap(translate(left(md5(i::text), 7), '0123456789', 'ilmnorstuy'))
       from generate_series(1, $2::int) i returning *
     )
     insert into public.memberships (project_id, user_id, role, company, display_name, email)
       select $1, id, 'member', 'Trade ' || row_number() over () % 60, display_name, email from people returning user_id`,
    [site.project.id, count],
  );
  await sql(`select private.note_change($1, 'people')`, [site.project.id]);
  await sql('analyze public.memberships');
  return added.map((member) => member.user_id);
}
