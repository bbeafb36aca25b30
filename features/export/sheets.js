// What each sheet of an export holds. A cell is text, a number, or a site's `{ date, time, minutes }`.
import { unitLabel } from '#rules/units';
import { EQUIPMENT_KIND_LABELS, ROLE_LABELS, STATUS_LABELS, TYPE_LABELS, UNIT_SYSTEM_LABELS } from '@/constants/labels';
import { zoneCity } from '@/utils/format';
import { EVENT_LABELS, wordingFor } from './wording';

const ROOM_FOR_FILTER = 4;

const column = (heading, width, read) => ({ heading, width: Math.max(width, heading.length + ROOM_FOR_FILTER), read });
const plain = (heading, width, field) => column(heading, width, (record) => record[field]);
const labelled = (heading, field, labels) => {
  const width = Math.max(...Object.values(labels).map((label) => label.length)) + 2;
  return column(heading, width, (record) => labels[record[field]] ?? record[field]?.replaceAll('_', ' '));
};

/** The sheets by the part that fills each, in the order shown. */
export function sheetsFor(project, names) {
  const words = wordingFor(project, names);
  const named = (heading, field, width = 20) => column(heading, width, (record) => words.name(record[field]));
  const moment = (heading, field) => column(heading, 18, (record) => words.moment(record[field]));
  const zoned = (heading, field) => moment(`${heading} (${zoneCity(project.time_zone)} time)`, field);
  const amount = (heading, field, measure) =>
    column(`${heading} (${unitLabel(measure, project.units)})`, 12, (record) => words.amount(record[field], measure));
  const ofRequest = [
    column('Request', 8, ({ request }) => request.number),
    column('Title', 32, ({ request }) => request.title),
  ];
  const inService = column('In service', 10, ({ active }) => (active ? 'Yes' : 'No'));
  const sheet = (name, ...columns) => ({ name, columns });

  return {
    requests: sheet(
      'Requests',
      plain('Number', 8, 'number'),
      labelled('Type', 'type', TYPE_LABELS),
      plain('Title', 32, 'title'),
      labelled('Status', 'status', STATUS_LABELS),
      zoned('Start', 'starts_at'),
      moment('End', 'ends_at'),
      named('Gate', 'gate_id', 16),
      column('Equipment', 24, ({ equipment_ids }) => words.nameList(equipment_ids)),
      named('Feature of work', 'feature_id', 30),
      plain('Company', 24, 'company'),
      named('Escort', 'escort_id'),
      named('Assignee', 'assignee_id'),
      plain('Load description', 24, 'load_description'),
      amount('Weight', 'load_kg', 'weight'),
      plain('Mix', 18, 'mix_design'),
      amount('Volume', 'volume_m3', 'volume'),
      moment('Actual start', 'actual_start'),
      moment('Actual end', 'actual_end'),
      plain('Reason for rejection', 30, 'reject_reason'),
      named('Booked by', 'created_by'),
      moment('Booked on', 'created_at'),
      plain('Notes', 60, 'notes'),
    ),
    history: sheet(
      'History',
      ...ofRequest,
      zoned('When', 'at'),
      named('Who', 'actor_id'),
      labelled('What', 'kind', EVENT_LABELS),
      labelled('Status before', 'from_status', STATUS_LABELS),
      labelled('Status after', 'to_status', STATUS_LABELS),
      plain('Note', 36, 'note'),
      column('Details', 70, ({ details }) => words.eventDetails(details)),
    ),
    comments: sheet(
      'Comments',
      ...ofRequest,
      zoned('When', 'at'),
      named('Who', 'author_id'),
      plain('Comment', 70, 'text'),
      plain('In reply to', 32, 'reply_to'),
      column('Acknowledged by', 24, ({ acknowledged_by }) => words.nameList(acknowledged_by)),
      moment('Edited', 'edited_at'),
      moment('Deleted', 'deleted_at'),
    ),
    photos: sheet(
      'Photos',
      ...ofRequest,
      zoned('When', 'at'),
      named('Who', 'uploaded_by'),
      plain('Caption', 40, 'caption'),
      plain('Width (px)', 10, 'width'),
      plain('Height (px)', 10, 'height'),
      plain('Problem', 30, 'problem'),
    ),
    people: sheet(
      'People',
      plain('Name', 24, 'display_name'),
      plain('Company', 24, 'company'),
      labelled('Role', 'role', ROLE_LABELS),
      plain('Email', 34, 'email'),
      plain('Phone', 18, 'phone'),
      column('Operates', 24, ({ operator_of }) => words.nameList(operator_of)),
      zoned('Joined', 'joined_at'),
      moment('Left', 'removed_at'),
    ),
    gates: sheet('Gates', plain('Name', 30, 'name'), inService),
    equipment: sheet(
      'Equipment',
      plain('Name', 30, 'name'),
      labelled('Kind', 'kind', EQUIPMENT_KIND_LABELS),
      inService,
    ),
    features: sheet('Features', plain('Code', 14, 'code'), plain('Name', 44, 'name'), inService),
    closures: sheet(
      'Closures',
      column('Closed', 24, ({ gate_id, equipment_id }) => words.name(gate_id ?? equipment_id) ?? 'Whole site'),
      zoned('From', 'starts_at'),
      moment('Until', 'ends_at'),
      plain('Reason', 40, 'reason'),
      named('Closed by', 'created_by'),
    ),
    project: sheet(
      'Project',
      plain('Project', 36, 'name'),
      plain('Time zone of all times', 28, 'time_zone'),
      labelled('Units', 'units', UNIT_SYSTEM_LABELS),
      column('Work hours', 16, ({ work_start, work_end }) => `${work_start} to ${work_end}`),
      moment('Exported', 'exported_at'),
    ),
  };
}

/** The photos' sheet, saying also where each one's file is. */
export const withFileColumns = ({ name, columns }) => ({
  name,
  columns: [...columns, plain('Zip', 40, 'zip'), plain('File', 60, 'path')],
});
