import { randomUUID } from 'node:crypto';
import { secrets } from '@/dev/services/pushGateway';
import { sql } from '@/dev/stack/database';
import { stackAddress } from '@/dev/stack/address';
import { seedMembers } from '@/dev/stack/bulk';
import { newApi, newPerson } from '@/dev/stack/people';
import { deviceAt, newDevice, setPreferences } from '@/dev/stack/pushes';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { decide, edit, newSite } from '@/dev/stack/sites';
import { endBackOff, inboxOf, listenAs, recover, whileNoRunComes } from '@/dev/testing/listening';
import { outcomeOf } from '@/dev/testing/refusals';
import { beforeCommit } from '@/dev/testing/transactions';
import { sendPushes } from '@/supabase/functions/scheduled-run/notices';

const OF_SITE = 'message_id in (select id from private.messages where project_id = $1)';
const queueOf = (site) =>
  sql(`select tries, extract(epoch from due_at - now())::float as wait from private.pushes where ${OF_SITE}`, [
    site.project.id,
  ]);

test('the run is closed to anyone without its secret, and so are its SQL functions', async () => {
  const { url, key } = stackAddress();
  const person = await newPerson();
  const signedIn = { apikey: key, Authorization: `Bearer ${person.session.access_token}` };
  for (const headers of [{}, { 'X-Schedule-Secret': '' }, { 'X-Schedule-Secret': 'wrong' }, signedIn]) {
    expect((await fetch(`${url}/functions/v1/scheduled-run`, { method: 'POST', headers })).status).toBe(401);
  }
  for (const name of ['make_notices', 'claim_pushes', 'pushes_remain', 'drop_old_notices']) {
    expect(await outcomeOf(person.rpc(name))).toBe('not_allowed');
  }
  expect(await outcomeOf(person.rpc('settle_pushes', { outcomes: [] }))).toBe('not_allowed');
});

test('with no gateway set, the run claims no push and waits for none', async () => {
  globalThis.Deno = { env: new Map() };
  const api = { rpc: jest.fn() };
  expect(await sendPushes(api)).toEqual({ more: false });
  expect(api.rpc).not.toHaveBeenCalled();
});

test('with the gateway down, and then six runs at once, each notice is delivered once', async () => {
  const site = await newSite();
  const admin = await listenAs(site, site.admin);
  await admin.device.set('down');
  const bookSix = (from) => Promise.all([0, 1, 2, 3, 4, 5].map((load) => site.book({ title: `Load ${from + load}` })));
  const requests = await bookSix(0);
  await runSchedule();

  expect(await admin.device.calls()).toBeGreaterThanOrEqual(6);
  expect(await admin.device.received()).toEqual([]);
  expect(await inboxOf(admin)).toHaveLength(6);
  expect(await admin.run((db) => db.from('requests').select())).toEqual(expect.arrayContaining(requests));

  await recover(admin.device);
  await bookSix(6);
  const deliveredAfterRun = () => runSchedule().then(admin.device.received);
  const seen = await Promise.all(Array.from({ length: 6 }, deliveredAfterRun));

  const notices = (await inboxOf(admin)).map(({ id }) => String(id)).sort();
  expect(notices).toHaveLength(12);
  for (const pushes of seen) expect(pushes.map(({ id }) => id).sort()).toEqual(notices);
  expect(await queueOf(site)).toEqual([]);
});

test('each retry waits longer, and goes only to the device that missed the push', async () => {
  const site = await newSite();
  const admin = await listenAs(site, site.admin);
  const tablet = await newDevice(admin);
  await tablet.set('busy');
  await site.book();
  for (let round = 0; round < 4; round += 1) {
    await endBackOff(tablet);
    await runSchedule();
  }
  const [{ tries, wait }, ...others] = await queueOf(site);
  expect(others).toEqual([]);
  expect(tries).toBeGreaterThanOrEqual(4);
  expect(wait).toBeGreaterThan(60);

  await recover(tablet);
  await runSchedule();
  expect(await tablet.received()).toHaveLength(1);
  expect(await admin.device.calls()).toBe(1);
});

test('a dead token is dropped, and the same person’s other device still hears', async () => {
  const site = await newSite();
  const admin = await listenAs(site, site.admin);
  const lost = await newDevice(admin);
  await lost.set('dead');
  await site.book().then(runSchedule);
  await site.book().then(runSchedule);
  expect(await lost.calls()).toBe(1);
  expect(await admin.device.received()).toHaveLength(2);
});

