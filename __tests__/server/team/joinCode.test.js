import { sql } from '@/dev/stack/database';
import { newPerson } from '@/dev/stack/people';
import { newSite } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';
import { readJoinCode } from '@/features/team/joining/joinCode';

let site;
let code;
beforeAll(async () => {
  site = await newSite();
});
beforeEach(async () => {
  code = await asAdmin('renew_join_code');
});

const asAdmin = (name, args) => site.admin.rpc(name, { project_id: site.project.id, ...args });
const askAs = (person, company = 'Adler Tile') => person.rpc('ask_to_join', { code, company });
const answer = (people, let_in) => asAdmin('answer_join_requests', { user_ids: people.map(({ id }) => id), let_in });
const asksOf = (asker, reader) =>
  reader.run((db) => db.from('events').select('details').eq('kind', 'join_asked').eq('actor_id', asker.id));

test("someone who asks sees only the project's name, and only its admins see them", async () => {
  const asker = await newPerson('Kim Adler');
  expect(await asker.rpc('look_up_join_code', { code })).toEqual({ project_name: 'Riverside Tower' });
  await Promise.all([askAs(asker), askAs(asker)]);

  expect(await asker.rpc('list_my_join_requests')).toEqual([
    { id: expect.any(String), project_name: 'Riverside Tower', declined: false },
  ]);
  expect(await asker.rpc('list_projects')).toEqual([]);
  expect(await asksOf(asker, site.admin)).toEqual([{ details: { name: 'Kim Adler', company: 'Adler Tile' } }]);
  expect(await asksOf(asker, site.member)).toEqual([]);
});

test('many are let in at once, under one spelling of each company', async () => {
  const typed = ['APEX mechanical.', 'Crest Paint', 'crestpaint'];
  const askers = await Promise.all(typed.map(() => newPerson()));
  for (const [index, asker] of askers.entries()) await askAs(asker, typed[index]);

  expect(await answer([...askers, await newPerson('Never Asked')], true)).toBe(3);
  const places = await Promise.all(askers.map(async (asker) => (await asker.rpc('list_projects'))[0]));
  expect(places.map(({ company }) => company)).toEqual(['Apex Mechanical', 'Crest Paint', 'Crest Paint']);
  expect(await askers[0].rpc('list_my_join_requests')).toEqual([]);
});

test('the code never grants admin, even to a former admin who is also invited as one', async () => {
  const former = await site.addMember('Marcus Webb', { role: 'admin' });
  await asAdmin('remove_member', { user_id: former.id });
  await asAdmin('invite_people', { emails: [former.email], role: 'admin' });
  await askAs(former);
  await answer([former], true);

  expect(await former.rpc('list_projects')).toMatchObject([{ role: 'member' }]);
  expect(await former.rpc('list_my_invitations')).toEqual([]);
});

test('someone who was declined is told, and neither they nor one who withdrew can be let in', async () => {
  const [declined, withdrawn] = await Promise.all([newPerson(), newPerson()]);
  await Promise.all([askAs(declined), askAs(withdrawn)]);
  await answer([declined], false);
  const [{ id }] = await withdrawn.rpc('list_my_join_requests');
  await withdrawn.rpc('withdraw_join_request', { join_request_id: id });

  expect(await declined.rpc('list_my_join_requests')).toMatchObject([{ declined: true }]);
  expect(await answer([declined, withdrawn], true)).toBe(0);
});

test.each(['renew_join_code', 'switch_off_join_code'])('after %s the old code opens nothing', async (change) => {
  const asker = await newPerson();
  await asAdmin(change);
  expect(await asker.rpc('look_up_join_code', { code })).toBeNull();
  expect(await askAs(asker)).toBe(false);
  expect(await asker.rpc('list_my_join_requests')).toEqual([]);
});

test('codes vary in every place, and the app reads each as it is', async () => {
  const codes = await Promise.all(Array.from({ length: 30 }, () => asAdmin('renew_join_code')));
  expect(codes.map(readJoinCode)).toEqual(codes);
  for (let place = 0; place < 10; place += 1) expect(new Set(codes.map((one) => one[place])).size).toBeGreaterThan(6);
});

test('ten wrong tries, even sent together, shut a person out for an hour', async () => {
  const person = await newPerson();
  const tries = Array.from({ length: 14 }, (_, index) => person.rpc('look_up_join_code', { code: `WRONG${index}` }));
  expect(await tally(tries)).toEqual({ done: 10, too_many_tries: 4 });
  expect(await outcomeOf(askAs(person))).toBe('too_many_tries');

  await sql(`update private.join_tries set since = since - interval '1 hour' where user_id = $1`, [person.id]);
  expect(await askAs(person)).toBe(true);
});
