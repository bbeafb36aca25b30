import { Banner } from '@/components/Banner';
import { useMemberName } from '@/features/team/people';

/** Says that a request's creator asked to cancel it. It draws nothing if they did not. */
export function CancelAsk({ request }) {
  const creator = useMemberName(request.cancel_asked_at && request.created_by);
  if (!request.cancel_asked_at) return null;
  return (
    <Banner
      kind="danger"
      icon="hand-left"
      title={`${creator} asked to cancel this`}
      text={request.cancel_reason ?? 'It keeps its slot until an admin voids it.'}
    />
  );
}
