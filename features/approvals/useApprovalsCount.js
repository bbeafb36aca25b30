// SEAM
export const useApprovalsCount = () => 0;
export const useAttentionCount = () => 0;
