import { toSite } from '#rules/time';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).last().click();
const reveal = (page, text) =>
  page
    .getByText(text)
    .last()
    .evaluate((found) => found.scrollIntoView({ block: 'center' }));

export default function planning({ demo, empty }) {
  const { admin, foreman } = demo;
  const clash = demo.requests.find((request) => request.title === 'Precast landings');
  const { date, time } = toSite(clash.starts_at, demo.zone);
  const takenSlot = demo.path(`requests/new?date=${date}&start=${time}&equipment=${clash.equipment_ids[0]}`);
  const repeated = demo.path(`requests/${demo.series[1].id}`);

  return [
    { name: 'request-conflict', person: admin, path: takenSlot, act: (page) => reveal(page, 'Next free times') },
    {
      name: 'request-draft',
      person: foreman,
      path: demo.path(`requests/new?date=${date}&start=19:00`),
      async act(page) {
        await page.getByLabel('Title').fill('Duct sections');
        await page.reload();
        await page.getByText('Start over').waitFor();
      },
    },
    {
      name: 'book-again',
      person: foreman,
      path: demo.path(`requests/new?copy=${demo.series[0].id}`),
      act: (page) => page.getByLabel('Likely dates').waitFor(),
    },
    {
      name: 'repeat',
      person: foreman,
      path: takenSlot,
      async act(page) {
        await press(page, 'Repeat');
        await page.getByRole('button', { name: /^Skip/ }).waitFor();
      },
    },
    {
      name: 'move',
      person: admin,
      path: demo.path(`requests/${clash.id}`),
      async act(page) {
        await press(page, /^Move$/);
        await page.getByRole('dialog').getByText('Next free times').waitFor();
      },
    },
    { name: 'request-repeated', person: admin, path: repeated },
    { name: 'series', person: admin, path: repeated, act: (page) => press(page, 'Part of a repeat') },
    {
      name: 'series-void',
      person: admin,
      path: repeated,
      async act(page) {
        await press(page, 'Part of a repeat');
        await press(page, 'Void this and');
      },
    },
    {
      name: 'closures',
      person: admin,
      path: demo.path('closures'),
      act: (page) =>
        page
          .getByText(/^It hits/)
          .first()
          .waitFor(),
    },
    {
      name: 'day-sheet',
      person: admin,
      path: demo.path('calendar'),
      async act(page) {
        await page
          .getByRole('button', { name: /, (Approved|Completed)/ })
          .first()
          .waitFor();
        await press(page, 'Calendar options');
        await press(page, 'Day sheet');
      },
    },
    { name: 'closures-empty', person: empty.admin, path: empty.path('closures') },
    {
      name: 'new-closure',
      person: admin,
      path: demo.path('new-closure'),
      async act(page) {
        await press(page, 'What is closed');
        await press(page, 'Crane 1', 'radio');
        await page.getByLabel('Last day').fill(date);
        await press(page, 'High wind', 'checkbox');
        await page.getByText(/^It hits/).waitFor();
      },
    },
  ];
}
