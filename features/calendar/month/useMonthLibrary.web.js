import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { codeQuery, useCode } from '@/store/useCode';

const PRELOAD_AFTER_MS = 1500;

// The library brings lodash and moment with it, which a browser need not wait for to show a day.
const load = () => import('react-native-calendars');

export const useMonthLibrary = () => useCode('month', load);

/** Fetches the library once the calendar is up, so that the month still opens after the signal has gone. */
export function usePreloadedMonth() {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => queryClient.prefetchQuery(codeQuery('month', load)), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [queryClient]);
}
