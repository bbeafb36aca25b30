import { unitIn, withoutUnit } from './amounts.js';
import { keyOf, plain } from './words.js';

/** The sheet of a template that lists the site's names. It is never imported. */
export const GUIDE_SHEET = 'How to fill it in';

/** A field's heading in the template, and its other names, the most telling first. */
const column = (heading, others, more) => ({ heading, names: [heading, ...others.split(', ')].map(keyOf), ...more });
const required = { required: true };

const company = column(
  'Company',
  'company name, sub, subcontractor, sub supplier, company supplier, supplier or company, contractor, trade partner, ' +
    'responsible company, supplier, vendor, firm, organization, organisation, employer, trade',
);

export const COLUMNS = {
  requests: {
    type: column('Type', 'request type, booking type, activity type, kind, category'),
    title: column(
      'Title',
      'subject, material, materials, material description, item, items, description, what, activity, summary, task, name',
      required,
    ),
    date: column('Date', 'start date, delivery date, pour date, pick date, booking date, scheduled date, day, when'),
    start: column(
      'Start',
      'start time, starts, starts at, start date time, date time, date and time, from, begin, time in, time from, time, ' +
        'time slot, slot, window, time window, delivery time, arrival, arrival time, eta',
    ),
    end: column('End', 'end time, ends, ends at, end date time, finish, finish time, to, until, time out, time to'),
    endDate: column('End date', 'finish date', { extra: true }),
    duration: column('Duration', 'duration min, duration minutes, duration hours, duration hrs', { extra: true }),
    gate: column('Gate', 'gates, gate name, gate no, gate number, entrance, entry, access, access point'),
    equipment: column('Equipment', 'required equipment, equipment required, equipment needed, equip, plant, crane'),
    feature: column('Feature of work', 'dfow, definable feature of work, feature, features of work, fow'),
    escort: column('Escort', 'escort name, escort email, escorted by'),
    company,
    load_description: column('Load description', 'load'),
    weight: column('Weight', 'load weight, pick weight, gross weight, wt, mass', { measure: 'weight' }),
    mix_design: column('Mix', 'mix design, concrete mix, mix id, mix no'),
    volume: column('Volume', 'vol, concrete volume, pour volume', { measure: 'volume' }),
    notes: column(
      'Notes',
      'note, comments, comment, remarks, instructions, special instructions, details, description',
    ),
  },
  members: {
    email: column('Email', 'email address, work email, contact email, mail', required),
    name: column('Name', 'full name, display name, contact, contact name, person'),
    firstName: column('First name', 'first, given name', { extra: true }),
    lastName: column('Last name', 'last, surname, family name', { extra: true }),
    role: column('Role', 'access, access level, permission, permissions'),
    company,
  },
  gates: {
    name: column('Name', 'gate name, gate, gates, entrance, access point', required),
  },
  equipment: {
    name: column('Name', 'equipment name, equipment, plant, machine, item, unit, description', required),
    kind: column('Kind', 'type, equipment type, category'),
  },
  features: {
    code: column('Code', 'section, spec section, spec, specification, csi, csi code, cost code, dfow no, number, no'),
    name: column(
      'Name',
      'feature of work, features of work, definable feature of work, dfow, feature, feature name, title, description, activity',
      required,
    ),
  },
};

/** The names that a heading goes by: as it stands, and without its brackets. "Load (kg)" and "CY" name a measure. */
function namesOf(heading, measure) {
  const bare = plain(heading).replace(/[([].*[)\]]/, '');
  const measured = ['weight', 'volume'].find((which) => unitIn(heading.replace(/#$/, ''), which));
  if (!measured) return [keyOf(heading), keyOf(bare)];
  if (!measure) return keyOf(bare) === 'load' ? [] : [keyOf(heading), keyOf(bare)];
  if (measured !== measure) return [];
  const name = keyOf(withoutUnit(bare).replace(/\bin\b/, ''));
  return [/^(load|qty|quantity|amount|total|concrete|)$/.test(name) ? measure : name];
}

/** For each field that a row of headings names, the index of its column. No column serves two fields. */
export function matchColumns(kind, headings) {
  const known = {};
  const namesFor = (measure) =>
    (known[measure] ??= headings.map((heading) => (heading ? namesOf(heading, measure) : [])));
  const matched = {};
  for (const [field, { names, measure }] of Object.entries(COLUMNS[kind])) {
    const taken = Object.values(matched);
    const columnNamed = (name) =>
      namesFor(measure).findIndex((own, index) => own.includes(name) && !taken.includes(index));
    const index = names.map(columnNamed).find((found) => found >= 0);
    if (index !== undefined) matched[field] = index;
  }
  return matched;
}

/** 0 as A, 26 as AA. */
export const columnLetter = (index) =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
