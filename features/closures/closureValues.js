import { closureReasonSchema, resolveClosureSpan } from '#rules/closure';
import { addDays, timeOf, toSite } from '#rules/time';
import { resolution } from '@/components/form/resolution';

export const WHOLE_SITE = 'site';

/** From the quarter hour that has just begun until work next ends, which is how wind closes a crane. */
export function likelyClosure(project, now) {
  const { date, time, minutes } = toSite(now, project.time_zone);
  return {
    what: null,
    reason: '',
    allDay: false,
    firstDate: date,
    start: timeOf(minutes - (minutes % 15)),
    lastDate: time < project.work_end ? date : addDays(date, 1),
    end: project.work_end,
  };
}

/** The `gate_id` and `equipment_id` for a choice, or undefined if it names nothing that can be closed. */
export function closedBy(what, site) {
  const idIn = (list) => (list.some((item) => item.active && item.id === what) ? what : null);
  const closed = { gate_id: idIn(site.gates), equipment_id: idIn(site.equipment) };
  return what === WHOLE_SITE || closed.gate_id || closed.equipment_id ? closed : undefined;
}

/** Its form's `context` is `{ site, zone }`. */
export function closureResolver(values, { site, zone }) {
  const closed = closedBy(values.what, site);
  const reason = closureReasonSchema.safeParse(values.reason);
  const span = resolveClosureSpan(values, zone);
  return resolution(
    { ...closed, ...span, reason: reason.data },
    {
      what: !closed && 'Choose what is closed.',
      reason: reason.error?.issues[0].message,
      ...(span.problem && { [span.field]: span.problem }),
    },
  );
}
