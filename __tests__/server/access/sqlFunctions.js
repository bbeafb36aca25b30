// Who may call each SQL function: [allowed callers, its arguments, options].
// The arguments are made afresh for each allowed caller, as `mine`. Refused callers try them on what is the member's.
// `ownStage` is for a call that changes who the callers are. `refusedAs` names one more key that counts as a refusal.
import { randomUUID } from 'node:crypto';
import { arrive, askToCancel } from '../../../dev/stack/moves.js';
import { newEmail } from '../../../dev/stack/people.js';
import { bookSeries, close, seriesCall } from '../../../dev/stack/planning.js';
import { operationOn } from '../../../dev/stack/sites.js';
import { addPhoto, comment } from '../../../dev/stack/talk.js';
import { ADMINS, MEMBERS, NOBODY, SIGNED_IN } from './stage.js';

export const NEW_PROJECT = { name: 'Annex', time_zone: 'UTC', work_start: '06:00', work_end: '18:00', units: 'metric' };
export const RANGE = { first: '2020-01-01', last: '2099-01-01' };
const SPAN = { starts_at: '2090-01-01T09:00:00Z', ends_at: '2090-01-01T10:00:00Z' };
const FIELDS = { type: 'delivery', title: 'Studs', ...SPAN };
const PHOTO = { width: 4, height: 3, bytes: 4 };

export const newImport = () => ({
  kind: 'gates',
  file_name: 'gates.csv',
  rows: [{ row: 2, fields: { name: randomUUID() } }],
});
export const asSeen = (request) => ({ request_id: request.id, seen: request.updated_at });

const none = () => ({});
const inProject =
  (more = none) =>
  async (stage, mine) => ({ ...stage.here, ...(await more(stage, mine)) });
const newRequest = inProject(() => ({ operation_id: randomUUID(), request_id: randomUUID(), fields: FIELDS }));
const ofThread = inProject(({ request }) => ({ request_id: request.id }));

/** A write to an approved request that the caller made and escorts. */
const onRequest =
  (more) =>
  async ({ site }, mine) => {
    const request = await site.approve(await site.book({ escort_id: mine.id }, mine));
    const operation = operationOn(request);
    return { ...operation, ...(await more(request, mine, operation)) };
  };
const onComment = (more) =>
  onRequest(async (request, mine) => ({ comment_id: (await comment(mine, request, 'Hello')).id, ...more }));

async function uploadUnfinished(_, mine, operation) {
  const key = await mine.rpc('reserve_photo', { ...operation, ...PHOTO });
  await mine.client.storage.from('photos').upload(key, Buffer.alloc(PHOTO.bytes), { contentType: 'image/jpeg' });
}

const OWN_ACCOUNT = {
  start_account: [SIGNED_IN, none],
  my_plan: [SIGNED_IN, none],
  list_projects: [SIGNED_IN, none],
  list_my_invitations: [SIGNED_IN, none],
  list_my_join_requests: [SIGNED_IN, none],
  list_notices: [SIGNED_IN, none],
  count_unread_notices: [SIGNED_IN, none],
  mark_notices_read: [SIGNED_IN, () => ({ last: 1 })],
  register_push_token: [SIGNED_IN, () => ({ token: randomUUID(), platform: 'ios', release_key: randomUUID() })],
  delete_my_account: [
    SIGNED_IN.filter((name) => name !== 'owner'),
    none,
    { ownStage: true, refusedAs: 'owns_projects' },
  ],
};

const PROJECT = {
  create_project: [SIGNED_IN, () => ({ project_id: randomUUID(), fields: NEW_PROJECT }), { ownStage: true }],
  changes_since: [MEMBERS, inProject(() => ({ revision: 0 }))],
  update_project: [ADMINS, inProject(() => ({ fields: { name: randomUUID() } }))],
  set_archived: [ADMINS, inProject(() => ({ archived: true })), { ownStage: true }],
  hand_over_project: [['owner'], inProject(({ callers }) => ({ user_id: callers.admin.id })), { ownStage: true }],
  delete_project: [['owner'], inProject(), { ownStage: true }],
  save_list_item: [
    ADMINS,
    inProject(({ site }) => ({ list: 'gates', item_id: site.gateB, fields: { name: randomUUID() } })),
  ],
  remove_list_item: [ADMINS, inProject(({ site }) => ({ list: 'equipment', item_id: site.hoist }))],
};

