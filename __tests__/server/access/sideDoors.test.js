import { sql } from '@/dev/stack/database';
import { newApi, newEmail, newPerson } from '@/dev/stack/people';
import { close } from '@/dev/stack/planning';
import { addListItem, decide, edit } from '@/dev/stack/sites';
import { comment } from '@/dev/stack/talk';
import { outcomeOf, tally } from '@/dev/testing/refusals';
import { NEW_PROJECT } from './sqlFunctions';
import { newStage, recordOf } from './stage';

let stage;
beforeAll(async () => {
  stage = await newStage();
});

test('a member cannot make themselves an admin', async () => {
  const {
    here,
    code,
    callers: { member },
  } = stage;
  const ways = [
    member.rpc('update_member', { ...here, user_id: member.id, fields: { role: 'admin' } }),
    member.rpc('invite_people', { ...here, emails: [member.email], role: 'admin' }),
    member.rpc('create_project', { ...here, fields: NEW_PROJECT }),
    member.run((db) => db.from('memberships').update({ role: 'admin' }).eq('user_id', member.id)),
  ];
  expect(await tally(ways)).toEqual({ admins_only: 3, not_allowed: 1 });
  await member.rpc('ask_to_join', { code, company: 'Harbor Builders' });
  expect(await member.rpc('list_projects')).toMatchObject([{ role: 'member', company: 'Apex Mechanical' }]);
});

test("another project's gate, equipment or person cannot be named", async () => {
  const {
    site,
    here,
    request,
    elsewhere,
    callers: { admin, adminElsewhere: stranger },
  } = stage;
  const gate = await addListItem(stranger, elsewhere, 'gates', { name: 'East gate' });
  const crane = await addListItem(stranger, elsewhere, 'equipment', { name: 'East crane', kind: 'crane' });
  const before = await recordOf(stage);
  const ways = [
    site.book({ gate_id: gate }),
    site.book({ equipment_ids: [crane] }),
    site.book({ escort_id: stranger.id }),
    edit(admin, request, { gate_id: gate }),
    decide(admin, request, 'assign', { assignee_id: stranger.id }),
    close(admin, site.project, { date: site.date, gate_id: gate }),
    admin.rpc('update_member', { ...here, user_id: admin.id, fields: { operator_of: [crane] } }),
    admin.rpc('update_member', { ...here, user_id: stranger.id, fields: { role: 'admin' } }),
    site.admin.rpc('hand_over_project', { ...here, user_id: stranger.id }),
  ];
  expect(await tally(ways)).toEqual({ invalid: 7, person_gone: 1, receiver_not_admin: 1 });
  expect(await recordOf(stage)).toEqual(before);

  const { id } = await comment(admin, request, `Ask @[${stranger.id}]`);
  const [{ details }] = await admin.run((db) => db.from('events').select().eq('operation_id', id));
  expect(details.mentions).toEqual([]);
});

test("nobody withdraws another's asking to join", async () => {
  const { asking, outsider } = stage.callers;
  const [{ id }] = await asking.rpc('list_my_join_requests');
  await outsider.rpc('withdraw_join_request', { join_request_id: id });
  expect(await asking.rpc('list_my_join_requests')).toMatchObject([{ id }]);
});

test('an invitation cannot be seen or claimed with an unverified address', async () => {
  const person = await newPerson();
  await stage.site.admin.rpc('invite_people', { ...stage.here, emails: [person.email], role: 'admin' });
  const [{ id }] = await person.rpc('list_my_invitations');
  await sql('update auth.users set email_confirmed_at = null where id = $1', [person.id]);

  expect(await person.rpc('list_my_invitations')).toEqual([]);
  expect(await outcomeOf(person.rpc('answer_invitation', { invitation_id: id, accept: true }))).toBe('invitation_gone');
});

test('a password set on an address before its owner first signed in never works', async () => {
  const early = { email: newEmail(), password: 'set-before-the-owner-came' };
  const { auth } = newApi().client;
  expect(await auth.signUp(early)).toMatchObject({ data: { session: null }, error: null });
  // Past the wait between two mails to one address.
  await sql(`update auth.users set confirmation_sent_at = now() - interval '1 hour' where email = $1`, [early.email]);

  await newPerson('Real Owner', { email: early.email });
  expect(await auth.signInWithPassword(early)).toMatchObject({ data: { session: null }, error: { status: 400 } });
});
