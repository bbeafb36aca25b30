import { useEffect } from 'react';
import { rememberedPrefix } from '@/constants/storageKeys';
import { useRemembered } from '@/store/useRemembered';
import { useUserScope } from '@/store/UserScope';
import { onChangeInOtherTab } from '@/utils/otherTabs';

const KEY = 'wallLock';

/** The id of the project whose wall board this device is locked to, if any, and the way to set it. */
export const useWallLock = () => useRemembered(KEY);

/** A tab that was open already would otherwise be a way round the lock. */
export function useLockFromOtherTabs() {
  const { remembered, user } = useUserScope();
  useEffect(() => onChangeInOtherTab(rememberedPrefix(user.id) + KEY, remembered.load), [remembered, user.id]);
}
