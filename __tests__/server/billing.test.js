import { randomUUID } from 'node:crypto';
import { DAY, isoOf, msOf } from '#rules/time';
import { setVerdict } from '@/dev/services/receiptVerifier';
import { sql } from '@/dev/stack/database';
import { newPerson } from '@/dev/stack/people';
import { endTrial, reachRenewal, setTrialHours } from '@/dev/stack/plans';
import { tickSchedule } from '@/dev/stack/scheduledRun';
import { book, newProject, newSite } from '@/dev/stack/sites';
import { waitFor } from '@/dev/stack/waitFor';
import { readTestReceipt, testReceipt } from '@/dev/stand-ins/gateways/testStore';
import { outcomeOf, tally } from '@/dev/testing/refusals';
import { checkReceipt } from '@/supabase/functions/_shared/receipts';

const newReceipt = (days) => testReceipt(randomUUID(), days);
const verify = (person, receipt) => person.invoke('verify-receipt', { receipt });
const planOf = async (person) => (await person.rpc('my_plan')).plan;
const planEvents = (owner) =>
  owner.run((db) => db.from('events').select('kind, details').in('kind', ['trial_ending', 'plan_expired']).order('id'));

async function newOwner() {
  const owner = await newPerson();
  return { ...owner, project: await newProject(owner) };
}

/** Another test's run may be the one that picks the work up, so this waits for the result. */
const runUntil = (isDone) => waitFor(() => tickSchedule().then(isDone), 'the scheduled run to review the plan');

describe('a trial', () => {
  test('starts afresh with the first project, once', async () => {
    const guest = await newPerson();
    await setTrialHours(guest, -2000);
    await runUntil(async () => (await guest.run((db) => db.from('accounts').select().single())).plan === 'expired');
    const first = await newProject(guest);
    expect(await guest.rpc('my_plan')).toMatchObject({ plan: 'trial', trial_days_left: 14, projects: 1 });

    await setTrialHours(guest, 30);
    await guest.rpc('delete_project', { project_id: first.id });
    await newProject(guest);
    expect(await guest.rpc('my_plan')).toMatchObject({ trial_days_left: 2 });
    await endTrial(guest);
    expect(await outcomeOf(newProject(guest))).toBe('plan_expired');
  });

  test('counts an archived project as one of its two', async () => {
    const owner = await newOwner();
    await newProject(owner);
    await sql('update public.projects set archived = true where id = $1', [owner.project.id]);
    expect(await outcomeOf(newProject(owner))).toBe('project_cap');
  });

  test("ends by the clock, and only the owner's counts in a project", async () => {
    const site = await newSite();
    await endTrial(site.member);
    expect(await outcomeOf(site.book())).toBe('done');
    await verify(site.member, newReceipt());
    await endTrial(site.admin);
    expect(await outcomeOf(site.book())).toBe('plan_expired');
    expect(await site.member.rpc('list_projects')).toMatchObject([{ plan: 'expired' }]);
  });

  test('gives one warning each at 7, 3 and 1 days, and one notice of its end', async () => {
    const owner = await newOwner();
    for (const [hours, given] of [
      [169, 0],
      [167, 1],
      [100, 1],
      [71, 2],
      [30, 2],
      [23, 3],
      [1, 3],
      [0, 4],
      [-1, 4],
    ]) {
      await setTrialHours(owner, hours);
      await runUntil(async () => (await planEvents(owner)).length >= given);
    }
    expect(await planEvents(owner)).toEqual([
      ...[7, 3, 1].map((days) => ({ kind: 'trial_ending', details: { days } })),
      { kind: 'plan_expired', details: {} },
    ]);
  });

  test('cannot be changed by its owner', async () => {
    const owner = await newOwner();
    const later = isoOf(Date.now() + 400 * DAY);
    const write = (fields) => owner.run((db) => db.from('accounts').update(fields).eq('owner_id', owner.id));
    const record = { owner_id: owner.id, subscription_id: 'mine', receipt: 'mine', paid_until: later };
    const changes = [{ plan: 'paid' }, { trial_ends_at: later }, { trial_restarted: false }];
    expect(await tally([...changes.map(write), owner.rpc('record_subscription', record)])).toEqual({ not_allowed: 4 });
  });
});

