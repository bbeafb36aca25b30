import { randomUUID } from 'node:crypto';
import { REQUEST_FIELDS } from '#rules/request';
import { outboxPrefix } from '../../constants/storageKeys.js';
import { creation, edit } from '../../features/requests/requestWrites.js';
import { loseSignal } from '../testing/signal.js';

export default function sync({ demo }) {
  const { admin } = demo;
  const request = demo.requests.find(({ title }) => title === 'Precast landings');
  const fields = Object.fromEntries(REQUEST_FIELDS.map((field) => [field, request[field]]));
  const queued = (write, state, failure) => ({ id: randomUUID(), order: Date.now(), state, failure, ...write });
  const booking = (title, notes) =>
    creation({ id: randomUUID(), projectId: demo.project.id, userId: admin.id, fields: { ...fields, title, notes } });

  const older = { ...request, load_kg: 2000 };
  const stale = queued(edit(older, { title: 'Precast landings, stair 2' }), 'refused', {
    key: 'stale',
    details: { request },
  });
  const gateGone = { key: 'invalid', details: { field: 'gate_id', reason: 'unavailable' } };
  const refused = queued(booking('Hollow metal frames', 'Two pallets, to level 3.'), 'refused', gateGone);
  const waiting = queued(booking('Stair stringers'), 'waiting');

  const withQueue = (items, shown) => async (page) => {
    if (items.includes(waiting)) {
      await page.waitForFunction(() => JSON.stringify(localStorage).includes('Precast landings'));
      await loseSignal(page);
    }
    const entries = items.map((item) => [outboxPrefix(admin.id) + item.id, JSON.stringify(item)]);
    await page.evaluate((list) => list.forEach((entry) => localStorage.setItem(...entry)), entries);
    await page.reload();
    await page.getByText(shown).first().waitFor();
  };

  return [
    { name: 'sync-empty', person: admin, path: '/sync' },
    {
      name: 'sync',
      person: admin,
      path: demo.path('sync'),
      offline: true,
      act: withQueue([refused, waiting], 'You are offline'),
    },
    {
      name: 'sync-discard',
      person: admin,
      path: demo.path('sync'),
      offline: true,
      async act(page) {
        await withQueue([waiting], 'You are offline')(page);
        await page.getByRole('button', { name: 'Discard' }).click();
        await page.getByText('Discard this?').waitFor();
      },
    },
    {
      name: 'offline',
      person: admin,
      path: demo.path('calendar'),
      offline: true,
      act: withQueue([waiting], 'to send'),
    },
    { name: 'versions', person: admin, path: demo.path(`versions/${stale.id}`), act: withQueue([stale], 'Theirs') },
  ];
}
