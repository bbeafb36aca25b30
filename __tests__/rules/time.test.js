import fc from 'fast-check';
import { resolveSpan, typedSpan } from '#rules/span';
import { HOUR, MINUTE, boundsOf, fromSite, isDate, msOf, startOfDay, toSite } from '#rules/time';

const NEW_YORK = 'America/New_York';
const anyZone = fc.constantFrom(NEW_YORK, 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'America/Santiago');
const anyMinute = fc
  .integer({ min: Date.UTC(2026, 0) / MINUTE, max: Date.UTC(2029, 0) / MINUTE })
  .map((minute) => minute * MINUTE);

describe('site time', () => {
  test('a time on the day that the clocks go forward takes the new offset', () => {
    expect(fromSite('2027-03-14', '15:00', NEW_YORK)).toBe('2027-03-14T19:00:00.000Z');
  });

  test('a skipped time has no instant, and a repeated one is the first of the two', () => {
    expect(fromSite('2027-03-14', '02:30', NEW_YORK)).toBeNull();
    expect(fromSite('2027-11-07', '01:30', NEW_YORK)).toBe('2027-11-07T05:30:00.000Z');
  });

  test('a day whose midnight is skipped starts when the clocks jump', () => {
    expect(startOfDay('2027-09-05', 'America/Santiago')).toBe('2027-09-05T04:00:00.000Z');
  });

  test.each(['2027-02-29', '2027-13-01', '27-01-01', '', undefined])('%p is no date', (text) => {
    expect(isDate(text)).toBe(false);
  });

  test('any instant reads back as the same site time, and lies inside its day', () => {
    fc.assert(
      fc.property(anyMinute, anyZone, (instant, zone) => {
        const shown = toSite(instant, zone);
        const back = msOf(fromSite(shown.date, shown.time, zone));
        expect(toSite(back, zone)).toEqual(shown);
        expect([0, HOUR / 2, HOUR]).toContain(instant - back);

        const { from, to } = boundsOf(shown.date, shown.date, zone);
        expect(msOf(from) <= instant && instant < msOf(to)).toBe(true);
      }),
    );
  });
});

describe('a typed span', () => {
  const resolve = (date, start, end) => resolveSpan({ date, start, end }, NEW_YORK);

  test('ends on the next day when its end is before its start', () => {
    expect(resolve('2027-06-15', '22:00', '04:00').ends_at).toBe('2027-06-16T08:00:00.000Z');
  });

  test('may last exactly 12 hours, as they really pass', () => {
    expect(resolve('2027-11-06', '19:00', '06:00').problem).toBeUndefined();
    expect(resolve('2027-11-06', '19:00', '07:00').problem).toBe('That is 13 hours. The most is 12.');
  });

  test('names the field that is wrong', () => {
    expect(resolve('2027-03-14', '02:30', '04:00').field).toBe('start');
    expect(resolve('2027-06-15', '09:00', '09:00').field).toBe('end');
    expect(resolve('', '09:00', '10:00').field).toBe('date');
  });

  test('keeps its instants when it is saved untouched', () => {
    fc.assert(
      fc.property(anyMinute, fc.integer({ min: 61, max: 720 }), anyZone, (start, minutes, zone) => {
        const keep = { starts_at: start, ends_at: start + minutes * MINUTE };
        expect(resolveSpan(typedSpan(keep.starts_at, keep.ends_at, zone), zone, { keep })).toEqual(keep);
      }),
    );
  });
});
