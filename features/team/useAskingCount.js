// SEAM
export const useAskingCount = () => 0;
