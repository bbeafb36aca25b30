import { randomUUID } from 'expo-crypto';
import { useProject } from '@/store/project';
import { useUserScope } from '@/store/UserScope';
import { creation, edit } from './requestWrites';
import { withWrite } from './withQueued';

/** Hands writes to the outbox. Each resolves, once it is safe on the device, to the request as it now shows. */
export function useRequestWrites() {
  const { outbox, user } = useUserScope();
  const project = useProject();
  const queue = async (request, write) => (write ? withWrite(request, await outbox.add(write)) : request);
  return {
    createRequest: (fields) =>
      queue(null, creation({ id: randomUUID(), projectId: project.id, userId: user.id, fields })),
    /** `request` is the copy that the person was looking at. */
    editRequest: (request, fields) => queue(request, edit(request, fields)),
  };
}
