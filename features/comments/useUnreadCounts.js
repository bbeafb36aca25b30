// SEAM
const NONE = {};
/** How many unread comments each of the open project's requests has, by request id. One call serves every screen. */
export const useUnreadCounts = () => NONE;
