// Notices that stop counting as unread because what they asked for is done.
import { addDays } from '#rules/time';
import { newPerson } from '@/dev/stack/people';
import { bookSeries } from '@/dev/stack/planning';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { decide, newSite, operationOn } from '@/dev/stack/sites';
import { comment } from '@/dev/stack/talk';
import { inboxOf, listenAs } from '@/dev/testing/listening';

test('a notice that asks for approval is read for every admin once all that it asks is decided', async () => {
  const site = await newSite();
  const other = await site.addMember('Owen Pratt', { role: 'admin' });
  await listenAs(site, other);
  const unread = async () => (await inboxOf(other)).filter((notice) => notice.unread).map(({ count }) => count);
  const single = await site.book({ start: '06:00', end: '07:00' });
  const series = await bookSeries(site.member, site.project, { dates: [site.date, addDays(site.date, 1)] });
  await comment(site.member, single, 'Two trucks');
  await runSchedule();
  expect(await unread()).toEqual([2, 1]);

  await site.approve(single);
  await site.approve(series[0]);
  await runSchedule();
  expect(await unread()).toEqual([2]);

  await decide(site.admin, series[1], 'reject', { reason: 'No room' });
  await runSchedule();
  expect(await unread()).toEqual([]);
});

test('so is an ask to cancel once the request is rejected, and an ask to join once it is answered', async () => {
  const site = await newSite();
  await listenAs(site, site.admin);
  const here = { project_id: site.project.id };
  const unread = async () => (await inboxOf(site.admin)).filter((notice) => notice.unread).map(({ kind }) => kind);
  const request = await site.member.rpc('ask_to_cancel', operationOn(await site.book()));
  const code = await site.admin.rpc('renew_join_code', here);
  const askers = await Promise.all(['Ada Brooks', 'Jo Marsh'].map((name) => newPerson(name)));
  for (const asker of askers) await asker.rpc('ask_to_join', { code, company: 'Adler Tile' });
  await runSchedule();
  expect(await unread()).toEqual(['join_asked', 'join_asked', 'needs_approval', 'needs_approval']);

  await site.admin.rpc('answer_join_requests', { ...here, user_ids: [askers[0].id], let_in: true });
  await decide(site.admin, request, 'reject', { reason: 'No room' });
  await runSchedule();
  expect(await unread()).toEqual(['join_asked']);

  await site.admin.rpc('answer_join_requests', { ...here, user_ids: [askers[1].id], let_in: false });
  expect(await unread()).toEqual([]);
});
