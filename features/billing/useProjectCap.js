import { router } from 'expo-router';
import { TRIAL_PROJECTS } from '#rules/project';
import { ask } from '@/components/Prompts';
import { useProjects } from '@/features/projects/queries';
import { useUser } from '@/store/UserScope';
import { usePlan } from './queries';

/** Whether the plan has room for no more projects, and the prompt that leads to Billing. The server holds the cap itself. */
export function useProjectCap() {
  const user = useUser();
  const plan = usePlan().data;
  const onTrial =
    useProjects().data?.filter((project) => project.owner_id === user.id && project.plan === 'trial') ?? [];
  // Until the first project is made, an ended trial can still start afresh.
  const ended = plan?.plan === 'expired' && plan.trial_restarted;
  // Just after a purchase the list of projects can still say "trial".
  const full = plan?.plan !== 'paid' && onTrial.length >= TRIAL_PROJECTS;

  async function promptUpgrade() {
    const why = ended
      ? 'Your plan has ended.'
      : `The free trial covers ${TRIAL_PROJECTS} projects, archived ones included.`;
    const question = {
      title: 'Upgrade for more projects',
      text: `${why} A paid plan covers any number of projects, and every plan has unlimited people.`,
      confirm: 'See plans',
      cancel: 'Not now',
    };
    if (await ask(question)) router.push('/billing');
  }

  return { reached: ended || full, promptUpgrade };
}
