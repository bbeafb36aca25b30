// Calls every SQL function that a person may call, on a project whose plan has just run out.
import { randomUUID } from 'node:crypto';
import { sql } from '@/dev/stack/database';
import { newEmail, newPerson } from '@/dev/stack/people';
import { endTrial } from '@/dev/stack/plans';
import { decide, newSite } from '@/dev/stack/sites';
import { addPhoto, comment } from '@/dev/stack/talk';
import { outcomeOf, tally } from '@/dev/testing/refusals';

const WRITES = `
  update_project set_archived save_list_item remove_list_item preview_import confirm_import
  invite_people update_member renew_join_code answer_join_requests
  create_request edit_request create_series void_series_from create_closure reopen_closure
  decide_request save_and_approve approve_clear arrive_request complete_request correct_actuals ask_to_cancel drop_cancel
  add_comment edit_comment delete_comment acknowledge_comment reserve_photo finish_photo delete_photo
`.match(/\w+/g);

const WAYS_OUT = `
  remove_member leave_project revoke_invitations switch_off_join_code hand_over_project delete_project delete_my_account
`.match(/\w+/g);

let site, request, invited, asker, known;

beforeAll(async () => {
  [site, invited, asker] = await Promise.all([newSite(), newPerson(), newPerson()]);
  const { admin } = site;
  const project_id = site.project.id;
  request = await site.book({}, admin);
  const { starts_at, ends_at } = request;
  const closure_id = randomUUID();
  await admin.rpc('create_closure', {
    project_id,
    closure_id,
    fields: { gate_id: site.gateB, starts_at, ends_at, reason: 'Wind' },
  });
  await admin.rpc('invite_people', { project_id, emails: [invited.email], role: 'member' });
  const sheet = {
    kind: 'gates',
    file_name: 'gates.csv',
    rows: [{ row: 2, fields: { name: 'Gate C' } }],
    error_rows: 0,
  };
  known = {
    ...sheet,
    job_id: (await admin.rpc('preview_import', { project_id, ...sheet })).job.id,
    project_id,
    closure_id,
    request_id: request.id,
    seen: request.updated_at,
    comment_id: (await comment(admin, request, 'On our way')).id,
    photo_id: (await addPhoto(admin, request)).id,
    code: await admin.rpc('renew_join_code', { project_id }),
    user_id: site.member.id,
    emails: [newEmail()],
    action: 'approve',
    archived: true,
    body: 'Running late',
    fields: {},
  };
  await endTrial(admin);
});

/** Each function with its required arguments: a known value by name, or else a new id or null. */
async function everyCall() {
  const functions = await sql(
    `select proname as name, coalesce(proargnames[1:pronargs - pronargdefaults], '{}') as parameters from pg_proc
     where pronamespace = 'public'::regnamespace and has_function_privilege('authenticated', oid, 'execute')`,
  );
  const argumentFor = (name) => [name, known[name] ?? (name.endsWith('_id') ? randomUUID() : null)];
  return functions.map(({ name, parameters }) => ({
    name,
    args: Object.fromEntries(parameters.map((parameter) => argumentFor(parameter.replace(/^p_/, '')))),
  }));
}

test('every write is refused, and no function changes the project', async () => {
  const [{ revision }] = await site.admin.rpc('list_projects');
  const outcomes = {};
  for (const { name, args } of await everyCall()) {
    if (!WAYS_OUT.includes(name)) outcomes[name] = await outcomeOf(site.admin.rpc(name, args));
  }
  expect(outcomes).toMatchObject(Object.fromEntries(WRITES.map((name) => [name, 'plan_expired'])));
  expect(await outcomeOf(decide(site.admin, request, 'approve'))).toBe('plan_expired');

  // Another test's scheduled run may mark the expiry meanwhile, which is a change to the project's plan.
  const { changes = [] } = await site.admin.rpc('changes_since', { project_id: site.project.id, revision });
  expect(changes.filter((change) => change.topic !== 'project')).toEqual([]);
});

test('nobody new can join', async () => {
  const [{ id }] = await invited.rpc('list_my_invitations');
  expect(await asker.rpc('ask_to_join', { code: known.code, company: 'Apex' })).toBe(false);
  expect(await asker.rpc('list_my_join_requests')).toEqual([]);
  expect(await outcomeOf(invited.rpc('answer_invitation', { invitation_id: id, accept: true }))).toBe('plan_expired');
});

test('reading, reports, export and taking access away still work', async () => {
  const { admin, member, date } = site;
  const { project_id } = known;
  expect(await member.run((db) => db.from('requests').select())).toHaveLength(1);
  const calls = [
    admin.invoke('report', { view: 'summary', project_id, first: date, last: date }),
    admin.rpc('export_page', { project_id, part: 'requests' }),
    admin.rpc('revoke_invitations', { project_id, emails: [invited.email] }),
    admin.rpc('switch_off_join_code', { project_id }),
    member.rpc('leave_project', { project_id }),
  ];
  expect(await tally(calls)).toEqual({ done: calls.length });

  const other = await newSite();
  await endTrial(other.admin);
  await other.admin.rpc('remove_member', { project_id: other.project.id, user_id: other.member.id });
  for (const person of [member, other.member]) expect(await person.rpc('list_projects')).toEqual([]);
});
