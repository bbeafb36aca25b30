// Each event of a request's life, against each role and each setting.
import { randomUUID } from 'node:crypto';
import { mentionOf } from '#rules/comment';
import { isoOf } from '#rules/time';
import { newPerson } from '@/dev/stack/people';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { complete, decide, edit, join, newSite, operationOn } from '@/dev/stack/sites';
import { comment } from '@/dev/stack/talk';
import { follow, listenAs, makeOperator } from '@/dev/testing/listening';

const ROLES = ['admin', 'creator', 'escort', 'assignee', 'follower', 'operator', 'bystander'];
const DEFAULTS = { realtime: 'mine', decisions: true, operator: true };
const inMinutes = (minutes) => isoOf(Date.now() + minutes * 60_000);

const needsApproval = { admin: ['needs_approval', 'decisions'] };
const operator = (kind) => ({ operator: [kind, 'operator'] });

/**
 * `kind` is what followers get, under `real-time` unless `under` says otherwise. `also` gives other roles their
 * [kind, switch]. The owner acts unless `by` names a role.
 */
const LIFE = [
  {
    kind: 'assigned',
    act: (by, r, { assignee }) => decide(by, r, 'assign', { assignee_id: assignee.id }),
    also: { assignee: ['assigned_to_you', 'realtime'] },
  },
  { kind: 'rejected', under: 'decisions', act: (by, r) => decide(by, r, 'reject', { reason: 'No room' }) },
  { kind: 'resubmitted', by: 'creator', act: (by, r) => edit(by, r, {}), also: needsApproval },
  { kind: 'edited', by: 'creator', act: (by, r) => edit(by, r, { notes: 'Two trucks' }) },
  { kind: 'moved', by: 'creator', act: (by, r, { site }) => edit(by, r, { gate_id: site.gateB }), also: needsApproval },
  { kind: 'approved', under: 'decisions', act: (by, r) => decide(by, r, 'approve'), also: operator('approved') },
  {
    kind: 'edited',
    by: 'creator',
    act: (by, r) => edit(by, r, { load_kg: 9000 }),
    also: { admin: ['edited', 'decisions'], ...operator('edited') },
  },
  {
    kind: 'moved',
    by: 'creator',
    act: (by, r) => edit(by, r, { ends_at: inMinutes(100) }),
    also: { ...needsApproval, ...operator('moved') },
  },
  {
    kind: 'approved',
    under: 'decisions',
    by: 'admin',
    act: (by, r) => decide(by, r, 'approve'),
    also: operator('approved'),
  },
  { kind: 'cancel_asked', by: 'creator', act: (by, r) => by.rpc('ask_to_cancel', operationOn(r)), also: needsApproval },
  { kind: 'cancel_dropped', act: (by, r) => by.rpc('drop_cancel', operationOn(r)) },
  { kind: 'voided', act: (by, r) => decide(by, r, 'void'), also: operator('voided') },
  { kind: 'restored', act: (by, r) => decide(by, r, 'restore'), also: operator('restored') },
  {
    kind: 'closure_hit',
    act: (by, { project_id, starts_at, ends_at }) =>
      by.rpc('create_closure', {
        project_id,
        closure_id: randomUUID(),
        fields: { starts_at, ends_at, reason: 'Wind' },
      }),
    also: operator('closure_hit'),
  },
  { kind: 'arrived', by: 'escort', act: (by, r) => by.rpc('arrive_request', { ...operationOn(r), at: inMinutes(-5) }) },
  { kind: 'completed', by: 'assignee', act: (by, r) => complete(by, r, inMinutes(-5), inMinutes(0)) },
  {
    kind: 'commented',
    by: 'follower',
    act: (by, r, { escort }) => comment(by, r, `Thanks ${mentionOf(escort.id)}`),
    also: { escort: ['mentioned', 'realtime'] },
  },
];

let crew;

beforeAll(async () => {
  crew = await Promise.all(ROLES.map((role) => newPerson(role)));
});

async function siteWith(settings) {
  const site = await newSite();
  const people = {};
  for (const person of crew) {
    await join(site.admin, site.project, person, { role: person.name === 'admin' ? 'admin' : 'member' });
    people[person.name] = await listenAs(site, person, settings);
    await people[person.name].news();
  }
  await makeOperator(site, people.operator, site.crane);
  await makeOperator(site, people.bystander, site.hoist);
  return { site, people };
}

test.each([
  {},
  { realtime: 'all' },
  { realtime: 'none' },
  { decisions: false },
  { operator: false },
  { realtime: 'all', decisions: false, operator: false },
])('each role hears of each event as it should with %j', async (changes) => {
  const settings = { ...DEFAULTS, ...changes };
  const { site, people } = await siteWith(settings);
  const isOn = (name) => (name === 'realtime' ? settings.realtime !== 'none' : settings[name]);

  async function check({ kind, under = 'realtime', by, also = {} }, followers) {
    await runSchedule();
    const [heard, expected] = [{ event: kind }, { event: kind }];
    for (const role of ROLES) {
      const follows = followers.includes(role) || settings.realtime === 'all';
      const [told, pushedUnder] = (role !== by && (also[role] ?? (follows && [kind, under]))) || [];
      expected[role] = { inbox: told ? [told] : [], pushes: told && isOn(pushedUnder) ? 1 : 0 };
      const { kinds, pushes } = await people[role].news();
      heard[role] = { inbox: kinds, pushes: pushes.length };
    }
    expect(heard).toEqual(expected);
  }

  const fields = { type: 'crane', equipment_ids: [site.crane], escort_id: people.escort.id };
  let request = await site.book({ ...fields, starts_at: inMinutes(30), ends_at: inMinutes(90) }, people.creator);
  await check({ kind: 'created', by: 'creator', also: { ...needsApproval, escort: ['named_escort', 'realtime'] } }, []);
  await follow(people.follower, request, true);

  for (const step of LIFE) {
    const answer = await step.act(people[step.by] ?? site.admin, request, { ...people, site });
    if (answer?.id === request.id) request = answer;
    await check(step, ['creator', 'escort', 'assignee', 'follower']);
  }
});
