import { useProject } from '@/store/project';
import { MyRequestsScreen } from './mine/MyRequestsScreen';
import { ApprovalsScreen } from './queue/ApprovalsScreen';

export function ApprovalsTab() {
  return useProject().role === 'admin' ? <ApprovalsScreen /> : <MyRequestsScreen />;
}
