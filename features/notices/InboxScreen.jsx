import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { linkOf } from '#rules/notices';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { MorePages } from '@/components/MorePages';
import { toast } from '@/components/Prompts';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { HeaderIconButton, SectionScreen } from '@/components/shell/SectionScreen';
import { Text } from '@/components/Text';
import { sentenceFor } from '@/constants/refusals';
import { useProjects } from '@/features/projects/queries';
import { useProject } from '@/store/project';
import { readMoreOf } from '@/store/usePagedQuery';
import { formatDay } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { inboxRows } from './inboxRows';
import { NoticeCard } from './NoticeCard';
import { PushOffer } from './PermissionBanner';
import { useMarkRead, useNotices, useRefreshInbox } from './queries';
import { useOpenNotice } from './useOpenNotice';
import { MOST_COUNTED, useUnreadNotices } from './useUnreadNotices';

function MarkAllRead({ newest }) {
  const { mutate, isPending } = useMarkRead();
  if (!useUnreadNotices()) return null;
  return (
    <Button
      label="Mark all read"
      icon="checkmark-done"
      look="tint"
      busy={isPending}
      onPress={() => mutate({ last: newest.id }, { onError: (error) => toast(sentenceFor(error)) })}
      className="mt-3"
    />
  );
}

function NoticeList({ query, onSettings }) {
  const zone = useProject().time_zone;
  const projects = useProjects().data;
  const openNotice = useOpenNotice();
  const refresh = useRefreshInbox();
  const [pulled, setPulled] = useState(false);
  // The stored list can outlive a membership.
  const rows = useMemo(
    () =>
      inboxRows(
        query.data.filter((notice) => projects.some(({ id }) => id === notice.project_id)),
        zone,
      ),
    [query.data, projects, zone],
  );

  async function pull() {
    setPulled(true);
    await refresh();
    setPulled(false);
  }

  const renderRow = ({ item: { day, notice } }) =>
    day ? (
      <Text role="heading" aria-level={2} size="small" weight="semibold" tone="textSoft" className="px-1 pb-2 pt-4">
        {formatDay(day, zone)}
      </Text>
    ) : (
      <NoticeCard
        notice={notice}
        zone={zone}
        withProject={projects.length > 1}
        onOpen={() => openNotice(linkOf(notice))}
      />
    );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No notices yet"
        text="Approvals, moves, comments and reminders from all of your projects come here."
      >
        <Button label="Choose what you hear" icon="options-outline" onPress={onSettings} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={rows}
      keyExtractor={({ day, notice }) => day ?? String(notice.id)}
      renderItem={renderRow}
      contentContainerClassName={`${PAGE_COLUMN} px-3 pb-3`}
      ListHeaderComponent={
        <>
          <PushOffer className="mt-3" />
          <MarkAllRead newest={query.data[0]} />
        </>
      }
      ListFooterComponent={<MorePages query={query} label="Show earlier" />}
      onEndReached={readMoreOf(query)}
      refreshing={pulled}
      onRefresh={pull}
    />
  );
}

function subtitleOf(unread) {
  if (unread === 0) return 'Nothing unread';
  return `${unread < MOST_COUNTED ? unread : `${MOST_COUNTED - 1}+`} unread`;
}

export function InboxScreen() {
  const project = useProject();
  const query = useNotices();
  const unread = useUnreadNotices();
  const refresh = useRefreshInbox();
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront) refresh();
  }, [inFront, unread, refresh]);

  const openSettings = () => router.push(projectPath(project.id, 'notifications'));
  return (
    <SectionScreen
      title="Inbox"
      subtitle={query.data ? subtitleOf(unread) : 'All of your projects'}
      actions={<HeaderIconButton label="Notification settings" icon="options-outline" onPress={openSettings} />}
    >
      <Loaded query={query}>{() => <NoticeList query={query} onSettings={openSettings} />}</Loaded>
    </SectionScreen>
  );
}