const TEAM = {
  search_people: [MEMBERS, inProject()],
  describe_team: [MEMBERS, inProject()],
  list_companies: [MEMBERS, inProject()],
  update_member: [
    ADMINS,
    inProject(({ site }) => ({ user_id: site.member.id, fields: { operator_of: [site.crane] } })),
  ],
  remove_member: [ADMINS, inProject(async ({ site }) => ({ user_id: (await site.addMember('Short Stay')).id }))],
  leave_project: [['member', 'admin'], inProject(), { ownStage: true, refusedAs: 'owner_stays' }],
  preview_invitations: [ADMINS, inProject(({ site }) => ({ emails: [site.member.email] }))],
  invite_people: [ADMINS, inProject(() => ({ emails: [newEmail()], role: 'admin' }))],
  search_invitations: [ADMINS, inProject()],
  revoke_invitations: [
    ADMINS,
    inProject(async ({ site, here }) => {
      const { emails } = await site.admin.rpc('invite_people', { ...here, emails: [newEmail()], role: 'member' });
      return { emails };
    }),
  ],
  answer_invitation: [
    ['outsider'],
    async ({ site, here, callers: { outsider } }) => {
      await site.admin.rpc('invite_people', { ...here, emails: [outsider.email], role: 'admin' });
      return { invitation_id: (await outsider.rpc('list_my_invitations'))[0].id, accept: false };
    },
    { refusedAs: 'invitation_gone' },
  ],
  renew_join_code: [ADMINS, inProject(), { ownStage: true }],
  switch_off_join_code: [ADMINS, inProject(), { ownStage: true }],
  look_up_join_code: [SIGNED_IN, ({ code }) => ({ code })],
  ask_to_join: [SIGNED_IN, ({ code }) => ({ code, company: 'Adler Tile' }), { ownStage: true }],
  withdraw_join_request: [SIGNED_IN, () => ({ join_request_id: randomUUID() })],
  answer_join_requests: [
    ADMINS,
    inProject(({ callers }) => ({ user_ids: [callers.asking.id], let_in: true })),
    { ownStage: true },
  ],
};

const REQUESTS = {
  create_request: [MEMBERS, newRequest],
  create_series: [MEMBERS, ({ site }) => seriesCall(site.project, { dates: [site.date] })],
  edit_request: [MEMBERS, onRequest((request) => ({ seen: request.updated_at, fields: { title: 'Pipe' } }))],
  arrive_request: [MEMBERS, onRequest((request) => ({ at: request.starts_at }))],
  complete_request: [
    MEMBERS,
    onRequest(({ starts_at, ends_at }) => ({ actual_start: starts_at, actual_end: ends_at })),
  ],
  // An admin voids, and has nobody to ask.
  ask_to_cancel: [['member'], onRequest(none)],
  drop_cancel: [MEMBERS, async ({ site }) => operationOn(await askToCancel(site.member, await site.book()))],
  search_requests: [MEMBERS, inProject(() => ({ query: 'vault' }))],
  requests_hit: [
    MEMBERS,
    inProject(({ request: { starts_at, ends_at, gate_id } }) => ({ fields: { starts_at, ends_at, gate_id } })),
  ],
  decide_request: [ADMINS, async ({ site }) => ({ ...asSeen(await site.book()), action: 'approve' })],
  save_and_approve: [ADMINS, newRequest],
  approve_clear: [ADMINS, inProject(async ({ site }) => ({ requests: [asSeen(await site.book())] }))],
  approval_queue: [ADMINS, inProject()],
  approval_counts: [ADMINS, inProject()],
  correct_actuals: [
    ADMINS,
    async ({ site }) => {
      const arrived = await arrive(site.admin, await site.approve(await site.book()));
      return { ...asSeen(arrived), actual_start: null, actual_end: null };
    },
  ],
  void_series_from: [
    ADMINS,
    async ({ site }) => asSeen((await bookSeries(site.member, site.project, { dates: [site.date] }))[0]),
  ],
  create_closure: [
    ADMINS,
    inProject(({ site }) => ({ closure_id: randomUUID(), fields: { ...SPAN, gate_id: site.gateA, reason: 'Wind' } })),
  ],
  reopen_closure: [
    ADMINS,
    inProject(async ({ site }) => ({ closure_id: (await close(site.admin, site.project, { date: '2091-01-01' })).id })),
  ],
};

