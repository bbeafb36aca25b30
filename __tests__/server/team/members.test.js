import { seedMembers } from '@/dev/stack/bulk';
import { sql } from '@/dev/stack/database';
import { newPerson } from '@/dev/stack/people';
import { endTrial } from '@/dev/stack/plans';
import { newSite } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';

let site;
beforeEach(async () => {
  site = await newSite();
});

const call = (person, name, args) => person.rpc(name, { project_id: site.project.id, ...args });
const update = (admin, person, fields) => call(admin, 'update_member', { user_id: person.id, fields });
const remove = (admin, person) => call(admin, 'remove_member', { user_id: person.id });
const namesOf = async (search) => (await call(site.admin, 'search_people', search)).map((one) => one.display_name);

test('an admin sets role, company and equipment, and the search follows', async () => {
  await update(site.admin, site.member, { company: ' Skyhook Crâne ', operator_of: [site.crane, site.crane] });
  expect(await site.member.rpc('list_projects')).toMatchObject([
    { role: 'member', company: 'Skyhook Crâne', operator_of: [site.crane] },
  ]);
  expect(await namesOf({ query: 'CRANE  sam' })).toEqual(['Sam Keller']);
  expect(await namesOf({ query: site.member.email })).toEqual(['Sam Keller']);
  expect(await namesOf({ query: '%' })).toEqual([]);
  expect(await namesOf({ group: 'operators' })).toEqual(['Sam Keller']);
  expect(await namesOf({ group: 'admins' })).toEqual(['Dana Ortiz']);

  await update(site.admin, site.member, { role: 'admin' });
  expect(await namesOf({ group: 'admins' })).toEqual(['Dana Ortiz', 'Sam Keller']);
});

test('bad changes to a member are refused, and change nothing', async () => {
  const bad = [
    { role: 'owner' },
    { company: 'x'.repeat(81) },
    { operator_of: [site.gateA] },
    { operator_of: 'crane' },
    { removed_at: null },
    null,
  ];
  expect(await tally(bad.map((fields) => update(site.admin, site.member, fields)))).toEqual({ invalid: 6 });
  expect(await site.member.rpc('list_projects')).toMatchObject([{ role: 'member', company: 'Apex Mechanical' }]);
});

test.each([
  ['is removed', () => remove(site.admin, site.member)],
  ['leaves', () => call(site.member, 'leave_project')],
])('someone who %s loses access, and leaves their name and bookings but not their details', async (_, go) => {
  await update(site.admin, site.member, { operator_of: [site.crane] });
  await site.book();
  await go();
  await site.member.run((db) => db.from('profiles').update({ phone: '555 0100' }).eq('id', site.member.id));

  expect(await outcomeOf(site.book())).toBe('not_member');
  expect(await namesOf({})).toEqual(['Dana Ortiz']);
  expect(await outcomeOf(update(site.admin, site.member, { role: 'admin' }))).toBe('person_gone');
  expect(await site.admin.run((db) => db.from('requests').select())).toMatchObject([{ created_by: site.member.id }]);
  expect(await site.admin.run((db) => db.from('memberships').select().eq('user_id', site.member.id))).toMatchObject([
    {
      display_name: 'Sam Keller',
      email: null,
      phone: null,
      operator_of: [],
      search_text: 'sam keller apex mechanical ',
    },
  ]);
});

test('the last admin can neither leave nor be demoted, and the owner stays whoever else is admin', async () => {
  const ways = (admin) => [
    update(admin, site.admin, { role: 'member' }),
    remove(admin, site.admin),
    call(site.admin, 'leave_project'),
  ];
  expect(await tally(ways(site.admin))).toEqual({ last_admin: 3 });
  await update(site.admin, site.member, { role: 'admin' });
  expect(await tally(ways(site.member))).toEqual({ owner_stays: 3 });
});

test.each([
  ['demote each other', (one, other) => update(one, other, { role: 'member' })],
  ['both leave', (one) => call(one, 'leave_project')],
])('when two admins %s at once, one stays an admin', async (_, act) => {
  await update(site.admin, site.member, { role: 'admin' });
  expect(await tally([act(site.admin, site.member), act(site.member, site.admin)])).toMatchObject({ done: 1 });
  expect(await namesOf({ group: 'admins' })).toEqual(['Dana Ortiz']);
});

test("only the owner's plan counts, and people can still be removed once it has ended", async () => {
  await endTrial(site.member);
  expect(await site.member.rpc('list_projects')).toMatchObject([{ plan: 'trial' }]);
  expect(await outcomeOf(site.book())).toBe('done');

  await endTrial(site.admin);
  await sql(`update public.accounts set plan = 'paid' where owner_id = $1`, [site.member.id]);
  expect(await outcomeOf(site.book())).toBe('plan_expired');
  expect(await outcomeOf(call(site.admin, 'set_archived', { archived: true }))).toBe('plan_expired');
  expect(await outcomeOf(remove(site.admin, site.member))).toBe('done');
});

test('an archived project can be read, takes no work and no people, and comes back', async () => {
  const newcomer = await newPerson();
  const code = await call(site.admin, 'renew_join_code');
  await call(site.admin, 'invite_people', { emails: [newcomer.email], role: 'member' });
  const [{ id }] = await newcomer.rpc('list_my_invitations');
  const writes = () => [
    site.book(),
    update(site.admin, site.member, { company: 'Apex' }),
    newcomer.rpc('answer_invitation', { invitation_id: id, accept: true }),
  ];

  await call(site.admin, 'set_archived', { archived: true });
  expect(await tally(writes())).toEqual({ archived: 3 });
  expect(await newcomer.rpc('look_up_join_code', { code })).toBeNull();
  expect(await namesOf({})).toEqual(['Dana Ortiz', 'Sam Keller']);

  await call(site.admin, 'set_archived', { archived: false });
  expect(await tally(writes())).toEqual({ done: 3 });
});

test('a trial takes 5,000 members, and paging reaches each of them once', async () => {
  await seedMembers(site, 4997);
  const last = await site.addMember('Zoë Zylstra');
  expect(await call(last, 'describe_team')).toEqual({ people: 5000, companies: 62 });

  const listed = [];
  for (let page = 0; page <= 25; page += 1) {
    listed.push(...(await call(last, 'search_people', { after: listed.at(-1)?.sort_name ?? '', limit: 200 })));
  }
  expect(listed).toHaveLength(5000);
  expect(new Set(listed.map((person) => person.user_id)).size).toBe(5000);
  expect(listed.at(-1).user_id).toBe(last.id);
});
