import { waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { Share } from 'react-native';
import { addDays } from '#rules/time';
import { bookSeries, requestsOf } from '@/dev/stack/planning';
import { newSite } from '@/dev/stack/sites';
import { openApp, pickClock, screen, sharedBy, tap, type } from '@/dev/testing/phone';

const date = '2031-06-10';
const untilSaved = (site, expected) =>
  waitFor(async () => expect(await requestsOf(site)).toMatchObject(expected), { interval: 250 });

test('a member books into a free slot, and repeats it with one date skipped', async () => {
  const site = await newSite();
  await site.book({ date, gate_id: site.gateA });
  await openApp(site.member, site.path(`requests/new?date=${date}&start=09:00&gate=${site.gateA}`));
  await type('Title', 'Fuel');
  expect(screen.getByText("Times are the site's, in New York time.")).toBeOnTheScreen();
  await tap('30 min', 'checkbox');
  await tap(/^Free: .*, 10:00/);
  await tap('Repeat: Never');
  await pickClock('Until', '2031-06-24');
  await tap(/Jun 17/, 'checkbox');
  await tap('Set repeat');
  await tap('Send for approval');

  await untilSaved(site, [
    { series_id: null },
    { starts_at: '2031-06-10T14:00:00+00:00', ends_at: '2031-06-10T14:30:00+00:00' },
    { starts_at: '2031-06-24T14:00:00+00:00' },
  ]);
});

test('an admin shares a booking with its driver, voids the rest of its repeat and books it again', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const site = await newSite();
  const [first] = await bookSeries(site.member, site.project, { dates: [date, addDays(date, 7)], gate_id: site.gateA });
  await openApp(site.admin, site.path(`requests/${first.id}`));
  await tap('Share with driver');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/Not approved yet.*Gate: Gate A/s) });

  await tap('Part of a repeat: 1 of 2');
  await tap('Void this and 1 later one');
  await tap('Void 2 bookings');
  await screen.findByText('Voided 2 bookings.');

  await tap('Book again');
  await tap('Save and approve');
  await untilSaved(site, [
    { status: 'void' },
    { status: 'void' },
    { status: 'approved', series_id: null, gate_id: site.gateA },
  ]);
});

test("a member moves an approved booking with the phone's pickers", async () => {
  const site = await newSite();
  const request = await site.approve(await site.book({ date }));
  await openApp(site.member, site.path(`requests/${request.id}`));
  await tap('Move');
  await pickClock('Start', '13:00');
  await tap('Move booking');
  await screen.findByText(/sends it back to pending/);
  await tap('Move');
  await untilSaved(site, [{ status: 'pending', ends_at: '2031-06-10T18:00:00+00:00' }]);
});

test('an admin closes the site for a day, and calls that off', async () => {
  const site = await newSite();
  await site.book({ date });
  await openApp(site.admin, site.path('closures'));
  await tap('New closure');
  await tap(/^What is closed/);
  await tap('Whole site', 'radio');
  await tap('Holiday', 'checkbox');
  await tap('All day', 'switch');
  await pickClock('First day', date);
  await screen.findByText('It hits 1 booking');
  await tap('Save closure');

  await tap('Call it off');
  await screen.findByText(/It has not begun/);
  await tap('Call it off');
  expect(await screen.findByText('Nothing is closed')).toBeOnTheScreen();
});

test('a member prints the day sheet, and shares it as a PDF', async () => {
  const site = await newSite();
  await site.book({ date, escort_id: site.admin.id });
  await openApp(site.member, site.path(`calendar?date=${date}`));
  await screen.findAllByRole('button', { name: /^Drywall/ });
  await tap('Calendar options');
  await tap('Day sheet');
  await tap('Print');
  const { name, mimeType, bytes } = await sharedBy('Share as PDF');

  expect(name).toMatch(/^Riverside Tower - Day sheet Tue, .*10.*\.pdf$/);
  expect(mimeType).toBe('application/pdf');
  expect(String(bytes)).toContain('Drywall');
  for (const print of [printAsync, printToFileAsync]) {
    expect(print.mock.lastCall[0].html).toMatch(/Made .*#1 Drywall, level 4.*Dana Ortiz/s);
  }
});