const THREADS = {
  add_comment: [MEMBERS, onRequest(() => ({ body: 'Hello' }))],
  edit_comment: [MEMBERS, onComment({ body: 'Hello again' })],
  delete_comment: [MEMBERS, onComment()],
  acknowledge_comment: [MEMBERS, onComment()],
  follow_request: [MEMBERS, onRequest(() => ({ following: true }))],
  sync_read_marks: [MEMBERS, inProject(({ request }) => ({ marks: { [request.id]: 1 } }))],
  reserve_photo: [MEMBERS, onRequest(() => PHOTO)],
  finish_photo: [MEMBERS, onRequest(uploadUnfinished)],
  delete_photo: [MEMBERS, onRequest(async (request, mine) => ({ photo_id: (await addPhoto(mine, request)).id }))],
  read_thread: [MEMBERS, ofThread],
  read_thread_page: [MEMBERS, ofThread],
  read_threads: [MEMBERS, inProject(({ request }) => ({ request_ids: [request.id] }))],
  list_threads: [MEMBERS, inProject()],
};

const RECORDS = {
  preview_import: [ADMINS, inProject(() => ({ ...newImport(), error_rows: 0 }))],
  confirm_import: [
    ADMINS,
    inProject(async ({ site, here }) => {
      const { job } = await site.admin.rpc('preview_import', { ...here, ...newImport(), error_rows: 0 });
      return { job_id: job.id };
    }),
  ],
  export_counts: [ADMINS, inProject()],
  export_page: [ADMINS, inProject(() => ({ part: 'people' }))],
  report_summary: [ADMINS, inProject(() => RANGE)],
  report_cranes: [ADMINS, inProject(() => RANGE)],
  report_requests: [ADMINS, inProject(() => ({ ...RANGE, by: 'type', keys: ['delivery'] }))],
};

const SECRET_KEY_ONLY = {
  make_notices: [NOBODY, none],
  claim_pushes: [NOBODY, none],
  settle_pushes: [NOBODY, () => ({ outcomes: [] })],
  pushes_remain: [NOBODY, none],
  drop_old_notices: [NOBODY, none],
  claim_discarded_files: [NOBODY, none],
  forget_discarded_files: [NOBODY, () => ({ storage_keys: [] })],
  release_push_tokens: [NOBODY, () => ({ release_key: randomUUID() })],
  clear_deleted_projects: [NOBODY, none],
  review_plans: [NOBODY, none],
  claim_due_subscriptions: [NOBODY, none],
  record_subscription: [
    NOBODY,
    (_, mine) => ({ owner_id: mine.id, subscription_id: 'mine', receipt: 'made up', paid_until: SPAN.ends_at }),
  ],
  end_subscription: [NOBODY, () => ({ subscription_id: 'mine', paid_until: SPAN.ends_at })],
};

export const SQL_FUNCTIONS = {
  ...OWN_ACCOUNT,
  ...PROJECT,
  ...TEAM,
  ...REQUESTS,
  ...THREADS,
  ...RECORDS,
  ...SECRET_KEY_ONLY,
};
