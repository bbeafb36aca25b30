import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { useNow } from '@/utils/useNow';
import { DeskList } from '../DeskList';
import { NeedsConnection } from '../NeedsConnection';
import { useQueue, useWithQueued } from '../queries';
import { useChangedWhileOpen } from '../useChangedWhileOpen';
import { ApproveClear } from './ApproveClear';
import { QueueCard } from './QueueCard';

const ALL_DONE = {
  icon: 'checkmark-done',
  title: 'All caught up',
  text: 'New and changed bookings come here for your decision, and so do asks to cancel.',
};
const NONE_URGENT = {
  icon: 'alarm-outline',
  title: 'Nothing is urgent',
  text: 'Bookings that still wait show here from 24 hours before their start.',
};

/** The server's entries, each with its request as this device has it. */
function useEntries(queue) {
  const stored = useMemo(() => queue?.entries.map(({ request }) => request), [queue]);
  const byId = new Map(useWithQueued(stored).map((request) => [request.id, request]));
  return queue?.entries.map((entry) => ({ ...entry, request: byId.get(entry.request.id) })) ?? [];
}

export function QueueList({ urgent, header, desk, cardFor }) {
  const project = useProject();
  const now = useNow();
  const query = useQueue(urgent);
  const entries = useEntries(query.data);
  const formerOf = useChangedWhileOpen(entries.map(({ request }) => request));

  const unread = new Set(entries.flatMap(({ request }) => (formerOf(request) || request.unsent ? [request.id] : [])));
  const clear = query.data?.clear.filter(({ request_id }) => !unread.has(request_id)) ?? [];

  return (
    <DeskList
      query={query}
      data={entries}
      keyExtractor={({ request }) => request.id}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          {entries.length > 0 && <NeedsConnection />}
          <ApproveClear clear={clear} />
        </View>
      }
      renderItem={({ item, index }) => (
        <QueueCard
          {...cardFor(item.request)}
          entry={item}
          place={index}
          former={formerOf(item.request)}
          now={now}
          desk={desk}
        />
      )}
      empty={
        <EmptyState {...(urgent ? NONE_URGENT : ALL_DONE)}>
          <Button label="Open the calendar" look="tint" onPress={() => router.navigate(projectPath(project.id))} />
        </EmptyState>
      }
    />
  );
}
