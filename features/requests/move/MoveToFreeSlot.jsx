import { FailureBanner } from '@/components/Banner';
import { useProject } from '@/store/project';
import { useIsOnline } from '@/utils/connection';
import { FreeSlots } from '../FreeSlots';
import { useAllowedActions } from '../useAllowedActions';
import { useMove } from './useMove';
import { useMoveAndApprove } from './useMoveAndApprove';

/** The free times for a saved request, each of which moves it. It draws nothing for someone who may not. */
export function MoveToFreeSlot({ request }) {
  const mayMove = useAllowedActions()(request).includes('edit');
  const isAdmin = useProject().role === 'admin';
  const online = useIsOnline();
  const move = useMove();
  const approving = useMoveAndApprove(request);
  if (!mayMove) return null;

  const keepsApproval =
    isAdmin && online && request.status === 'approved' && !request.unsent && !request.cancel_asked_at;
  return (
    <>
      <FreeSlots
        request={request}
        disabled={approving.busy}
        onPick={keepsApproval ? approving.move : (slot) => move(request, slot)}
      />
      <FailureBanner error={approving.failure} />
    </>
  );
}
