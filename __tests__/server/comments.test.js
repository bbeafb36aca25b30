import fc from 'fast-check';
import { commentSchema, mentionOf } from '#rules/comment';
import { sql } from '@/dev/stack/database';
import { newPerson } from '@/dev/stack/people';
import { decide, newProject, newSite, operationOn } from '@/dev/stack/sites';
import { ageComment, comment, seedComments } from '@/dev/stack/talk';
import { outcomeOf, tally } from '@/dev/testing/refusals';

let site, admin, member;
beforeAll(async () => {
  site = await newSite();
  ({ admin, member } = site);
});

const about = (request) => ({ project_id: request.project_id, request_id: request.id });
const threadOf = (person, request, more) => person.rpc('read_thread', { ...about(request), ...more });
const write = (person, kind, request, args) => person.rpc(kind, { ...operationOn(request), ...args });
const bodiesOf = (page) => page.entries.map((entry) => entry.comment?.body ?? entry.kind);
const plainText = async ({ id }) => (await sql('select private.comment_text($1) as text', [id]))[0].text;
const unreadOf = async (person, request, marks) =>
  (await person.rpc('sync_read_marks', { project_id: request.project_id, marks }))[request.id]?.[0] ?? 0;

test('a request of any status takes comments, and keeps its version and approval', async () => {
  const approved = await site.approve(await site.book());
  const voided = await decide(admin, await site.book(), 'void', { reason: 'Cancelled' });
  for (const request of [approved, voided]) {
    await comment(member, request, '  Two lines\n\nstay two  ');
    expect(await member.run((db) => db.from('requests').select().eq('id', request.id))).toEqual([request]);
    expect(bodiesOf(await threadOf(admin, request)).at(-1)).toBe('Two lines\n\nstay two');
  }
});

test('the device and Postgres accept the same comments, and store the same text', async () => {
  const request = await site.book();
  const piece = fc.constantFrom('a', 'é', '🏗️', '👷🏽‍♀️', '😀', 'ש', ' ', '\n', '\u00a0', '\u3000');
  const edge = fc.array(piece, { maxLength: 3 }).map((pieces) => pieces.join(''));
  const text = fc
    .tuple(edge, fc.constantFrom('x', '😀', ' '), fc.constantFrom(0, 1996, 1999, 2000, 2001), edge)
    .map(([start, fill, count, end]) => start + fill.repeat(count) + end);
  await fc.assert(
    fc.asyncProperty(text, async (body) => {
      const stored = await comment(member, request, body).catch((error) => expect(error.key).toBe('invalid'));
      expect(stored?.body).toBe(commentSchema.safeParse(body).data);
    }),
    { numRuns: 80, examples: [['😀'.repeat(2000)], ['😀'.repeat(2001)], [' \n ']] },
  );
});

test('a comment that is sent many times at once is added once', async () => {
  const request = await site.book();
  const operation = { ...operationOn(request), body: 'At the gate' };
  expect(await tally(Array.from({ length: 6 }, () => member.rpc('add_comment', operation)))).toEqual({ done: 6 });
  expect(bodiesOf(await threadOf(member, request))).toEqual(['created', 'At the gate']);
});

test('a mention follows a new name, makes a follower, and names only people of the project', async () => {
  const [request, luis, outsider] = await Promise.all([site.book(), site.addMember('Luis Romero'), newPerson()]);
  const said = await comment(admin, request, `${mentionOf(luis.id)} and ${mentionOf(outsider.id)}`);
  await luis.run((db) => db.from('profiles').update({ display_name: 'Luis Vega' }).eq('id', luis.id));
  expect(await plainText(said)).toBe(`@Luis Vega and ${mentionOf(outsider.id)}`);

  await write(admin, 'edit_comment', request, { comment_id: said.id, body: said.body + mentionOf(member.id) });
  const events = await admin.run((db) => db.from('events').select().eq('request_id', request.id).order('id'));
  expect(events.slice(1)).toMatchObject([
    { kind: 'commented', version: null, details: { comment_id: said.id, mentions: [luis.id] } },
    { kind: 'mentioned', version: null, details: { comment_id: said.id, mentions: [member.id] } },
  ]);
  expect((await threadOf(luis, request)).following).toBe(true);
  expect(await threadOf(admin, request)).toMatchObject({ following: true, entries: { length: 2 } });
});

