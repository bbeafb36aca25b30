import { addDays, todayAt } from '#rules/time';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).first().click();
const untilBooked = (page) => page.getByLabel(', Delivery, ').first().waitFor();

export default function calendar({ demo, empty }) {
  const { admin } = demo;
  const today = todayAt(demo.project.time_zone);
  const shot = (name, screen, act) => ({ name, person: admin, path: demo.path(screen), act });
  const emptyShot = (name, screen) => ({ name, person: empty.admin, path: empty.path(screen) });

  return [
    shot('day-detail', 'calendar', (page) => press(page, /, Crane pick, /)),
    shot('day-column', 'calendar', async (page) => {
      await press(page, 'Calendar options');
      await press(page, 'Lanes', 'switch');
    }),
    shot('day-drag', `calendar?date=${addDays(today, 1)}`, async (page) => {
      const block = page.getByRole('button', { name: /Approved$/ }).first();
      await block.hover();
      const { x, y, width, height } = await block.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2, y + height / 2 + 100, { steps: 5 });
    }),
    shot('week', 'calendar?view=week', untilBooked),
    shot('month', 'calendar?view=month', untilBooked),
    shot('list', 'calendar?view=list', untilBooked),
    shot('calendar-options', 'calendar', (page) => press(page, 'Calendar options')),
    shot('go-to-date', 'calendar', async (page) => {
      await press(page, 'Calendar options');
      await press(page.getByRole('dialog'), 'Go to a date');
    }),
    shot('filters', 'calendar', (page) => press(page, 'Filters')),
    shot('filtered', 'calendar', async (page) => {
      await press(page, 'Filters');
      await press(page, 'Crane pick', 'checkbox');
      await press(page.getByRole('dialog'), /^Show/);
    }),
    shot('search', 'search', async (page) => {
      await page.getByRole('searchbox').fill('rebar');
      await page.getByText(/\d matches/).waitFor();
    }),
    shot('wall', 'wall', (page) => page.getByRole('group').first().waitFor()),
    emptyShot('day-empty', 'calendar'),
    emptyShot('week-empty', 'calendar?view=week'),
    emptyShot('month-empty', 'calendar?view=month'),
    emptyShot('list-empty', 'calendar?view=list'),
    emptyShot('search-empty', 'search'),
    emptyShot('wall-empty', 'wall'),
  ];
}
