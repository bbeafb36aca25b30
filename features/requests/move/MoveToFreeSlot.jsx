import { FreeSlots } from '../FreeSlots';
import { useAllowedActions } from '../useAllowedActions';
import { useMove } from './useMove';

/** The free times for a saved request, each of which moves it. It draws nothing for someone who may not. */
export function MoveToFreeSlot({ request }) {
  const mayMove = useAllowedActions()(request).includes('edit');
  const move = useMove();
  return mayMove ? <FreeSlots request={request} onPick={(slot) => move(request, slot)} /> : null;
}
