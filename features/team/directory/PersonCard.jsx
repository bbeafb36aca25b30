import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconDisc } from '@/components/Fact';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { callLink, mailLink } from '../contactLinks';
import { openLink } from '../handOff';

/** A line of the directory. `action` is `{ label, icon, onPress }`, for the round button at its right. */
export function DirectoryCard({ leading, title, badge, detail, onPress, action }) {
  return (
    <View className="mb-2 flex-row items-center rounded-lg border border-line bg-card pr-3">
      <Touch
        aria-label={[title, badge, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 rounded-lg p-3"
      >
        {leading}
        <View className="flex-1">
          <View className="min-h-6 flex-row items-center gap-1.5">
            <Text weight="semibold" numberOfLines={1} className="shrink">
              {title}
            </Text>
            {Boolean(badge) && (
              <View className="max-w-[45%]">
                <Badge label={badge} />
              </View>
            )}
          </View>
          <Text size="small" tone="textSoft" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Touch>
      <Touch aria-label={action.label} onPress={action.onPress} className="rounded-full">
        <IconDisc icon={action.icon} size={48} />
      </Touch>
    </View>
  );
}

export const PersonCard = memo(function PersonCard({ person }) {
  const project = useProject();
  const site = useSite();
  const { display_name: name, phone, email, operator_of: operated } = person;
  const operates = operated.length > 1 ? 'Operator' : site.nameOf(operated[0]);
  return (
    <DirectoryCard
      leading={<Avatar name={name} />}
      title={name}
      badge={person.role === 'admin' ? 'Admin' : operates}
      detail={person.company ?? email}
      onPress={() => router.push(projectPath(project.id, `people/${person.user_id}`))}
      action={
        phone
          ? { label: `Call ${name}`, icon: 'call', onPress: () => openLink(callLink(phone)) }
          : { label: `Mail ${name}`, icon: 'mail', onPress: () => openLink(mailLink(email)) }
      }
    />
  );
});
