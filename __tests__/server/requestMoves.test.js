// Every action, on a request in every state, by everyone who can have a part in it.
import fc from 'fast-check';
import { ACTION_NAMES, allowedActions } from '#rules/actions';
import { MINUTE, isoOf, msOf } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { arrive, askToCancel, correct, dropCancel, eventsOf } from '@/dev/stack/moves';
import { newPerson } from '@/dev/stack/people';
import { complete, decide, edit, newSite } from '@/dev/stack/sites';
import { outcomeOf } from '@/dev/testing/refusals';
import { BUTTONS, rowsOf } from '@/features/approvals/buttons';

let site;
let people;

beforeAll(async () => {
  site = await newSite();
  const [assignee, escort, operator, hoistOperator, outsider] = await Promise.all([
    ...['Ada Brooks', 'Luis Romero', 'Priya Nair', 'Walt Jensen'].map((name) => site.addMember(name)),
    newPerson(),
  ]);
  const operate = (person, id) =>
    site.admin.rpc('update_member', { project_id: site.project.id, user_id: person.id, fields: { operator_of: [id] } });
  await Promise.all([operate(operator, site.crane), operate(hoistOperator, site.hoist)]);
  people = { admin: site.admin, creator: site.member, assignee, escort, operator, bystander: hoistOperator, outsider };
});

const aMinuteBefore = (instant) => isoOf(msOf(instant) - MINUTE);

const MOVES = {
  edit: (person, request) => edit(person, request, { notes: `After ${request.updated_at}` }),
  approve: (person, request) => decide(person, request, 'approve'),
  reject: (person, request) => decide(person, request, 'reject', { reason: 'No room' }),
  assign: (person, request) =>
    decide(person, request, 'assign', { assignee_id: request.assignee_id ? null : people.assignee.id }),
  void: (person, request) => decide(person, request, 'void'),
  restore: (person, request) => decide(person, request, 'restore'),
  ask_cancel: (person, request) => askToCancel(person, request),
  drop_cancel: dropCancel,
  arrive: (person, request) => arrive(person, request),
  complete: (person, request) => complete(person, request),
  correct: (person, request) =>
    correct(person, request, aMinuteBefore(request.actual_start ?? request.starts_at), request.actual_end),
};

let day = 0;

/** A pick on a day of its own, so that it has no conflict. */
function newPick(author = site.member, fields) {
  const date = isoOf(Date.UTC(2031, 0, (day += 1))).slice(0, 10);
  return site.book({ date, equipment_ids: [site.crane], escort_id: people.escort.id, ...fields }, author);
}

async function pickAfter(steps) {
  let request = await newPick();
  for (const step of ['assign', ...steps]) {
    request = await MOVES[step](step === 'ask_cancel' ? site.member : site.admin, request);
  }
  return request;
}

const HANDLERS = 'admin assignee escort';
const WHILE_OPEN = { edit: 'admin creator', assign: 'admin' };
const PENDING = { ...WHILE_OPEN, approve: 'admin', reject: 'admin', void: 'admin' };
const APPROVED = { ...WHILE_OPEN, void: 'admin', complete: HANDLERS };

test.each([
  ['pending', [], { ...PENDING, ask_cancel: 'creator' }],
  ['pending and asked to cancel', ['ask_cancel'], { ...PENDING, drop_cancel: 'admin creator' }],
  ['approved', ['approve'], { ...APPROVED, ask_cancel: 'creator', arrive: `${HANDLERS} operator` }],
  [
    'approved and asked to cancel',
    ['approve', 'ask_cancel'],
    { ...APPROVED, drop_cancel: 'admin creator', arrive: `${HANDLERS} operator` },
  ],
  ['arrived', ['approve', 'arrive'], { ...APPROVED, ask_cancel: 'creator', correct: 'admin' }],
  ['rejected', ['reject'], WHILE_OPEN],
  ['completed', ['approve', 'complete'], { correct: 'admin' }],
  ['void after pending', ['void'], { restore: 'admin' }],
  ['void after approved', ['approve', 'ask_cancel', 'void'], { restore: 'admin' }],
])('a request that is %s takes these moves from these people, and no others', async (state, steps, expected) => {
  const done = {};
  let request = await pickAfter(steps);
  for (const action of ACTION_NAMES) {
    for (const [part, person] of Object.entries(people)) {
      const outcome = await outcomeOf(MOVES[action](person, request));
      if (part === 'outsider') expect(outcome).toBe('not_member');
      else expect(outcome).toMatch(/^(done|not_allowed|wrong_status|\w+_arrived|cancel_\w+_asked)$/);
      if (outcome !== 'done') continue;

      done[action] = `${done[action] ?? ''} ${part}`.trim();
      // Its booking, its assignment, the steps and this move: no refusal left anything behind.
      const events = await eventsOf(site.admin, request);
      expect(events).toHaveLength(steps.length + 3);
      expect(events.at(-1).actor_id).toBe(person.id);
      request = await pickAfter(steps);
    }
  }
  expect(done).toEqual(expected);
});

test('through any life of a request, the buttons offered are exactly the moves that the server takes', async () => {
  const places = await sql('select user_id, role, operator_of from public.memberships where project_id = $1', [
    site.project.id,
  ]);
  const anyone = fc.constantFrom('admin', 'admin', 'admin', 'creator', 'creator', 'assignee', 'escort', 'operator');
  const anyLife = fc.record({
    author: fc.constantFrom('creator', 'creator', 'admin', 'operator'),
    equipment_ids: fc.subarray([site.crane, site.hoist]),
    escort_id: fc.constantFrom(null, people.escort.id, people.creator.id),
    turns: fc.array(fc.tuple(anyone, fc.nat(7)), { minLength: 7, maxLength: 7 }),
  });
  const taken = new Set();

  async function live({ author, turns, ...fields }) {
    let request = await newPick(people[author], fields);
    for (const [part, choice] of turns) {
      const person = people[part];
      const place = places.find(({ user_id }) => user_id === person.id);
      const offered = rowsOf(request, allowedActions(request, place)).flat();
      const hidden = ACTION_NAMES.filter((action) => !offered.includes(action));
      expect(offered.length + hidden.length).toBe(ACTION_NAMES.length);
      expect(await Promise.all(hidden.map((action) => outcomeOf(MOVES[action](person, request))))).not.toContain(
        'done',
      );

      // Moves not yet taken come first, then the main button most often, so that a few lives cover them all.
      const action = offered.find((move) => !taken.has(move)) ?? offered[choice] ?? offered[0];
      if (!action) continue;
      request = await MOVES[action](person, request);
      taken.add(action);
    }
  }
  await fc.assert(fc.asyncProperty(anyLife, live), { numRuns: 10, endOnFailure: true });
  expect([...taken].sort()).toEqual(Object.keys(BUTTONS).sort());
});
