// Sets up closures and repeats through the same calls as the app.
import { randomUUID } from 'node:crypto';
import { resolveClosureSpan } from '#rules/closure';
import { resolveSpan } from '#rules/span';

/** Closes from `date` to `lastDate`: whole days, unless a `start` and an `end` are given. Or give the instants. */
export function close(admin, project, { id = randomUUID(), date, lastDate = date, start, end, ...fields }) {
  const span = date && resolveClosureSpan({ allDay: !start, firstDate: date, lastDate, start, end }, project.time_zone);
  return admin.rpc('create_closure', {
    project_id: project.id,
    closure_id: id,
    fields: { reason: 'High wind', ...span, ...fields },
  });
}

/** The arguments of create_series, for the same site times on each of the `dates`. */
export const seriesCall = (project, { dates, start = '09:00', end = '10:00', ...fields }) => ({
  operation_id: randomUUID(),
  project_id: project.id,
  series_id: randomUUID(),
  fields: { type: 'delivery', title: 'Dumpster swap', ...fields },
  occurrences: dates.map((date) => ({ id: randomUUID(), ...resolveSpan({ date, start, end }, project.time_zone) })),
});

/** Gives the requests, in order of start. */
export async function bookSeries(person, project, series) {
  const call = seriesCall(project, series);
  await person.rpc('create_series', call);
  return person.run((db) => db.from('requests').select().eq('series_id', call.series_id).order('starts_at'));
}

/** Every request of a test's site, in the order booked. */
export const requestsOf = (site) =>
  site.admin.run((db) => db.from('requests').select().eq('project_id', site.project.id).order('number'));
