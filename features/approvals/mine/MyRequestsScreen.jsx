import { router } from 'expo-router';
import { useState } from 'react';
import { isReadOnly } from '#rules/project';
import { msOf } from '#rules/time';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Segmented } from '@/components/Segmented';
import { HeaderButton, SectionScreen } from '@/components/shell/SectionScreen';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { BesideDetail } from '../BesideDetail';
import { DeskList, withCount } from '../DeskList';
import { MOST_OF_MINE, useMyPastRequests } from '../queries';
import { useDesk } from '../useDesk';
import { MyRequestCard } from './MyRequestCard';
import { useMyRequests } from './useMyRequests';

const LISTS = {
  waiting: {
    label: 'Waiting',
    icon: 'time-outline',
    title: 'Nothing is waiting',
    text: 'Tap Book to ask for a slot. It stays here until an admin decides.',
  },
  coming: {
    label: 'Coming',
    icon: 'calendar-outline',
    title: 'Nothing is coming',
    text: 'Approved bookings show here when you booked them, or are their assignee, escort or operator.',
  },
  past: {
    label: 'Past',
    icon: 'archive-outline',
    title: 'Nothing yet',
    text: 'Your finished and voided bookings are kept here.',
  },
};

/** The past as the server pages it, with what this device knows better, the latest first. */
function pastOf(groups, paged = []) {
  const known = new Set(Object.values(groups).flatMap((requests) => requests.map(({ id }) => id)));
  return [...groups.past, ...paged.filter(({ id }) => !known.has(id))].sort(
    (a, b) => msOf(b.ends_at) - msOf(a.ends_at),
  );
}

function summaryOf({ attention, waiting, coming }) {
  if (attention.length > 0) return `${attention.length} ${attention.length > 1 ? 'need' : 'needs'} your attention`;
  return `${waiting.length} waiting, ${coming.length} coming`;
}

export function MyRequestsScreen() {
  const project = useProject();
  const desk = useDesk();
  const { query, groups, likely, closures, dismiss, now } = useMyRequests();
  const pastQuery = useMyPastRequests();
  const [chosen, setChosen] = useState(null);
  const shown = chosen ?? likely;
  const shownQuery = shown === 'past' ? pastQuery : query;
  const listed = shown === 'past' ? pastOf(groups, pastQuery.data) : groups[shown];

  const options = Object.entries(LISTS).map(([value, { label }]) => ({
    value,
    label: withCount(label, value !== 'past' && groups[value].length),
  }));
  const parts = {
    heading: (
      <Text role="heading" aria-level={2} size="small" weight="semibold" tone="textSoft" className="px-1">
        Needs my attention
      </Text>
    ),
    choice: <Segmented label="Show" options={options} value={shown} onChange={setChosen} />,
    empty: <Loaded query={shownQuery}>{() => <EmptyState {...LISTS[shown]} />}</Loaded>,
    cut: (
      <Text size="small" tone="textSoft" className="text-center">
        This list holds your next {MOST_OF_MINE} bookings. Later ones are on the calendar.
      </Text>
    ),
  };
  const rows = [
    groups.attention.length > 0 && 'heading',
    ...groups.attention,
    'choice',
    ...(listed.length > 0 ? listed : ['empty']),
    shown !== 'past' && query.data?.length === MOST_OF_MINE && 'cut',
  ].filter(Boolean);

  const book = () => router.push(projectPath(project.id, 'requests/new'));
  return (
    <SectionScreen
      title="My requests"
      subtitle={query.data ? summaryOf(groups) : project.name}
      actions={<HeaderButton label="Book" disabled={isReadOnly(project)} onPress={book} />}
    >
      <BesideDetail>
        {(cardFor) => (
          <DeskList
            query={shownQuery}
            data={rows}
            keyExtractor={(row) => row.id ?? row}
            renderItem={({ item, index }) =>
              item.id ? (
                <MyRequestCard
                  {...cardFor(item)}
                  place={index}
                  now={now}
                  closures={closures}
                  desk={desk}
                  onDismiss={groups.attention.includes(item) ? dismiss : undefined}
                />
              ) : (
                parts[item]
              )
            }
          />
        )}
      </BesideDetail>
      {desk.dialog}
    </SectionScreen>
  );
}