test('whoever has muted a request stays muted after a comment or a mention', async () => {
  const request = await site.book();
  await write(member, 'follow_request', request, { following: false });
  await comment(member, request, 'Still here');
  await comment(admin, request, mentionOf(member.id));
  expect((await threadOf(member, request)).following).toBe(false);
});

test('only its author changes a comment, for 15 minutes, and a replay is never refused', async () => {
  const request = await site.book();
  const said = await comment(member, request, 'Gate A');
  const change = (person, kind, body) => outcomeOf(write(person, kind, request, { comment_id: said.id, body }));
  expect(await change(admin, 'edit_comment', 'Mine now')).toBe('not_author');
  expect(await change(admin, 'delete_comment')).toBe('not_author');

  await ageComment(said, 14);
  const first = { ...operationOn(request), comment_id: said.id, body: 'Gate B' };
  await member.rpc('edit_comment', first);
  expect(await change(member, 'edit_comment', 'Gate C')).toBe('done');

  await ageComment(said, 15.01);
  expect(await change(member, 'edit_comment', 'Gate D')).toBe('comment_settled');
  expect(await change(member, 'delete_comment')).toBe('comment_settled');
  expect(await outcomeOf(member.rpc('edit_comment', first))).toBe('done');
  expect((await threadOf(admin, request)).entries[1].comment).toEqual({ id: said.id, body: 'Gate C', edited: true });
});

test('a reply quotes its comment, and deleting that leaves its words nowhere', async () => {
  const [request, other] = await Promise.all([site.book(), site.book()]);
  const said = await comment(member, request, `${'x'.repeat(230)}${mentionOf(admin.id)}`);
  await comment(admin, request, 'Which one?', { reply_to: said.id });
  expect(await outcomeOf(comment(admin, other, 'Astray', { reply_to: said.id }))).toBe('comment_gone');
  expect((await threadOf(admin, request)).entries[2].comment.quote.body).toBe(`${'x'.repeat(230)}…`);

  await write(member, 'delete_comment', request, { comment_id: said.id });
  const thread = await threadOf(admin, request);
  expect(thread.entries[1].comment).toEqual({ id: said.id, body: '', deleted: true });
  expect(JSON.stringify(thread)).not.toContain('xxx');
  expect(await plainText(said)).toBeNull();
});

test('Got it lists each person once, and can be taken back', async () => {
  const request = await site.book();
  const { id } = await comment(member, request, 'Crane is down');
  const acknowledge = (person, acknowledged) =>
    write(person, 'acknowledge_comment', request, { comment_id: id, acknowledged });
  const who = async () => (await threadOf(member, request)).entries[1].comment.acknowledged_by;
  for (const person of [admin, admin, member]) await acknowledge(person, true);
  expect(await who()).toEqual([admin.id, member.id]);
  await acknowledge(admin, false);
  expect(await who()).toEqual([member.id]);
});

