import { Calendar } from 'react-native-calendars';

const LOADED = { data: { Calendar } };

/** react-native-calendars, in the shape of a query. A phone has it in its bundle. */
export const useMonthLibrary = () => LOADED;

export function usePreloadedMonth() {}
