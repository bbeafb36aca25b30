import { minutesBetween } from '#rules/time';
import { WHOLE_SITE, closureResolver, likelyClosure } from './closureValues';
import { formatClosureSpan } from './closureWords';

const zone = 'America/New_York';
const site = { gates: [{ id: 'old', active: false }], equipment: [{ id: 'crane', active: true }] };
const typed = {
  what: 'crane',
  reason: ' Wind ',
  firstDate: '2027-03-14',
  start: '13:00',
  lastDate: '2027-03-14',
  end: '17:00',
};
const resolve = (changes) => closureResolver({ ...typed, ...changes }, { site, zone });

test('a closure names one thing or the site, and a whole day is as long as the clocks make it', () => {
  expect(resolve().values).toMatchObject({ gate_id: null, equipment_id: 'crane', reason: 'Wind' });
  const { values } = resolve({ what: WHOLE_SITE, allDay: true });
  expect(values).toMatchObject({ gate_id: null, equipment_id: null });
  expect(minutesBetween(values.starts_at, values.ends_at)).toBe(23 * 60);
});

test.each([
  [{ what: null }, 'what'],
  [{ what: 'old' }, 'what'],
  [{ reason: ' ' }, 'reason'],
  [{ start: '02:30' }, 'start'],
  [{ end: '13:00' }, 'end'],
  [{ lastDate: '2027-03-13' }, 'lastDate'],
])('%j is marked on %s', (changes, field) => {
  expect(Object.keys(resolve(changes).errors)).toEqual([field]);
});

test('a new closure runs from now until work next ends', () => {
  const project = { time_zone: zone, work_end: '18:00' };
  expect(likelyClosure(project, Date.parse('2027-06-15T14:37-04:00'))).toMatchObject({
    start: '14:30',
    lastDate: '2027-06-15',
  });
  expect(likelyClosure(project, Date.parse('2027-06-15T18:00-04:00')).lastDate).toBe('2027-06-16');
});

test.each([
  [{}, '03-14, 1:00 – 5:00 PM'],
  [{ lastDate: '2027-03-16' }, '03-14, 1:00 PM – 03-16, 5:00 PM'],
  [{ allDay: true }, '03-14, all day'],
  [{ allDay: true, lastDate: '2027-03-16' }, '03-14 – 03-16, all day'],
])('%j reads as %s', (changes, words) => {
  expect(formatClosureSpan(resolve(changes).values, zone, (date) => date.slice(5)).replace(/\s/g, ' ')).toBe(words);
});
