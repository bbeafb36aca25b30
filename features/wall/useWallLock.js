import { useRemembered } from '@/store/useRemembered';

/** The id of the project whose wall board this device is locked to, if any, and the way to set it. */
export const useWallLock = () => useRemembered('wallLock');