test('after an outage only what is still true is pushed, and the inbox has it all', async () => {
  const site = await newSite();
  const creator = await listenAs(site, site.member);
  await creator.device.set('down');
  const approved = [];
  for (const title of ['Voided', 'Moved', 'Old', 'Standing'])
    approved.push(await site.approve(await site.book({ title })));
  await runSchedule();

  await decide(site.admin, approved[0], 'void');
  await edit(site.admin, approved[1], { gate_id: site.gateB });
  await sql(
    `update private.pushes set stale_at = now() where message_id in (
       select id from private.messages where project_id = $1 and facts #>> '{requests,0,title}' = 'Old')`,
    [site.project.id],
  );
  await recover(creator.device);
  await runSchedule();

  const { kinds, titles } = await creator.news();
  expect(titles).toEqual(['Approved: #4 Standing', 'Voided: #1 Voided', 'Moved: #2 Moved']);
  expect(kinds).toEqual(['approved', 'approved', 'approved', 'approved', 'voided', 'moved']);
});

test('an event that the run comes to a day late is in the inbox, and is not pushed', async () => {
  const site = await newSite();
  const creator = await listenAs(site, site.member);
  await whileNoRunComes(async () => {
    const request = await site.approve(await site.book());
    await sql(`update public.events set at = at - interval '1 day' where request_id = $1`, [request.id]);
  });
  await runSchedule();
  expect(await creator.news()).toMatchObject({ kinds: ['approved'], pushes: [] });
});

test('an event that commits after a later one has been told is not missed', async () => {
  const [slow, quick] = await Promise.all([newSite(), newSite()]);
  const request = await slow.book();
  const arrival = `insert into public.events (project_id, request_id, kind) values ($1, $2, 'arrived')`;
  await beforeCommit(arrival, [slow.project.id, request.id], async () => {
    await quick.book().then(runSchedule);
    expect(await inboxOf(quick.admin)).toHaveLength(1);
  });
  await runSchedule();
  expect(await inboxOf(slow.member)).toMatchObject([{ kind: 'arrived' }]);
});

test('a notice for more devices than one call may name reaches the first and the last', async () => {
  const site = await newSite();
  const crowd = await seedMembers(site, 1200);
  await sql(
    `with prefs as (insert into public.notification_prefs (project_id, user_id, realtime) select $1, unnest($2::uuid[]), 'all')
     insert into private.push_tokens (token, user_id, platform, locale) select 'fake-' || id, id, 'android', 'en-US' from unnest($2::uuid[]) id`,
    [site.project.id, crowd],
  );
  await site.book().then(runSchedule);
  for (const id of [crowd[0], crowd[600], crowd.at(-1)]) {
    expect(await deviceAt(`fake-${id}`).received()).toMatchObject([{ title: 'Booked: #1 Drywall, level 4' }]);
  }
  expect(await queueOf(site)).toEqual([]);
});

test('a phone with no session withdraws its own token, with what was queued for it, and no other', async () => {
  const site = await newSite();
  const [phone, tablet] = [await newDevice(site.admin), await newDevice(site.admin)];
  const releaseWith = (body) => outcomeOf(newApi().invoke('release-device', body));
  expect(await releaseWith({ release_key: randomUUID(), token: tablet.token })).toBe('done');
  expect(await releaseWith({ release_key: null, token: tablet.token })).toBe('invalid');
  await phone.set('busy');
  await site.book().then(runSchedule);

  await phone.release();
  await recover(phone);
  await site.book().then(runSchedule);
  expect(await phone.received()).toEqual([]);
  expect(await tablet.received()).toHaveLength(2);
});

test('a token goes to whoever signs in on its phone next, and a late release leaves it with them', async () => {
  const site = await newSite();
  for (const person of [site.admin, site.member]) await setPreferences(person, site.project, { daily_digest: false });
  const shared = await newDevice(site.admin);
  await shared.set('busy');
  const request = await site.book();
  await runSchedule();

  await newDevice(site.member, { token: shared.token });
  await shared.release();
  await recover(shared);
  await site.book();
  await site.approve(request).then(runSchedule);
  expect(await shared.received()).toMatchObject([{ title: 'Approved: #1 Drywall, level 4' }]);
});

