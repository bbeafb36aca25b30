// The words of a notice, and where it leads. The inbox and the pushes share them.
import { toSite } from './time.js';

/**
 * @typedef {object} Notice
 * @property {number} id
 * @property {string} kind A key of HEADINGS.
 * @property {string} [cause] The kind of the event behind it.
 * @property {string} project_id
 * @property {string} project_name
 * @property {string} time_zone
 * @property {number} [count] How many requests it is about.
 * @property {{ id, number, title, starts_at, ends_at, places: string[] }[]} [requests] The first few of them.
 * @property {string} [actor] The name of whoever acted.
 */

const HEADINGS = {
  needs_approval: 'Needs approval',
  created: 'Booked',
  resubmitted: 'Resubmitted',
  approved: 'Approved',
  rejected: 'Rejected',
  moved: 'Moved',
  edited: 'Changed',
  assigned: 'Assignee changed',
  assigned_to_you: 'Assigned to you',
  named_escort: 'You are the escort',
  voided: 'Voided',
  restored: 'Restored',
  arrived: 'Arrived',
  completed: 'Completed',
  cancel_asked: 'Asked to cancel',
  cancel_dropped: 'Not cancelled',
  closure_hit: 'Hit by a closure',
  commented: 'New comment',
  mentioned: 'You were mentioned',
  reminder: 'Within the hour',
  digest: 'Daily digest',
  join_asked: 'Asks to join',
  trial_ending: 'Trial ending',
  plan_expired: 'Plan ended',
};

const DEEDS = {
  created: 'Booked',
  resubmitted: 'Resubmitted',
  approved: 'Approved',
  moved: 'Moved',
  assigned: 'Assigned',
  voided: 'Voided',
  restored: 'Restored',
  arrived: 'Checked in',
  completed: 'Completed',
  cancel_asked: 'Asked',
  cancel_dropped: 'Kept',
};

const FIELD_WORDS = {
  feature_id: 'feature of work',
  escort_id: 'escort',
  load_description: 'load',
  load_kg: 'weight',
  mix_design: 'mix',
  volume_m3: 'volume',
};

const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Cuts by whole characters, so that no emoji is split. */
export function clipped(text, longest) {
  const characters = [...text];
  return characters.length > longest ? `${characters.slice(0, longest - 1).join('')}…` : text;
}

/** An admin's notice of a wish to cancel goes to Approvals, but must not read as a wish to approve. */
export const topicOf = ({ kind, cause }) => (cause === 'cancel_asked' ? cause : kind);

function remarkOf(notice, whenAndWhere) {
  const { kind, cause, actor = 'Someone', note, was, changed, assignee } = notice;
  if (notice.comment_id) return notice.comment ? `${actor}: ${notice.comment}` : 'This comment was deleted.';
  if (note) return `${actor}: ${note}`;
  if (was && notice.count === 1) {
    // Or an operator would take the new time as settled.
    const proviso = kind === 'moved' && notice.undecided ? ', subject to approval' : '';
    return `${actor} moved it from ${whenAndWhere(was)}${proviso}`;
  }
  if (changed) return `${actor} changed the ${changed.map((field) => FIELD_WORDS[field] ?? field).join(', ')}`;
  if (kind === 'assigned') return assignee ? `${actor} assigned it to ${assignee}` : `${actor} took the assignee off`;
  return DEEDS[cause] && `${DEEDS[cause]} by ${actor}`;
}

function aboutTheProject({ kind, name = 'Someone', company, days, project_name }) {
  if (kind === 'join_asked') return { subject: name, remark: company && `From ${company}` };
  if (kind === 'trial_ending') {
    return {
      subject: days === 1 ? '1 day left' : `${days} days left`,
      remark: `${project_name} becomes read-only then, unless its owner upgrades.`,
    };
  }
  if (kind === 'plan_expired') {
    return { subject: `${project_name} is read-only`, remark: 'Its owner can upgrade. Reports and export still work.' };
  }
  return { subject: project_name };
}

/**
 * What happened (`heading`), to what (`subject`), when and where (`lines`), and who said or did it (`remark`).
 * Dates are never "today" or "tomorrow", since a notice may be read on any day.
 * @param {Notice} notice
 * @param {{ date(date): string, time(time): string, range(start, end): string }} format For site dates and times.
 */
export function wordsOf(notice, format) {
  const { kind, count, requests, time_zone: zone } = notice;
  const heading = HEADINGS[topicOf(notice)] ?? 'Update';
  if (!requests) return { heading, lines: [], ...aboutTheProject(notice) };

  const dateOf = (instant) => format.date(toSite(instant, zone).date);
  const timeOf = (instant) => toSite(instant, zone).time;
  const whenAndWhere = ({ starts_at, ends_at, places }) =>
    dotted(`${dateOf(starts_at)}, ${format.range(timeOf(starts_at), timeOf(ends_at))}`, places.join(', '));
  const whatAndWhere = ({ title, places }) => dotted(clipped(title, 32), places.join(', '));
  const startOf = ({ starts_at }) => format.time(timeOf(starts_at));
  const agendaLine = (request) => dotted(startOf(request), whatAndWhere(request));
  const counted = count === 1 ? '1 booking' : `${count} bookings`;
  const unlisted = count - requests.length;

  if (kind === 'digest') {
    const rest = unlisted ? [`and ${unlisted} more`] : [];
    return {
      heading,
      subject: `${counted} on ${format.date(notice.date)}`,
      lines: [...requests.map(agendaLine), ...rest],
    };
  }

  const [first] = requests;
  const remark = remarkOf(notice, whenAndWhere);
  if (count === 1) return { heading, subject: `#${first.number} ${first.title}`, lines: [whenAndWhere(first)], remark };

  // A series says what and where once, above its dates.
  const alike = new Set(requests.map(whatAndWhere)).size === 1;
  const dated = requests.map((request) => `${dateOf(request.starts_at)}, ${(alike ? startOf : agendaLine)(request)}`);
  const listed = alike ? [whatAndWhere(first), ...dated] : dated;
  const rest = unlisted ? [`and ${unlisted} more, up to ${dateOf(notice.last_start)}`] : [];
  return { heading, subject: counted, lines: [...listed, ...rest], remark };
}

/**
 * Where a tap leads. It is a push's `data`, so every value is a string.
 * @returns {{ notice_id, project_id, opens: 'approvals' | 'join-requests' | 'plan' | 'request' | 'day', request_id?, date? }}
 */
export function linkOf({ id, kind, project_id, count, requests, time_zone }) {
  const link = { notice_id: String(id), project_id };
  if (kind === 'needs_approval') return { ...link, opens: 'approvals' };
  if (!requests) return { ...link, opens: kind === 'join_asked' ? 'join-requests' : 'plan' };
  if (count === 1 && kind !== 'digest') return { ...link, opens: 'request', request_id: requests[0].id };
  return { ...link, opens: 'day', date: toSite(requests[0].starts_at, time_zone).date };
}
