import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/shell/Page';
import { History } from '@/features/activity/History';
import { useRequest } from '../queries';
import { RequestCard } from './RequestCard';

/** Fills its parent: a screen on phones, a panel beside the calendar on wide ones. */
export function RequestDetail({ requestId }) {
  return (
    <Loaded query={useRequest(requestId)}>
      {(request) =>
        request ? (
          <Page>
            <RequestCard request={request} />
            <History request={request} />
          </Page>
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
