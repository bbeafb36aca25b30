import { useEffect } from 'react';
import { addDays, datesFrom, todayAt } from '#rules/time';
import { closuresQuery } from '@/features/closures/queries';
import { prefetchThreads } from '@/features/comments/prefetchThreads';
import { dayQuery } from '@/features/requests/queries';
import { memberQuery, pickListQuery, prefetchTeam } from '@/features/team/people';
import { useProject } from '@/store/project';
import { useUserScope } from '@/store/UserScope';

const DAYS_BACK = 7;
const DAYS_AHEAD = 28;
const MOST_DETAILS = 1000;
// The screen in front loads first, and a busy site's other days are not read again at every poll.
const FIRST_AFTER_MS = 1500;
const AGAIN_AFTER_MS = 10_000;

async function fillWindow(queryClient, project) {
  const today = todayAt(project.time_zone);
  const dates = [...datesFrom(today, DAYS_AHEAD + 1), ...datesFrom(addDays(today, -DAYS_BACK), DAYS_BACK).reverse()];
  const days = await Promise.all(dates.map((date) => queryClient.fetchQuery(dayQuery(project, date))));

  const requests = days.flat().slice(0, MOST_DETAILS);
  const people = new Set(requests.flatMap((request) => [request.created_by, request.escort_id, request.assignee_id]));
  await Promise.all([
    queryClient.prefetchQuery(closuresQuery(project.id)),
    queryClient.prefetchQuery(pickListQuery(project.id)),
    prefetchTeam(queryClient, project.id),
    prefetchThreads(queryClient, project.id, [...new Set(requests.map((request) => request.id))]),
    ...[...people].filter(Boolean).map((id) => queryClient.prefetchQuery(memberQuery(project.id, id))),
  ]);
}

/** Keeps a week back and four ahead on the device, opened or not. Only what is missing or has changed is read. */
export function useOfflineWindow() {
  const project = useProject();
  const { queryClient, feed } = useUserScope();

  useEffect(() => {
    let timer;
    let nextAt = Date.now() + FIRST_AFTER_MS;

    async function fill() {
      // What a dropped signal leaves out is tried again after the next poll.
      await fillWindow(queryClient, project).catch(() => {});
      nextAt = Date.now() + AGAIN_AFTER_MS;
      timer = undefined;
    }

    // At once, because a form may need an escort before the rest has been read.
    prefetchTeam(queryClient, project.id);
    const stop = feed.onSynced(() => (timer ??= setTimeout(fill, nextAt - Date.now())));
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [queryClient, feed, project]);
}