test('a push that cannot be put into words waits for a retry, and the rest of its round is settled', async () => {
  const settings = secrets({ port: stackAddress().port, hostFromFunctions: '127.0.0.1' });
  globalThis.Deno = { env: new Map(Object.entries(settings)) };
  const site = await newSite();
  await site.book().then(runSchedule);
  const [notice] = await inboxOf(site.admin);
  const token = `fake-${randomUUID()}`;
  const claimOf = (message) => ({
    message,
    locale: 'en-US',
    stale_at: notice.at,
    tokens: [{ token, platform: 'ios' }],
  });
  const claims = [claimOf(notice), claimOf({ ...notice, id: 0, time_zone: 'Lost/Atlantis' })];
  const api = { rpc: jest.fn().mockResolvedValueOnce(claims) };
  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await sendPushes(api);
  expect(api.rpc).toHaveBeenCalledWith('settle_pushes', {
    outcomes: [
      { message_id: notice.id, sent: [token], retry: [], dead: [] },
      { message_id: 0, retry: [token] },
    ],
  });
  expect(logged).toHaveBeenCalledTimes(1);
  logged.mockRestore();
});

test('a push is written in its device’s locale, and in the site’s time', async () => {
  const site = await newSite();
  const devices = await Promise.all(
    ['en-US', 'en-GB', 'not a locale'].map((locale) => newDevice(site.admin, { locale })),
  );
  await site.book({ date: '2031-06-10', start: '14:00', end: '15:30', gate_id: site.gateA }).then(runSchedule);
  const bodies = await Promise.all(devices.map(async (device) => (await device.received())[0].body));
  expect(bodies[0]).toBe('Tue, Jun 10, 2:00 PM – 3:30 PM · Gate A\nBooked by Sam Keller');
  expect(bodies[1]).toMatch(/^Tue,? 10 Jun, 14:00 – 15:30 · Gate A\n/);
  expect(bodies[2]).toBe(bodies[0]);
});

test('bad tokens and preferences are refused, and a person keeps their ten latest devices', async () => {
  const site = await newSite();
  const sound = { token: 'abc', platform: 'ios', release_key: randomUUID() };
  const register = (fields) => outcomeOf(site.admin.rpc('register_push_token', { ...sound, ...fields }));
  for (const fields of [
    { token: ' ' },
    { token: 'a b' },
    { token: 'x'.repeat(1025) },
    { platform: 'fax' },
    { locale: null },
    { release_key: null },
  ]) {
    expect(await register(fields)).toBe('invalid');
  }
  await expect(newApi().rpc('register_push_token', sound)).rejects.toThrow();

  for (const changes of [{ digest_time: '24:00' }, { digest_time: '4pm' }, { realtime: 'some' }, { decisions: null }]) {
    expect(await outcomeOf(setPreferences(site.admin, site.project, changes))).toBe('bad_call');
  }
  expect(await outcomeOf(setPreferences(site.admin, site.project, { user_id: site.member.id }))).toBe('not_allowed');
  expect(await outcomeOf(setPreferences(await newPerson(), site.project, {}))).toBe('not_allowed');
  await setPreferences(site.member, site.project, { realtime: 'all' });
  expect(await site.admin.run((db) => db.from('notification_prefs').select())).toEqual([]);

  const devices = [];
  while (devices.length < 11) devices.push(await newDevice(site.admin));
  await site.book().then(runSchedule);
  expect(await Promise.all(devices.map((device) => device.calls()))).toEqual([0, ...Array(10).fill(1)]);
});

test('the inbox pages back, counts and marks only its owner’s notices, and keeps them for 90 days', async () => {
  const site = await newSite();
  const second = await site.addMember('Marcus Webb', { role: 'admin' });
  for (let load = 0; load < 32; load += 1) await site.book();
  await runSchedule();
  const first = await inboxOf(site.admin);
  const rest = await site.admin.rpc('list_notices', { before: first.at(-1).id });
  expect([...first, ...rest].map(({ requests }) => requests[0].number)).toEqual(
    Array.from({ length: 32 }, (_, back) => 32 - back),
  );

  const unread = (person) => person.rpc('count_unread_notices');
  await site.admin.rpc('mark_notices_read', { first: first[5].id, last: first[5].id });
  expect(await unread(site.admin)).toBe(31);
  await site.admin.rpc('mark_notices_read', { last: first[1].id });
  expect((await inboxOf(site.admin)).filter((notice) => notice.unread)).toMatchObject([{ id: first[0].id }]);
  expect(await unread(second)).toBe(32);

  await sql(`update private.messages set at = now() - interval '91 days' where id = $1`, [rest[1].id]);
  await runSchedule();
  expect(await unread(second)).toBe(31);
});
