// Random projects, summed by the server and counted again here in the plainest way.
import fc from 'fast-check';
import { DAY, MINUTE, addDays, isoOf, minutesBetween, msOf, toSite, weekdayOf } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { seedHistory } from '@/dev/stack/history';
import { newSite } from '@/dev/stack/sites';

const TICK = 5;
const ticks = (min, max) => fc.integer({ min, max }).map((count) => count * TICK);

const total = (rows, of) => rows.reduce((sum, row) => sum + Number(of(row) ?? 0), 0);
const isDone = (request) => request.status === 'completed';
const isOnTime = (request) =>
  isDone(request) && Math.abs(minutesBetween(request.starts_at, request.actual_start)) <= 15;
const spanOf = (request) =>
  isDone(request) ? [request.actual_start, request.actual_end] : [request.starts_at, request.ends_at];
const minutesOf = (request) => minutesBetween(...spanOf(request));

const ticksIn = (start, end) =>
  Array.from({ length: minutesBetween(start, end) / TICK }, (_, tick) => msOf(start) + tick * TICK * MINUTE);

/** `{ key: describe(the rows with that key) }`. */
function tabulate(rows, keysOf, describe) {
  const keys = [...new Set(rows.flatMap(keysOf))];
  const own = rows.map(keysOf);
  return Object.fromEntries(
    keys.map((key) => [
      key,
      describe(
        rows.filter((_, index) => own[index].includes(key)),
        key,
      ),
    ]),
  );
}

const keyed = (rows, keyOf, valueOf) => Object.fromEntries(rows.map((row) => [keyOf(row), valueOf(row)]));

function requestsAround(date, site, cranes) {
  return fc
    .record({
      type: fc.constantFrom('delivery', 'crane', 'concrete'),
      status: fc.constantFrom('approved', 'completed', 'completed', 'pending', 'rejected', 'void'),
      starts_at: ticks(-1100, 1100).map((minutes) => isoOf(Date.parse(date) + minutes * MINUTE)),
      minutes: ticks(1, 144),
      late: fc.oneof(ticks(-4, 4), ticks(-400, 400)),
      took: ticks(1, 288),
      gate_id: fc.constantFrom(site.gateA, site.gateB, null),
      equipment_ids: fc.subarray([...cranes, site.hoist]),
      company: fc.constantFrom('Apex Steel', 'apex  steel', 'APEXSTEEL', 'Birch', 'birch', 'Coastal', null),
      created_by: fc.constantFrom(site.admin.id, site.member.id),
      amount: fc.option(fc.integer({ min: 1, max: 9000 }).map((quarters) => quarters / 4)),
    })
    .map(({ amount, took, ...request }) => ({
      ...request,
      took: request.status === 'completed' && took,
      load_kg: request.type === 'crane' ? amount : null,
      volume_m3: request.type === 'concrete' ? amount : null,
    }));
}

