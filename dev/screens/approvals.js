import { HOUR, MINUTE, isoOf } from '#rules/time';
import { arrive } from '../stack/moves.js';
import { close } from '../stack/planning.js';
import { newSite } from '../stack/sites.js';
import { waitFor } from '../stack/waitFor.js';

const press = (scope, name) => scope.getByRole('button', { name }).last().click();
const choose = (name) => (page) => page.getByRole('radio', { name }).click();

/** Scrolls the list until that card is drawn, and gives it. */
async function reach(page, title) {
  const card = page.getByRole('group', { name: title });
  async function isDrawn() {
    if (await card.count()) return true;
    // In one step, because the list may redraw a card between two.
    await page.getByRole('group').evaluateAll((cards) => cards.at(-1)?.scrollIntoView());
    return false;
  }
  await waitFor(isDrawn, `the card of ${title}`);
  await card.evaluate((element) => element.scrollIntoView());
  return card;
}

/** A site whose member escorts one truck that is late and one that has come, and whose pick is closed for wind. */
async function busyGate() {
  const site = await newSite();
  const quarter = Date.now() - (Date.now() % (15 * MINUTE));
  const running = async (title, gate_id) => {
    const span = { starts_at: isoOf(quarter - HOUR / 2), ends_at: isoOf(quarter + HOUR) };
    return site.approve(
      await site.book({ title, gate_id, company: 'Apex Mechanical', escort_id: site.member.id, ...span }),
    );
  };
  await running('Ductwork, level 5', site.gateA);
  const arrived = await running('Air handler sections', site.gateB);
  await arrive(site.member, arrived, isoOf(quarter - 22 * MINUTE));
  await site.approve(await site.book({ type: 'crane', title: 'Joists, level 3', equipment_ids: [site.crane] }));
  await close(site.admin, site.project, { equipment_id: site.crane, date: site.date });
  return { ...site, arrived, newcomer: await site.addMember('Jo Marsh') };
}

export default async function approvals({ demo, empty }) {
  const gate = await busyGate();
  const queue = { person: demo.admin, path: demo.path('approvals') };
  const arrived = gate.path(`requests/${gate.arrived.id}`);
  const review = async (page) => press(await reach(page, 'Precast landings'), 'Review');

  return [
    { name: 'approvals-queue', ...queue },
    { name: 'approvals-changed', ...queue, act: (page) => reach(page, 'Precast landings') },
    {
      name: 'approvals-review',
      ...queue,
      act: (page) => review(page).then(() => page.getByText('Next free times').waitFor()),
    },
    { name: 'approvals-move', ...queue, act: (page) => review(page).then(() => press(page, /^Free:/)) },
    { name: 'approvals-reject', ...queue, act: async (page) => press(await reach(page, 'Precast landings'), 'Reject') },
    { name: 'approvals-unclosed', ...queue, act: choose(/^Not closed/) },
    { name: 'approvals-empty', person: empty.admin, path: empty.path('approvals') },
    { name: 'my-requests', person: demo.foreman, path: demo.path('approvals') },
    { name: 'my-requests-past', person: demo.foreman, path: demo.path('approvals'), act: choose('Past') },
    { name: 'my-requests-gate', person: gate.member, path: gate.path('approvals') },
    { name: 'my-requests-empty', person: gate.newcomer, path: gate.path('approvals') },
    { name: 'request-arrived', person: gate.admin, path: arrived },
    { name: 'request-complete', person: gate.member, path: arrived, act: (page) => press(page, 'Complete') },
    { name: 'request-correct', person: gate.admin, path: arrived, act: (page) => press(page, 'Correct times') },
    { name: 'request-cancel', person: gate.member, path: arrived, act: (page) => press(page, 'Ask to cancel') },
  ];
}
