import { DAY, HOUR, MINUTE, msOf } from '#rules/time';

const LATE_AFTER_MS = 15 * MINUTE;

export const hasArrived = (request) => request.status === 'approved' && Boolean(request.actual_start);

export const isLate = (request, now) =>
  request.status === 'approved' && !request.actual_start && now >= msOf(request.starts_at) + LATE_AFTER_MS;

/** Its time is over, and nobody completed or voided it. */
export const isUnclosed = (request, now) => request.status === 'approved' && now > msOf(request.ends_at);

const AT_THE_GATE_MS = 4 * HOUR;

/** Its start is near enough, or past, for it to be at the gate. */
export const isDue = (request, now) => now >= msOf(request.starts_at) - AT_THE_GATE_MS;

/** An arrival at this time is more likely a tap on the wrong booking. */
export const isFarOff = (request, now) => !isDue(request, now) || now > msOf(request.ends_at) + AT_THE_GATE_MS;

/** It starts within 24 hours, or should have already. */
export const isUrgent = (request, now) => msOf(request.starts_at) < now + DAY;

const ARRIVED = { label: 'Arrived', icon: 'flag', tone: 'success', fill: 'successTint' };
const LATE = { label: 'Late', icon: 'alarm', tone: 'danger', fill: 'dangerTint' };
const CANCEL_ASKED = { label: 'Asked to cancel', icon: 'hand-left', tone: 'danger', fill: 'dangerTint' };

export function gateMarkOf(request, now) {
  if (hasArrived(request)) return ARRIVED;
  return isLate(request, now) ? LATE : null;
}

/** What stands out about a request beside its status, such as that it is late: `{ label, icon, tone, fill }` for a Badge. */
export const marksOf = (request, now) =>
  [request.cancel_asked_at && CANCEL_ASKED, gateMarkOf(request, now)].filter(Boolean);
