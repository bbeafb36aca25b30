import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { isFollowing } from '#rules/comment';
import { useReadMark } from '@/features/comments/useUnreadCounts';
import { photosOf } from '@/features/photos/photoWrites';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { usePagedQuery } from '@/store/usePagedQuery';
import { useUser } from '@/store/UserScope';
import { threadPagesQuery, threadQuery } from './queries';
import { firstUnreadOf, isThreadWrite, rowsOf } from './threadRows';

const OPENING_ENTRIES = 20;

/** The end of the thread. While it is open it only grows, so that nothing in view drops off its top. */
function useThreadEnd(request) {
  const top = useRef(undefined);
  const query = threadQuery(request.project_id, request.id, { backTo: () => top.current });
  // The feed does not see what this person has read on another device.
  const end = useQuery({ ...query, refetchOnMount: 'always' });
  top.current ??= end.data?.entries.slice(-OPENING_ENTRIES)[0]?.id;
  return end;
}

/** The first unread entry at opening. It stays put, and reading starts to count, once the server has had its say. */
function useOpeningPlace(request, end) {
  const user = useUser();
  const [readTo, markRead] = useReadMark(request);
  const [fixed, fix] = useState(undefined);
  const found = end.data && firstUnreadOf(end.data, readTo, user.id);
  if (fixed === undefined && end.data && end.isFetchedAfterMount) fix(found);
  return fixed === undefined ? { firstUnread: found } : { firstUnread: fixed, markRead };
}

/**
 * A request's thread as it is shown: its end, any pages from further back, and this device's queued writes.
 * `earlier` and `gap` are the stretches that are not loaded, each `{ load, busy, failed }`.
 */
export function useThread(request) {
  const user = useUser();
  const end = useThreadEnd(request);
  const { entries: last, older, photos, following, ahead = 0 } = end.data ?? {};
  const { firstUnread, markRead } = useOpeningPlace(request, end);
  const items = useOutboxItems((item) => item.requestId === request.id && isThreadWrite(item));

  const [{ show, chosenStart }, setView] = useState({ show: 'all' });
  const reachBack = (wanted) => setView({ show: wanted, chosenStart: older ? { to: older } : undefined });
  const start = chosenStart ?? (firstUnread && firstUnread <= older ? { from: firstUnread } : null);
  const unreadPage = end.data?.unread_page;
  const startsThere = Boolean(unreadPage) && unreadPage.entries[0].id === start?.from;
  const past = usePagedQuery({
    ...threadPagesQuery(request.project_id, request.id, show, start),
    placeholderData: startsThere ? { pages: [unreadPage], pageParams: [start] } : undefined,
  });
  const pages = past.data?.pages;

  const rows = useMemo(
    () => rowsOf([...(pages?.flatMap((page) => page.entries) ?? []), ...(last ?? [])], items, user.id, show),
    [pages, last, items, user.id, show],
  );

  function loadEarlier() {
    if (pages) past.previous.load();
    else if (start) past.refetch();
    else reachBack(show);
  }
  const resumesAt = pages?.at(-1).newer;
  const queued = items.filter((item) => item.state !== 'refused');
  const choice = queued.filter((item) => item.kind === 'follow_request').at(-1);

  return {
    end,
    rows,
    show,
    setShow: reachBack,
    firstUnread,
    markRead,
    ahead,
    photos: photosOf(photos, queued, user.id),
    following: isFollowing(request, user.id, choice?.args.following ?? following),
    refused: items.filter((item) => item.state === 'refused'),
    earlier: (pages ? pages[0].older : older) && {
      load: loadEarlier,
      busy: past.isLoading || past.previous.busy,
      failed: past.isError,
    },
    gap: resumesAt &&
      resumesAt <= older && {
        after: pages.at(-1).entries.at(-1).id,
        ...past.next,
        failed: past.isError,
      },
  };
}
