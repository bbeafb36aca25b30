import { addDays, daysBetween, isDate, isTime, minutesOf, timeOf, toSite } from '#rules/time';
import { listOf } from '@/utils/format';
import { LIST_FIELDS, valuesOf } from './formValues';

/**
 * What a form starts from.
 * @typedef {object} Opening
 * @property {object} values
 * @property {string} [origin] Names the slot or the request that it was opened for, if any.
 * @property {string} [note] What to say above the form.
 * @property {string[]} [likelyDates]
 */

const TYPE_FOR_KIND = { crane: 'crane', pump: 'concrete' };

/** The start of work or, today, the next full hour. */
function likelyStart(date, clock, project) {
  const nextHour = date === clock.date ? Math.min(Math.ceil(clock.minutes / 60), 23) * 60 : 0;
  return timeOf(Math.max(minutesOf(project.work_start), nextHour));
}

/** An hour in the slot that a link names. Whatever it gets wrong is left for the person to choose. */
export function openingAt(link, { project, site, now }) {
  const clock = toSite(now, project.time_zone);
  const date = isDate(link.date) ? link.date : clock.date;
  const start = isTime(link.start) ? link.start : likelyStart(date, clock, project);
  const gate = site.gates.find((item) => item.active && item.id === link.gate);
  const equipment = site.equipment.find((item) => item.active && item.id === link.equipment);
  const known = {
    type: TYPE_FOR_KIND[equipment?.kind],
    company: project.company,
    gate_id: gate?.id,
    equipment_ids: equipment && [equipment.id],
  };
  return {
    values: { ...valuesOf(known, project), date, start, end: timeOf(minutesOf(start) + 60) },
    origin: link.start || gate || equipment ? [date, link.start, gate?.id, equipment?.id].join() : undefined,
  };
}

/** A request again at the same time of day, on the first date after its own that is still to come. */
export function openingFrom(request, { project, site, now }) {
  const clock = toSite(now, project.time_zone);
  const values = valuesOf(request, project);
  const soonest = values.start > clock.time ? clock.date : addDays(clock.date, 1);
  const date = values.date < soonest ? soonest : addDays(values.date, 1);
  const sameWeekday = addDays(values.date, Math.ceil(daysBetween(values.date, date) / 7) * 7);

  const inService = (id) => (site.itemOf(id)?.active ? id : null);
  const retired = LIST_FIELDS.flatMap((field) => values[field] ?? []).filter((id) => !inService(id));
  const names = listOf(retired.map((id) => site.itemOf(id)?.name));
  const leftOut = retired.length > 1 ? 'are retired, so they were left out' : 'is retired, so it was left out';
  return {
    values: {
      ...values,
      date,
      gate_id: inService(values.gate_id),
      equipment_ids: values.equipment_ids.filter(inService),
      feature_id: inService(values.feature_id),
    },
    origin: request.id,
    note: retired.length > 0 ? `${names} ${leftOut}.` : undefined,
    likelyDates: [...new Set([date, addDays(date, 1), sameWeekday])],
  };
}
