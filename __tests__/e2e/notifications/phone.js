import { randomUUID } from 'node:crypto';
import { sql } from '../../../dev/stack/database.js';
import { deviceAt } from '../../../dev/stack/pushes.js';
import { runSchedule } from '../../../dev/stack/scheduledRun.js';

/** Opens the app on a phone with a push token of its own. `start` is the fake PushGateway's first state. */
export async function openPhone(open, person, path, start) {
  const token = `fake-${randomUUID()}`;
  const page = await open(person);
  await page.addInitScript((state) => (globalThis.fakePush = state), { token, ...start });
  await page.goto(path);
  return {
    page,
    holder: async () => (await sql('select user_id from private.push_tokens where token = $1', [token]))[0]?.user_id,
    /** What has reached the gateway for this phone, but for a digest, which comes to any test that runs across 16:00. */
    async pushes() {
      await runSchedule();
      return (await deviceAt(token).received()).filter(({ title }) => !title.startsWith('Daily digest'));
    },
    receive: (push) => page.evaluate((payload) => globalThis.fakePush.receive(payload), push),
    tap: (push) => page.evaluate((payload) => globalThis.fakePush.tap(payload), push),
    permission: () => page.evaluate(() => globalThis.fakePush.permission),
  };
}

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
