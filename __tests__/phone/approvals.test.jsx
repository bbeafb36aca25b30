import { reread } from '@/dev/stack/moves';
import { newSite } from '@/dev/stack/sites';
import { waitFor } from '@/dev/stack/waitFor';
import { openApp, pickClock, screen, tap } from '@/dev/testing/phone';

test('an admin reviews a conflict in the queue, and confirms it', async () => {
  const site = await newSite();
  await site.approve(await site.book({ gate_id: site.gateA }));
  const wanted = await site.book({ gate_id: site.gateA });
  await openApp(site.admin, site.path('approvals'));
  await tap('Review');
  await tap('Approve anyway');
  await screen.findByText('All caught up');
  expect((await reread(site.admin, wanted)).status).toBe('approved');
});

test("an escort marks an arrival in My requests, and completes it with the phone's pickers", async () => {
  const site = await newSite();
  const request = await site.approve(await site.book({ title: 'Studs', escort_id: site.member.id }));
  await openApp(site.member, site.path('approvals'));
  await tap(/^Studs,/);
  await tap('Arrived');
  await tap('It is here now');
  await screen.findByTestId('gate-mark');
  await tap('Complete');
  await pickClock('Date', '2026-06-10');
  await pickClock('Started', '09:05');
  await pickClock('Finished', '09:50');
  await tap('Complete');
  await waitFor(async () => (await reread(site.admin, request)).status === 'completed', 'the completion');
  expect((await reread(site.admin, request)).actual_start).toBe('2026-06-10T13:05:00+00:00');
});
