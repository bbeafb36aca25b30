// When each request starts and ends. What holds for the whole file is settled first, then rows are read by it.
import { LONGEST_HOURS, endsNextDay, resolveSpan, spanProblem, typedSpan } from '#rules/span';
import { MINUTE, addDays, fromSite, isoOf, msOf, startOfDay, todayAt } from '#rules/time';
import { dateOf, dateOrderOf, readDuration, readMoment } from './moments.js';
import { isBlank, quoted } from './words.js';

const FIELDS = { date: 'date', start: 'start time', end: 'end time', endDate: 'end date' };
const USUAL_MINUTES = [30, 60, 120, 240];

const holdsDates = (field) => field === 'date' || field === 'endDate';

function settleCalendar(moments, zone, ask) {
  const dated = moments.filter((moment) => moment?.day);
  const calendar = {};

  const yearless = dated.find(({ day }) => !day.year);
  const thisYear = Number(todayAt(zone).slice(0, 4));
  if (yearless) calendar.year = ask('year', [thisYear - 1, thisYear, thisYear + 1], { sample: yearless.text });

  calendar.dateOrder = dateOrderOf(dated.map(({ day }) => day));
  if (!calendar.dateOrder) {
    const unequal = dated.filter(({ day: { pair } }) => pair && pair[0] !== pair[1]);
    const { day, text } = unequal.find(({ day: { pair } }) => Math.max(...pair) <= 12) ?? unequal[0];
    const read = (dateOrder) => dateOf(day, { dateOrder, year: calendar.year ?? thisYear });
    const readings = { monthFirst: read('monthFirst'), dayFirst: read('dayFirst') };
    calendar.dateOrder = ask('dateOrder', Object.keys(readings), { sample: text, readings });
  }
  return calendar;
}

function settleDurationUnit({ records, headingOf, ask }) {
  if (/min/i.test(headingOf('duration'))) return 1;
  if (/hours|hrs?\b|\bh\b/i.test(headingOf('duration'))) return 60;
  const bare = records.find(({ duration }) => duration && !duration.dated && /^[\d.,]+$/.test(duration.text));
  return bare && ask('durationUnit', [1, 60], { sample: bare.duration.text });
}

/** Gives a function that reads a record's `{ starts_at, ends_at }`, or says to the row's `report` why it cannot. */
export function spanReader(file) {
  const { records, zone, has, ask, askForColumn } = file;
  function momentOf(cell, field) {
    if (isBlank(cell)) return undefined;
    return { text: cell.text, ...readMoment(cell, zone, { ofDates: holdsDates(field) }) };
  }
  const momentsIn = (record) =>
    Object.fromEntries(Object.keys(FIELDS).map((field) => [field, momentOf(record[field], field)]));
  const moments = new Map(records.map((record) => [record, momentsIn(record)]));
  const all = [...moments.values()];

  if (!has('date') && !all.some(({ start }) => start?.day)) askForColumn('date');
  if (!has('start') && !all.some(({ date }) => date?.time && date.time !== '00:00')) askForColumn('start');
  const saysEnd = ({ date, start, endDate }) => date?.until || start?.until || endDate?.time;
  const usualMinutes = has('end') || has('duration') || all.some(saysEnd) ? undefined : ask('minutes', USUAL_MINUTES);
  const durationUnit = has('duration') && settleDurationUnit(file);
  const calendar = settleCalendar(all.flatMap(Object.values), zone, ask);

  return function readSpan(record, report) {
    const when = moments.get(record);
    function partOf(field, part, name = FIELDS[field]) {
      const moment = when[field];
      if (!moment) return report.problem(`The ${name} is missing.`);
      if (part !== 'day')
        return moment[part] ?? report.problem(`The ${name} ${quoted(moment)} is not a time, like 7:30.`);
      const date = moment.day && dateOf(moment.day, calendar);
      return date ?? report.problem(`The ${name} ${quoted(moment)} is not a day from 2000 to 2099, like 2030-03-15.`);
    }

    const date = partOf(!when.date && when.start?.day ? 'start' : 'date', 'day', 'date');
    const startField = has('start') ? 'start' : 'date';
    const start = partOf(startField, 'time', FIELDS.start);
    if (date && when.start?.day && dateOf(when.start.day, calendar) !== date) {
      return report.problem(`The start ${quoted(when.start)} is not on the row's date.`);
    }

    const keep = { starts_at: when[startField]?.instant, ends_at: (when.end ?? when.endDate)?.instant };
    function readEnd() {
      if (when.end) return partOf('end', 'time');
      const said = when[startField]?.until ?? (has('end') ? undefined : when.endDate?.time);
      if (said) return said;
      const minutes = isBlank(record.duration) ? usualMinutes : readDuration(record.duration, durationUnit);
      if (minutes === undefined) return partOf('end', 'time');
      if (!(minutes > 0 && minutes <= LONGEST_HOURS * 60)) {
        return report.problem(
          `The duration ${quoted(record.duration)} is not a length of up to ${LONGEST_HOURS} hours.`,
        );
      }
      const from = date && start && (keep.starts_at ?? fromSite(date, start, zone));
      if (!from) return start;
      keep.ends_at = isoOf(msOf(from) + minutes * MINUTE);
      return typedSpan(from, keep.ends_at, zone).end;
    }
    const end = readEnd();
    if (!date || !start || !end) return undefined;

    const { problem, starts_at, ends_at } = resolveSpan({ date, start, end }, zone, { keep });
    const lastDate = endsNextDay({ start, end }) ? addDays(date, 1) : date;
    const endField = when.end?.day ? 'end' : when.endDate && 'endDate';
    const endDate = endField ? partOf(endField, 'day', FIELDS.endDate) : lastDate;
    if (!endDate) return undefined;
    // Midnight is as often put on the day that it ends as on the next.
    if (endDate !== lastDate && !(end === '00:00' && endDate === date)) {
      const instantOf = (day, time) => fromSite(day, time, zone) ?? startOfDay(day, zone);
      return report.problem(spanProblem(instantOf(date, start), instantOf(endDate, end)) ?? 'Check the end date.');
    }
    if (problem) return report.problem(problem);

    if (lastDate > date && end !== '00:00') report.mark('Ends on the next day.');
    if (when[startField].maybeAfternoon) report.mark(`${quoted(when[startField])} has no PM, so it is read as night.`);
    const decimal = [when.start, when.end].find((moment) => /^\d+\.(25|50)$/.test(moment?.text));
    if (decimal) report.mark(`${quoted(decimal)} is read as hours and minutes, not as a decimal.`);
    return { starts_at, ends_at };
  };
}
