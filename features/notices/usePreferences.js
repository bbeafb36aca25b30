import { useQuery } from '@tanstack/react-query';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { personQuery } from '@/store/queries';
import { useUserScope } from '@/store/UserScope';
import { api } from '@/utils/supabase';

const KIND = 'set_notification_prefs';
const DEFAULTS = { realtime: 'mine', decisions: true, operator: true, daily_digest: true, digest_time: '16:00' };

async function readPreferences(projectId) {
  const [saved] = await api.run((db) => db.from('notification_prefs').select().eq('project_id', projectId));
  return saved ?? DEFAULTS;
}

/** The person's preferences for the open project, with the changes that this device has queued laid over them. */
export function usePreferences() {
  const { id: projectId } = useProject();
  const { user, outbox } = useUserScope();
  const query = useQuery(personQuery(['preferences', projectId], { queryFn: () => readPreferences(projectId) }));
  const queued = useOutboxItems((item) => item.kind === KIND && item.projectId === projectId);
  const underWay = queued.filter((item) => item.state !== 'refused');

  return {
    query: { ...query, data: query.data && Object.assign({}, query.data, ...underWay.map((item) => item.args)) },
    waiting: queued.some((item) => item.state === 'waiting'),
    refused: queued.filter((item) => item.state === 'refused'),
    save: (changes) =>
      outbox.add({ kind: KIND, projectId, args: { user_id: user.id, ...changes }, summary: 'Notification settings' }),
  };
}
