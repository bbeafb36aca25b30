import { personKey } from '../queries';

export const PREFERENCE_SENDERS = {
  set_notification_prefs: {
    // Only what changed is sent, so that it does not undo what another device set meanwhile.
    send: (api, { projectId, args }) =>
      api.run((db) => db.from('notification_prefs').upsert({ project_id: projectId, ...args })),
    settle: (item, queryClient) =>
      queryClient.refetchQueries({ queryKey: personKey('preferences', item.projectId) }, { throwOnError: true }),
  },
};
