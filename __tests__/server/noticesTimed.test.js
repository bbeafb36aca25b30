import { MINUTE, isoOf, toSite } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { setPreferences } from '@/dev/stack/pushes';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { decide, edit, newSite } from '@/dev/stack/sites';
import { listenAs, makeOperator, recover, zoneAtMidday } from '@/dev/testing/listening';

/** Does for one site what the run would do at each of these moments. */
async function runAt(site, ...moments) {
  for (const moment of moments) {
    const values = [site.project.id, moment];
    await sql('select private.tell_reminder(due, $2) from private.due_reminders($2) due where project_id = $1', values);
    await sql('select private.tell_digest(due, $2) from private.due_digests($2) due where project_id = $1', values);
  }
  await runSchedule();
}

describe('an operator’s reminder', () => {
  async function craneSite(preferences) {
    const site = await newSite();
    const operator = await listenAs(site, await site.addMember('Priya Nair'), preferences);
    await makeOperator(site, operator, site.crane, site.hoist);
    const pick = async (fields) =>
      site.approve(
        await site.book({
          type: 'crane',
          title: 'Stairs',
          date: '2031-06-10',
          equipment_ids: [site.crane, site.hoist],
          ...fields,
        }),
      );
    const caughtUp = () => runSchedule().then(operator.news);
    return { site, operator, pick, caughtUp };
  }

  test('comes 60 minutes before the start, once', async () => {
    const { site, operator, pick, caughtUp } = await craneSite();
    const request = await pick();
    expect((await caughtUp()).titles).toEqual(['Approved: #1 Stairs']);

    await runAt(site, '2031-06-10T11:59:59Z');
    expect((await operator.news()).kinds).toEqual([]);
    await runAt(site, '2031-06-10T12:00Z', '2031-06-10T12:00:15Z', '2031-06-10T12:59Z');
    expect((await operator.news()).pushes).toMatchObject([
      {
        title: 'Within the hour: #1 Stairs',
        body: 'Tue, Jun 10, 9:00 AM – 10:00 AM · Crane 1, Hoist',
        expires_at: '2031-06-10T13:00:00.000Z',
        data: { opens: 'request', request_id: request.id },
      },
    ]);
  });

  test('follows a move to the new time, and never comes for what is void, pending or already started', async () => {
    const { site, operator, pick, caughtUp } = await craneSite();
    await decide(site.admin, await pick({ title: 'Void' }), 'void');
    await pick({ title: 'Missed', start: '07:00', end: '09:00' });
    const request = await pick();
    await caughtUp();
    await runAt(site, '2031-06-10T12:00Z');
    expect((await operator.news()).titles).toEqual(['Within the hour: #3 Stairs']);

    const moved = await edit(site.member, request, { starts_at: '2031-06-10T18:00Z', ends_at: '2031-06-10T19:00Z' });
    await runAt(site, '2031-06-10T17:00Z');
    expect((await operator.news()).kinds).toEqual(['moved']);
    await site.approve(moved).then(caughtUp);
    await runAt(site, '2031-06-10T17:01Z');
    expect((await operator.news()).pushes).toMatchObject([{ body: expect.stringContaining('2:00 PM') }]);
  });

  test('is checked again as it is sent', async () => {
    const { site, operator, pick, caughtUp } = await craneSite();
    const voided = await pick({ start: '09:00', end: '09:10' });
    const moved = await pick({ start: '09:10', end: '09:20' });
    await pick({ title: 'Standing', start: '09:20', end: '09:30' }).then(caughtUp);
    await operator.device.set('down');
    await runAt(site, '2031-06-10T12:30Z');

    await decide(site.admin, voided, 'void');
    await site.approve(
      await edit(site.member, moved, { starts_at: '2031-06-11T13:00Z', ends_at: '2031-06-11T14:00Z' }),
    );
    await recover(operator.device).then(runSchedule);
    const { titles } = await operator.news();
    expect(titles.filter((title) => title.startsWith('Within'))).toEqual(['Within the hour: #3 Standing']);
  });

  test('is left out by the real run when the approval came inside the hour, and its switch stops only the push', async () => {
    const { operator, pick, caughtUp } = await craneSite({ operator: false });
    const inMinutes = (from) => ({
      starts_at: isoOf(Date.now() + from * MINUTE),
      ends_at: isoOf(Date.now() + (from + 5) * MINUTE),
    });
    await pick({ title: 'Late call', ...inMinutes(30) });
    const planned = await pick({ title: 'Planned', ...inMinutes(50) });
    expect((await caughtUp()).kinds).toEqual(['approved', 'approved']);

    await sql(`update public.events set at = at - interval '1 day' where request_id = $1`, [planned.id]);
    expect((await caughtUp()).notices).toMatchObject([{ kind: 'reminder', requests: [{ title: 'Planned' }] }]);
    expect(await operator.device.received()).toEqual([]);
  });
});

