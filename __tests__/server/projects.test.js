import { randomUUID } from 'node:crypto';
import { DAY } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { newPerson } from '@/dev/stack/people';
import { edit, newProject, newSite } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';

describe('an account', () => {
  test('starts as one 14-day trial, however often it is started', async () => {
    const person = await newPerson();
    await Promise.all([person.invoke('start-account'), person.invoke('start-account')]);
    const accounts = await person.run((db) => db.from('accounts').select('plan, trial_ends_at'));
    expect(accounts).toMatchObject([{ plan: 'trial' }]);
    expect((Date.parse(accounts[0].trial_ends_at) - Date.now()) / DAY).toBeCloseTo(14, 1);
  });

  test('on trial gets two projects out of eight racing calls, and any number once paid', async () => {
    const owner = await newPerson();
    expect(await tally(Array.from({ length: 8 }, () => newProject(owner)))).toEqual({ done: 2, project_cap: 6 });
    await sql(`update public.accounts set plan = 'paid' where owner_id = $1`, [owner.id]);
    expect(await outcomeOf(newProject(owner))).toBe('done');
  });

  test('gets one project from a call that is sent twice', async () => {
    const [owner, id] = [await newPerson(), randomUUID()];
    await Promise.all([newProject(owner, { id }), newProject(owner, { id })]);
    expect(await owner.rpc('list_projects')).toMatchObject([{ id, role: 'admin' }]);
  });
});

describe('a project', () => {
  let site;
  beforeAll(async () => {
    site = await newSite();
  });
  const update = (person, fields) => person.rpc('update_project', { project_id: site.project.id, fields });
  const remove = (list, item_id) => site.admin.rpc('remove_list_item', { project_id: site.project.id, list, item_id });

  test.each([
    ['name', '   '],
    ['time_zone', 'Mars/Olympus'],
    ['work_start', '6am'],
    ['units', 'stone'],
    ['account_id', randomUUID()],
  ])('refuses the setting %s of %p by name', async (field, value) => {
    await expect(update(site.admin, { [field]: value })).rejects.toMatchObject({ key: 'invalid', details: { field } });
  });

  test('is set up by its admins alone', async () => {
    expect(await outcomeOf(update(site.member, { name: 'Mine' }))).toBe('admins_only');
  });

  test('refuses a second gate of one name, and takes a second feature of one code', async () => {
    await expect(site.add('gates', { name: ' gate a ' })).rejects.toMatchObject({ details: { reason: 'taken' } });
    const features = ['Footings', 'Slabs'].map((name) => site.add('features', { code: '03 30 00', name }));
    expect(await tally(features)).toEqual({ done: 2 });
  });

  test('deletes an unused gate, and retires a used one, which stays on its booking alone', async () => {
    const request = await site.book({ gate_id: site.gateA });
    expect(await remove('gates', site.gateB)).toBe('deleted');
    expect(await remove('gates', site.gateA)).toBe('retired');
    expect(await edit(site.member, request, { title: 'Studs' })).toMatchObject({ gate_id: site.gateA });
    await expect(site.book({ gate_id: site.gateA })).rejects.toMatchObject({ details: { reason: 'unavailable' } });
  });

  test('lets an invitation be answered only from its address', async () => {
    const [invited, other] = await Promise.all([newPerson(), newPerson()]);
    const emails = [invited.email.toUpperCase()];
    await site.admin.rpc('invite_people', { project_id: site.project.id, emails, role: 'admin' });
    const [{ id }] = await invited.rpc('list_my_invitations');
    const accept = (person) => person.rpc('answer_invitation', { invitation_id: id, accept: true });

    expect(await invited.rpc('list_projects')).toEqual([]);
    expect(await outcomeOf(accept(other))).toBe('invitation_gone');
    await accept(invited);
    expect(await invited.rpc('list_projects')).toMatchObject([{ id: site.project.id, role: 'admin' }]);
  });
});
