import { router } from 'expo-router';
import { SectionList, View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { msOf } from '#rules/time';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { HeaderIconButton, SectionScreen } from '@/components/shell/SectionScreen';
import { Text } from '@/components/Text';
import { useLayout } from '@/components/useLayout';
import { useProject } from '@/store/project';
import { dotted } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { useNow } from '@/utils/useNow';
import { ClosureCard } from './ClosureCard';
import { useClosures } from './queries';

const COLUMN = 'w-full max-w-3xl self-center';
const PHASE_TITLES = { now: 'Closed now', coming: 'Coming', past: 'Past' };

function byPhase(closures, now) {
  // One that was reopened is over, even to a device whose clock runs behind.
  const isOver = (closure) => closure.reopened || msOf(closure.ends_at) <= now;
  const standing = closures.filter((closure) => !isOver(closure));
  return {
    now: standing.filter((closure) => msOf(closure.starts_at) <= now),
    coming: standing.filter((closure) => msOf(closure.starts_at) > now),
    past: closures.filter(isOver).reverse(),
  };
}

const summaryOf = ({ now, coming }) =>
  dotted(now.length > 0 ? `${now.length} closed now` : 'All open now', coming.length > 0 && `${coming.length} coming`);

export function ClosuresScreen() {
  const project = useProject();
  const { wide } = useLayout();
  const closures = useClosures();
  const phases = byPhase(closures.data ?? [], Math.max(useNow(), closures.dataUpdatedAt));
  const mayClose = project.role === 'admin' && !isReadOnly(project);
  const add = { label: 'New closure', icon: 'add', onPress: () => router.push(projectPath(project.id, 'new-closure')) };

  return (
    <SectionScreen
      title="Closures"
      subtitle={closures.data && summaryOf(phases)}
      backTo={projectPath(project.id, 'more')}
      actions={mayClose && (wide ? <Button look="brand" {...add} /> : <HeaderIconButton {...add} />)}
    >
      <Loaded query={closures}>
        {() => (
          <SectionList
            sections={Object.entries(phases).flatMap(([key, data]) => (data.length > 0 ? { key, data } : []))}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 12 }}
            renderSectionHeader={({ section }) => (
              <View className={`${COLUMN} px-1 pb-2 pt-3`}>
                <Text role="heading" aria-level={2} size="small" weight="semibold" tone="textSoft">
                  {PHASE_TITLES[section.key]}
                </Text>
              </View>
            )}
            renderItem={({ item, section }) => (
              <View className={`${COLUMN} pb-3`}>
                <ClosureCard closure={item} phase={section.key} mayReopen={mayClose} />
              </View>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="remove-circle-outline"
                title="Nothing is closed"
                text="When wind stops a crane or a holiday shuts the site, an admin closes it here. It shows on the calendar and warns whoever books."
              >
                {mayClose && <Button main {...add} label="Close something" />}
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </SectionScreen>
  );
}
