import { resourcesOf } from '#rules/conflicts';
import { changedFields } from '#rules/request';
import { spanProblem } from '#rules/span';
import { ask, toast } from '@/components/Prompts';
import { sentenceFor } from '@/constants/refusals';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { dotted, formatSpan } from '@/utils/format';
import { nameOfRequest } from '../requestWrites';
import { useRequestWrites } from '../useRequestWrites';

/** What a move does to a booking's status, where Undo could not put that back. */
const COST_OF_MOVING = {
  approved: 'It is approved. Moving it sends it back to pending.',
  rejected: 'It was rejected. Moving it sends it for approval again.',
};

const sayNotMoved = (text) => ask({ title: 'It was not moved', text, confirm: 'OK', cancel: null }).then(() => null);

const onlyIn = (request, other) => resourcesOf(request).filter((id) => !resourcesOf(other).includes(id));

/**
 * Gives `move(request, slot)`, where `slot` has any of starts_at, ends_at, gate_id and equipment_ids.
 * It asks first when that changes the status, offers Undo otherwise, and shows its own failures.
 * It resolves to the request as it now shows, or to null if it was not moved.
 */
export function useMove() {
  const zone = useProject().time_zone;
  const site = useSite();
  const { editRequest } = useRequestWrites();
  const save = (request, fields) => editRequest(request, fields).catch((error) => sayNotMoved(sentenceFor(error)));

  function undoFor(request, moved, changes) {
    // Nothing can be booked onto a retired gate, even by going back.
    if (onlyIn(request, moved).some((id) => !site.itemOf(id)?.active)) return undefined;
    const before = Object.fromEntries(Object.keys(changes).map((field) => [field, request[field]]));
    return { label: 'Undo', onPress: async () => (await save(moved, before)) && toast('Moved back.') };
  }

  return async function move(request, slot) {
    const changes = changedFields(request, slot);
    if (Object.keys(changes).length === 0) return request;
    const wanted = { ...request, ...changes };
    const problem = spanProblem(wanted.starts_at, wanted.ends_at);
    if (problem) return sayNotMoved(problem);

    const cost = COST_OF_MOVING[request.status];
    const where = dotted(
      formatSpan(wanted.starts_at, wanted.ends_at, zone),
      ...onlyIn(wanted, request).map(site.nameOf),
    );
    if (cost) {
      const question = { title: `Move ${nameOfRequest(request)}?`, text: `${where}\n\n${cost}` };
      if (!(await ask({ ...question, confirm: 'Move', cancel: 'Leave it' }))) return null;
    }

    const moved = await save(request, changes);
    if (moved && cost) toast(`Moved to ${where}. It is pending again.`);
    else if (moved) toast(`Moved to ${where}.`, undoFor(request, moved, changes));
    return moved;
  };
}
