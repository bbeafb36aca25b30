// Adds comments and photos through the same calls as the app.
import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../../store/outbox/uploadPhoto.js';
import { sql } from './database.js';
import { operationOn } from './sites.js';

/** Gives the comment's row. */
export const comment = (person, request, body, more) =>
  person.rpc('add_comment', { ...operationOn(request), body, ...more });

/** Gives the photo's row. Without `file`, a few bytes stand for the picture. */
export async function addPhoto(person, request, { id = randomUUID(), file = Buffer.from(id), ...more } = {}) {
  const args = { width: 1200, height: 900, bytes: file.length, ...more };
  await uploadPhoto(person, { id, projectId: request.project_id, requestId: request.id, args }, () => file);
  return (await person.run((db) => db.from('photos').select().eq('id', id)))[0];
}

/** Adds the comments "Note 1" to "Note <count>", straight in the database. */
export async function seedComments(author, request, count) {
  await sql(
    `with said as (select i, gen_random_uuid() as id from generate_series(1, $4::int) i),
     placed as (
       insert into public.events (project_id, request_id, kind, actor_id, operation_id, details)
       select $1, $2, 'commented', $3, id, jsonb_build_object('comment_id', id, 'mentions', '[]'::jsonb) from said order by i
       returning id, operation_id
     ), added as (
       insert into public.comments (id, project_id, request_id, author_id, body, event_id)
       select said.id, $1, $2, $3, 'Note ' || i, placed.id from said join placed on placed.operation_id = said.id
     )
     insert into private.threads select $2, $1, max(id) from placed
     on conflict (request_id) do update set last_event_id = excluded.last_event_id`,
    [request.project_id, request.id, author.id, count],
  );
  await sql(`select private.note_change($1, 'threads', $2)`, [request.project_id, request.id]);
}

/** Makes a comment as old as if the server had received it so many minutes ago. */
export const ageComment = ({ id }, minutes) =>
  sql(`update public.comments set at = now() - $2 * interval '1 minute' where id = $1`, [id, minutes]);
