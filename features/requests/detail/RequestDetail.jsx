import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Thread } from '@/features/activity/Thread';
import { useRequest } from '../queries';
import { RequestCard } from './RequestCard';

/** Fills its parent: a screen on phones, a panel beside the calendar on wide ones. */
export function RequestDetail({ requestId }) {
  return (
    <Loaded query={useRequest(requestId)}>
      {(request) =>
        request ? (
          <Thread key={request.id} request={request}>
            <RequestCard request={request} />
          </Thread>
        ) : (
          <EmptyState
            icon="help-circle-outline"
            title="There is no such booking"
            text="The link may be cut short, or be for another project."
          />
        )
      }
    </Loaded>
  );
}
