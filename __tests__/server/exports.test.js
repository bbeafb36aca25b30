import { seedMembers, seedRequests } from '@/dev/stack/bulk';
import { sql } from '@/dev/stack/database';
import { newApi, newPerson } from '@/dev/stack/people';
import { endTrial } from '@/dev/stack/plans';
import { newSite } from '@/dev/stack/sites';
import { seedComments } from '@/dev/stack/talk';
import { outcomeOf } from '@/dev/testing/refusals';

let site;
beforeAll(async () => {
  site = await newSite();
});

const pageOf = (part, after, person = site.admin) =>
  person.invoke('export-page', { project_id: site.project.id, part, after });

async function everyRow(part, after) {
  const { rows, next } = await pageOf(part, after);
  return next ? [...rows, ...(await everyRow(part, next))] : rows;
}

test('the pages hold every row once, also where many share an instant or the last page is full', async () => {
  const request = await site.book();
  await seedRequests(site, 999);
  await seedMembers(site, 1100);
  await seedComments(site.admin, request, 1050);
  await sql('update public.comments set at = now() where request_id = $1', [request.id]);

  const counts = { requests: 1000, history: 2050, comments: 1050, people: 1102, photos: 0 };
  expect(await pageOf('counts')).toEqual(counts);
  for (const [part, count] of Object.entries({ ...counts, gates: 2, equipment: 2, features: 0, closures: 0 })) {
    const keys = (await everyRow(part)).map(({ id, number }) => id ?? number);
    expect([part, keys.length, new Set(keys).size]).toEqual([part, count, count]);
  }
});

test.each(['counts', 'people'])('only an admin or the owner gets the %s', async (part) => {
  expect(await outcomeOf(pageOf(part, null, site.member))).toBe('admins_only');
  expect(await outcomeOf(pageOf(part, null, await newPerson()))).toBe('not_member');
  expect(await outcomeOf(pageOf(part, null, newApi()))).not.toBe('done');
});

test('an owner who is not an admin exports everything, also after the plan has ended', async () => {
  const { project, admin: owner, addMember, book } = await newSite();
  const here = { project_id: project.id };
  const admin = await addMember('Marcus Webb', { role: 'admin' });
  await book({ title: 'Rebar' });
  const demote = admin.rpc('update_member', { ...here, user_id: owner.id, fields: { role: 'member' } });
  expect(await outcomeOf(demote)).toBe('owner_stays');
  // No call takes the role from an owner, but whoever runs the service can.
  await sql(`update public.memberships set role = 'member' where user_id = $1`, [owner.id]);
  await endTrial(owner);

  const exported = (part) => owner.invoke('export-page', { ...here, part });
  expect(await outcomeOf(owner.rpc('approval_counts', here))).toBe('admins_only');
  expect(await exported('counts')).toEqual({ requests: 1, history: 1, comments: 0, photos: 0, people: 3 });
  expect(await exported('requests')).toMatchObject({ rows: [{ title: 'Rebar' }], next: null });
  expect((await exported('people')).rows).toHaveLength(3);
  expect(await outcomeOf(pageOf('counts', null, owner))).toBe('not_member');
});

test('another table, or a cursor that is none, is refused', async () => {
  expect(await outcomeOf(pageOf('invitations'))).toBe('invalid');
  expect(await outcomeOf(pageOf('requests', { number: 'one' }))).toBe('invalid');
});
