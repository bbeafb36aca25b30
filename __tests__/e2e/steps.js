// What people do in many of the tests.
import { mailedCode } from '../../dev/stack/people.js';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const press = (scope, name) => button(scope, name).click();
export const field = (scope, name) => scope.getByLabel(name, { exact: true }).filter({ visible: true });
export const dialog = (page) => page.getByRole('dialog').last();

/** Screens that lie under the one in front stay in the page, hidden. */
export const shownText = (scope, text) => scope.getByText(text).filter({ visible: true });

/** A booking on the calendar. It is drawn in the lane of each thing that it needs. */
export const block = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) }).first();

export async function signInByCode(page, email) {
  await field(page, 'Work e-mail').fill(email);
  const code = await mailedCode(email, () => field(page, 'Work e-mail').press('Enter'));
  await field(page, 'Code').fill(code);
}

export async function signUp(page, email, name) {
  await signInByCode(page, email);
  await field(page, 'Your name').fill(name);
  await press(page, 'Continue');
}

/** Opens a form row's picker and chooses an option or, given a list, several. */
export async function choose(page, row, choice) {
  await page.getByRole('button', { name: new RegExp(`^${row}:`) }).click();
  if (!Array.isArray(choice)) return dialog(page).getByRole('radio', { name: choice }).click();
  for (const name of choice) await dialog(page).getByRole('checkbox', { name }).click();
  await press(dialog(page), 'Done');
}

export async function fillRequest(page, { type, gate, equipment, ...typed }) {
  if (type) await page.getByRole('radio', { name: type }).click();
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
  if (gate) await choose(page, 'Gate', gate);
  if (equipment) await choose(page, 'Equipment', equipment);
}
