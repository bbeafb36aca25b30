import { randomUUID } from 'expo-crypto';
import { changedFields } from '#rules/request';
import { useProject } from '@/store/project';
import { useUserScope } from '@/store/UserScope';
import { creation, edit } from './requestWrites';
import { withWrite } from './withQueued';

/** Hands writes to the outbox. Each resolves, once it is safe on the device, to the request as it now shows. */
export function useRequestWrites() {
  const { outbox, user } = useUserScope();
  const project = useProject();
  const queue = async (request, write) => (write ? withWrite(request, await outbox.add(write)) : request);

  /** `request` is the copy that the person was looking at. */
  const editRequest = (request, fields) => queue(request, edit(request, fields));

  /**
   * A form books once. If one of its tries has `landed`, this edits that. If some are `unanswered`, it goes under
   * their ids, so that the server may take it for a replay, and what was typed since follows as an edit.
   */
  async function createRequest(fields, { landed, unanswered } = {}) {
    if (landed) return editRequest(landed, fields);
    const write = creation({ id: unanswered?.request ?? randomUUID(), projectId: project.id, userId: user.id, fields });
    if (!unanswered) return queue(null, write);
    const created = await queue(null, { ...write, id: unanswered.operation });
    const retyped = unanswered.tried.map((tried) => changedFields(fields, tried));
    return editRequest(Object.assign({}, created, ...retyped), fields);
  }

  return { createRequest, editRequest };
}
