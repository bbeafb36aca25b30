import { useLocalSearchParams } from 'expo-router';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { RequestDetail } from './RequestDetail';

export function RequestScreen() {
  const { requestId } = useLocalSearchParams();
  return (
    <TaskScreen title="Request" backTo={projectPath(useProject().id)}>
      <RequestDetail key={requestId} requestId={requestId} />
    </TaskScreen>
  );
}
