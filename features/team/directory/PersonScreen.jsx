import { useLocalSearchParams } from 'expo-router';
import { FlatList, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Loaded, Skeleton } from '@/components/Loaded';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { RequestListCard } from '@/features/requests/RequestListCard';
import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';
import { projectPath } from '@/utils/navigation';
import { usePerson } from '../people';
import { PersonActions } from './PersonActions';
import { PersonSummary } from './PersonSummary';
import { useComingRequests } from './queries';

function Person({ person }) {
  const isMe = useUser().id === person.user_id;
  const isAdmin = useProject().role === 'admin';
  const coming = useComingRequests(person.user_id);
  const comingCount = coming.data?.length;

  return (
    <FlatList
      data={coming.data}
      contentContainerClassName={`${PAGE_COLUMN} gap-2 p-3 md:py-6`}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <RequestListCard request={item} withDay />}
      ListHeaderComponent={
        <View className="gap-3">
          {person.removed_at && (
            <Banner
              kind="warning"
              icon="person-remove"
              title="No longer on this project"
              text={
                isAdmin && comingCount
                  ? 'Their coming bookings are still on the board. Open each one to assign it or void it.'
                  : 'Their name stays on its history.'
              }
            />
          )}
          <PersonSummary person={person} isMe={isMe} />
          <PersonActions person={person} isMe={isMe} comingCount={comingCount} />
          <Text role="heading" aria-level={2} size="small" weight="semibold" tone="textSoft" className="px-1 pt-2">
            Coming bookings
          </Text>
        </View>
      }
      ListEmptyComponent={
        <Loaded query={coming} skeleton={<Skeleton rows={2} />}>
          {() => (
            <EmptyState
              icon="calendar-outline"
              title="Nothing coming up"
              text={`What ${isMe ? 'you' : 'they'} book, escort or are assigned shows here.`}
            />
          )}
        </Loaded>
      }
    />
  );
}

export function PersonScreen() {
  const found = usePerson(useLocalSearchParams().userId);
  return (
    <TaskScreen title="Team member" backTo={projectPath(useProject().id, 'team')}>
      <Loaded query={found}>
        {(person) =>
          person ? (
            <Person person={person} />
          ) : (
            <EmptyState icon="person-outline" title="There is no such person here" text="Look for them under Team." />
          )
        }
      </Loaded>
    </TaskScreen>
  );
}
