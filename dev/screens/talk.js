import { inRoot } from '../shell.js';
import { newSite } from '../stack/sites.js';
import { comment } from '../stack/talk.js';
import { choosePhotos } from '../testing/pictures.js';
import { loseSignal } from '../testing/signal.js';

const press = (page, name) => page.getByRole('button', { name }).first().click();
const type = (page, text) => page.getByLabel('Comment', { exact: true }).fill(text);
const chooseTwo = (page) =>
  choosePhotos(
    page,
    ['flatbed', 'ticket'].map((name) => inRoot('dev/demo/photos', `${name}.jpg`)),
  );
const breakPicker = (page) =>
  page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw new Error('The picker did not open');
    };
  });

export default async function talk({ demo }) {
  const thread = { person: demo.foreman, path: demo.path(`requests/${demo.talkedAbout.id}`) };
  const site = await newSite();
  const [silent, spoken] = [await site.book(), await site.book({ start: '11:00', end: '12:00' })];
  await comment(site.member, spoken, 'Use Gate A');
  const on = (request) => ({ person: site.member, path: site.path(`requests/${request.id}`) });
  const inTurn =
    (...steps) =>
    async (page) => {
      for (const step of steps) await (typeof step === 'string' ? press(page, step) : step(page));
    };

  return [
    { name: 'thread', ...thread, act: (page) => page.getByText('Stage him').scrollIntoViewIfNeeded() },
    { name: 'thread-empty', ...on(silent), act: (page) => page.getByText('No comments yet').waitFor() },
    {
      name: 'photos-grid',
      ...thread,
      act: (page) => page.getByAltText('Photo: Ticket').first().scrollIntoViewIfNeeded(),
    },
    { name: 'thread-mention', ...thread, act: (page) => type(page, 'Thanks @') },
    { name: 'thread-edit', ...on(spoken), act: inTurn('Edit comment') },
    {
      name: 'thread-waiting',
      ...on(spoken),
      offline: true,
      act: inTurn('Reply', loseSignal, 'On my way', chooseTwo, 'Add 2 photos', (page) =>
        page.getByRole('article').getByAltText('Photo').nth(1).waitFor(),
      ),
    },
    { name: 'photos-add', ...thread, act: inTurn(chooseTwo, (page) => page.getByText('Add 2 photos').waitFor()) },
    { name: 'photos-crop', ...thread, act: inTurn(chooseTwo, 'Crop photo 1', 'Square') },
    { name: 'photos-no-camera', ...thread, act: inTurn('Add photos', 'Camera', 'Try again') },
    { name: 'photos-not-opened', ...thread, act: inTurn(breakPicker, 'Add photos', 'Library') },
    { name: 'photos-viewer', ...thread, act: inTurn('Photo: Loaded at the yard') },
  ];
}
