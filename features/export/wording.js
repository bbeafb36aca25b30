import { toSite } from '#rules/time';
import { shownAmount, unitLabel } from '#rules/units';
import { REQUEST_FIELD_LABELS, TYPE_LABELS } from '@/constants/labels';

const FIELD_LABELS = { ...REQUEST_FIELD_LABELS, actual_start: 'Actual start', actual_end: 'Actual end' };

export const EVENT_LABELS = {
  created: 'Booked',
  edited: 'Edited',
  resubmitted: 'Resubmitted',
  approved: 'Approved',
  rejected: 'Rejected',
  assigned: 'Assigned',
  voided: 'Voided',
  restored: 'Restored',
  arrived: 'Arrived',
  completed: 'Completed',
  actuals_corrected: 'Actual times corrected',
  cancel_asked: 'Asked to cancel',
  cancel_dropped: 'Cancellation dropped',
  closure_hit: 'Hit by a closure',
  commented: 'Commented',
  mentioned: 'Mentioned someone',
  photo_added: 'Added a photo',
};

export const momentText = ({ date, time }) => `${date} ${time}`;

/** Puts a project's ids, instants and stored amounts as its people say them. `names` maps each id to its name. */
export function wordingFor({ time_zone, units }, names) {
  const name = (id) => names.get(id);
  const nameList = (ids) => ids.map(name).sort().join('; ');
  const moment = (instant) => (instant ? toSite(instant, time_zone) : null);
  const amount = (stored, measure) => (stored == null ? null : shownAmount(stored, measure, units));

  function valueText(field, value) {
    if (value == null || value.length === 0) return 'none';
    if (field === 'type') return TYPE_LABELS[value];
    if (field === 'equipment_ids') return nameList(value);
    if (field.endsWith('_id')) return name(value);
    if (/_at$|^actual_/.test(field)) return momentText(moment(value));
    const measure = { load_kg: 'weight', volume_m3: 'volume' }[field];
    return measure ? `${amount(value, measure)} ${unitLabel(measure, units)}` : value;
  }

  function eventDetails({ changes = {}, overrode, ...set }) {
    const said = Object.entries(FIELD_LABELS).flatMap(([field, label]) => {
      const change = changes[field];
      if (change) return `${label}: ${valueText(field, change.from)} → ${valueText(field, change.to)}`;
      return field in set ? `${label}: ${valueText(field, set[field])}` : [];
    });
    const conflicts = overrode?.map(({ number }) => (number ? `#${number}` : 'a closure'));
    return [...said, ...(conflicts ? [`Despite a conflict with ${conflicts.join(', ')}`] : [])].join('; ');
  }

  return { name, nameList, moment, amount, eventDetails };
}
