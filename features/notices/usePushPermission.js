import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { push } from '@/gateways/push';

/** What the system allows, read again whenever the app comes back to the front. `turnOn` takes the way that is open. */
export function usePushPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    meta: { fleeting: true },
  });
  const turnOn = useCallback(async () => {
    await (permission === 'blocked' ? push.openSettings() : push.askPermission());
    await refetch();
  }, [permission, refetch]);
  return { permission, turnOn };
}
