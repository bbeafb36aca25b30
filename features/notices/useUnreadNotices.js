// SEAM
export const useUnreadNotices = () => 0;
