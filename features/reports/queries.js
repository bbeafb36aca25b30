import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { REPORT_PAGE } from '#rules/report';
import { boundsOf, daysBetween, todayAt } from '#rules/time';
import { useProject } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { joinPages, usePagedQuery } from '@/store/usePagedQuery';
import { useRemembered } from '@/store/useRemembered';
import { api } from '@/utils/supabase';
import { PERIODS } from './periods';

// A longer report would crowd the calendar out of the stored cache.
const LONGEST_STORED_DAYS = 62;

/** The period that both reports show. `setPeriod` takes a preset's name, or `{ first, last }`. */
export function usePeriod() {
  const project = useProject();
  const [period, setPeriod] = useRemembered(`reportPeriod.${project.id}`, 'thirtyDays');
  const preset = typeof period === 'string' ? period : null;
  return { preset, setPeriod, range: preset ? PERIODS[preset].rangeOn(todayAt(project.time_zone)) : period };
}

/** A report that is out of sight is not summed again for each booking that changes. */
function useReportQuery(asked) {
  const project = useProject();
  const bounds = boundsOf(asked.first, asked.last, project.time_zone);
  return projectQuery(project.id, ['report', asked], {
    watches: [{ topic: 'requests', ...bounds }, { topic: 'project' }, { topic: 'equipment' }, { topic: 'people' }],
    fleeting: asked.view === 'requests' || daysBetween(asked.first, asked.last) > LONGEST_STORED_DAYS,
    enabled: useIsFocused(),
    queryFn: ({ pageParam }) => api.invoke('report', { project_id: project.id, ...asked, skip: pageParam }),
  });
}

/** `view` is 'summary' or 'cranes'. */
export function useReport(view) {
  return useQuery(useReportQuery({ view, ...usePeriod().range }));
}

/** The requests behind a bar, a page at a time. Its `filter` may narrow the period. */
export function useRequestsBehind(filter) {
  return usePagedQuery({
    ...useReportQuery({ view: 'requests', ...usePeriod().range, ...filter }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === REPORT_PAGE ? pages.length * REPORT_PAGE : undefined),
    select: joinPages,
  });
}
