import { endTrial, setTrialHours } from '../stack/plans.js';
import { newSite } from '../stack/sites.js';
import { STORE_STATE_KEY } from '../stand-ins/gateways/testStore.js';

export default async function billing({ demo }) {
  const [ending, ended] = await Promise.all([newSite(), newSite()]);
  await Promise.all([
    setTrialHours(ending.admin, 5 * 24),
    endTrial(ended.admin),
    ending.addMember('Luis Romero', { role: 'admin' }),
  ]);
  const press = (name) => (page) => page.getByRole('button', { name }).click();

  return [
    { name: 'billing-trial', person: ending.admin, path: '/billing' },
    { name: 'billing-expired', person: ended.admin, path: '/billing' },
    { name: 'billing-paid', person: demo.admin, path: '/billing' },
    {
      name: 'billing-no-store',
      person: ending.member,
      path: '/billing',
      async act(page) {
        await page.evaluate((key) => localStorage.setItem(key, 'absent'), STORE_STATE_KEY);
        await page.reload();
        await page.getByText('No store in this build').waitFor();
      },
    },
    { name: 'trial-ending', person: ending.admin, path: ending.path('more') },
    { name: 'read-only', person: ended.member, path: ended.path('calendar') },
    { name: 'delete-account', person: ending.admin, path: '/delete-account' },
    { name: 'hand-over', person: ending.admin, path: '/delete-account', act: press('Hand over Riverside Tower') },
    { name: 'delete-project', person: ending.admin, path: '/delete-account', act: press('Delete Riverside Tower') },
  ];
}
