import { randomUUID } from 'node:crypto';
import { PHOTO_BUCKET } from '#rules/photo';
import { seedRequests } from '@/dev/stack/bulk';
import { sql } from '@/dev/stack/database';
import { newApi, newPerson, signIn } from '@/dev/stack/people';
import { endTrial, setTrialHours } from '@/dev/stack/plans';
import { runSchedule, tickSchedule } from '@/dev/stack/scheduledRun';
import { join, newProject, newSite } from '@/dev/stack/sites';
import { addPhoto, comment } from '@/dev/stack/talk';
import { waitFor } from '@/dev/stack/waitFor';
import { testReceipt } from '@/dev/stand-ins/gateways/testStore';
import { outcomeOf, tally } from '@/dev/testing/refusals';
import { beforeCommit, endTransactions, openTransactions } from '@/dev/testing/transactions';

afterEach(endTransactions);

const handOver = (owner, project, receiver) =>
  owner.rpc('hand_over_project', { project_id: project.id, user_id: receiver.id });

/** The tables in which a row of this project still holds the text. */
async function tablesHolding(project, text) {
  const tables = await sql(
    `select table_schema || '.' || table_name as name from information_schema.columns
     where table_schema in ('public', 'private') and column_name = 'project_id'`,
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = await sql(`select from ${name} held where project_id = $1 and strpos(held::text, $2) > 0`, [
      project.id,
      text,
    ]);
    if (rows.length) holding.push(name);
  }
  return holding;
}

describe('a handover', () => {
  test('goes from the owner to another admin, whose plan then counts, and restarts no trial', async () => {
    const site = await newSite();
    const heir = await site.addMember('Luis Romero', { role: 'admin' });
    expect(await outcomeOf(handOver(heir, site.project, heir))).toBe('owner_only');
    expect(await outcomeOf(handOver(site.admin, site.project, site.member))).toBe('receiver_not_admin');
    await Promise.all([endTrial(site.admin), endTrial(heir)]);
    expect(await outcomeOf(handOver(site.admin, site.project, heir))).toBe('receiver_expired');

    await setTrialHours(heir, 30);
    await handOver(site.admin, site.project, heir);
    expect(await site.member.rpc('list_projects')).toMatchObject([
      { owner_id: heir.id, plan: 'trial', trial_days_left: 2 },
    ]);
    expect(await outcomeOf(site.book())).toBe('done');
  });

  test("keeps to the receiver's cap, even when several race", async () => {
    const heir = await newPerson();
    await newProject(heir);
    const sites = await Promise.all([newSite(), newSite(), newSite()]);
    for (const site of sites) await join(site.admin, site.project, heir, { role: 'admin' });
    expect(await tally(sites.map((site) => handOver(site.admin, site.project, heir)))).toEqual({
      done: 1,
      receiver_full: 2,
    });
  });
});

test('only its owner deletes a project, and every row and file of it goes', async () => {
  const site = await newSite();
  const otherAdmin = await site.addMember('Luis Romero', { role: 'admin' });
  const request = await site.book({ gate_id: site.gateA });
  await comment(site.member, request, 'On our way');
  const photo = await addPhoto(site.member, request);
  const remove = (person) => outcomeOf(person.rpc('delete_project', { project_id: site.project.id }));

  expect([await remove(site.member), await remove(otherAdmin)]).toEqual(['admins_only', 'owner_only']);
  expect(await outcomeOf(site.admin.rpc('delete_my_account'))).toBe('owns_projects');
  await endTrial(site.admin);
  expect(await remove(site.admin)).toBe('done');
  await runSchedule();
  expect(await tablesHolding(site.project, '')).toEqual([]);
  expect(await sql('select from public.projects where id = $1', [site.project.id])).toEqual([]);
  const isGone = async () =>
    (await sql('select from storage.objects where name = $1', [photo.storage_key])).length === 0;
  await waitFor(() => tickSchedule().then(isGone), 'the photo to be cleared from storage');
  expect(await outcomeOf(site.admin.rpc('delete_my_account'))).toBe('done');
});

test('a deleted project is shut to everyone at once, and off its account, before any run has cleared it', async () => {
  const [site, invited, asker] = await Promise.all([newSite(), newPerson(), newPerson()]);
  const { admin: owner, member } = site;
  const here = { project_id: site.project.id };
  const photo = await addPhoto(member, await site.book());
  await seedRequests(site, 450);
  await owner.rpc('invite_people', { ...here, emails: [invited.email], role: 'admin' });
  const [invitation] = await invited.rpc('list_my_invitations');
  const code = await owner.rpc('renew_join_code', here);
  await asker.rpc('ask_to_join', { code, company: 'Adler Tile' });
  await runSchedule();

  await beforeCommit(`select pg_advisory_xact_lock_shared(hashtext('clear_deleted_projects'))`, [], async () => {
    await owner.rpc('delete_project', here);
    expect(await tablesHolding(site.project, '')).toContain('public.requests');
    for (const person of [owner, member]) {
      expect([await person.rpc('list_projects'), await person.rpc('list_notices')]).toEqual([[], []]);
      expect(await person.run((db) => db.from('requests').select())).toEqual([]);
      expect((await person.client.storage.from(PHOTO_BUCKET).download(photo.storage_key)).data).toBeNull();
      expect(await outcomeOf(person.rpc('export_counts', here))).toBe('not_member');
    }
    const accept = invited.rpc('answer_invitation', { invitation_id: invitation.id, accept: true });
    expect(await outcomeOf(accept)).toBe('invitation_gone');
    expect([await asker.rpc('look_up_join_code', { code }), await asker.rpc('list_my_join_requests')]).toEqual([
      null,
      [],
    ]);
    expect(await owner.rpc('my_plan')).toMatchObject({ projects: 0 });
    expect(await outcomeOf(owner.rpc('delete_my_account'))).toBe('done');
  });
  await runSchedule();
  expect(await tablesHolding(site.project, '')).toEqual([]);
});