test("unread counts others' comments since joining, and a mark only moves forward", async () => {
  const request = await site.book();
  const said = [];
  for (const body of ['One', 'Two', 'Three']) said.push(await comment(admin, request, body));
  const newcomer = await site.addMember('Jo Marsh');
  expect(await Promise.all([member, admin, newcomer].map((person) => unreadOf(person, request)))).toEqual([3, 0, 0]);

  expect(await unreadOf(member, request, { [request.id]: said[1].event_id })).toBe(1);
  expect(await unreadOf(member, request, { [request.id]: said[0].event_id })).toBe(1);
  expect((await threadOf(member, request)).first_unread).toBe(said[2].event_id);
  await write(admin, 'delete_comment', request, { comment_id: said[2].id });
  expect(await unreadOf(member, request)).toBe(0);

  await unreadOf(member, request, { [request.id]: Number.MAX_SAFE_INTEGER });
  await comment(admin, request, 'Four');
  expect(await unreadOf(member, request)).toBe(1);
  for (const marks of ['text', { nonsense: 1 }, { [request.id]: 'far' }]) {
    expect(['invalid', 'bad_call']).toContain(await outcomeOf(unreadOf(member, request, marks)));
  }
});

test('pages cover a long thread in both directions, with no gap and no double', async () => {
  const request = await site.book();
  await seedComments(admin, request, 70);
  await site.approve(request);
  const all = ['created', ...Array.from({ length: 70 }, (_, index) => `Note ${index + 1}`), 'approved'];
  const page = (args) => member.rpc('read_thread_page', { ...about(request), ...args });

  const backward = [await threadOf(member, request)];
  expect(bodiesOf(backward[0].unread_page)).toEqual(all.slice(1, 11));
  while (backward[0].older) backward.unshift(await page({ to: backward[0].older }));
  expect(backward.flatMap(bodiesOf)).toEqual(all);
  const forward = [await page({ from: backward.at(-1).first_unread, show: 'comments' })];
  while (forward.at(-1).newer) forward.push(await page({ from: forward.at(-1).newer, show: 'comments' }));
  expect(forward.flatMap(bodiesOf)).toEqual(all.slice(1, -1));
  expect(bodiesOf(await page({ show: 'history' }))).toEqual(['created', 'approved']);

  await comment(admin, request, 'One more');
  const grown = await threadOf(member, request, { back_to: backward.at(-1).entries[0].id });
  expect(bodiesOf(grown)).toEqual([...all.slice(-10), 'One more']);
});

test('an outsider can neither read nor write a thread, even through a project of their own', async () => {
  const [request, outsider] = await Promise.all([site.book(), newPerson()]);
  const said = await comment(member, request, 'Private');
  const disguised = { ...request, project_id: (await newProject(outsider)).id };

  expect(await outcomeOf(threadOf(outsider, request))).toBe('not_member');
  expect((await threadOf(outsider, disguised)).entries).toEqual([]);
  expect((await outsider.rpc('read_thread_page', about(disguised))).entries).toEqual([]);
  expect(await outsider.rpc('read_threads', { project_id: disguised.project_id, request_ids: [request.id] })).toEqual(
    {},
  );
  expect(await outsider.run((db) => db.from('comments').select())).toEqual([]);
  for (const target of [request, disguised]) {
    const outcomes = await tally([
      comment(outsider, target, 'Hello'),
      write(outsider, 'acknowledge_comment', target, { comment_id: said.id }),
      write(outsider, 'edit_comment', target, { comment_id: said.id, body: 'Hello' }),
      write(outsider, 'follow_request', target, { following: true }),
    ]);
    expect(outcomes.done).toBeUndefined();
  }
});

test('an archived project takes no comment, and a deleted account leaves no marks or follows', async () => {
  const own = await newSite();
  const request = await own.book();
  const said = await comment(own.member, request, 'Last word');
  await unreadOf(own.member, request, { [request.id]: said.event_id });
  await sql('update public.projects set archived = true where id = $1', [own.project.id]);
  expect(await outcomeOf(comment(own.member, request, 'More'))).toBe('archived');

  const kept = () =>
    sql('select from public.follows where user_id = $1 union all select from private.read_marks where user_id = $1', [
      own.member.id,
    ]);
  expect(await kept()).toHaveLength(2);
  await sql('update public.profiles set deleted_at = now() where id = $1', [own.member.id]);
  expect(await kept()).toHaveLength(0);
});
