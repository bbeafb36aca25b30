import fc from 'fast-check';
import { seedRequests } from '@/dev/stack/bulk';
import { newApi } from '@/dev/stack/people';
import { edit, newSite } from '@/dev/stack/sites';
import { searchAmong } from '@/features/search/searchAmong';

let site, other, requests;
const search = (query, where = site, more) =>
  where.member.rpc('search_requests', { project_id: where.project.id, query, ...more });
const numbersOf = (found) => found.map((request) => request.number);

beforeAll(async () => {
  [site, other] = await Promise.all([newSite(), newSite()]);
  requests = [
    await site.book({ start: '06:00', title: 'Façade panels', company: 'Müller Glas' }),
    await site.book({ start: '07:00', title: 'Unit 1', type: 'crane', load_description: 'Chiller on a skid' }),
    await site.book({ start: '08:00', title: "O'Neil 100% recycled", notes: 'Ask for José, bay_4 \\ side' }),
  ];
  await other.book({ title: 'Façade panels' });
});

test.each([
  ['FACADE', [1]],
  ['muller', [1]],
  ['glas  pánel', [1]],
  ['chiller', [2]],
  ['jose', [3]],
  ['#2', [2]],
  ['1', [1, 3, 2]],
  ['%', [3]],
  ['_', [3]],
  ['\\', [3]],
  ["o'neil", [3]],
  ['facade chiller', []],
  ['99999999999999999999', []],
])('searching for %s finds %j', async (query, numbers) => {
  expect(numbersOf(await search(query))).toEqual(numbers);
});

test("the device's search without a signal finds the same as the server's", async () => {
  const text = "Façade panels Müller #2 Unit 1 Chiller O'Neil 100% José, bay_4 \\ side";
  const anyQuery = fc
    .tuple(fc.nat(text.length), fc.integer({ min: 1, max: 9 }))
    .map(([at, length]) => text.slice(at, at + length).trim());
  await fc.assert(
    fc.asyncProperty(anyQuery.filter(Boolean), async (query) => {
      expect(numbersOf(searchAmong(requests, query))).toEqual(numbersOf(await search(query)));
    }),
    { numRuns: 40 },
  );
});

test('an edit is found by its new words, and no longer by its old ones', async () => {
  await edit(other.member, await other.book({ title: 'Scaffold' }), { title: 'Hoarding' });
  expect([await search('hoarding', other), await search('scaffold', other)].map((found) => found.length)).toEqual([
    1, 0,
  ]);
});

test('pages hold every match once, though many start at the same time', async () => {
  await seedRequests(other, 100, { perDay: 100 });
  const found = [];
  for (let page; page?.length !== 0; found.push(...page)) {
    const last = found.at(-1);
    page = await search('lot', other, last && { before_start: last.starts_at, before_number: last.number });
  }
  expect([found.length, new Set(numbersOf(found)).size]).toEqual([100, 100]);
});

test('it is for members, and for 1 to 200 characters', async () => {
  await expect(search('facade', { ...site, member: other.member })).rejects.toMatchObject({ key: 'not_member' });
  await expect(search('facade', { ...site, member: newApi() })).rejects.toThrow();
  for (const query of [' ', null, 'x'.repeat(201)])
    await expect(search(query)).rejects.toMatchObject({ key: 'invalid' });
});
