import { addDays, fromSite } from '#rules/time';
import { sql } from '../../stack/database.js';
import { runSchedule } from '../../stack/scheduledRun.js';

/** Weeks of history were just written, so its notices are dated back with it, and the older ones count as read. */
export default async function notices({ project, today, zone }) {
  await runSchedule();
  await sql(
    'update private.messages m set at = e.at from public.events e where e.id = m.event_ids[1] and m.project_id = $1 and m.kind <> $2',
    [project.id, 'reminder'],
  );
  await sql(
    `select private.tell($1, 'digest', facts, array(select user_id from private.listeners where project_id = $1), '{}', $3, $3)
     from private.digest_of($1, $2) facts where facts is not null`,
    [project.id, today, fromSite(addDays(today, -1), '16:00', zone)],
  );
  // Told again in the order of those dates, since an inbox pages by id.
  await sql(
    `with told as (delete from private.messages where project_id = $1 and kind <> 'reminder' returning *)
     select private.tell(project_id, kind, facts, array(select user_id from private.notices where message_id = told.id),
       '{}', at, at, event_ids, actor_id)
     from told order by at`,
    [project.id],
  );
  await sql(
    `update private.notices n set read_at = now() where project_id = $1 and message_id < (
       select message_id from private.notices where user_id = n.user_id order by 1 desc offset 2 limit 1)`,
    [project.id],
  );
}
