import { router, useLocalSearchParams } from 'expo-router';
import { isDate, isTime, todayAt } from '#rules/time';
import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { useNow } from '@/utils/useNow';
import { VIEW_LABELS, stepFrom } from './periods';

/**
 * Where the calendar is. The address may name the `view`, the `date` and the time to open `at`.
 * Without them it is the view last chosen on this device, and the site's today as that turns over.
 */
export function useCalendarPlace() {
  const params = useLocalSearchParams();
  const today = todayAt(useProject().time_zone, useNow());
  const [lastView, rememberView] = useRemembered('calendarView', 'day');
  const view = Object.keys(VIEW_LABELS).includes(params.view) ? params.view : lastView;
  const date = typeof params.date === 'string' && isDate(params.date) ? params.date : today;
  const at = typeof params.at === 'string' && isTime(params.at) ? params.at : undefined;

  const paramsOf = (wanted) => ({ date: wanted === today ? undefined : wanted, at: undefined });
  function onDate(wanted) {
    if (isDate(wanted)) router.setParams(paramsOf(wanted));
  }
  function onView(wanted, day) {
    rememberView(wanted);
    router.setParams({ view: wanted, ...(day && paramsOf(day)) });
  }
  const onOpenDay = (wanted) => onView('day', wanted);
  return { view, date, at, today, onDate, onView, onOpenDay, onStep: (steps) => onDate(stepFrom(view, date, steps)) };
}