// Each date but the last is one on which that site's clocks change.
test.each([
  ['America/New_York', '06:00', '18:00', '2022-03-13'],
  ['Europe/Berlin', '20:00', '05:00', '2022-10-30'],
  ['Australia/Lord_Howe', '22:00', '06:30', '2022-04-03'],
  ['Asia/Kathmandu', '07:15', '16:45', '2022-12-31'],
])(
  'a random project in %s, at work from %s to %s, gives the sums of a plain count',
  async (zone, work_start, work_end, date) => {
    const site = await newSite({ time_zone: zone, work_start, work_end });
    const cranes = [site.crane, await site.add('equipment', { name: 'Crane 2', kind: 'crane' })];
    const range = { first: addDays(date, -2), last: addDays(date, 1) };
    const report = (view, more) =>
      site.admin.invoke('report', { view, project_id: site.project.id, ...range, ...more });

    const dayOf = (request) => toSite(request.starts_at, zone).date;
    const orNone = (ids) => (ids.length ? ids : ['']);
    const cranesOf = (request) =>
      request.type === 'crane' ? orNone(request.equipment_ids.filter((id) => cranes.includes(id))) : [];
    const companyOf = (request) => request.company?.replaceAll(' ', '').toLowerCase() ?? '';
    const groupsOf = (request) => [
      `gate:${request.gate_id ?? ''}`,
      `company:${companyOf(request)}`,
      `user:${request.created_by}`,
      `type:${request.type}`,
      ...orNone(request.equipment_ids).map((id) => `equipment:${id}`),
    ];
    const hoursOf = (request) =>
      ticksIn(...spanOf(request))
        .map((tick) => toSite(tick, zone))
        .map((at) => `${weekdayOf(at.date)} ${Math.floor(at.minutes / 60)}`);

    /** The date on which the shift that holds this moment began, if one does. */
    function shiftAt(tick) {
      const at = toSite(tick, zone);
      if (work_start < work_end) return at.time >= work_start && at.time < work_end && at.date;
      return at.time >= work_start ? at.date : at.time < work_end && addDays(at.date, -1);
    }
    const workTicks = (requests) =>
      [...new Set(requests.flatMap((request) => ticksIn(...spanOf(request))))].filter(shiftAt);
    const everyShiftTick = ticksIn(Date.parse(date) - 8 * DAY, Date.parse(date) + 8 * DAY).map(shiftAt);

    const entries = fc.array(requestsAround(date, site, cranes), { minLength: 1, maxLength: 48, size: 'max' });
    const property = fc.asyncProperty(entries, fc.nat(), async (planned, pick) => {
      await sql('delete from public.requests where project_id = $1', [site.project.id]);
      const counted = (await seedHistory(site, planned))
        .filter((request) => ['approved', 'completed'].includes(request.status))
        .filter((request) => dayOf(request) >= range.first && dayOf(request) <= range.last);
      const [summary, craneReport] = await Promise.all([report('summary'), report('cranes')]);

      const shifts = new Set(workTicks(counted).map(shiftAt));
      expect(summary.totals).toMatchObject({
        count: counted.length,
        done: total(counted, isDone),
        on_time: total(counted, isOnTime),
        crane_minutes: total(counted, (request) => minutesOf(request) * cranesOf(request).length),
        volume_m3_done: total(counted.filter(isDone), (request) => request.volume_m3),
        work_minutes: everyShiftTick.filter((shift) => shifts.has(shift)).length * TICK,
      });

      expect(
        keyed(
          summary.groups,
          ({ by, key }) => `${by}:${key}`,
          (group) => [group.count, group.minutes, group.done, group.on_time, group.minutes_in_use],
        ),
      ).toEqual(
        tabulate(counted, groupsOf, (own, key) => [
          own.length,
          ...[minutesOf, isDone, isOnTime].map((of) => total(own, of)),
          /^(gate|equipment):./.test(key) ? workTicks(own).length * TICK : undefined,
        ]),
      );

      expect(
        keyed(
          summary.busy,
          ({ weekday, hour }) => `${weekday} ${hour}`,
          ({ count }) => count,
        ),
      ).toEqual(tabulate(counted, hoursOf, (own) => own.length));

      const outputOf = (own, suffix) => ({
        ...keyed(
          ['delivery', 'crane', 'concrete'],
          (type) => type + suffix,
          (type) => total(own, (request) => request.type === type),
        ),
        ...keyed(
          ['volume_m3', 'load_kg'],
          (field) => field + suffix,
          (field) => total(own, (request) => request[field]),
        ),
      });
      expect(
        keyed(
          summary.days,
          ({ day }) => day,
          (day) => day,
        ),
      ).toEqual(
        tabulate(
          counted,
          (request) => [dayOf(request)],
          (own, day) => ({ day, ...outputOf(own, ''), ...outputOf(own.filter(isDone), '_done') }),
        ),
      );

      expect(
        keyed(
          craneReport.shares,
          ({ crane, key }) => `${crane} ${key}`,
          ({ minutes }) => minutes,
        ),
      ).toEqual(
        tabulate(
          counted,
          (request) => cranesOf(request).map((crane) => `${crane} ${companyOf(request)}`),
          (own) => total(own, minutesOf),
        ),
      );

      if (counted.length === 0) return;
      const { by, key } = summary.groups[pick % summary.groups.length];
      const idsOf = (requests) => requests.map(({ id }) => id).sort();
      for (const others of [false, true]) {
        const fits = (group) => group.startsWith(`${by}:`) && (group === `${by}:${key}`) !== others;
        expect(idsOf(await report('requests', { by, keys: [key], others }))).toEqual(
          idsOf(counted.filter((request) => groupsOf(request).some(fits))),
        );
      }
    });
    await fc.assert(property, { numRuns: 8 });
  },
);
