import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { optionsOf } from '@/constants/labels';
import { useAppearance } from '@/store/appearance';
import { useProfile } from './queries';
import { useSignOut } from './useSignOut';

const APPEARANCES = optionsOf({ system: 'Automatic', light: 'Light', dark: 'Dark' });

export function ProfileScreen() {
  const profile = useProfile().data;
  const appearance = useAppearance((state) => state.choice);
  return (
    <TaskScreen title="Profile" backTo="/projects">
      <Page>
        <Card className="flex-row items-center">
          <Avatar name={profile.display_name} size={56} />
          <View className="flex-1">
            <Text size="heading" weight="bold">
              {profile.display_name}
            </Text>
            <Text tone="textSoft" numberOfLines={1}>
              {profile.email}
            </Text>
          </View>
        </Card>
        <Card title="Appearance">
          <Segmented
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={(choice) => useAppearance.setState({ choice })}
          />
        </Card>
        <Button label="Sign out" icon="log-out-outline" look="danger" onPress={useSignOut()} />
      </Page>
    </TaskScreen>
  );
}
