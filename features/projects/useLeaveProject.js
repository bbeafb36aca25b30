import { ask, toast } from '@/components/Prompts';
import { sentenceFor } from '@/constants/refusals';
import { useUserScope } from '@/store/UserScope';
import { countOf } from '@/utils/format';
import { useEndMyMembership } from './queries';

/** Gives a function that asks, then leaves a project, and resolves to whether the person left. */
export function useLeaveProject() {
  const { outbox } = useUserScope();
  const leaving = useEndMyMembership();

  return async (project) => {
    const unsent = outbox.store
      .getState()
      .items.filter((item) => item.projectId === project.id && item.state !== 'sent');
    const warning = unsent.length ? ` ${countOf(unsent.length, 'change')} still on this device will not be sent.` : '';
    const question = {
      title: `Leave ${project.name}?`,
      text: `You lose its calendar and its notices until an admin has you back. Your bookings and comments stay.${warning}`,
      confirm: 'Leave',
      danger: true,
    };
    if (!(await ask(question))) return false;
    try {
      await leaving.mutateAsync(project.id);
      toast(`You left ${project.name}.`);
      return true;
    } catch (error) {
      toast(sentenceFor(error));
      return false;
    }
  };
}
