import { router } from 'expo-router';
import { FlatList, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { ask, toast } from '@/components/Prompts';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { countOf, dotted, formatMoment } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { useAnswerJoinRequests, useJoinRequests } from './queries';

function AskerCard({ asker, disabled, onAnswer }) {
  const zone = useProject().time_zone;
  const button = (label, letIn) => ({
    label,
    'aria-label': `${label} ${asker.display_name}`,
    disabled,
    className: 'flex-1 md:w-32 md:flex-none',
    onPress: () => onAnswer([asker], letIn),
  });
  return (
    <Card className="md:flex-row md:items-center">
      <View className="flex-row items-center gap-3 md:flex-1">
        <Avatar name={asker.display_name} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {asker.display_name}
          </Text>
          <Text size="small" tone="textSoft" numberOfLines={2}>
            {dotted(asker.company, formatMoment(asker.asked_at, zone))}
          </Text>
          {/* Never cut short: of all that an asker gives, only the address is verified. */}
          <Text size="small" tone="textSoft">
            {asker.email}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button look="soft" {...button('Decline', false)} />
        <Button look="tint" {...button('Let in', true)} />
      </View>
    </Card>
  );
}

export const JoinRequestsScreen = adminsOnly(function JoinRequests() {
  const project = useProject();
  const asking = useJoinRequests();
  const answering = useAnswerJoinRequests();
  const askers = asking.data ?? [];

  function answer(people, letIn) {
    function onSuccess(answered) {
      const who = people.length === 1 ? people[0].display_name : countOf(answered, 'person', 'people');
      toast(answered ? `${letIn ? 'Let in' : 'Declined'} ${who}.` : 'That was already answered or withdrawn.');
    }
    answering.mutate({ userIds: people.map((asker) => asker.user_id), letIn }, { onSuccess });
  }

  async function declineAll() {
    const text = 'They can ask again for as long as the join code works. Renew it if it has got into the wrong hands.';
    if (await ask({ title: `Decline all ${askers.length}?`, text, confirm: 'Decline', danger: true }))
      answer(askers, false);
  }

  const footer = (
    <>
      <FailureBanner error={answering.error} />
      {askers.length > 1 && (
        <Button
          main
          label={`Let in all ${askers.length.toLocaleString()}`}
          icon="checkmark-done"
          busy={answering.isPending}
          onPress={() => answer(askers, true)}
        />
      )}
    </>
  );

  return (
    <TaskScreen
      title="Asking to join"
      backTo={projectPath(project.id, 'team')}
      footer={(askers.length > 1 || answering.isError) && footer}
    >
      <Loaded query={asking}>
        {() => (
          <FlatList
            data={askers}
            contentContainerClassName={`${PAGE_COLUMN} gap-2 p-3 md:py-6`}
            renderItem={({ item }) => <AskerCard asker={item} disabled={answering.isPending} onAnswer={answer} />}
            ListFooterComponent={
              askers.length > 1 ? <Button label="Decline all" look="plain" onPress={declineAll} /> : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="hand-left-outline"
                title="Nobody is waiting"
                text="People who use the join code show here, to be let in as members."
              >
                <Button
                  label="Show the join code"
                  icon="qr-code-outline"
                  onPress={() => router.dismissTo(projectPath(project.id, 'join-code'))}
                />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </TaskScreen>
  );
});
