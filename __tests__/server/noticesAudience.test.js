import { mentionOf } from '#rules/comment';
import { HOUR, addDays, isoOf } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { newPerson } from '@/dev/stack/people';
import { bookSeries } from '@/dev/stack/planning';
import { endTrial, setTrialHours } from '@/dev/stack/plans';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { decide, edit, newSite, operationOn } from '@/dev/stack/sites';
import { comment } from '@/dev/stack/talk';
import { follow, inboxOf, listenAs, makeOperator, recover, whileNoRunComes } from '@/dev/testing/listening';

test('a bulk approval is one notice for each person, of the requests that concern them', async () => {
  const site = await newSite();
  const creator = await listenAs(site, site.member);
  const operator = await listenAs(site, await site.addMember('Priya Nair'));
  const escort = await listenAs(site, await site.addMember('Luis Romero'));
  const watcher = await listenAs(site, await site.addMember('Owen Pratt'), { realtime: 'all' });
  await makeOperator(site, operator, site.crane);
  const parts = [{ equipment_ids: [site.crane] }, { escort_id: escort.id }, { escort_id: operator.id }];
  const requests = [];
  for (let day = 0; day < 11; day += 1) {
    requests.push(await site.book({ title: 'Steel', date: addDays('2031-06-10', day), ...parts[day] }));
  }
  await follow(creator, requests[10], false);
  await runSchedule();
  await Promise.all([operator, escort, watcher].map((person) => person.news()));

  const seen = requests.map(({ id, updated_at }) => ({ request_id: id, seen: updated_at }));
  await site.admin.rpc('approve_clear', { project_id: site.project.id, requests: seen });
  await runSchedule();
  expect((await creator.news()).pushes).toMatchObject([
    { title: 'Approved: 10 bookings', body: expect.stringContaining('and 2 more, up to Thu, Jun 19') },
  ]);
  expect((await operator.news()).pushes).toMatchObject([
    {
      body: 'Tue, Jun 10, 9:00 AM · Steel · Crane 1\nThu, Jun 12, 9:00 AM · Steel\nApproved by Dana Ortiz',
      data: { opens: 'day', date: '2031-06-10' },
    },
  ]);
  expect((await escort.news()).titles).toEqual(['Approved: #2 Steel']);
  expect((await watcher.news()).titles).toEqual(['Approved: 11 bookings']);
});

test('a series is one notice, which lists the dates that were booked and not one that was skipped', async () => {
  const site = await newSite();
  const admin = await listenAs(site, site.admin);
  await bookSeries(site.member, site.project, { dates: ['2031-03-03', '2031-03-17'], gate_id: site.gateA });
  await runSchedule();
  expect((await admin.news()).pushes).toMatchObject([
    {
      title: 'Needs approval: 2 bookings',
      body: 'Dumpster swap · Gate A\nMon, Mar 3, 9:00 AM\nMon, Mar 17, 9:00 AM\nBooked by Sam Keller',
      data: { opens: 'approvals' },
    },
  ]);
});

test('an import is one notice', async () => {
  const site = await newSite();
  const second = await listenAs(site, await site.addMember('Marcus Webb', { role: 'admin' }));
  const hour = (count) => isoOf(Date.parse('2031-06-10T12:00Z') + count * HOUR);
  const rows = Array.from({ length: 200 }, (_, load) => ({
    row: load + 2,
    fields: { type: 'delivery', title: `Load ${load}`, starts_at: hour(load), ends_at: hour(load + 1) },
  }));
  const project_id = site.project.id;
  const { job } = await site.admin.invoke('check-import', { project_id, kind: 'requests', file_name: 'log.csv', rows });
  await site.admin.rpc('confirm_import', { project_id, job_id: job.id }).then(runSchedule);
  expect((await second.news()).titles).toEqual(['Needs approval: 200 bookings']);
  expect(await inboxOf(site.admin)).toEqual([]);
});

