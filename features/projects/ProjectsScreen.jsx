import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/shell/Page';
import { HeaderIconButton, SectionScreen } from '@/components/shell/SectionScreen';
import { useProjectCap } from '@/features/billing/useProjectCap';
import { useUser } from '@/store/UserScope';
import { countOf, dotted } from '@/utils/format';
import { InvitationCard } from './InvitationCard';
import { ProjectCard } from './ProjectCard';
import { useMyInvitations, useProjects } from './queries';

export function ProjectsScreen() {
  const user = useUser();
  const projects = useProjects();
  const invitations = useMyInvitations().data ?? [];
  const cap = useProjectCap();
  const insets = useSafeAreaInsets();

  const startProject = () => (cap.reached ? cap.promptUpgrade() : router.push('/projects/new'));
  const newProject = <Button main label="New project" icon="add" onPress={startProject} />;
  const counts = dotted(
    projects.data?.length && countOf(projects.data.length, 'project'),
    invitations.length && countOf(invitations.length, 'invitation'),
  );

  return (
    <SectionScreen
      title="Projects"
      subtitle={counts || user.email}
      actions={<HeaderIconButton label="Profile" icon="person-outline" onPress={() => router.push('/profile')} />}
    >
      <Loaded query={projects}>
        {(list) => (
          <Page>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {list.map((project) => (
              <ProjectCard key={project.id} project={project} />
            ))}
            {list.length > 0 ? (
              newProject
            ) : (
              <EmptyState
                icon="business-outline"
                title="Create your first project"
                text={`A project is one site and its board. To join someone else's, ask them to invite ${user.email}.`}
              >
                {newProject}
              </EmptyState>
            )}
            <View style={{ height: insets.bottom }} />
          </Page>
        )}
      </Loaded>
    </SectionScreen>
  );
}
