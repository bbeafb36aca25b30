import { expect } from '../fixtures.js';
import { field, press } from '../steps.js';

/** A comment or a photo in the thread. */
export const entry = (page, text) => page.getByRole('article').filter({ hasText: text, visible: true });
export const badges = (scope) => scope.getByText('Waiting to sync', { exact: true }).filter({ visible: true });

export async function say(page, text) {
  await field(page, 'Comment').fill(text);
  await press(page, 'Send comment');
  await expect(field(page, 'Comment')).toHaveValue('');
}

export const commentsOn = (site) => site.admin.run((db) => db.from('comments').select().order('event_id'));