test('someone with many parts in a request hears once, if any of their switches is on', async () => {
  const site = await newSite();
  const busy = await listenAs(site, await site.addMember('Marcus Webb', { role: 'admin' }), {
    realtime: 'all',
    decisions: false,
  });
  await makeOperator(site, busy, site.crane);
  const request = await site.book({ escort_id: busy.id, equipment_ids: [site.crane] });
  await runSchedule();
  await site.approve(request).then(runSchedule);
  const { kinds, pushes } = await busy.news();
  expect(kinds).toEqual(['named_escort', 'approved']);
  expect(pushes).toHaveLength(2);
});

test('an assignee hears when the request is given to someone else, or to nobody', async () => {
  const site = await newSite();
  const first = await listenAs(site, await site.addMember('Luis Romero'));
  const second = await listenAs(site, await site.addMember('Priya Nair'));
  let request = await site.book();
  for (const assignee_id of [first.id, second.id, null]) {
    request = await decide(site.admin, request, 'assign', { assignee_id });
    await runSchedule();
  }
  const remarks = async (person) => (await person.news()).pushes.map(({ body }) => body.split('\n').at(-1));
  expect(await remarks(first)).toEqual(['Assigned by Dana Ortiz', 'Dana Ortiz assigned it to Priya Nair']);
  expect(await remarks(second)).toEqual(['Assigned by Dana Ortiz', 'Dana Ortiz took the assignee off']);
});

test('an operator hears that a move is not yet approved, and then that it was rejected', async () => {
  const site = await newSite();
  const operator = await listenAs(site, await site.addMember('Priya Nair'), { decisions: false });
  await makeOperator(site, operator, site.crane);
  const approved = await site.approve(await site.book({ equipment_ids: [site.crane] }));
  await runSchedule().then(operator.news);
  const moved = await edit(site.member, approved, { gate_id: site.gateB });
  await runSchedule();
  await decide(site.admin, moved, 'reject', { reason: 'No room' }).then(runSchedule);
  expect((await operator.news()).pushes).toMatchObject([
    { title: 'Moved: #1 Drywall, level 4', body: expect.stringMatching(/Crane 1, subject to approval$/) },
    { title: 'Rejected: #1 Drywall, level 4' },
  ]);
});