describe('the daily digest', () => {
  const digestsOf = async (person) => (await person.news()).notices.filter(({ kind }) => kind === 'digest');

  test('comes at each person’s time in the site’s zone, with the next day’s approved requests', async () => {
    const site = await newSite();
    const [usual, early, off] = await Promise.all(
      [{ daily_digest: true }, { daily_digest: true, digest_time: '06:30' }, {}].map(async (preferences) =>
        listenAs(site, await site.addMember('Ada Brooks'), preferences),
      ),
    );
    const date = '2031-06-10';
    await site.approve(await site.book({ date, title: 'Night pour', start: '23:30', end: '02:00' }));
    await site.approve(await site.book({ date, title: 'Rebar', start: '00:00', end: '01:00', gate_id: site.gateA }));
    await site.approve(await site.book({ date: '2031-06-12', title: 'Another day' }));
    await decide(site.admin, await site.approve(await site.book({ date, title: 'Void' })), 'void');
    await site.book({ date, title: 'Pending' });

    await runAt(site, '2031-06-09T10:29Z', '2031-06-09T10:30Z', '2031-06-09T19:59Z');
    expect((await early.news()).pushes).toMatchObject([
      {
        title: 'Daily digest: 2 bookings on Tue, Jun 10',
        body: '12:00 AM · Rebar · Gate A\n11:30 PM · Night pour',
        expires_at: '2031-06-10T04:00:00.000Z',
        data: { opens: 'day', date },
      },
    ]);
    expect(await digestsOf(usual)).toEqual([]);

    await setPreferences(early, site.project, { digest_time: '16:00' });
    await runAt(site, '2031-06-09T20:00Z', '2031-06-09T20:01Z');
    expect(await digestsOf(usual)).toMatchObject([{ date, count: 2 }]);
    expect(await site.admin.rpc('list_notices')).toContainEqual(expect.objectContaining({ kind: 'digest' }));
    expect([await digestsOf(early), await digestsOf(off)]).toEqual([[], []]);

    // Nothing is on the 11th, and the run for the 12th comes only once that day has begun.
    await runAt(site, '2031-06-10T20:00Z', '2031-06-12T04:01Z');
    expect(await digestsOf(usual)).toEqual([]);
  });

  test.each([
    ['skip', '02:30', '2031-03-09', '2031-03-10', '2031-03-09T07:00:00+00:00'],
    ['repeat', '01:30', '2031-11-02', '2031-11-03', '2031-11-02T05:30:00+00:00'],
    ['have changed before', '16:00', '2031-11-02', '2031-11-03', '2031-11-02T21:00:00+00:00'],
  ])('comes once when the clocks %s %s', async (_, digest_time, day, date, at) => {
    const site = await newSite();
    const person = await listenAs(site, site.member, { daily_digest: true, digest_time });
    await site.approve(await site.book({ date }));
    const halfHours = Array.from({ length: 46 }, (_, step) => isoOf(Date.parse(`${day}T04:00Z`) + step * 30 * MINUTE));
    await runAt(site, ...halfHours);
    expect(await digestsOf(person)).toMatchObject([{ date, at }]);
  });

  test('is sent by the real run, and after an outage lists only what still stands', async () => {
    const site = await newSite({ time_zone: zoneAtMidday() });
    const dropped = await site.approve(await site.book({ title: 'Dropped' }));
    await site.approve(await site.book({ title: 'Standing' })).then(runSchedule);
    const person = await listenAs(site, await site.addMember('Ada Brooks'));
    await person.device.set('down');
    await setPreferences(person, site.project, {
      daily_digest: true,
      digest_time: toSite(Date.now(), site.project.time_zone).time,
    });
    await runSchedule();

    await decide(site.admin, dropped, 'void');
    await recover(person.device).then(runSchedule);
    expect(await person.news()).toMatchObject({ kinds: ['digest'], pushes: [{ body: '9:00 AM · Standing' }] });
  });
});
