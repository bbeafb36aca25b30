import fc from 'fast-check';
import { addDays, timeOf } from '#rules/time';
import { csvOf } from '@/utils/csv';
import { metricAmount, splitAmount } from './amounts';
import { csvRows } from './csvRows';
import { dateOf, dateOrderOf, readDuration, readMoment } from './moments';

const ZONE = 'America/New_York';
const dayCount = fc.integer({ min: 0, max: 36_524 });
const minute = fc.integer({ min: 0, max: 1439 });
const read = (text, options) => readMoment({ text }, ZONE, options);

test('a date reads the same however it is written', () => {
  const long = new Intl.DateTimeFormat('en-US', { dateStyle: 'full', timeZone: 'UTC' });
  fc.assert(
    fc.property(dayCount, (days) => {
      const date = addDays('2000-01-01', days);
      const [y, m, d] = date.split('-');
      const spelled = long.format(Date.parse(date));
      const month = spelled.split(' ')[1].slice(0, 3);
      const forms = {
        monthFirst: [date, `${+m}/${+d}/${y}`, `${m}-${d}-${y.slice(2)}`, spelled, `${month}. ${+d} ${y}`, y + m + d],
        dayFirst: [`${y}/${m}/${d}`, `${d}.${m}.${y}`, `${+d}-${month}-${y.slice(2)}`, String(36_526 + days)],
      };
      for (const [dateOrder, texts] of Object.entries(forms)) {
        for (const text of texts) expect([text, dateOf(read(text).day, { dateOrder })]).toEqual([text, date]);
      }
    }),
  );
});

test('a time reads the same however it is written, alone or after a date', () => {
  fc.assert(
    fc.property(minute, (minutes) => {
      const time = timeOf(minutes);
      const [h, m] = time.split(':');
      const [hour, half] = [h % 12 || 12, h < 12 ? 'a' : 'p'];
      const twelve = [`${hour}:${m} ${half.toUpperCase()}M`, `${hour}.${m}${half}.m.`, `${hour}${m}${half}`];
      for (const text of [time, `${+h}:${m}:00`, h + m, `${+h}h${m}`, ...twelve]) {
        for (const before of ['', '2031-06-02 ', '6/2/31 ', 'June 2, 2031 at ']) {
          expect([before + text, read(before + text)?.time]).toEqual([before + text, time]);
        }
      }
    }),
  );
});

test('a date and time cell gives its minute, despite the rounding of its fraction', () => {
  fc.assert(
    fc.property(dayCount, minute, fc.constantFrom(-1e-9, 0, 1e-9), (days, minutes, noise) => {
      const { day, time } = readMoment({ text: '0:00', dated: true, number: 36_526 + days + minutes / 1440 + noise });
      expect([dateOf(day, {}), time]).toEqual([addDays('2000-01-01', days), timeOf(minutes)]);
    }),
  );
});

test('an amount reads the same under each way of grouping it', () => {
  const marks = fc.constantFrom([',', '.'], ['.', ','], ['\u00a0', ','], ["'", '.'], ['', '.'], ['', ',']);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 400_000_000 }), marks, (hundredths, [group, decimal]) => {
      const digits = (hundredths / 100)
        .toLocaleString('en-US')
        .replace(/[.,]/g, (mark) => (mark === ',' ? group : decimal));
      expect(metricAmount(splitAmount({ text: `${digits} kg` }, 'weight'), decimal)).toBe(hundredths / 100);
    }),
  );
});

test('no text makes a cell reader throw', () => {
  const pieces = fc.constantFrom(...'0 1 12 31 2031 99999 / - . : , T Z + am pm mar h e kg'.split(' '), ' ');
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 12 }), (text) => {
      const moment = read(text);
      if (moment?.day) expect(dateOf(moment.day, { year: 2031 }) ?? '2031-01-01').toMatch(/^20\d\d-\d\d-\d\d$/);
      expect(moment?.time ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
      expect(() => [splitAmount({ text }, 'weight'), readDuration({ text }, 1)]).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});

test('any text comes back from CSV as it went in', () => {
  const letter = fc.constantFrom(...'ab ,;\t|"\n=é');
  const cell = fc.string({ unit: letter }).map((text) => `${text.trim()}x`);
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell, cell)), (rows) => {
      const table = [['A', 'B', 'C'], ...rows];
      const texts = csvRows(`sep=,\n${csvOf(table).slice(1)}`, 100).map(({ cells }) => cells.map(({ text }) => text));
      expect(texts).toEqual(table);
    }),
  );
});

test.each([
  ['7-9am', { time: '07:00', until: '09:00' }],
  ['11 – 1 PM', { time: '11:00', until: '13:00' }],
  ['1:30 to 3pm', { time: '13:30', until: '15:00' }],
  ['7.30-9.30', { time: '07:30', until: '09:30' }],
  ['0700-0900', { time: '07:00', until: '09:00' }],
  ['2031-06-02 07:00-08:00', { time: '07:00', until: '08:00' }],
  ['2031-06-02T11:00:00Z', { time: '07:00' }],
  ['2031-06-02T07:00:00-07:00', { time: '10:00' }],
  ['Noon', { time: '12:00' }],
  ['24:00', { time: '00:00' }],
])('%s is read', (text, expected) => expect(read(text)).toMatchObject(expected));

test.each(['TBD', '25:00', '7:75', '13am', '7.5', 'morning', '7:00 PST'])('%s is not guessed at', (text) => {
  expect(read(text)).toBeNull();
});

test.each([
  [['3/4/2031', '3/17/2031'], 'monthFirst'],
  [['3/4/2031', '17/3/2031'], 'dayFirst'],
  [['3/4/2031', '5/4/2031'], undefined],
  [['13/4/2031', '4/13/2031'], undefined],
])('the order of %j is %s', (texts, order) => expect(dateOrderOf(texts.map((text) => read(text).day))).toBe(order));

test.each(['1:30', '90 min', '1.5 h', '1,5 hours', '1h 30m', '90'])('%s lasts 90 minutes', (text) => {
  expect(readDuration({ text }, 1)).toBe(90);
});
