import { sql } from '@/dev/stack/database';
import { newDevice } from '@/dev/stack/pushes';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { newSite } from '@/dev/stack/sites';

/** A site whose member has heard of one approval. */
async function siteWithNews() {
  const site = await newSite();
  const phone = await newDevice(site.member);
  // Far ahead, so that no digest or reminder falls due.
  await site.approve(await site.book({ date: '2090-06-01' }));
  await runSchedule();
  expect(await phone.received()).toHaveLength(1);
  return { site, phone, here: { project_id: site.project.id } };
}

test('removal empties the inbox of the project, and ends its pushes', async () => {
  const { site, phone, here } = await siteWithNews();
  const request = await site.book();
  await site.admin.rpc('remove_member', { ...here, user_id: site.member.id });
  expect(await site.member.rpc('list_notices')).toEqual([]);

  await site.approve(request);
  await runSchedule();
  expect(await phone.received()).toHaveLength(1);
  expect(await site.member.rpc('count_unread_notices')).toBe(0);
});

test('an archived project is silent, even about what happened just before, and can be exported', async () => {
  const { site, phone, here } = await siteWithNews();
  const request = await site.book();
  // In one transaction, or another test's run of the schedule could come between the two.
  await sql(
    `select set_config('request.jwt.claim.sub', $1, true), public.decide_request($2, 'approve', $3), public.set_archived($4, true)`,
    [site.admin.id, request.id, request.updated_at, site.project.id],
  );
  await runSchedule();

  expect(await phone.received()).toHaveLength(1);
  const { rows } = await site.admin.invoke('export-page', { ...here, part: 'requests' });
  expect(rows).toMatchObject([{ status: 'approved' }, { status: 'approved' }]);
});
