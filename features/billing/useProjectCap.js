import { TRIAL_PROJECTS } from '#rules/project';
import { ask } from '@/components/Prompts';
import { useProjects } from '@/features/projects/queries';
import { useUser } from '@/store/UserScope';

/** Whether the trial's projects are used up, and the prompt that says so. The server holds the cap itself. */
export function useProjectCap() {
  const user = useUser();
  const onTrial =
    useProjects().data?.filter((project) => project.owner_id === user.id && project.plan === 'trial') ?? [];
  return {
    reached: onTrial.length >= TRIAL_PROJECTS,
    promptUpgrade: () =>
      ask({
        title: 'Upgrade for more projects',
        text: `The free trial covers ${TRIAL_PROJECTS} projects. A paid plan covers any number, and every plan has unlimited people.`,
        confirm: 'OK',
        cancel: null,
      }),
  };
}