test('an account is deleted at the first try while a run is clearing its last project', async () => {
  const site = await newSite();
  const here = { project_id: site.project.id };
  const request = await site.book();
  await comment(site.admin, request, 'Last load');
  const [{ event_id }] = await site.admin.run((db) => db.from('comments').select());
  await site.admin.rpc('sync_read_marks', { ...here, marks: { [request.id]: event_id } });
  await runSchedule();
  const [clearing, leaving] = await openTransactions(undefined, site.admin);

  // A run that is part of the way through: it has the owner's follows, and their read marks are still to come.
  await clearing.query(`select pg_advisory_xact_lock(hashtext('clear_deleted_projects'))`);
  await site.admin.rpc('delete_project', here);
  await clearing.query('delete from public.follows where request_id = $1', [request.id]);
  const left = leaving.query('select public.delete_my_account()');
  await leaving.untilHeldUpBy(clearing);
  const cleared = clearing.query('delete from public.requests where id = $1', [request.id]);
  await Promise.all([cleared.then(() => clearing.query('commit')), left.then(() => leaving.query('commit'))]);

  expect(await sql('select from auth.users where id = $1', [site.admin.id])).toEqual([]);
});

describe('a deleted account', () => {
  const receipt = testReceipt(randomUUID());
  let site, earlier, leaver, otherPhone, photo;

  beforeAll(async () => {
    site = await newSite();
    leaver = await newPerson('Wilhelmina Quill', { phone: '555-0177' });
    otherPhone = await signIn(leaver.email);
    earlier = await newProject(site.admin);
    await Promise.all([site.project, earlier].map((project) => join(site.admin, project, leaver)));
    await leaver.rpc('leave_project', { project_id: earlier.id });
    await site.admin.rpc('invite_people', { project_id: earlier.id, emails: [leaver.email], role: 'member' });
    await leaver.invoke('verify-receipt', { receipt });
    const request = await site.book({}, leaver);
    await comment(leaver, request, 'On our way');
    photo = await addPhoto(leaver, request);
    await runSchedule();
    await endTrial(site.admin);
    await leaver.rpc('delete_my_account');
  });

  test('leaves its bookings, comments and photos under "Former member"', async () => {
    const read = (table, by) => site.member.run((db) => db.from(table).select().eq(by, leaver.id));
    expect(await read('memberships', 'user_id')).toMatchObject([{ display_name: 'Former member' }]);
    expect(await read('requests', 'created_by')).toHaveLength(1);
    expect(await read('comments', 'author_id')).toMatchObject([{ body: 'On our way' }]);
    const { data: file } = await site.member.client.storage.from(PHOTO_BUCKET).download(photo.storage_key);
    expect(file.size).toBe(photo.bytes);
  });

  test('leaves no name, address or phone number', async () => {
    for (const project of [site.project, earlier]) {
      for (const text of ['Wilhelmina', leaver.email, '555-0177'])
        expect(await tablesHolding(project, text)).toEqual([]);
    }
    expect(await sql('select email, display_name, phone from public.profiles where id = $1', [leaver.id])).toEqual([
      { email: null, display_name: null, phone: null },
    ]);
    expect(await sql('select from auth.users where id = $1', [leaver.id])).toEqual([]);
  });

  test('has no session left on any device', async () => {
    const { data } = await newApi().client.auth.refreshSession(otherPhone.session);
    expect(data.session).toBeNull();
    expect(await otherPhone.run((db) => db.from('requests').select())).toEqual([]);
    expect(await outcomeOf(site.book({}, otherPhone))).toBe('not_member');
    expect(await outcomeOf(otherPhone.rpc('start_account'))).toBe('unverified');
    const rename = (db) => db.from('profiles').update({ display_name: 'Back' }).eq('id', leaver.id).select();
    expect(await otherPhone.run(rename)).toEqual([]);
    expect(await outcomeOf(otherPhone.rpc('delete_my_account'))).toBe('done');
  });

  test('frees its address and its subscription for a new account', async () => {
    const returner = await newPerson('Wil Quill', { email: leaver.email });
    expect(await returner.rpc('list_projects')).toEqual([]);
    expect(await returner.invoke('verify-receipt', { receipt })).toMatchObject({ plan: 'paid' });
  });
});
