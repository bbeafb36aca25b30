import { useEffect } from 'react';
import { create } from 'zustand';
import { onReconnect } from '@/utils/connection';

const PRELOAD_AFTER_MS = 1500;

// The library brings lodash and moment with it, which a browser need not wait for to show a day.
function load() {
  if (useLibrary.getState().data) return;
  import('react-native-calendars').then(
    ({ Calendar }) => useLibrary.setState({ data: { Calendar } }),
    () => useLibrary.setState({ errorUpdateCount: 1 }),
  );
}

const useLibrary = create(() => ({ refetch: load }));

export function useMonthLibrary() {
  useEffect(() => {
    load();
    return onReconnect(load);
  }, []);
  return useLibrary();
}

/** Fetches the library once the calendar is up, so that the month still opens after the signal has gone. */
export function usePreloadedMonth() {
  useEffect(() => {
    const timer = setTimeout(load, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
