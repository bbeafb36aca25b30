import { useMyRequests } from './mine/useMyRequests';
import { useApprovalCounts } from './queries';

export const useApprovalsCount = () => useApprovalCounts()?.waiting ?? 0;

export const useAttentionCount = () => useMyRequests().groups.attention.length;
