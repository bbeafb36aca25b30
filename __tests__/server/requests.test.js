import { HOUR, isoOf, msOf } from '#rules/time';
import { newPerson } from '@/dev/stack/people';
import { book, complete, decide, edit, newSite, operationOn } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';

let site;
beforeAll(async () => {
  site = await newSite();
});

const historyOf = async ({ id }) =>
  (await site.member.run((db) => db.from('events').select().eq('request_id', id).order('id'))).map(
    ({ kind, to_status }) => `${kind}: ${to_status}`,
  );
const anHourLonger = (request) => ({ ends_at: isoOf(msOf(request.ends_at) + HOUR) });

test('racing requests get numbers that follow one another', async () => {
  const numbers = (await Promise.all(Array.from({ length: 10 }, () => site.book()))).map(({ number }) => number);
  expect(new Set(numbers).size).toBe(10);
  expect(Math.max(...numbers) - Math.min(...numbers)).toBe(9);
});

test('every move of a request leaves one event', async () => {
  const { admin, member } = site;
  let request = await site.book();
  request = await decide(admin, request, 'reject', { reason: 'Too early' });
  request = await edit(member, request, { title: 'Drywall, later' });
  request = await site.approve(request);
  request = await edit(member, request, { notes: 'Flatbed' });
  request = await edit(member, request, { notes: ' Flatbed ' });
  request = await edit(member, request, anHourLonger(request));
  request = await site.approve(request);
  request = await decide(admin, request, 'void');
  request = await decide(admin, request, 'restore');
  request = await decide(admin, request, 'assign', { assignee_id: member.id });
  await complete(member, request);

  expect(await historyOf(request)).toEqual([
    'created: pending',
    'rejected: rejected',
    'resubmitted: pending',
    'approved: approved',
    'edited: approved',
    'edited: pending',
    'approved: approved',
    'voided: void',
    'restored: approved',
    'assigned: approved',
    'completed: completed',
  ]);
});

test('void and completed requests refuse edits', async () => {
  const voided = await decide(site.admin, await site.book(), 'void');
  const completed = await complete(site.admin, await site.approve(await site.book()));
  const edits = [voided, completed].map((request) => edit(site.admin, request, anHourLonger(request)));
  expect(await tally(edits)).toEqual({ wrong_status: 2 });
});

test("a member neither edits another's request nor decides their own", async () => {
  const [theirs, own] = [await site.book({}, site.admin), await site.book()];
  const tries = [edit(site.member, theirs, { title: 'Mine' }), decide(site.member, own, 'approve')];
  expect(await tally(tries)).toEqual({ not_allowed: 2 });
});

test('an edit that is sent three times is made once, and one from an older copy is refused', async () => {
  const request = await site.book();
  const call = { ...operationOn(request), seen: request.updated_at, fields: { title: 'Studs' } };
  expect(await tally([1, 2, 3].map(() => site.member.rpc('edit_request', call)))).toEqual({ done: 3 });
  expect(await historyOf(request)).toHaveLength(2);
  await expect(edit(site.admin, request, { title: 'Track' })).rejects.toMatchObject({
    key: 'stale',
    details: { request: { title: 'Studs' } },
  });
});

test('approving over a conflict needs that conflict confirmed, and back to back is none', async () => {
  const onCrane = (start, end) => site.book({ start, end, equipment_ids: [site.crane] });
  const first = await site.approve(await onCrane('10:00', '11:00'));
  expect(await outcomeOf(site.approve(await onCrane('09:00', '10:00')))).toBe('done');
  const second = await onCrane('10:30', '11:30');
  await expect(site.approve(second)).rejects.toMatchObject({ details: { conflicts: [{ id: first.id }] } });
  expect(await site.approve(second, [first.id])).toMatchObject({ status: 'approved' });
});

test('someone outside the project reads and writes nothing of it', async () => {
  const [outsider, request] = await Promise.all([newPerson(), site.book()]);
  for (const table of ['projects', 'memberships', 'gates', 'equipment', 'requests', 'events']) {
    expect(await outsider.run((db) => db.from(table).select())).toEqual([]);
  }
  const tries = [
    book(outsider, site.project),
    edit(outsider, request, { title: 'Mine' }),
    decide(outsider, request, 'void'),
    outsider.rpc('changes_since', { project_id: site.project.id, revision: 0 }),
  ];
  expect(await tally(tries)).toEqual({ not_member: 4 });
});
