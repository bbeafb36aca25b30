import { randomUUID } from 'node:crypto';
import { addDays } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { approveClear, eventsOf, reread } from '@/dev/stack/moves';
import { decide, edit, newSite } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';
import { endTransactions, openTransactions } from '@/dev/testing/transactions';

let site;
let otherAdmin;
beforeAll(async () => {
  site = await newSite();
  otherAdmin = await site.addMember('Marcus Webb', { role: 'admin' });
});

let days = 0;

/** Picks on the one crane at these hours, on a day of their own. */
function picks(...hours) {
  const date = addDays(site.date, (days += 1));
  return Promise.all(hours.map(([start, end]) => site.book({ date, start, end, equipment_ids: [site.crane] })));
}
const overlapping = () => picks(['10:00', '11:00'], ['10:30', '11:30']);
const apart = () => picks(['10:00', '11:00'], ['14:00', '15:00']);
const slotOf = ({ starts_at, ends_at }) => ({ starts_at, ends_at });

test('two admins approve overlapping picks at once, 50 times, and neither passes unconfirmed', async () => {
  for (let round = 0; round < 50; round += 1) {
    const [first, second] = await overlapping();
    expect(await tally([decide(site.admin, first, 'approve'), decide(otherAdmin, second, 'approve')])).toEqual({
      conflicts: 2,
    });
  }
});

test('two admins restore overlapping approved picks at once, and one is asked to confirm', async () => {
  for (let round = 0; round < 10; round += 1) {
    const [first, second] = await overlapping();
    const voided = [await site.approve(first, [second.id]), await site.approve(second, [first.id])].map((request) =>
      decide(site.admin, request, 'void'),
    );
    const [one, other] = await Promise.all(voided);
    expect(await tally([decide(site.admin, one, 'restore'), decide(otherAdmin, other, 'restore')])).toEqual({
      done: 1,
      conflicts: 1,
    });
  }
});

test('ten approvals of one request at once leave one history row, and nine are told that it is approved', async () => {
  const request = await site.book();
  const calls = Array.from({ length: 10 }, (_, call) => decide(call % 2 ? site.admin : otherAdmin, request, 'approve'));
  const refusals = (await Promise.allSettled(calls)).flatMap(({ reason }) => reason ?? []);
  expect(refusals.map(({ key, details }) => `${key}: ${details.status}`)).toEqual(
    Array(9).fill('wrong_status: approved'),
  );
  expect((await eventsOf(site.admin, request)).map(({ kind }) => kind)).toEqual(['created', 'approved']);
});

test('an approval that races an edit of the same request never covers what the admin did not see', async () => {
  for (let round = 0; round < 10; round += 1) {
    const request = await site.book();
    const racing = [site.approve(request), edit(site.member, request, { title: 'Twice the load' })];
    expect(await tally(racing)).toEqual({ done: 1, stale: 1 });
    expect(await reread(site.admin, request)).not.toMatchObject({ status: 'approved', title: 'Twice the load' });
  }
});

describe('an approval races an edit that moves another request into its slot', () => {
  /** Whether the history has the move, and after it an approval that confirmed nothing. */
  async function passedUnconfirmed(waiting, moved, query = sql) {
    const found = await query(
      `select from public.events approval join public.events move on move.id < approval.id
       where approval.request_id = $1 and approval.kind = 'approved' and not approval.details ? 'overrode'
         and move.request_id = $2 and move.kind = 'edited'`,
      [waiting.id, moved.id],
    );
    return found.length > 0;
  }

  test.each([
    ['alone', (request) => site.approve(request)],
    ['in bulk', ({ id, updated_at }) => approveClear(site, [{ request_id: id, seen: updated_at }])],
  ])('approved %s, it passes no conflict unconfirmed, whichever comes first', async (_, approve) => {
    for (let round = 0; round < 15; round += 1) {
      const [waiting, moved] = await apart();
      // The approval has further to go, so the edit sets off a little later each round.
      const headStart = new Promise((resolve) => setTimeout(resolve, round * 3));
      await Promise.all([outcomeOf(approve(waiting)), headStart.then(() => edit(site.member, moved, slotOf(waiting)))]);
      expect(await passedUnconfirmed(waiting, moved)).toBe(false);
    }
  });

  /** The worst order: the approval starts when the move is written but not yet committed. It is never committed itself. */
  async function passesAtWorst({ withoutLock }) {
    const [waiting, moved] = await apart();
    const [mover, approver] = await openTransactions(site.member, site.admin);
    try {
      if (withoutLock) {
        // Inside the transaction, so that no other connection ever sees the change.
        const [{ source }] = await approver.query(
          `select pg_get_functiondef('private.begin_write'::regproc) as source`,
        );
        await approver.query(source.replace('for no key update', ''));
      }
      await mover.query('select public.edit_request($1, $2, $3, $4, $5)', [
        ...[randomUUID(), moved.project_id, moved.id],
        ...[slotOf(waiting), moved.updated_at],
      ]);
      await approver.query('savepoint approving');
      const approving = approver
        .query(`select public.decide_request($1, 'approve', $2)`, [waiting.id, waiting.updated_at])
        .catch((error) =>
          error.message === 'conflicts' ? approver.query('rollback to approving') : Promise.reject(error),
        );
      await approver.untilHeldUpBy(mover);
      await mover.query('commit');
      await approving;
      return await passedUnconfirmed(waiting, moved, approver.query);
    } finally {
      await endTransactions();
    }
  }

  test('in the worst order it is refused, and would pass with the lock taken out', async () => {
    expect(await passesAtWorst({ withoutLock: false })).toBe(false);
    expect(await passesAtWorst({ withoutLock: true })).toBe(true);
  });
});
