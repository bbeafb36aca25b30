import { newPerson } from '@/dev/stack/people';
import { newSite } from '@/dev/stack/sites';
import { endTransactions, openTransactions } from '@/dev/testing/transactions';

afterEach(endTransactions);

test.each([
  ['the project is deleted', 'delete_project($1)'],
  ['the project is archived', 'set_archived($1, true)'],
  ['the code is switched off', 'switch_off_join_code($1)'],
  ['the code is renewed', 'renew_join_code($1)'],
])('an ask to join that sets off just before %s is told that the code does not work', async (_, call) => {
  const [site, asker] = await Promise.all([newSite(), newPerson()]);
  const code = await site.admin.rpc('renew_join_code', { project_id: site.project.id });
  const [shutting, asking] = await openTransactions(site.admin, asker);

  await shutting.query(`select public.${call}`, [site.project.id]);
  const answer = asking.query(`select public.ask_to_join($1, 'Adler Tile') as asked`, [code]);
  await asking.untilHeldUpBy(shutting);
  await shutting.query('commit');

  expect(await answer).toEqual([{ asked: false }]);
  await asking.query('commit');
  expect(await asker.rpc('list_my_join_requests')).toEqual([]);
});
