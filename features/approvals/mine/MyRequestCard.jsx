import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CancelAsk } from '../CancelAsk';
import { DeskCard } from '../DeskCard';
import { gateMarkOf, hasArrived, isDue } from '../marks';
import { ConflictLine } from '../review/ConflictLine';
import { closuresOver } from './groups';

const RESUBMIT = { edit: { label: 'Edit and resubmit', look: 'strong' } };

/** One of the person's own requests, with the step that is theirs to take. `onDismiss` is for a rejection. */
export function MyRequestCard({ now, closures, onDismiss, ...card }) {
  const { request } = card;
  if (request.status === 'rejected') {
    return (
      <DeskCard
        {...card}
        actions={['edit']}
        looks={RESUBMIT}
        before={
          onDismiss && <Button label="Leave it" look="soft" onPress={() => onDismiss(request)} className="grow" />
        }
      >
        <Banner kind="danger" text={request.reject_reason} />
      </DeskCard>
    );
  }

  const atTheGate = hasArrived(request) || isDue(request, now);
  return (
    <DeskCard {...card} mark={gateMarkOf(request, now)} actions={atTheGate ? ['arrive', 'complete'] : []}>
      <ConflictLine request={request} conflicts={closuresOver(request, closures, now)} />
      <CancelAsk request={request} />
    </DeskCard>
  );
}
