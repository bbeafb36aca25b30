import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/Loaded';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useRequestId } from '@/features/activity/queries';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { useRequest } from '../queries';
import { nameOfRequest } from '../requestWrites';
import { RequestDetail } from './RequestDetail';

function Frame({ title = 'Request', children }) {
  return (
    <TaskScreen title={title} backTo={projectPath(useProject().id)}>
      {children}
    </TaskScreen>
  );
}

/** The header names it, since a thread opens at what is new, far below the request's own card. */
function RequestWithId({ id }) {
  const request = useRequest(id).data;
  return (
    <Frame title={request ? nameOfRequest(request) : undefined}>
      <RequestDetail requestId={id} />
    </Frame>
  );
}

function NumberedRequest({ number }) {
  const found = useRequestId(number);
  if (found.data !== undefined) return <RequestWithId id={found.data} />;
  return (
    <Frame>
      <Loaded query={found} />
    </Frame>
  );
}

/** The address names a request by its id or, as "#142" in a comment does, by its number. */
export function RequestScreen() {
  const { requestId } = useLocalSearchParams();
  return /^\d{1,9}$/.test(requestId) ? (
    <NumberedRequest number={Number(requestId)} />
  ) : (
    <RequestWithId id={requestId} />
  );
}
