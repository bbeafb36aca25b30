import { addDays, datesFrom, weekdayOf } from '#rules/time';
import { bookSeries, close } from '../../stack/planning.js';
import { GATES } from '../work.js';

export default async function plans({ project, admin, foreman, ids, today }) {
  const weeks = datesFrom(addDays(today, 1), 21);
  const [, sunday] = weeks.filter((date) => weekdayOf(date) === 0);
  const crane = { equipment_id: ids['Crane 1'] };
  for (const closure of [
    { ...crane, reason: 'Rope inspection', date: addDays(today, -6), start: '15:00', end: '18:00' },
    { ...crane, reason: 'High wind, gusts to 40 mph', date: today, start: '13:00', end: '18:00' },
    { gate_id: ids[GATES[1]], reason: 'Water main work on 5th', date: addDays(today, 4), start: '06:00', end: '10:00' },
    { reason: 'Power shutdown', date: sunday },
  ]) {
    await close(admin, project, closure);
  }

  const series = await bookSeries(foreman, project, {
    title: 'Scrap bin pickup',
    company: foreman.company,
    gate_id: ids[GATES[0]],
    dates: weeks.filter((date) => [2, 5].includes(weekdayOf(date))),
    // After all else at that gate, whichever weekday today is.
    start: '17:30',
    end: '18:00',
  });
  for (const { id, updated_at } of series)
    await admin.rpc('decide_request', { request_id: id, seen: updated_at, action: 'approve' });
  return { series };
}