describe('a receipt', () => {
  test('reopens an expired project, tells its feed, and changes nothing when sent again', async () => {
    const [owner, receipt] = [await newOwner(), newReceipt()];
    await endTrial(owner);
    const [{ revision }] = await owner.rpc('list_projects');
    const paid = await verify(owner, receipt);
    expect(paid).toMatchObject({ plan: 'paid', from_store: true });
    expect(isoOf(paid.paid_until)).toBe(readTestReceipt(receipt).paid_until);
    const feed = await owner.rpc('changes_since', { project_id: owner.project.id, revision });
    expect(feed.changes).toEqual([{ topic: 'project' }]);

    expect(await verify(owner, receipt)).toEqual(paid);
    expect(await owner.rpc('list_projects')).toMatchObject([{ revision: feed.revision }]);
    expect(await tally([book(owner, owner.project), newProject(owner), newProject(owner)])).toEqual({ done: 3 });
  });

  test('serves one account, even when several race for it', async () => {
    const [people, receipt] = [await Promise.all([1, 2, 3].map(() => newPerson())), newReceipt()];
    expect(await tally(people.map((person) => verify(person, receipt)))).toEqual({ done: 1, receipt_taken: 2 });
    expect((await Promise.all(people.map(planOf))).sort()).toEqual(['paid', 'trial', 'trial']);
  });

  test('changes no plan unless the verifier vouches for it', async () => {
    const person = await newPerson();
    const [unchecked, garbled] = [newReceipt(), newReceipt()];
    await Promise.all([setVerdict(unchecked, { status: 'down' }), setVerdict(garbled, { paid_until: 'soon' })]);
    const receipts = ['made up', newReceipt(-1), unchecked, garbled, '', 'x'.repeat(100_001), null];
    expect(await Promise.all(receipts.map((receipt) => outcomeOf(verify(person, receipt))))).toEqual([
      'receipt_invalid',
      'receipt_ended',
      'unreachable',
      'unreachable',
      'invalid',
      'invalid',
      'done',
    ]);
    expect(await planOf(person)).toBe('trial');
  });

  test('is refused where no verifier is set', async () => {
    globalThis.Deno = { env: new Map() };
    const api = { rpc: jest.fn() };
    expect(await outcomeOf(checkReceipt(api, randomUUID(), newReceipt()))).toBe('no_verifier');
    expect(api.rpc).not.toHaveBeenCalled();
    delete globalThis.Deno;
  });
});

describe('a subscription at its end', () => {
  async function dueOwner(verdict) {
    const [owner, receipt] = [await newOwner(), newReceipt()];
    await verify(owner, receipt);
    await endTrial(owner);
    await setVerdict(receipt, verdict);
    await reachRenewal(owner);
    return { owner, receipt };
  }

  test('runs on when it was renewed', async () => {
    const renewed = Date.now() + 60 * DAY;
    const { owner } = await dueOwner({ paid_until: isoOf(renewed) });
    await runUntil(async () => msOf((await owner.rpc('my_plan')).paid_until) === renewed);
    expect(await planOf(owner)).toBe('paid');
  });

  test('stays paid while the verifier is down, ends on its word, and returns after a late payment', async () => {
    const { owner, receipt } = await dueOwner({ status: 'down' });
    const putOff = 'select from private.subscriptions where receipt = $1 and check_at > now()';
    await runUntil(async () => (await sql(putOff, [receipt])).length);
    expect(await outcomeOf(book(owner, owner.project))).toBe('done');

    await setVerdict(receipt, { status: 'ended' });
    await reachRenewal(owner);
    await runUntil(async () => (await planOf(owner)) === 'expired');
    expect(await outcomeOf(book(owner, owner.project))).toBe('plan_expired');
    expect(await planEvents(owner)).toMatchObject([{ kind: 'plan_expired' }]);

    await setVerdict(receipt, { status: 'active' });
    await reachRenewal(owner);
    await runUntil(async () => (await planOf(owner)) === 'paid');
  });
});

test('a plan granted by hand ends on its date, and no shorter subscription cuts it', async () => {
  const owner = await newOwner();
  const grant = (until) => sql('select private.grant_plan($1, $2)', [owner.email.toUpperCase(), until]);
  await endTrial(owner);
  await grant(isoOf(Date.now() - DAY));
  expect(await planOf(owner)).toBe('expired');
  await grant(null);
  expect(await verify(owner, newReceipt())).toMatchObject({
    plan: 'paid',
    paid_until: null,
    from_store: false,
    subscribed: true,
  });
  await expect(sql(`select private.grant_plan('nobody@gateboard.test')`)).rejects.toThrow('Nobody has signed in as');
});
