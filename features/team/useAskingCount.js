import { useJoinRequests } from './joining/queries';

/** How many people wait for an admin to let them in. It is 0 for a member. */
export const useAskingCount = () => useJoinRequests().data?.length ?? 0;
