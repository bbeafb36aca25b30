// Writes requests straight into the database in whatever state a report should find them.
import { randomUUID } from 'node:crypto';
import { MINUTE, addDays, fromSite, isoOf, msOf } from '#rules/time';
import { sql } from './database.js';

/**
 * Each entry is a request's columns, with its plan as `date` (by default yesterday), `start` and `minutes`. With `took`
 * it was completed in that many minutes, after starting `late` minutes behind. Gives the rows.
 */
export async function seedHistory(site, entries) {
  const rows = entries.map(
    ({ date = addDays(site.date, -2), start = '09:00', minutes = 60, late = 0, took, ...fields }, index) => {
      const starts = msOf(fields.starts_at ?? fromSite(date, start, site.project.time_zone));
      const after = (offset) => isoOf(starts + offset * MINUTE);
      return {
        id: randomUUID(),
        number: index + 1,
        type: 'delivery',
        title: `Load ${index + 1}`,
        equipment_ids: [],
        created_by: site.member.id,
        starts_at: after(0),
        ends_at: after(minutes),
        status: 'approved',
        ...(took && { status: 'completed', actual_start: after(late), actual_end: after(late + took) }),
        ...fields,
      };
    },
  );
  const columns = [...new Set(rows.flatMap(Object.keys))].filter((column) => column !== 'number').join();
  await sql(
    `insert into public.requests (project_id, number, ${columns})
     select $1, number + (select coalesce(max(number), 0) from public.requests where project_id = $1), ${columns}
     from jsonb_populate_recordset(null::public.requests, $2)`,
    [site.project.id, JSON.stringify(rows)],
  );
  await sql(`select private.note_change($1, 'requests')`, [site.project.id]);
  return rows;
}
