import { seedMembers, seedRequests } from '@/dev/stack/bulk';
import { sql } from '@/dev/stack/database';
import { newApi, newPerson } from '@/dev/stack/people';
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

test('another table, or a cursor that is none, is refused', async () => {
  expect(await outcomeOf(pageOf('invitations'))).toBe('invalid');
  expect(await outcomeOf(pageOf('requests', { number: 'one' }))).toBe('invalid');
});
