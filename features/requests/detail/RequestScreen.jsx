import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/Loaded';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useRequestId } from '@/features/activity/queries';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { RequestDetail } from './RequestDetail';

function NumberedRequest({ number }) {
  return <Loaded query={useRequestId(number)}>{(id) => <RequestDetail requestId={id} />}</Loaded>;
}

/** The address names a request by its id or, as "#142" in a comment does, by its number. */
export function RequestScreen() {
  const { requestId } = useLocalSearchParams();
  return (
    <TaskScreen title="Request" backTo={projectPath(useProject().id)}>
      {/^\d{1,9}$/.test(requestId) ? (
        <NumberedRequest number={Number(requestId)} />
      ) : (
        <RequestDetail requestId={requestId} />
      )}
    </TaskScreen>
  );
}
