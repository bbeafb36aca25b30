import { describeSite } from '@/features/setup/site';
import { draftOf, withDraft } from './draft';
import { requestResolver, valuesOf } from './formValues';
import { openingAt, openingFrom } from './openings';
import { recentFirst, withRecent } from './recents';

const [gate, oldGate, crane, oldHoist] = [1, 2, 3, 4].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
const project = { time_zone: 'America/New_York', units: 'metric', work_start: '06:00', company: 'Apex' };
const site = describeSite({
  gates: [
    { id: gate, name: 'Gate A', active: true },
    { id: oldGate, name: 'Gate B', active: false },
  ],
  equipment: [
    { id: crane, name: 'Crane 1', kind: 'crane', active: true },
    { id: oldHoist, name: 'Hoist', kind: 'hoist', active: false },
  ],
  features: [],
});
const on = (siteTime) => ({ project, site, now: Date.parse(`${siteTime}-05:00`) });
const monday = on('2027-03-01T10:20');
const resolve = (values, original) => requestResolver(project, original)(values, site);
const request = {
  id: 'first',
  type: 'crane',
  title: 'Chiller',
  gate_id: oldGate,
  equipment_ids: [crane, oldHoist],
  starts_at: '2027-03-08T12:00:00+00:00',
  ends_at: '2027-03-08T13:00:00+00:00',
};

describe('a tapped slot', () => {
  test('at 15:00 on the day that the clocks change is booked at 19:00Z, in its lane', () => {
    const { values } = openingAt({ date: '2027-03-14', start: '15:00', equipment: crane }, monday);
    expect(resolve({ ...values, title: 'Rebar' }).values).toMatchObject({
      type: 'crane',
      equipment_ids: [crane],
      starts_at: '2027-03-14T19:00:00.000Z',
      ends_at: '2027-03-14T20:00:00.000Z',
    });
  });

  test('that the link gets wrong opens at the next hour, in no lane', () => {
    const { values } = openingAt({ date: 'soon', start: '25:00', gate: oldGate, equipment: gate }, monday);
    expect(values).toMatchObject({ date: '2027-03-01', start: '11:00', gate_id: null, equipment_ids: [] });
  });
});

describe('a retired gate', () => {
  test('is left out of a copy, which says so', () => {
    const { values, note } = openingFrom(request, monday);
    expect(values).toMatchObject({ title: 'Chiller', gate_id: null, equipment_ids: [crane] });
    expect(note).toBe('Gate B and Hoist are retired, so they were left out.');
  });

  test('stays on an edit that moves the booking a week on, and cannot be newly chosen', () => {
    const values = { ...valuesOf(request, project), date: '2027-03-15' };
    expect(resolve(values, request).values).toMatchObject({ gate_id: oldGate, starts_at: '2027-03-15T11:00:00.000Z' });
    expect(Object.keys(resolve(values).errors)).toEqual(['gate_id', 'equipment_ids']);
  });
});

test.each([
  ['2027-03-01T10:20', ['2027-03-09', '2027-03-10', '2027-03-15']],
  ['2027-03-11T06:30', ['2027-03-11', '2027-03-12', '2027-03-15']],
  ['2027-03-11T07:30', ['2027-03-12', '2027-03-13', '2027-03-15']],
])('at %s, a copy of 07:00 on March 8 is offered on %j', (now, dates) => {
  expect(openingFrom(request, on(now))).toMatchObject({
    values: { date: dates[0], start: '07:00' },
    likelyDates: dates,
  });
});

describe('a draft', () => {
  const defaults = valuesOf(request, project);

  test('of an edit undoes nothing that was changed meanwhile', () => {
    expect(draftOf({ ...defaults }, defaults, { isEdit: true })).toBeUndefined();
    const draft = draftOf({ ...defaults, notes: 'Tag lines' }, defaults, { isEdit: true, units: 'metric' });
    const newer = { ...defaults, start: '09:00', end: '10:00' };
    expect(withDraft(newer, draft, 'metric')).toEqual({ ...newer, notes: 'Tag lines' });
  });

  test('keeps its weight when the project has changed its units', () => {
    const draft = draftOf({ ...defaults, load_kg: '1,000' }, defaults, { units: 'metric' });
    expect(withDraft(defaults, draft, 'imperial')).toMatchObject({ load_kg: '2204.62', volume_m3: '' });
  });
});

test('recent values come first, the latest at the top, once each and five at most', () => {
  const recents = [...'abcdefd'].reduce((held, id) => withRecent(held, { type: 'crane', title: id, gate_id: id }), {});
  expect(recents).toMatchObject({ gate_id: [...'dfecb'], 'title.crane': [...'dfecb'], escort_id: [] });
  const options = [...'abd'].map((value) => ({ value }));
  expect(recentFirst(options, recents.gate_id)).toEqual([
    { value: 'd', detail: 'Recent' },
    { value: 'b', detail: 'Recent' },
    { value: 'a' },
  ]);
});
