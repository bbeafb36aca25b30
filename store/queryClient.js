import { QueryClient } from '@tanstack/react-query';
import { Unreachable } from '#rules/failures';
import { DAY } from '#rules/time';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // "always": the device's word on its network is not trusted, so a call is simply tried.
      queries: {
        networkMode: 'always',
        // Longer than a holiday, for a phone that wakes with no signal.
        gcTime: 21 * DAY,
        retry: (failures, error) => failures < 1 && error instanceof Unreachable,
        retryDelay: 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
