import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { optionsOf } from '@/constants/labels';
import { useProjects } from '@/features/projects/queries';
import { useLeaveProject } from '@/features/projects/useLeaveProject';
import { useAppearance } from '@/store/appearance';
import { leaveToProjects } from '@/utils/navigation';
import { ProfileDialog } from './ProfileDialog';
import { useProfile } from './queries';
import { useSignOut } from './useSignOut';

const APPEARANCES = optionsOf({ system: 'Automatic', light: 'Light', dark: 'Dark' });

function ProjectsToLeave({ userId }) {
  const leave = useLeaveProject();
  const projects = useProjects().data?.filter((project) => project.owner_id !== userId) ?? [];
  if (projects.length === 0) return null;
  return (
    <RowGroup title="Finished on a site?">
      {projects.map((project) => (
        <Row
          key={project.id}
          icon="exit-outline"
          label={`Leave ${project.name}`}
          onPress={async () => (await leave(project)) && leaveToProjects()}
        />
      ))}
    </RowGroup>
  );
}

export function ProfileScreen() {
  const profile = useProfile().data;
  const appearance = useAppearance((state) => state.choice);
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);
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
        <RowGroup>
          <Row icon="person-outline" label="Name" value={profile.display_name} onPress={edit} />
          <Row icon="call-outline" label="Phone" value={profile.phone} placeholder="Add your number" onPress={edit} />
        </RowGroup>
        <Card title="Appearance">
          <Segmented
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={(choice) => useAppearance.setState({ choice })}
          />
        </Card>
        <ProjectsToLeave userId={profile.id} />
        <RowGroup title="Account">
          <Row icon="card-outline" label="Billing" onPress={() => router.push('/billing')} />
          <Row
            icon="trash-outline"
            label="Delete my account"
            tone="danger"
            onPress={() => router.push('/delete-account')}
          />
        </RowGroup>
        <Button label="Sign out" icon="log-out-outline" look="danger" onPress={useSignOut()} />
      </Page>
      {editing && <ProfileDialog profile={profile} onClose={() => setEditing(false)} />}
    </TaskScreen>
  );
}
