import { ask } from '@/components/Prompts';
import { releasePushToken } from '@/features/notices/pushToken';
import { signOut } from '@/store/session';
import { useUserScope } from '@/store/UserScope';
import { countOf } from '@/utils/format';
import { leaveToProjects } from '@/utils/navigation';

/**
 * Signs out and clears this person's cache from the device. Their unsent work stays for their next sign-in.
 * `keepLink` is for before any screen has opened, when the link that opened the app has yet to be followed.
 */
export function useSignOut({ keepLink = false } = {}) {
  const { outbox, cache } = useUserScope();
  return async () => {
    const unsent = outbox.store.getState().items.filter((item) => item.state !== 'sent').length;
    const warning = {
      title: `${countOf(unsent, 'change')} not sent yet`,
      text: 'Unsent work stays on this device, and is sent only when you sign in here again.',
      confirm: 'Sign out anyway',
      danger: true,
    };
    if (unsent > 0 && !(await ask(warning))) return;
    if (!keepLink) leaveToProjects();
    await releasePushToken();
    await signOut();
    await cache.forget();
  };
}
