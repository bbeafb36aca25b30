import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CancelAsk } from '@/features/approvals/CancelAsk';
import { RequestActions } from '@/features/approvals/RequestActions';
import { SyncNotice } from '@/features/sync/SyncNotice';
import { ConflictNotice } from '../ConflictNotice';
import { MoveToFreeSlot } from '../move/MoveToFreeSlot';
import { useConflicts } from '../useConflicts';
import { RequestSummary } from './RequestSummary';
import { RequestTools } from './RequestTools';

/** The top of a request's detail: what it says, what is in its way and what can be done. */
export function RequestCard({ request }) {
  const conflicts = useConflicts(request);
  const isOpen = request.status === 'pending' || request.status === 'approved';
  return (
    <Card>
      <RequestSummary request={request} />
      {request.status === 'rejected' && (
        <Banner kind="danger" title="Why it was rejected" text={request.reject_reason} />
      )}
      {isOpen && (
        <ConflictNotice request={request} conflicts={conflicts}>
          <MoveToFreeSlot request={request} />
        </ConflictNotice>
      )}
      <SyncNotice request={request} />
      <CancelAsk request={request} />
      <RequestActions request={request} conflicts={conflicts} />
      <RequestTools request={request} />
    </Card>
  );
}
