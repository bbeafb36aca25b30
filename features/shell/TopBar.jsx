import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { ROLE_LABELS } from '@/constants/labels';
import { useProfile } from '@/features/account/queries';
import { SearchButton } from '@/features/search/SearchButton';
import { useProject } from '@/store/project';
import { ProjectSwitch } from './ProjectSwitch';

export function TopBar() {
  const project = useProject();
  const name = useProfile().data.display_name;
  const insets = useSafeAreaInsets();
  return (
    <View role="banner" className="border-b border-line bg-card" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center justify-between gap-6 px-6">
        <ProjectSwitch />
        <SearchButton />
        <Touch
          aria-label={`${name}. Profile`}
          onPress={() => router.push('/profile')}
          className="min-h-12 max-w-56 flex-row items-center gap-2.5"
        >
          <Avatar name={name} size={36} />
          <View className="shrink">
            <Text size="small" weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            <Text size="caption" tone="textHint">
              {ROLE_LABELS[project.role]}
            </Text>
          </View>
        </Touch>
      </View>
    </View>
  );
}
