import { Fragment } from 'react';
import { REQUEST_FIELD_LABELS, STATUS_ICONS } from '@/constants/labels';
import { FieldValue, MemberName, isBlank } from '@/features/requests/FieldValue';
import { numberOf } from '@/features/requests/requestWrites';
import { useProject } from '@/store/project';
import { formatHours, listOf } from '@/utils/format';

const FIELD_LABELS = { ...REQUEST_FIELD_LABELS, actual_start: 'Actual start', actual_end: 'Actual finish' };

function Change({ field, from, to }) {
  const name = FIELD_LABELS[field].toLowerCase();
  const [before, after] = [from, to].map((value, side) => <FieldValue key={side} field={field} value={value} />);
  if (field === 'notes') return 'changed the notes';
  if (field === 'starts_at') return ['moved it from ', before, ' to ', after];
  if (isBlank(from)) return [`set the ${name} to `, after];
  if (isBlank(to)) return [`removed the ${name}, `, before];
  return [`changed the ${name} from `, before, ' to ', after];
}

function Changes({ changes }) {
  const shiftOf = (change) => change && Date.parse(change.to) - Date.parse(change.from);
  const movedWhole = shiftOf(changes.starts_at) === shiftOf(changes.ends_at);
  return Object.keys(FIELD_LABELS)
    .filter((field) => field in changes && !(field === 'ends_at' && movedWhole))
    .map((field, index) => (
      <Fragment key={field}>
        {index > 0 && '; '}
        <Change field={field} {...changes[field]} />
      </Fragment>
    ));
}

const MOST_NAMED = 5;

function despite({ overrode }) {
  if (!overrode) return '';
  const names = overrode.slice(0, MOST_NAMED).map((other) => numberOf(other) || `a closure (${other.reason})`);
  if (overrode.length > MOST_NAMED) names.push(`${overrode.length - MOST_NAMED} more`);
  return ` despite the conflict with ${listOf(names)}`;
}

function Ran({ actual_start, actual_end }) {
  return formatHours(actual_start, actual_end, useProject().time_zone);
}

/** For each kind of event, its icon and what follows the name of whoever did it. */
const EVENTS = {
  created: { icon: 'add-circle-outline', words: () => 'booked it' },
  edited: {
    icon: 'swap-horizontal',
    words: ({ details, from_status, to_status }) => (
      <>
        <Changes changes={details.changes} />
        {from_status !== to_status && ', so it is pending again'}
        {details.arrival_cleared && ', and no longer marked as arrived'}
      </>
    ),
  },
  resubmitted: {
    icon: 'refresh',
    words: ({ details }) => (
      <>
        resubmitted it{Object.keys(details.changes).length > 0 && ', and '}
        <Changes changes={details.changes} />
      </>
    ),
  },
  approved: { icon: STATUS_ICONS.approved, words: ({ details }) => `approved it${despite(details)}` },
  rejected: { icon: STATUS_ICONS.rejected, words: () => 'rejected it' },
  assigned: {
    icon: 'person-outline',
    words: ({ details }) =>
      details.assignee_id ? (
        <>
          assigned it to <MemberName id={details.assignee_id} />
        </>
      ) : (
        'removed the assignee'
      ),
  },
  voided: { icon: STATUS_ICONS.void, words: () => 'voided it' },
  restored: { icon: 'arrow-undo', words: ({ to_status, details }) => `restored it to ${to_status}${despite(details)}` },
  cancel_asked: { icon: 'hand-left-outline', words: () => 'asked to cancel it' },
  cancel_dropped: { icon: 'arrow-undo', words: () => 'kept it, so it is not cancelled' },
  arrived: {
    icon: 'flag-outline',
    words: ({ details }) => (
      <>
        marked it arrived (<FieldValue field="actual_start" value={details.actual_start} />)
      </>
    ),
  },
  completed: {
    icon: STATUS_ICONS.completed,
    words: ({ details }) => (
      <>
        completed it
        {details.actual_end && (
          <>
            {' '}
            (<Ran {...details} />)
          </>
        )}
      </>
    ),
  },
  actuals_corrected: { icon: 'stopwatch-outline', words: ({ details }) => <Changes changes={details.changes} /> },
  closure_hit: { icon: 'remove-circle-outline', words: () => 'added a closure that hits it' },
};

export const iconOfEvent = (event) => EVENTS[event.kind]?.icon ?? 'create-outline';

/** Who did what, for use inside a Text. A kind from a later version of the server still reads as a change. */
export function EventSentence({ event }) {
  return (
    <>
      <MemberName id={event.actor_id} /> {EVENTS[event.kind]?.words(event) ?? 'changed it'}
      {event.note && `: “${event.note}”`}
    </>
  );
}
