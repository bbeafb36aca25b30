import { planSeries } from '#rules/series';
import { resolveSpan } from '#rules/span';
import { datesFrom } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { bookSeries, requestsOf, seriesCall } from '@/dev/stack/planning';
import { SITE_ZONE, decide, edit, newSite, operationOn } from '@/dev/stack/sites';
import { outcomeOf } from '@/dev/testing/refusals';

const eventsOf = (site, kind) => site.admin.run((db) => db.from('events').select().eq('kind', kind).order('id'));
const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];
const voidFrom = (person, request) =>
  person.rpc('void_series_from', { request_id: request.id, seen: request.updated_at, reason: 'Job is done' });

describe('a repeat', () => {
  test('of 60 lands once as ordinary requests, however often it is sent', async () => {
    const site = await newSite();
    const repeat = { weekdays: [1, 2, 3, 4, 5], until: '2027-05-21', skipped: [] };
    const dates = planSeries({ date: '2027-03-01', start: '09:00', end: '10:00' }, repeat, SITE_ZONE).booked;
    const call = seriesCall(site.project, { dates: dates.map(({ date }) => date), gate_id: site.gateA });
    await Promise.all([1, 2, 3].map(() => site.member.rpc('create_series', call)));

    const requests = await requestsOf(site);
    const shared = { status: 'pending', series_id: call.series_id, gate_id: site.gateA, created_by: site.member.id };
    expect(requests).toHaveLength(60);
    expect(requests).toMatchObject(call.occurrences.map(({ id }, index) => ({ ...shared, id, number: index + 1 })));
    expect(distinct(await eventsOf(site, 'created'), 'batch_id')).toEqual([expect.any(String)]);

    // An edit made before the repeat had synced has seen no version, and follows its operation.
    const early = {
      ...operationOn(requests[7]),
      seen: null,
      follows: [call.operation_id],
      fields: { title: 'Two bins' },
    };
    await site.member.rpc('edit_request', early);
    const changed = (await requestsOf(site)).filter(({ title }) => title === 'Two bins');
    expect(changed).toMatchObject([{ number: 8, series_id: call.series_id }]);
  });

  test('with anything wrong saves nothing', async () => {
    const [site, other] = await Promise.all([newSite(), newSite()]);
    const [theirs] = await bookSeries(other.member, other.project, { dates: [site.date] });
    const call = seriesCall(site.project, { dates: datesFrom(site.date, 2) });
    const [first, second] = call.occurrences;
    const sent = (changes, person = site.member) => outcomeOf(person.rpc('create_series', { ...call, ...changes }));

    expect(await sent(seriesCall(site.project, { dates: datesFrom(site.date, 61) }))).toBe('series_size');
    for (const occurrences of [[], {}, null, 7]) expect(await sent({ occurrences })).toBe('series_size');
    for (const last of [
      first,
      'Monday',
      { ...second, id: null },
      { ...second, id: theirs.id },
      { ...second, ends_at: second.starts_at },
      { ...second, status: 'approved' },
    ]) {
      expect(await sent({ occurrences: [first, last] })).toBe('invalid');
    }
    for (const changes of [{ series_id: theirs.series_id }, { series_id: null }, { fields: null }, { fields: [] }]) {
      expect(await sent(changes)).toBe('invalid');
    }
    expect(await sent({ occurrences: [{ ...first, id: 'one' }] })).toBe('bad_call');
    expect(await sent({}, other.member)).toBe('not_member');
    expect(await requestsOf(site)).toEqual([]);
  });

  test('is voided from one date on by an admin, as one batch, leaving the earlier and the closed ones', async () => {
    const site = await newSite();
    const requests = await bookSeries(site.member, site.project, { dates: datesFrom(site.date, 5) });
    await bookSeries(site.member, site.project, { dates: ['2040-01-02'] });
    await decide(site.admin, requests[2], 'reject', { reason: 'No room' });
    await site.approve(requests[3]);
    const second = await edit(site.member, requests[1], { notes: 'Two bins' });

    expect(await outcomeOf(voidFrom(site.member, second))).toBe('not_allowed');
    expect(await outcomeOf(voidFrom(site.admin, requests[1]))).toBe('stale');
    expect(await voidFrom(site.admin, second)).toBe(3);

    const after = await requestsOf(site);
    expect(after.map(({ status }) => status)).toEqual(['pending', 'void', 'rejected', 'void', 'void', 'pending']);
    const events = await eventsOf(site, 'voided');
    expect([distinct(events, 'note'), distinct(events, 'batch_id')]).toEqual([['Job is done'], [expect.any(String)]]);
    expect((await decide(site.admin, after[3], 'restore')).status).toBe('approved');
  });
});

describe('a move', () => {
  const at = (start, end) => resolveSpan({ date: '2031-06-10', start, end }, SITE_ZONE);
  async function conflictCount({ id }) {
    const [{ found }] = await sql('select private.conflicts_of(r) as found from public.requests r where id = $1', [id]);
    return found.length;
  }

  test('onto the booking that it only touched makes exactly one conflict, and is in the history', async () => {
    const site = await newSite();
    await site.book({ gate_id: site.gateA, ...at('07:00', '08:00') });
    const second = await site.book({ gate_id: site.gateA, ...at('08:00', '10:00') });
    expect(await conflictCount(second)).toBe(0);

    const moved = await edit(site.member, second, at('07:00', '09:00'));
    expect(await conflictCount(moved)).toBe(1);
    const changes = { starts_at: { from: second.starts_at, to: moved.starts_at } };
    expect(await eventsOf(site, 'edited')).toMatchObject([{ details: { changes } }]);
  });

  test('that makes the only booking at a gate longer meets no conflict, and leaves one row', async () => {
    const site = await newSite();
    const only = await site.book({ gate_id: site.gateA, ...at('07:00', '08:00') });
    expect(await conflictCount(await edit(site.member, only, at('07:00', '08:15')))).toBe(0);
    expect(await requestsOf(site)).toMatchObject([{ id: only.id, ends_at: '2031-06-10T12:15:00+00:00' }]);
  });
});
