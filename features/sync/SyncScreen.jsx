import { SectionList, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { toast } from '@/components/Prompts';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { blockersOf } from '@/store/outbox/dependencies';
import { slotTakersOf } from '@/store/outbox/lateLandings';
import { useOutbox, useOutboxItems } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { useIsOnline } from '@/utils/connection';
import { projectPath } from '@/utils/navigation';
import { NotSent } from './NotSent';
import { QueuedWrite } from './QueuedWrite';
import { SLOT_NOT_HELD } from './SyncNotice';
import { useDiscard } from './useDiscard';

function Refused({ item, held }) {
  return (
    <Card role="group" aria-label={item.summary}>
      <QueuedWrite item={item} />
      {held.map((other) => (
        <View key={other.id} className="border-l-2 border-line pl-3">
          <QueuedWrite item={other} />
        </View>
      ))}
      <NotSent item={item} title={null} />
    </Card>
  );
}

function Waiting({ item }) {
  const outbox = useOutbox();
  const discard = useDiscard();
  function retry() {
    toast('Trying again.');
    outbox.flush();
  }
  return (
    <Card role="group" aria-label={item.summary}>
      <QueuedWrite item={item} />
      {slotTakersOf(item).length > 0 && (
        <Text size="small" tone="warning">
          {SLOT_NOT_HELD}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button label="Discard" look="soft" onPress={() => discard(item)} className="flex-1" />
        <Button label="Retry" icon="refresh" look="soft" onPress={retry} className="flex-1" />
      </View>
    </Card>
  );
}

/** Everything that this person has saved on this device and the server does not have, in any project. */
export function SyncScreen() {
  const project = useProject();
  const online = useIsOnline();
  const unsent = useOutboxItems((item) => item.state !== 'sent');
  const blockers = blockersOf(unsent);
  const heldBy = (item) => unsent.filter((other) => blockers.get(other.id) === item);
  const listed = (state) => unsent.filter((item) => item.state === state && blockers.get(item.id)?.state !== 'refused');
  const sections = [
    { title: 'Not sent', data: listed('refused') },
    { title: 'Waiting to sync', data: listed('waiting') },
  ];

  return (
    <TaskScreen title="Sync" backTo={project ? projectPath(project.id) : '/projects'}>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ flexGrow: 1, paddingVertical: 6 }}
        ListHeaderComponent={
          !online && (
            <View className={`${PAGE_COLUMN} px-3 py-1.5`}>
              <Banner
                icon="cloud-offline-outline"
                title="You are offline"
                text="What you save is kept here, and is sent by itself when you have a signal."
              />
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is sent"
            text="With no signal you can still book, comment and add photos. They wait here until they are sent."
          />
        }
        renderSectionHeader={({ section }) => (
          <Text
            role="heading"
            aria-level={2}
            size="small"
            weight="semibold"
            tone="textSoft"
            className={`${PAGE_COLUMN} px-4 pb-1 pt-3`}
          >
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => (
          <View className={`${PAGE_COLUMN} px-3 py-1.5`}>
            {item.state === 'refused' ? <Refused item={item} held={heldBy(item)} /> : <Waiting item={item} />}
          </View>
        )}
      />
    </TaskScreen>
  );
}