describe('someone who is taken off a request, which then changes again before the run', () => {
  async function heardAfter(site, person, changes) {
    await runSchedule().then(person.news);
    await whileNoRunComes(changes);
    await runSchedule();
    return (await person.news()).pushes.map(({ title, body }) => `${title}\n${body}`);
  }

  test.each(['member', 'admin'])('is pushed the move off their crane, as it now stands, as a %s', async (role) => {
    const site = await newSite();
    const operator = await listenAs(site, await site.addMember('Priya Nair', { role }));
    const creator = await listenAs(site, site.member);
    await makeOperator(site, operator, site.crane);
    const pick = await site.approve(await site.book({ date: '2031-06-10', equipment_ids: [site.crane] }));
    await runSchedule().then(creator.news);
    const heard = await heardAfter(site, operator, async () => {
      const moved = await edit(site.admin, pick, { equipment_ids: [site.hoist] });
      await site.approve(await edit(site.admin, moved, { gate_id: site.gateB }));
    });
    const when = 'Tue, Jun 10, 9:00 AM – 10:00 AM';
    expect(heard).toEqual([
      `Moved: #1 Drywall, level 4\n${when} · Gate B, Hoist\nDana Ortiz moved it from ${when} · Crane 1`,
    ]);
    expect((await creator.news()).titles).toEqual(['Moved: #1 Drywall, level 4', 'Approved: #1 Drywall, level 4']);
  });

  test('is pushed only the way back, when it returns to their crane', async () => {
    const site = await newSite();
    const operator = await listenAs(site, await site.addMember('Priya Nair'));
    await makeOperator(site, operator, site.crane);
    const pick = await site.approve(await site.book({ equipment_ids: [site.crane] }));
    const heard = await heardAfter(site, operator, async () => {
      await edit(site.member, await edit(site.member, pick, { equipment_ids: [site.hoist] }), {
        equipment_ids: [site.crane],
      });
    });
    expect(heard).toEqual([expect.stringMatching(/Crane 1\nSam Keller moved it from .* Hoist/)]);
  });

  test('is pushed that it is no longer theirs, as its assignee or its escort', async () => {
    const site = await newSite();
    const person = await listenAs(site, await site.addMember('Luis Romero'));
    const assign = (request, { id }) => decide(site.admin, request, 'assign', { assignee_id: id });
    const [assigned, escorted] = [await assign(await site.book(), person), await site.book({ escort_id: person.id })];
    const heard = await heardAfter(site, person, async () => {
      await assign(await assign(assigned, site.admin), site.member);
      await decide(site.admin, await edit(site.member, escorted, { escort_id: null }), 'void');
    });
    expect(heard).toEqual([
      expect.stringMatching(/^Assignee changed: #1 [^]*Dana Ortiz assigned it to Sam Keller$/),
      expect.stringMatching(/^Changed: #2 [^]*Sam Keller changed the escort$/),
    ]);
  });
});

test('events that waited for the run are each told as they were, and ask no approval for what is decided', async () => {
  const site = await newSite();
  const second = await site.addMember('Marcus Webb', { role: 'admin' });
  const escort = await site.addMember('Luis Romero');
  await whileNoRunComes(async () => {
    const approved = await site.approve(await site.book({ gate_id: site.gateA }));
    const moved = await edit(site.admin, approved, { gate_id: site.gateB, escort_id: escort.id });
    await decide(site.admin, await site.approve(moved), 'assign', { assignee_id: second.id });
  });
  await runSchedule();
  const told = async (person) =>
    (await inboxOf(person))
      .filter(({ kind }) => kind !== 'digest')
      .map(({ kind, requests }) => `${kind} at ${requests[0].places}`)
      .reverse();
  expect(await told(site.member)).toEqual([
    'approved at Gate A',
    'moved at Gate B',
    'approved at Gate B',
    'assigned at Gate B',
  ]);
  expect(await told(escort)).toEqual(['named_escort at Gate B', 'approved at Gate B', 'assigned at Gate B']);
  expect(await told(second)).toEqual(['assigned_to_you at Gate B']);
});

test('a muted request is silent, even for an admin who follows everything, but a mention gets through', async () => {
  const site = await newSite();
  const admin = await listenAs(site, site.admin, { realtime: 'all' });
  const request = await site.book({ escort_id: admin.id });
  await runSchedule().then(admin.news);
  await follow(admin, request, false);

  await edit(site.member, request, { gate_id: site.gateB });
  await comment(site.member, request, 'Running late');
  await comment(site.member, request, `${mentionOf(admin.id)} is the gate open?`);
  await comment(site.member, request, 'Never mind');
  await runSchedule();
  expect(await admin.news()).toMatchObject({
    kinds: ['mentioned'],
    pushes: [{ body: expect.stringMatching(/Gate B\nSam Keller: @Dana Ortiz is the gate open\?$/) }],
  });
});

test('an edit tells only the people whom it adds, and a deleted comment leaves no words behind', async () => {
  const site = await newSite();
  const creator = await listenAs(site, site.member);
  const added = await listenAs(site, await site.addMember('Luis Romero'));
  const request = await site.book();
  const { id: comment_id } = await comment(site.admin, request, 'The code is 4471');
  await runSchedule();
  await added.device.set('down');
  await site.admin.rpc('edit_comment', { ...operationOn(request), comment_id, body: `${mentionOf(added.id)} 4471` });
  await runSchedule();
  await site.admin.rpc('delete_comment', { ...operationOn(request), comment_id });
  await recover(added.device).then(runSchedule);

  const [toCreator, toAdded] = [await creator.news(), await added.news()];
  expect([toCreator.kinds, toAdded.kinds, toAdded.pushes]).toEqual([['commented'], ['mentioned'], []]);
  for (const notice of [...toCreator.notices, ...toAdded.notices]) expect(notice).not.toHaveProperty('comment');
});

test('admins hear who asks to join, and that name goes with a deleted account', async () => {
  const site = await newSite();
  const [admin, member] = [await listenAs(site, site.admin), await listenAs(site, site.member, { realtime: 'all' })];
  const asker = await newPerson('Jo Marsh');
  const code = await admin.rpc('renew_join_code', { project_id: site.project.id });
  await asker.rpc('ask_to_join', { code, company: 'Redline Fire' }).then(runSchedule);
  expect((await admin.news()).pushes).toMatchObject([
    { title: 'Asks to join: Jo Marsh', body: 'From Redline Fire', data: { opens: 'join-requests' } },
  ]);
  expect([await inboxOf(member), await inboxOf(asker)]).toEqual([[], []]);

  await asker.rpc('delete_my_account');
  expect(JSON.stringify(await inboxOf(admin))).not.toContain('Marsh');
});

test('the owner and admins hear of the trial’s end whatever their switches, and members do not', async () => {
  const site = await newSite();
  const owner = await listenAs(site, site.admin, { realtime: 'none', decisions: false });
  const admin = await listenAs(site, await site.addMember('Marcus Webb', { role: 'admin' }));
  const member = await listenAs(site, site.member, { realtime: 'all' });
  await setTrialHours(owner, 60).then(runSchedule);
  await endTrial(owner).then(runSchedule);
  for (const person of [owner, admin]) {
    expect((await person.news()).titles).toEqual([
      'Trial ending: 3 days left',
      'Plan ended: Riverside Tower is read-only',
    ]);
  }
  expect(await inboxOf(member)).toEqual([]);
});

test('a removed person’s notices end at once, and an archived project is silent', async () => {
  const site = await newSite();
  const [admin, member] = [await listenAs(site, site.admin), await listenAs(site, site.member)];
  const devices = [admin.device, member.device];
  await Promise.all(devices.map((device) => device.set('down')));
  const request = await site.book({ date: '2031-06-10', equipment_ids: [site.crane] });
  await runSchedule();
  await site.approve(request);
  await site.book().then(runSchedule);
  expect(await member.rpc('count_unread_notices')).toBe(1);

  const project_id = site.project.id;
  await admin.rpc('remove_member', { project_id, user_id: member.id });
  expect([await inboxOf(member), await member.rpc('count_unread_notices')]).toEqual([[], 0]);
  await comment(admin, request, 'Who has this now?');
  await recover(member.device).then(runSchedule);
  expect(await member.news()).toMatchObject({ notices: [], pushes: [] });

  const latecomer = await site.addMember('Ada Brooks');
  await whileNoRunComes(async () => {
    await site.book({}, latecomer);
    await admin.rpc('set_archived', { project_id, archived: true });
  });
  await recover(admin.device).then(runSchedule);
  expect(await admin.news()).toMatchObject({ kinds: ['needs_approval', 'needs_approval'], pushes: [] });
  const due = await sql(
    `select from private.due_digests('2031-06-09T20:00Z') where project_id = $1
     union all select from private.due_reminders('2031-06-10T12:30Z') where project_id = $1`,
    [project_id],
  );
  expect(due).toEqual([]);
});

test('an event that cannot be told is set aside, and holds up no other', async () => {
  const site = await newSite();
  const { id, project_id } = await site.book();
  await sql(
    `insert into public.events (project_id, request_id, kind, details) values ($1, $2, 'mentioned', '{"mentions": 7}')`,
    [project_id, id],
  );
  await site.book().then(runSchedule);
  expect(await inboxOf(site.admin)).toHaveLength(2);
  expect(await sql('delete from private.untold_events where project_id = $1 returning 1', [project_id])).toHaveLength(
    1,
  );
});
