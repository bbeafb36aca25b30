import fc from 'fast-check';
import { conflictsOf, holdsSlot } from '#rules/conflicts';
import { HOUR, datesFrom, isoOf } from '#rules/time';
import { STATUS_LABELS, TYPE_LABELS } from '@/constants/labels';
import { conflictFinder, daysOf, itemsIn, loadOf } from './board';
import { NO_FILTERS, activeFilters, testOf } from './filters/filters';
import { freshnessOf } from './freshness';
import { listRows } from './listRows';

const zone = 'America/New_York';
const MIDNIGHT = Date.parse('2027-06-15T04:00:00Z');
const dates = datesFrom('2027-06-15', 3).map((date) => ({ date, state: 'known' }));
const hours = (from, to) => ({ starts_at: isoOf(MIDNIGHT + from * HOUR), ends_at: isoOf(MIDNIGHT + to * HOUR) });
const request = (id, from, to, more) => ({
  id,
  type: 'concrete',
  status: 'approved',
  gate_id: 'A',
  equipment_ids: [],
  ...hours(from, to),
  ...more,
});
const daysFor = (requests, more) => daysOf({ dates, requests, closures: [], passes: holdsSlot, zone, ...more });
const idsOf = (items) => items.map((item) => item.id).sort();

const [TYPES, STATUSES] = [TYPE_LABELS, STATUS_LABELS].map(Object.keys);
const anyone = fc.constantFrom(null, 'ana', 'ben');
const anyRequests = fc
  .array(
    fc.record({
      from: fc.nat(47),
      length: fc.integer({ min: 1, max: 12 }),
      type: fc.constantFrom(...TYPES),
      status: fc.constantFrom(...STATUSES),
      gate_id: fc.constantFrom(null, 'A', 'B'),
      equipment_ids: fc.subarray(['crane', 'hoist']),
      created_by: anyone,
      assignee_id: anyone,
      escort_id: anyone,
    }),
    { maxLength: 20 },
  )
  .map((list) => list.map(({ from, length, ...fields }, id) => request(id, from, from + length, fields)));

describe('the board', () => {
  test('a night pour is drawn on both days, clashes with 03:00 at its gate and is counted once', () => {
    const [pour, early] = [request('pour', 22, 28), request('early', 27, 28, { type: 'delivery' })];
    const days = daysFor([pour, early]);
    expect(days[0].spans).toMatchObject([{ id: 'pour', from: 22 * 60, to: 24 * 60 }]);
    expect(days[1].spans[0]).toMatchObject({ id: 'pour', from: 0, to: 4 * 60 });
    expect(conflictFinder([pour, early], [])(pour)).toEqual([early]);
    expect(days.map((day) => loadOf(day).concrete)).toEqual([1, 0, 0]);
    expect(itemsIn(days, 'spans')).toHaveLength(2);
  });

  test('a booking that ends at midnight is not on the next day', () => {
    expect(daysFor([request('late', 22, 24)]).map((day) => day.spans.length)).toEqual([1, 0, 0]);
  });

  test('it finds the same conflicts as the rule that compares every pair', () => {
    const closures = [{ id: 'wind', gate_id: null, equipment_id: 'crane', reason: 'Wind', ...hours(10, 20) }];
    fc.assert(
      fc.property(anyRequests, (requests) => {
        const find = conflictFinder(requests, closures);
        for (const each of requests.filter(holdsSlot)) {
          expect(idsOf(find(each))).toEqual(idsOf(conflictsOf(each, requests, closures)));
        }
      }),
    );
  });

  test('it says how old it is once polls have been missed', () => {
    const wordsAfter = (ms, online = true) => freshnessOf({ syncedAt: MIDNIGHT, now: MIDNIGHT + ms, online }).words;
    expect([wordsAfter(16_000), wordsAfter(1000, false), wordsAfter(HOUR / 5), wordsAfter(50 * HOUR)]).toEqual([
      'Updated just now',
      'Not updating',
      'Not updated for 12 min',
      'Not updated for 2 days',
    ]);
  });
});

