import fc from 'fast-check';
import { planSeries } from '#rules/series';
import { typedSpan } from '#rules/span';
import { addDays, datesFrom, weekdayOf } from '#rules/time';

const NEW_YORK = 'America/New_York';
const plan = (date, repeat, start = '07:00', end = '08:00') =>
  planSeries({ date, start, end }, { weekdays: [1], skipped: [], ...repeat }, NEW_YORK);

test('Mondays across the change of clocks are five, at the same site time', () => {
  expect(plan('2027-03-01', { until: '2027-03-29' }).booked.map(({ starts_at }) => starts_at.slice(5, 16))).toEqual([
    '03-01T12:00',
    '03-08T12:00',
    '03-15T11:00',
    '03-22T11:00',
    '03-29T11:00',
  ]);
});

test('a date whose time the clocks skip, or stretch past 12 hours, is left out with its reason', () => {
  const spring = plan('2027-03-07', { weekdays: [0], until: '2027-03-21' }, '02:30', '04:00');
  expect(spring.booked.map(({ date }) => date)).toEqual(['2027-03-07', '2027-03-21']);
  expect(spring.dates[1].problem).toMatch(/clocks go forward/);

  const autumn = plan('2027-10-30', { weekdays: [6], until: '2027-11-06' }, '19:00', '07:00');
  expect(autumn.dates.map(({ problem }) => problem)).toEqual([undefined, 'That is 13 hours. The most is 12.']);
});

test('sixty dates are allowed, and with more the last possible end is named', () => {
  expect(plan('2027-03-01', { until: '2028-04-23' }).booked).toHaveLength(60);
  expect(plan('2027-03-01', { until: '2028-04-24' })).toMatchObject({ booked: [], latestUntil: '2028-04-17' });
});

test.each([
  [{ weekdays: [], until: '2099-12-31' }, 'Choose at least one weekday.'],
  [{ until: '' }, 'Choose the date that it repeats until.'],
  [{ until: '2027-02-28' }, 'The repeat ends before its first date.'],
  [{ weekdays: [5], until: '2027-03-04' }, 'None of those weekdays comes before the repeat ends.'],
  [{ until: '2027-03-01', skipped: ['2027-03-01'] }, 'Keep at least one date.'],
])('%j books nothing and says why', (repeat, problem) => {
  expect(plan('2027-03-01', repeat)).toMatchObject({ booked: [], problem });
});

test('any repeat books each chosen weekday that is not skipped, at the times that were typed', () => {
  const anyWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const anyZone = fc.constantFrom(NEW_YORK, 'Europe/London', 'Australia/Lord_Howe', 'Pacific/Kiritimati');
  fc.assert(
    fc.property(
      fc.nat(365),
      fc.nat(59),
      anyWeekdays,
      fc.array(fc.nat(59)),
      anyZone,
      (from, days, weekdays, skips, zone) => {
        const typed = { date: addDays('2027-01-01', from), start: '22:00', end: '04:00' };
        const skipped = skips.map((day) => addDays(typed.date, day));
        const { booked } = planSeries(typed, { weekdays, until: addDays(typed.date, days), skipped }, zone);
        const wanted = datesFrom(typed.date, days + 1).filter(
          (date) => weekdays.includes(weekdayOf(date)) && !skipped.includes(date),
        );
        expect(booked.map(({ starts_at, ends_at }) => typedSpan(starts_at, ends_at, zone))).toEqual(
          wanted.map((date) => ({ ...typed, date })),
        );
      },
    ),
  );
});
