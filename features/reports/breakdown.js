import { TYPE_LABELS } from '@/constants/labels';
import { formatNumber, formatPercent, formatTenths, hoursOf, percentOf } from './figures';

/** `lane` marks what is booked for a time, and so has a share of the work hours. */
export const GROUPINGS = {
  gate: { label: 'Gate', none: 'No gate', lane: true },
  equipment: { label: 'Equipment', none: 'No equipment', lane: true },
  company: { label: 'Company', none: 'No company' },
  user: { label: 'Person' },
  type: { label: 'Type' },
};

/** Each is also a table's column. */
export const MEASURES = {
  count: { label: 'Count', title: 'Bookings', value: (group) => group.count, format: formatNumber },
  hours: { label: 'Hours', title: 'Hours', value: (group) => hoursOf(group.minutes), format: formatTenths },
  onTime: {
    label: 'On time',
    unit: '%',
    title: 'On-time rate',
    note: 'Completed bookings that began within 15 minutes of their start.',
    value: (group) => percentOf(group.on_time, group.done),
    format: formatPercent,
    full: 100,
  },
  inUse: {
    label: 'In use',
    unit: '%',
    title: 'Work hours in use',
    note: 'Out of the work hours on days when the site had a booking.',
    value: (group) => percentOf(group.minutes_in_use, group.work_minutes),
    format: formatPercent,
    full: 100,
    lanesOnly: true,
  },
};

export const measuresFor = (by) =>
  Object.keys(MEASURES).filter((name) => GROUPINGS[by].lane || !MEASURES[name].lanesOnly);

function nameOf({ by, key, name }, site) {
  if (key === '') return GROUPINGS[by].none;
  if (by === 'type') return TYPE_LABELS[key];
  return GROUPINGS[by].lane ? site.nameOf(key) : (name ?? 'Former member');
}

/** A summary's groups of one kind, named. */
export function groupsOf({ groups, totals }, by, site) {
  return groups
    .filter((group) => group.by === by)
    .map((group) => ({
      ...group,
      name: nameOf(group, site),
      work_minutes: group.minutes_in_use === undefined ? 0 : totals.work_minutes,
    }));
}

export const columnsFor = (by) => [
  { label: GROUPINGS[by].label, value: (group) => group.name },
  ...measuresFor(by).map((name) => MEASURES[name]),
];