describe('filters', () => {
  const ana = { user_id: 'ana', operator_of: ['crane'] };
  const sometimes = (choices) => fc.oneof(fc.constant([]), fc.subarray(choices));
  const anyFilters = fc.record({
    mine: fc.boolean(),
    types: sometimes(TYPES),
    statuses: sometimes(STATUSES),
    gates: sometimes(['A', 'B']),
    equipment: sometimes(['crane', 'hoist']),
    assignee: fc.oneof(fc.constant(null), anyone),
    escort: fc.oneof(fc.constant(null), anyone),
  });

  test('together they show just what each would show alone', () => {
    fc.assert(
      fc.property(anyRequests, anyFilters, (requests, filters) => {
        const base = { ...NO_FILTERS, statuses: filters.statuses };
        const alone = [base, ...activeFilters(filters).map((name) => ({ ...base, [name]: filters[name] }))];
        const shownByAll = requests.filter((each) => alone.every((one) => testOf(one, ana)(each)));
        expect(requests.filter(testOf(filters, ana))).toEqual(shownByAll);
      }),
    );
  });

  test('every booking that holds a slot is either shown or counted as hidden', () => {
    fc.assert(
      fc.property(anyRequests, anyFilters, (requests, filters) => {
        const days = daysFor(requests, { passes: testOf(filters, ana) });
        const [shown, hidden] = [itemsIn(days, 'spans'), itemsIn(days, 'hidden')];
        expect(idsOf([...shown.filter(holdsSlot), ...hidden])).toEqual(idsOf(requests.filter(holdsSlot)));
        expect(shown.filter((each) => !holdsSlot(each) && !filters.statuses.includes(each.status))).toEqual([]);
      }),
    );
  });

  test('mine is what I booked, am assigned, escort or operate the equipment of', () => {
    const ties = [{ created_by: 'ana' }, { assignee_id: 'ana' }, { escort_id: 'ana' }, { equipment_ids: ['crane'] }];
    const requests = [...ties, { created_by: 'ben', equipment_ids: ['hoist'] }].map((tie, id) =>
      request(id, 9, 10, tie),
    );
    expect(idsOf(requests.filter(testOf({ ...NO_FILTERS, mine: true }, ana)))).toEqual([0, 1, 2, 3]);
  });
});

describe('the list', () => {
  const rowsOf = (days) => listRows(days, { today: '2027-06-15', now: MIDNIGHT + 9.5 * HOUR });

  test('today is split into now, next and later, and a truck that is still here is on now', () => {
    const overstaying = request('overstaying', 7, 8, { actual_start: isoOf(MIDNIGHT) });
    const requests = [
      request('gone', 6, 7),
      overstaying,
      request('due', 9, 10),
      request('soon', 10, 11),
      request('noon', 12, 13),
    ];
    const rows = rowsOf(daysFor(requests).slice(0, 1)).map((row) => row.span?.id ?? row.title ?? row.kind);
    expect(rows).toEqual(['earlier', 'On now', 'overstaying', 'due', 'Next', 'soon', 'Later today', 'noon']);
  });

  test('empty days in a row share one heading', () => {
    expect(rowsOf(daysFor([request('third', 57, 58)]))).toMatchObject([
      { date: '2027-06-15', lastDate: '2027-06-16', note: 'Nothing booked' },
      { date: '2027-06-17', count: 1 },
      { kind: 'span' },
    ]);
  });

  test('days that are not on the device share one notice, and none is called free', () => {
    const partly = dates.map((day, index) => (index ? { ...day, state: 'missing' } : day));
    expect(rowsOf(daysFor([], { dates: partly }))).toMatchObject([
      { date: '2027-06-15', note: 'Nothing booked' },
      { date: '2027-06-16', lastDate: '2027-06-17' },
      { kind: 'unknown', state: 'missing' },
    ]);
  });
});
